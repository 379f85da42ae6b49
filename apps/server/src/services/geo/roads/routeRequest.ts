import type { Point, RoutingSize } from '@cargo/domain'

/** Lorry bans apply above this weight. */
const LORRY_ABOVE_T = 3.5
const AXLES = 4
/** A street that is closed to lorries is used only where the job cannot be reached without it. */
const LORRY_BAN_PENALTY_S = 3600

export function routeRequest(from: Point, to: Point, { heightM, weightT, topKmh }: RoutingSize): object {
  const costing = weightT > LORRY_ABOVE_T ? 'truck' : 'auto'
  const size = { height: heightM, weight: weightT, top_speed: topKmh }
  const lorry = { axle_load: weightT / AXLES, length: 10, width: 2.5, hgv_no_access_penalty: LORRY_BAN_PENALTY_S }
  return {
    locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng })),
    costing,
    costing_options: { [costing]: costing === 'truck' ? { ...size, ...lorry } : size },
    directions_type: 'none',
  }
}
