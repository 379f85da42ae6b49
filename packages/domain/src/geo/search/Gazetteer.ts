import { LANGUAGES, type Language } from '../../text/languages'
import { nearestOnLine, pointBetween, rulerFrom } from '../flatEarth'
import { type GazetteerData, type GazetteerEntry, type GazetteerTown, unpackPoints } from '../gazetteerData'
import type { Point } from '../point'
import { forEachInSlices } from './forEachInSlices'
import { NameIndex } from './NameIndex'
import { PointGrid } from './PointGrid'
import { hasCyrillic } from './spelling'
import { townLabel } from './townLabel'
import type { Word } from './words'

export const CELL_DEGREES = 0.005
/** A line is indexed at points this far apart. */
export const LINE_STEP_KM = 0.2
const PLACE_ON_STREET_KM = 0.15

export const housePoints = (entry: GazetteerEntry, count = Infinity): Point[] =>
  unpackPoints(entry.houses?.points.slice(0, 2 * count) ?? [])

/** The points of a line, with more between them so that none is over `LINE_STEP_KM` from the next. */
export const pointsAlong = (line: Point[]): Point[] =>
  line.flatMap((to, index) => {
    const from = line[index - 1] ?? to
    const steps = Math.ceil(rulerFrom(from)(to) / LINE_STEP_KM) || 1
    return Array.from({ length: steps }, (_, step) => pointBetween(from, to, (step + 1) / steps))
  })

const pointsOf = (entry: GazetteerEntry): Point[] => [
  entry,
  ...(entry.lines ?? []).flatMap((line) => pointsAlong(unpackPoints(line))),
  ...housePoints(entry),
]

export const kmToLines = ({ lines = [] }: GazetteerEntry, point: Point): number =>
  lines.reduce((km, line) => Math.min(km, nearestOnLine(unpackPoints(line), point)?.km ?? km), Infinity)

interface LabelParts {
  house?: string
  street?: GazetteerEntry
  language?: Language
}

/** The streets, houses and places of one area, indexed by name and by position. */
export class Gazetteer {
  readonly settlements: GazetteerEntry[] = []
  readonly names = new NameIndex()
  private readonly grid = new PointGrid<GazetteerEntry>(CELL_DEGREES)
  private readonly townWords: Word[][][] = []
  private readonly placeStreets = new Map<GazetteerEntry, GazetteerEntry | undefined>()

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
      const km = kmToLines(entry, point)
      if (km < (nearest?.km ?? radiusKm)) nearest = { entry, km }
    }
    return nearest
  }

  /** The street in a place's label. It tells the branches of a chain apart. */
  streetOf(place: GazetteerEntry): GazetteerEntry | undefined {
    if (!this.placeStreets.has(place))
      this.placeStreets.set(place, this.nearestStreet(place, PLACE_ON_STREET_KM)?.entry)
    return this.placeStreets.get(place)
  }

  placesAlong(street: GazetteerEntry, radiusKm: number): GazetteerEntry[] {
    const nearby = new Set(pointsOf(street).flatMap((point) => this.around(point, radiusKm)))
    return [...nearby].filter(({ kind }) => kind === 'place')
  }

  townOf({ town }: GazetteerEntry): GazetteerTown | undefined {
    return town === undefined ? undefined : this.data.towns[town]
  }

  /** The words of each name of an entry's town, the shown name first. */
  townWordsOf({ town }: GazetteerEntry): Word[][] {
    return (town !== undefined && this.townWords[town]) || []
  }

  /** Each way in which an entry's label can end. */
  townLabels(entry: GazetteerEntry): string[] {
    const town = this.townOf(entry)
    return town ? [undefined, ...LANGUAGES].map((language) => townLabel(town, language)) : ['']
  }

  /** An address as it is written there: "12 Industrial Street, Springfield", "ул. Абая, 12, Алматы", "Istedgade 12, København". */
  format(entry: GazetteerEntry, { house, street, language }: LabelParts): string {
    const town = this.townOf(entry)
    // Streets stay as their signs have them, since a driver reads the label too.
    const name = entry.kind === 'city' ? townLabel(entry, language) : (entry.names[0] ?? '')
    let parts = [name, house ?? street?.names[0]]
    if (house && !hasCyrillic(name)) parts = [town?.numberLast ? `${name} ${house}` : `${house} ${name}`]
    return [...new Set([...parts, town && townLabel(town, language)])].filter(Boolean).join(', ')
  }

  private add(entry: GazetteerEntry): void {
    let reachKm = 0
    if (entry.kind === 'city') this.settlements.push(entry)
    else {
      const kmTo = rulerFrom(entry)
      for (const point of pointsOf(entry)) {
        this.grid.add(point, entry)
        reachKm = Math.max(reachKm, kmTo(point))
      }
    }
    this.names.add({ entry, reachKm })
  }
}
