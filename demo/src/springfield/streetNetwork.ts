import { contains } from './districts'
import { along, between, distance, lengthOf, noise, segmentsOf, type Xy } from './geometry'
import { isKeptOpen } from './landscape'
import { MAIN_ROADS, plannedStreets, type Street } from './streetPlan'

/** A street from one junction to the next. Streets that meet share the very same `Xy`. */
interface Stretch {
  street: Street
  line: Xy[]
}

const CELL_METRES = 100
/** Leaving some stretches out makes T-junctions and blocks of different sizes. */
const SHARE_LEFT_OUT = 0.09

/** The planned streets, joined where they cross and cleared of what is in the way or cannot be reached. */
export function buildStreets(): Street[] {
  const stretches = reachable(cutAtJunctions(plannedStreets()).filter(isBuilt))
  const streets: Street[] = []
  let previous: Stretch | undefined
  for (const stretch of stretches) {
    const continues = previous?.street === stretch.street && previous.line.at(-1) === stretch.line[0]
    if (continues) streets.at(-1)?.line.push(...stretch.line.slice(1))
    else streets.push({ ...stretch.street, line: [...stretch.line] })
    previous = stretch
  }
  return streets
}

function crossingOf([a, b]: [Xy, Xy], [c, d]: [Xy, Xy]): Xy | undefined {
  const side = (from: Xy, to: Xy, spot: Xy): number =>
    (to[0] - from[0]) * (spot[1] - from[1]) - (to[1] - from[1]) * (spot[0] - from[0])
  const [sideOfA, sideOfB] = [side(c, d, a), side(c, d, b)]
  if (sideOfA > 0 === sideOfB > 0 || side(a, b, c) > 0 === side(a, b, d) > 0) return undefined
  return between(a, b, sideOfA / (sideOfA - sideOfB))
}

function cutAtJunctions(streets: Street[]): Stretch[] {
  const segments = streets.map((street) =>
    segmentsOf(street.line).map((ends) => ({ street, ends, junctions: [] as Xy[] })),
  )
  const cells = new Map<string, (typeof segments)[number]>()
  for (const segment of segments.flat()) {
    const cellsAlong = (axis: 0 | 1): number[] => segment.ends.map((end) => Math.floor(end[axis] / CELL_METRES))
    const keys = new Set(cellsAlong(0).flatMap((x) => cellsAlong(1).map((y) => `${x} ${y}`)))
    for (const other of new Set([...keys].flatMap((key) => cells.get(key) ?? []))) {
      const junction = other.street !== segment.street && crossingOf(segment.ends, other.ends)
      if (junction) for (const { junctions } of [segment, other]) junctions.push(junction)
    }
    for (const key of keys) cells.set(key, [...(cells.get(key) ?? []), segment])
  }

  return streets.flatMap((street, index) => {
    const lines = [street.line.slice(0, 1)]
    for (const { ends, junctions } of segments[index] ?? []) {
      for (const junction of junctions.sort((a, b) => distance(ends[0], a) - distance(ends[0], b))) {
        lines.at(-1)?.push(junction)
        lines.push([junction])
      }
      lines.at(-1)?.push(ends[1])
    }
    const isRing = street.line[0] === street.line.at(-1)
    const isLooseEnd = (line: Xy[], at: number): boolean =>
      !isRing && (at === 0 || at === lines.length - 1) && (street.district !== undefined || lengthOf(line) < 150)
    return lines.filter((line, at) => !isLooseEnd(line, at)).map((line) => ({ street, line }))
  })
}

function isBuilt({ street: { district, highway }, line }: Stretch): boolean {
  if (!district) return true
  const length = lengthOf(line)
  const middle = along(line, length / 2)?.at
  if (!middle || !contains(district, middle) || [middle, ...line].some(isKeptOpen)) return false
  const hugsMainRoad = MAIN_ROADS.some((road) =>
    road.line.some((spot) => distance(spot, middle) < Math.min(80, length / 3.2)),
  )
  return !hugsMainRoad && (highway === 'tertiary' || length < 100 || noise(middle) > SHARE_LEFT_OUT)
}

function reachable(stretches: Stretch[]): Stretch[] {
  const endsOf = ({ line }: Stretch): (Xy | undefined)[] => [line[0], line.at(-1)]
  const meeting = new Map<Xy | undefined, Stretch[]>()
  for (const stretch of stretches)
    for (const end of endsOf(stretch)) meeting.set(end, [...(meeting.get(end) ?? []), stretch])
  const reached = new Set(stretches.slice(0, 1))
  for (const stretch of reached)
    for (const next of endsOf(stretch).flatMap((end) => meeting.get(end) ?? [])) reached.add(next)
  return stretches.filter((stretch) => reached.has(stretch))
}
