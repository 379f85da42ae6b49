import type { Language } from '../../text/languages'
import { nearestOnLine, pointBetween } from '../flatEarth'
import { type GazetteerEntry, unpackPoints } from '../gazetteerData'
import type { FoundPlace } from '../geocoder'
import type { Point } from '../point'
import { CELL_DEGREES, LINE_STEP_KM, pointsAlong } from './Gazetteer'
import { PointGrid } from './PointGrid'
import type { Token } from './query'
import { type Candidate, rankCandidates } from './rankCandidates'

/** Streets count as meeting across a small gap, since lines are simplified and may end at a service road. */
const MEETING_KM = 0.04
const STEPS = 10
const STREETS_TRIED = 3

const segmentsOf = (street: GazetteerEntry): [Point, Point][] =>
  (street.lines ?? []).flatMap((line) =>
    pointsAlong(unpackPoints(line)).map((to, index, points): [Point, Point] => [points[index - 1] ?? to, to]),
  )

/** Where two streets come closest, if they meet. */
function meetingPoint(street: GazetteerEntry, other: GazetteerEntry): Point | undefined {
  const otherSegments = new PointGrid<Point[]>(CELL_DEGREES)
  for (const segment of segmentsOf(other)) otherSegments.add(segment[0], segment)
  let closest: { point: Point; km: number } | undefined
  for (const segment of segmentsOf(street)) {
    for (const nearby of otherSegments.around(segment[0], 2 * LINE_STEP_KM + MEETING_KM)) {
      for (let step = 0; step <= STEPS; step++) {
        const spot = nearestOnLine(nearby, pointBetween(...segment, step / STEPS))
        if (spot && spot.km < (closest?.km ?? MEETING_KM)) closest = spot
      }
    }
  }
  return closest?.point
}

const likeliestStreets = (candidates: Candidate[]): Candidate[] =>
  candidates.filter(({ entry }) => entry.lines).slice(0, STREETS_TRIED)

/** "Абая угол Жарокова": when the best street leaves words over, they may name a street that crosses it. */
export function findCrossroads(tokens: Token[], ranked: Candidate[], language?: Language): FoundPlace | undefined {
  const [best] = ranked
  if (!best?.unknown || best.house?.index !== undefined || best.entry.kind !== 'street') return undefined
  const { gazetteer, named, unknown } = best
  const rest = tokens.filter((_, index) => !(named & (1 << index)))
  const crossing = likeliestStreets(rankCandidates([gazetteer], rest, best.entry).filter((other) => !other.unknown))
  for (const { entry } of likeliestStreets(ranked.filter((street) => street.named === named))) {
    for (const other of crossing) {
      const point = other.entry === entry ? undefined : meetingPoint(entry, other.entry)
      if (!point) continue
      const asTyped = named < unknown ? [entry, other.entry] : [other.entry, entry]
      const names = [asTyped.map((street) => street.names[0]).join(' / ')]
      return {
        formatted: gazetteer.format({ ...entry, names }, { language }),
        ...point,
        kind: 'street',
        approximate: true,
      }
    }
  }
  return undefined
}
