import { type GazetteerEntry, type GazetteerTown, type Point, packPoints, rulerFrom, unpackPoints } from '@cargo/domain'
import { houseKey, identityOf, latinSpelling, mainNumber } from '@cargo/domain/search'
import { clusters, groupBy } from './clusters'
import { distinctNames } from './osmTags'
import type { TownFinder } from './TownFinder'

/** A stretch of a street, or one house on it. */
export interface Piece {
  names: string[]
  types: number
  /** A house's point, or points all along the stretch. */
  points: Point[]
  line?: number[]
  number?: string
  town?: GazetteerTown
}

export interface Located {
  entry: GazetteerEntry
  town: GazetteerTown | undefined
}

const TOUCHING_KM = 0.25
/** Parts of one town's street can lie this far apart, across a park or a railway. */
const SAME_STREET_KM = 1.5
/** A street this short is in one town, even where two meet. */
const SHORT_STREET_KM = 1.5
const HOUSE_TO_STREET_KM = 0.2
const MICRODISTRICT = identityOf('microdistrict 1').types

const middleOf = ({ points }: Piece): Point => points[points.length >> 1] as Point

export function centreOf(points: Point[]): Point {
  const mean = (of: keyof Point): number => points.reduce((sum, point) => sum + point[of], 0) / points.length
  return { lat: mean('lat'), lng: mean('lng') }
}

/** The point of a line that is nearest to its centre, so that it lies on the street even if that bends. */
export function mostCentral(points: Point[]): Point {
  const kmTo = rulerFrom(centreOf(points))
  return points.reduce((a, b) => (kmTo(b) < kmTo(a) ? b : a))
}

export const rounded = (point: Point): Point => unpackPoints(packPoints([point]))[0] as Point

function nearest(pieces: Piece[], point: Point): { piece: Piece; km: number } | undefined {
  const kmTo = rulerFrom(point)
  let best: { piece: Piece; km: number } | undefined
  for (const piece of pieces) {
    for (const km of piece.points.map(kmTo)) if (km < (best?.km ?? Infinity)) best = { piece, km }
  }
  return best
}

const largestFirst = <Item>(groups: Map<unknown, Item[]>): Item[][] =>
  [...groups.values()].sort((a, b) => b.length - a.length)

/** Touching pieces take their town from the houses that name one, else from the map. */
function assignTowns(touching: Piece[], towns: TownFinder): void {
  const named = largestFirst(
    groupBy(
      touching.filter(({ town }) => town),
      ({ town }) => town,
    ),
  )
  // One or two houses that disagree with many are mistakes.
  const believed = named.filter((houses) => houses.length >= Math.min(3, (named[0]?.length ?? 0) / 4))
  const witnesses = new Set(believed.flat())
  const middles = touching.map(middleOf)
  const centre = centreOf(middles)
  const isShort = middles.map(rulerFrom(centre)).every((km) => km <= SHORT_STREET_KM / 2)
  for (const piece of touching) {
    if (witnesses.has(piece)) continue
    const witness = believed.length > 1 ? nearest(believed.flat(), middleOf(piece))?.piece : believed[0]?.[0]
    piece.town = witness?.town ?? towns.at(isShort ? centre : middleOf(piece))
  }
}

/** "Абая" joins the nearest of "ул. Абая" and "пр. Абая"; a house with the wrong type joins the street it stands on. */
function assignTypes(pieces: Piece[]): void {
  const typed = pieces.filter(({ types }) => types)
  const ways = typed.filter(({ line }) => line)
  const wayTypes = new Set(ways.map(({ types }) => types))
  const guides = ways.length > 0 ? ways : typed
  const isOfOneType = guides.every(({ types }) => types === guides[0]?.types)
  for (const piece of pieces) {
    if (piece.types === 0) {
      piece.types = (isOfOneType ? guides[0] : nearest(guides, middleOf(piece))?.piece)?.types ?? 0
    } else if (!wayTypes.has(piece.types) && piece.types !== MICRODISTRICT) {
      const way = nearest(ways, middleOf(piece))
      if (way && way.km <= HOUSE_TO_STREET_KM) piece.types = way.piece.types
    }
  }
}

function toEntry(pieces: Piece[]): GazetteerEntry {
  const ways = pieces.filter(({ line }) => line)
  const main = ways.length > 0 ? ways : pieces
  const spellings = largestFirst(groupBy(main, ({ names }) => names[0])).map((same) => same[0]?.names[0] ?? '')
  const shown = spellings.find((name) => identityOf(name).types !== 0) ?? spellings[0] ?? ''
  const byNumber = groupBy(
    pieces.filter(({ number }) => number),
    ({ number = '' }) => latinSpelling(houseKey(number)),
  )
  const houses = [...byNumber.values()]
    .map((same) => ({ number: same[0]?.number ?? '', point: mostCentral(same.map(middleOf)) }))
    .sort((a, b) => mainNumber(a.number) - mainNumber(b.number) || (a.number < b.number ? -1 : 1))
  const lines = ways.flatMap(({ line = [] }) => (line.length > 2 ? [line] : []))
  return {
    kind: 'street',
    names: distinctNames([...new Set([shown, ...pieces.flatMap(({ names }) => names)])]),
    ...rounded(mostCentral(main.flatMap(({ points }) => points))),
    ...(lines.length > 0 && { lines }),
    ...(houses.length > 0 && {
      houses: { numbers: houses.map(({ number }) => number), points: packPoints(houses.map(({ point }) => point)) },
    }),
  }
}

/** Turns all the pieces of one name into streets: one for each town, type and separate neighbourhood. */
export function mergeStreets(pieces: Piece[], towns: TownFinder): Located[] {
  for (const touching of clusters(pieces, TOUCHING_KM)) assignTowns(touching, towns)
  return [...groupBy(pieces, ({ town }) => town)].flatMap(([town, inTown]) =>
    clusters(inTown, SAME_STREET_KM).flatMap((nearby) => {
      assignTypes(nearby)
      return [...groupBy(nearby, ({ types }) => types).values()].map((street) => ({ entry: toEntry(street), town }))
    }),
  )
}
