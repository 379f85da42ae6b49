import type { Point, RoutingSize } from '@cargo/domain'

/** Lorry bans apply above this weight. */
export const LORRY_ABOVE_T = 3.5
/** A street that is closed to lorries is used only where the job cannot be reached without it. */
const LORRY_BAN_PENALTY_S = 3600

/** `snapping` says on which roads the route may start and end. By default it is the nearest. */
export function routeRequest(from: Point, to: Point, vehicle: RoutingSize, snapping: object = {}): object {
  const { heightM, widthM, lengthM, weightT, axles, topKmh } = vehicle
  const costing = weightT > LORRY_ABOVE_T ? 'truck' : 'auto'
  const size = { height: heightM, width: widthM, length: lengthM, weight: weightT, top_speed: topKmh }
  const lorry = { axle_load: weightT / axles, axle_count: axles, hgv_no_access_penalty: LORRY_BAN_PENALTY_S }
  return {
    locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng, ...snapping })),
    costing,
    costing_options: { [costing]: costing === 'truck' ? { ...size, ...lorry } : size },
    directions_type: 'none',
  }
}
