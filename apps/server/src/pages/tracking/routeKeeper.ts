import { MINUTE, type Point, type Route, remainingRoute, type VehicleKind } from '@cargo/domain'
import { LRUCache } from 'lru-cache'
import type { Context } from '../../context'

const JOBS_KEPT = 1000

interface Leg {
  id: string
  vehicleKind: VehicleKind
  from: Point
  to: Point
}

interface Kept {
  route: Promise<Route>
  at: number
  /** Off the line, the last figures are closer to the truth than the whole route's. */
  left?: Route
}

export type RouteKeeper = (leg: Leg) => Promise<Route>

/** However many people watch, a leg costs one route, and at most one more a minute while the vehicle is off it. */
export function createRouteKeeper({ geography, clock }: Pick<Context, 'geography' | 'clock'>): RouteKeeper {
  const routes = new LRUCache<string, Kept>({ max: JOBS_KEPT })
  return async ({ id, vehicleKind, from, to }) => {
    const key = [id, to.lat, to.lng].join()
    let kept = routes.get(key)
    if (!kept || (kept.at + MINUTE <= clock.now() && !(await isFollowed(kept, from)) && routes.get(key) === kept)) {
      routes.set(key, { route: geography.eta(from, to, vehicleKind), at: clock.now() })
    }
    kept = routes.get(key) as Kept
    const route = await kept.route
    kept.left = remainingRoute(route, from) ?? kept.left ?? route
    return kept.left
  }
}

async function isFollowed({ route }: Kept, position: Point): Promise<boolean> {
  return route.then(
    (found) => remainingRoute(found, position)?.source === 'road',
    () => false,
  )
}
