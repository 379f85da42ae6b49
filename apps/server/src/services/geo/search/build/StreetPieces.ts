import { type Point, packPoints, rulerFrom, unpackPoints } from '@cargo/domain'
import { hasCyrillic, identityOf, pointsAlong } from '@cargo/domain/search'
import { groupBy } from './clusters'
import type { Piece } from './mergeStreets'
import { keyOf, namesIn, townIn } from './osmTags'
import type { TownFinder } from './TownFinder'

interface Way {
  names: string[]
  line: number[]
}

/** The houses that give one street and city. Plain arrays, because a country has millions. */
interface HouseRow {
  names: string[]
  city: string | undefined
  numbers: string[]
  /** The packed point of each house. */
  points: number[]
}

/** Closer points add nothing to finding the nearest street. */
const LINE_DETAIL_KM = 0.03
const ALIAS_KM = 1

function simplify(points: Point[]): Point[] {
  const kept: Point[] = []
  points.forEach((point, index) => {
    const last = kept.at(-1)
    if (!last || index === points.length - 1 || rulerFrom(last)(point) >= LINE_DETAIL_KM) kept.push(point)
  })
  return kept
}

function housesIn({ names, city, numbers, points }: HouseRow, towns: TownFinder): Piece[] {
  const { types } = identityOf(names[0] ?? '')
  return numbers.map((number, index) => {
    const at = unpackPoints(points.slice(2 * index, 2 * index + 2))
    return { names, types, number, points: at, town: city ? towns.named(city, at[0] as Point) : undefined }
  })
}

/** Holds a file's ways and houses compactly, and hands them back one street name at a time. */
export class StreetPieces {
  private readonly ways: Way[] = []
  private readonly rows = new Map<string, HouseRow>()

  addWay(names: string[], points: Point[]): void {
    this.ways.push({ names, line: packPoints(simplify(points)) })
  }

  addHouse(street: string, city: string | undefined, number: string, point: Point): void {
    const id = `${street}\n${city ?? ''}`
    const row = this.rows.get(id) ?? { names: namesIn(street), city: townIn(city), numbers: [], points: [] }
    if (row.names.length === 0) return
    this.rows.set(id, row)
    row.numbers.push(number)
    row.points.push(...packPoints([point]))
  }

  areCyrillic(): boolean {
    const all = [...this.ways, ...this.rows.values()]
    return 2 * all.filter(({ names }) => hasCyrillic(names[0] ?? '')).length > all.length
  }

  *byName(towns: TownFinder): Generator<[key: string, pieces: Piece[]]> {
    this.nameTowns(towns)
    const ways = groupBy(this.ways, keyOf)
    const aliases = groupBy(
      this.ways.flatMap((way) => way.names.slice(1).map((name) => ({ way, names: [name] }))),
      keyOf,
    )
    // Addresses may use a street's name in another language, or its old one.
    const rows = groupBy(this.rows.values(), (row) => {
      const key = keyOf(row)
      if (!aliases.has(key)) return key
      const kmTo = rulerFrom(unpackPoints(row.points.slice(0, 2))[0] as Point)
      const isNear = ({ line }: Way): boolean => unpackPoints(line).some((point) => kmTo(point) <= ALIAS_KM)
      const alias = ways.get(key)?.some(isNear) ? undefined : aliases.get(key)?.find(({ way }) => isNear(way))
      return alias ? keyOf(alias.way) : key
    })
    for (const key of new Set([...ways.keys(), ...rows.keys()])) {
      const stretches = (ways.get(key) ?? []).map(({ names, line }) => ({
        names,
        line,
        types: identityOf(names[0] ?? '').types,
        points: pointsAlong(unpackPoints(line)),
      }))
      yield [key, [...stretches, ...(rows.get(key) ?? []).flatMap((row) => housesIn(row, towns))]]
    }
  }

  /** A town that the file does not map keeps the first name that it is given, so the commonest spelling goes first. */
  private nameTowns(towns: TownFinder): void {
    const spellings = [...groupBy(this.rows.values(), ({ city }) => city).values()]
      .map((rows) => ({ rows, houses: rows.reduce((sum, { numbers }) => sum + numbers.length, 0) }))
      .sort((a, b) => b.houses - a.houses)
    for (const { city, points } of spellings.flatMap(({ rows }) => rows)) {
      if (city) towns.named(city, unpackPoints(points.slice(0, 2))[0] as Point)
    }
  }
}
