import { distanceKm, type Point, type RoutingSize } from '@cargo/domain'
import polyline from '@mapbox/polyline'
import type { RoadGraph, RoadLimit, RoadPath } from './RoadGraph'
import { routeRequest } from './routeRequest'

/** A shorter step has no reliable direction. */
const SHORTEST_STEP_KM = 0.001

export const pointsOf = ({ shape }: RoadPath): Point[] => polyline.decode(shape, 6).map(([lat, lng]) => ({ lat, lng }))

/** The middle of a path's first step and of its last, each with the direction of travel. */
function endsOf(path: RoadPath): object[] {
  const steps = pointsOf(path).map((from, index, points) => ({ from, to: points[index + 1] ?? from }))
  const isLong = ({ from, to }: (typeof steps)[number]): boolean => distanceKm(from, to) > SHORTEST_STEP_KM
  return [steps.find(isLong), steps.findLast(isLong)]
    .filter((step) => step !== undefined)
    .map(({ from, to }) => {
      const east = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180)
      const heading = Math.round((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI + 360) % 360
      return {
        lat: (from.lat + to.lat) / 2,
        lon: (from.lng + to.lng) / 2,
        heading,
        node_snap_tolerance: 0,
        minimum_reachability: 0,
      }
    })
}

function stops({ type, value, except_destination: sparesDeliveries }: RoadLimit, vehicle: RoutingSize): boolean {
  const sizes: Record<string, number> = {
    max_height: vehicle.heightM,
    max_width: vehicle.widthM,
    max_length: vehicle.lengthM,
    max_weight: vehicle.weightT,
    max_axle_load: vehicle.weightT / vehicle.axles,
    max_axles: vehicle.axles,
  }
  return !sparesDeliveries && (sizes[type] ?? 0) > value
}

/** Valhalla checks the limits of every road but the two on which a route starts and ends, so those are checked here. */
async function checkedPath(
  graph: RoadGraph,
  from: Point,
  to: Point,
  vehicle: RoutingSize,
  snapping?: object,
): Promise<RoadPath | null | undefined> {
  const request = routeRequest(from, to, vehicle, snapping)
  const path = await graph.route(request)
  const locations = path ? endsOf(path) : []
  if (locations.length === 0) return path
  const limits = await graph.limits({ ...request, locations })
  if (!limits) return undefined
  return limits.some((limit) => stops(limit, vehicle)) ? null : path
}

/** The road nearest to a building may be its underground car park or a back lane, so its other roads are tried next. */
export async function fittingPath(
  graph: RoadGraph,
  from: Point,
  to: Point,
  vehicle: RoutingSize,
): Promise<RoadPath | null | undefined> {
  const path = await checkedPath(graph, from, to, vehicle)
  if (path !== null) return path
  return checkedPath(graph, from, to, vehicle, { radius: vehicle.carryM ?? 0, search_filter: { exclude_tunnel: true } })
}
