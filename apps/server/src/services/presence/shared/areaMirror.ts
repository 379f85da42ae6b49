import type { Point } from '@cargo/domain'
import type { Hear, ValkeyLink } from '../../../infra/cluster/valkeyLink'
import type { MarkerMap } from '../markerMap'
import { COVER_MS } from '../presence'
import { areasAround } from './areas'
import type { AreaNews, ProviderStore } from './providerStore'

interface MirroredArea {
  name: string
  markerIds: Set<string>
  /** Changes that arrived while the area was being read. Null once the read is done. */
  backlog: AreaNews[] | null
  hear: Hear
  coveredAt: number
  loading?: Promise<void>
}

/** Keeps in this server's map the markers of the areas that its users look at, and of no others. */
export class AreaMirror {
  private readonly areas = new Map<string, MirroredArea>()

  constructor(
    private readonly link: ValkeyLink,
    private readonly store: ProviderStore,
    private readonly markers: MarkerMap,
  ) {
    link.onRestored(() => {
      for (const area of this.areas.values()) this.drop(area)
    })
  }

  async cover(center: Point): Promise<void> {
    const areas = [...areasAround(center)].map((name) => this.areas.get(name) ?? this.open(name))
    for (const area of areas) area.coveredAt = performance.now()
    await this.link.run(() => Promise.all(areas.map(({ loading }) => loading)))
  }

  dropUnwatched(): void {
    for (const area of this.areas.values()) if (performance.now() - area.coveredAt > COVER_MS) this.drop(area)
  }

  private open(name: string): MirroredArea {
    const area: MirroredArea = {
      name,
      markerIds: new Set(),
      backlog: [],
      coveredAt: 0,
      hear: (message) => {
        const news = JSON.parse(message) as AreaNews
        if (area.backlog) area.backlog.push(news)
        else this.apply(area, news)
      },
    }
    this.areas.set(name, area)
    area.loading = this.load(area)
    area.loading.catch(() => this.drop(area))
    return area
  }

  /** Listens before it reads, so that no change falls between the two. */
  private async load(area: MirroredArea): Promise<void> {
    await this.link.listen(this.store.areaName(area.name), area.hear)
    const markers = await this.store.markersIn(area.name)
    if (this.areas.get(area.name) !== area) throw new Error('The connection was replaced while an area was read')
    for (const news of [...markers, ...(area.backlog ?? [])]) this.apply(area, news)
    area.backlog = null
  }

  private apply({ markerIds }: MirroredArea, news: AreaNews): void {
    if (typeof news === 'string') {
      markerIds.delete(news)
      this.markers.hide(news)
    } else {
      const { ownerId, ...marker } = news
      markerIds.add(marker.id)
      this.markers.put(marker, ownerId)
    }
  }

  private drop(area: MirroredArea): void {
    if (this.areas.get(area.name) !== area) return
    this.areas.delete(area.name)
    this.link.stopListening(this.store.areaName(area.name), area.hear)
    for (const id of area.markerIds) this.markers.hide(id)
  }
}
