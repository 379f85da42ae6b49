import { setTimeout } from 'node:timers/promises'
import type { Logger } from 'pino'
import { TileArchive } from '../map/TileArchive'
import { RoadGraph } from '../roads/RoadGraph'
import { loadGazetteer } from '../search'
import { type Region, readRegion, regionNameOf, servedFolders } from './regionStore'

type Gazetteer = Awaited<ReturnType<typeof loadGazetteer>>

export interface OpenRegion extends Region {
  tiles: TileArchive
  roads: RoadGraph | undefined
}

const REFRESH_MS = 5000
/** How long a search waits for an index that is loading, before it answers from what there is. */
const INDEX_WAIT_MS = 5000

/** The regions in the data folder as they are now: it follows imports and removals made by other processes. */
export class LiveRegions {
  /** By folder. A region that could not be opened is `undefined`, so that it is reported once. */
  private readonly opened = new Map<string, OpenRegion | undefined>()
  /** Keyed by the region's name, so that the old index answers until its replacement has loaded. */
  private readonly indexes = new Map<string, Gazetteer>()
  private readonly timer = setInterval(() => this.refresh(), REFRESH_MS).unref()
  private indexesReady: Promise<unknown> = Promise.resolve()
  private closed = false

  constructor(
    private readonly dataDir: string,
    private readonly log: Logger,
  ) {
    this.refresh()
  }

  current(): OpenRegion[] {
    this.refresh()
    return [...this.opened.values()].filter((region) => region !== undefined)
  }

  async waitForIndexes(): Promise<void> {
    this.refresh()
    await this.indexesReady
  }

  gazetteers(): Gazetteer[] {
    return [...this.indexes.values()]
  }

  async close(): Promise<void> {
    this.closed = true
    clearInterval(this.timer)
    await Promise.all([...this.opened.keys()].map((folder) => this.release(folder)))
  }

  private refresh(): void {
    if (this.closed) return
    try {
      const folders = servedFolders(this.dataDir)
      const names = folders.map(regionNameOf)
      for (const name of this.indexes.keys()) if (!names.includes(name)) this.indexes.delete(name)
      for (const folder of this.opened.keys()) if (!folders.includes(folder)) void this.release(folder)
      for (const folder of folders) if (!this.opened.has(folder)) this.open(folder)
    } catch (err) {
      this.log.error({ err }, 'Could not list the imported regions')
    }
  }

  private open(folder: string): void {
    this.opened.set(folder, undefined)
    try {
      const region = readRegion(folder)
      const roads = region.noRoutesBecause ? undefined : new RoadGraph(folder, this.log.child({ region: region.name }))
      this.opened.set(folder, { ...region, tiles: new TileArchive(folder), roads })
      const loadedOrLate = Promise.race([this.loadIndex(region), setTimeout(INDEX_WAIT_MS, undefined, { ref: false })])
      this.indexesReady = Promise.all([this.indexesReady, loadedOrLate])
    } catch (err) {
      this.log.error({ err, folder }, 'Could not open a region')
    }
  }

  private async loadIndex({ name, folder }: Region): Promise<void> {
    try {
      const gazetteer = await loadGazetteer(folder)
      if (!this.opened.has(folder)) return
      this.indexes.set(name, gazetteer)
      this.log.info({ region: name }, 'Serving a region')
    } catch (err) {
      if (this.opened.has(folder)) this.log.error({ err, region: name }, 'Could not load addresses. Import it again.')
    }
  }

  private async release(folder: string): Promise<void> {
    const region = this.opened.get(folder)
    this.opened.delete(folder)
    region?.tiles.close()
    await region?.roads?.close()
  }
}
