import { MINUTE, type Point, type Route, remainingRoute, type VehicleKind } from '@cargo/domain'
import { LRUCache } from 'lru-cache'
import type { Context } from '../../../services/context'

const JOBS_KEPT = 1000

interface Leg {
  id: string
  vehicleKind: VehicleKind
  from: Point
  to: Point
}

interface Kept {
  asked: Promise<Route>
  at: number
  route?: Route
  /** What was last left of the route. While the vehicle is off the route, this is a better guess than the whole of it. */
  left?: Route
}

const isOnRoad = ({ route }: Kept, position: Point): boolean =>
  route !== undefined && remainingRoute(route, position)?.source === 'road'

export type RouteKeeper = (leg: Leg) => Promise<Route>

/** However many people watch, a leg costs one route, and at most one more a minute while the vehicle is off it. */
export function createRouteKeeper({ geography, clock }: Pick<Context, 'geography' | 'clock'>): RouteKeeper {
  const routes = new LRUCache<string, Kept>({ max: JOBS_KEPT })
  return async ({ id, vehicleKind, from, to }) => {
    const key = [id, to.lat, to.lng].join()
    let kept = routes.get(key)
    if (!kept || (kept.at + MINUTE <= clock.now() && !isOnRoad(kept, from))) {
      kept = { asked: geography.eta(from, to, vehicleKind), at: clock.now() }
      routes.set(key, kept)
    }
    kept.route = await kept.asked
    kept.left = remainingRoute(kept.route, from) ?? kept.left ?? kept.route
    return kept.left
  }
}
