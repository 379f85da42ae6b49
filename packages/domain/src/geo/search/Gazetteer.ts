import { nearestOnLine, pointBetween, rulerFrom } from '../flatEarth'
import { type GazetteerData, type GazetteerEntry, type GazetteerTown, unpackPoints } from '../gazetteerData'
import type { Point } from '../point'
import { forEachInSlices } from './forEachInSlices'
import { NameIndex } from './NameIndex'
import { PointGrid } from './PointGrid'
import { hasCyrillic } from './spelling'
import type { Word } from './words'

export const CELL_DEGREES = 0.005
/** A line is indexed at points this far apart. */
export const LINE_STEP_KM = 0.2

export const housePoints = (entry: GazetteerEntry, count = Infinity): Point[] =>
  unpackPoints(entry.houses?.points.slice(0, 2 * count) ?? [])

/** The points of a line, with more between them so that none is over `LINE_STEP_KM` from the next. */
export const pointsAlong = (line: Point[]): Point[] =>
  line.flatMap((to, index) => {
    const from = line[index - 1] ?? to
    const steps = Math.ceil(rulerFrom(from)(to) / LINE_STEP_KM) || 1
    return Array.from({ length: steps }, (_, step) => pointBetween(from, to, (step + 1) / steps))
  })

/** The streets, houses and places of one area, indexed by name and by position. */
export class Gazetteer {
  readonly settlements: GazetteerEntry[] = []
  readonly names = new NameIndex()
  private readonly grid = new PointGrid<GazetteerEntry>(CELL_DEGREES)
  private readonly townWords: Word[][][] = []

  private constructor(readonly data: GazetteerData) {}

  /** Indexes in short slices, so nothing else waits for it. */
  static async from(data: GazetteerData): Promise<Gazetteer> {
    const gazetteer = new Gazetteer(data)
    await forEachInSlices(data.towns, (town) => gazetteer.townWords.push(gazetteer.names.addTown(town.names)))
    await forEachInSlices(data.entries, (entry) => gazetteer.add(entry))
    await gazetteer.names.seal()
    return gazetteer
  }

  get hasOnlySettlements(): boolean {
    return this.settlements.length === this.data.entries.length
  }

  /** The streets, districts and places within the radius, and some just beyond it. */
  around(point: Point, radiusKm: number): GazetteerEntry[] {
    return [...this.grid.around(point, radiusKm + LINE_STEP_KM / 2)]
  }

  nearestStreet(point: Point, radiusKm: number): { entry: GazetteerEntry; km: number } | undefined {
    let nearest: { entry: GazetteerEntry; km: number } | undefined
    for (const entry of this.around(point, radiusKm)) {
      for (const line of entry.lines ?? []) {
        const km = nearestOnLine(unpackPoints(line), point)?.km ?? Infinity
        if (km < (nearest?.km ?? radiusKm)) nearest = { entry, km }
      }
    }
    return nearest
  }

  townOf({ town }: GazetteerEntry): GazetteerTown | undefined {
    return town === undefined ? undefined : this.data.towns[town]
  }

  /** The words of each name of an entry's town, the shown name first. */
  townWordsOf({ town }: GazetteerEntry): Word[][] {
    return (town !== undefined && this.townWords[town]) || []
  }

  /** An address as it is written there: "12 Industrial Street, Springfield", "ул. Абая, 12, Алматы", "Istedgade 12, København". */
  format(entry: GazetteerEntry, detail?: { house: string } | { street: GazetteerEntry }): string {
    const town = this.townOf(entry)
    const name = entry.names[0] ?? ''
    let parts = [name, detail && 'street' in detail ? detail.street.names[0] : undefined]
    if (detail && 'house' in detail) {
      if (hasCyrillic(name)) parts = [name, detail.house]
      else parts = [town?.numberLast ? `${name} ${detail.house}` : `${detail.house} ${name}`]
    }
    return [...new Set([...parts, town?.names[0]])].filter(Boolean).join(', ')
  }

  private add(entry: GazetteerEntry): void {
    let reachKm = 0
    if (entry.kind === 'city') this.settlements.push(entry)
    else {
      const kmTo = rulerFrom(entry)
      const lines = (entry.lines ?? []).flatMap((line) => pointsAlong(unpackPoints(line)))
      for (const point of [entry, ...lines, ...housePoints(entry)]) {
        this.grid.add(point, entry)
        reachKm = Math.max(reachKm, kmTo(point))
      }
    }
    this.names.add({ entry, reachKm })
  }
}
