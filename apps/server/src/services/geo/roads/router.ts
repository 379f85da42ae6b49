import {
  DEFAULT_VEHICLE_KIND,
  distanceKm,
  estimateRoute,
  type Point,
  type Route,
  type RoutingSize,
  VEHICLES,
  type VehicleKind,
} from '@cargo/domain'
import { LRUCache } from 'lru-cache'
import { FairQueue } from '../../../infra/fairQueue'
import { isNear } from '../bounds'
import type { OpenRegion } from '../regions/LiveRegions'
import { drivingMinutes } from './drivingMinutes'
import { fittingPath, pointsOf } from './fittingPath'
import type { RoadPath } from './RoadGraph'

const CACHED_ROUTES = 5000
/** Keeps the cache under 50 MB by leaving out trips across a country. */
const LONGEST_CACHED_SHAPE = 10_000
/** Points within about 10 m share a cached route. */
const CACHE_DECIMALS = 4
const REGION_MARGIN_DEGREES = 0.02
/** Above the legs of an order with every stop. Past it, that person gets estimates. */
const ROUTES_PER_USER = 20
/** No limit stops it, so its route shows that a road exists. */
const SMALLEST: RoutingSize = { heightM: 1, widthM: 1, lengthM: 1, weightT: 0.5, axles: 2, topKmh: 90 }

/** With `userId`, the route waits behind that person's others and not in front of everyone's. */
export type RouteFinder = (from: Point, to: Point, kind?: VehicleKind, userId?: string) => Promise<Route>

export function createRouter(regions: () => OpenRegion[]): RouteFinder {
  // Each region's graph has its own queue behind this one.
  const turns = new FairQueue({ atOnce: Infinity, mostPerUser: ROUTES_PER_USER })
  const cache = new LRUCache<string, Promise<RoadPath | null | undefined>>({ max: CACHED_ROUTES })

  async function pathIn(
    region: OpenRegion,
    from: Point,
    to: Point,
    size: RoutingSize,
  ): Promise<RoadPath | null | undefined> {
    const ends = [from.lat, from.lng, to.lat, to.lng].map((degrees) => degrees.toFixed(CACHE_DECIMALS))
    const key = [region.folder, ...Object.values(size), ...ends].join()
    const answer = cache.get(key) ?? (region.roads && fittingPath(region.roads, from, to, size))
    cache.set(key, answer)
    const path = await answer
    if (path === undefined || (path && path.shape.length > LONGEST_CACHED_SHAPE)) cache.delete(key)
    return path
  }

  async function routeAlongRoads(from: Point, to: Point, kind: VehicleKind): Promise<Route> {
    // Where a city lies inside a country, the fuller network knows more ways round.
    const covering = regions()
      .filter(({ bounds }) => [from, to].every((point) => isNear(bounds, point, REGION_MARGIN_DEGREES)))
      .sort((a, b) => b.counts.roads - a.counts.roads)
    let isCertain = true
    for (const region of covering) {
      const path = await pathIn(region, from, to, VEHICLES[kind].routing)
      if (path) return toRoute(path, from, to)
      if (path === undefined) isCertain = false
    }
    for (const region of isCertain ? covering : []) {
      if (await pathIn(region, from, to, SMALLEST)) return { ...estimateRoute(from, to), noRoadFits: true }
    }
    return estimateRoute(from, to)
  }

  return (from, to, kind = DEFAULT_VEHICLE_KIND, userId = undefined) => {
    const find = (): Promise<Route> => routeAlongRoads(from, to, kind)
    return userId ? turns.run(userId, find, () => estimateRoute(from, to)) : find()
  }
}

/** The line runs from door to door, so it adds the steps between each point and its road. */
function toRoute(path: RoadPath, from: Point, to: Point): Route {
  const road = pointsOf(path)
  const km = distanceKm(from, road[0] ?? from) + path.km + distanceKm(road.at(-1) ?? to, to)
  return {
    etaMin: drivingMinutes(km, path.seconds > 0 ? (path.km / path.seconds) * 3600 : 0),
    distanceKm: Math.round(km * 10) / 10,
    source: 'road',
    line: [{ lat: from.lat, lng: from.lng }, ...road, { lat: to.lat, lng: to.lng }],
  }
}
