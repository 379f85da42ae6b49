import type { Route } from './geocoder'
import { distanceKm, type Point } from './point'

const ROAD_TO_STRAIGHT_LINE = 1.4
const TOWN_KMH = 30
const HIGHWAY_KMH = 65
/** The first kilometres of any trip are driven at town speed. */
const TOWN_KM = 25

/** Estimates a route from the straight line, for trips that no road data covers. */
export function estimateRoute(from: Point, to: Point): Route {
  const km = distanceKm(from, to) * ROAD_TO_STRAIGHT_LINE
  const hours = Math.min(km, TOWN_KM) / TOWN_KMH + Math.max(0, km - TOWN_KM) / HIGHWAY_KMH
  return {
    etaMin: Math.max(1, Math.round(hours * 60)),
    distanceKm: Math.round(km * 10) / 10,
    source: 'estimate',
    line: [from, to].map(({ lat, lng }) => ({ lat, lng })),
  }
}
