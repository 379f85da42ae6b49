import { estimateRoute } from './estimateRoute'
import { lineLengthKm, nearestOnLine } from './flatEarth'
import type { Route } from './geocoder'
import type { Point } from './point'

/** This is more than a cheap phone's GPS error between tall buildings, and less than a city block. */
const OFF_ROUTE_KM = 0.08

/**
 * What is left of a route for a vehicle at `position`, or null once it has left the road and needs a new route.
 * Always pass the route as it was first found: its figures are rounded, so passing a result back in adds error.
 */
export function remainingRoute(route: Route, position: Point): Route | null {
  const destination = route.line.at(-1)
  if (destination && route.source === 'estimate') return { ...route, ...estimateRoute(position, destination) }
  const spot = nearestOnLine(route.line, position)
  if (!spot || spot.km > OFF_ROUTE_KM) return null
  const line = [spot.point, ...route.line.slice(spot.next)]
  const share = Math.min(1, lineLengthKm(line) / lineLengthKm(route.line) || 0)
  return {
    etaMin: Math.max(1, Math.round(route.etaMin * share)),
    distanceKm: Math.round(route.distanceKm * share * 10) / 10,
    source: route.source,
    line,
  }
}
