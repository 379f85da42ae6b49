import type { Point, VehicleKind } from '@cargo/domain'

interface Vehicle {
  heightM: number
  weightT: number
  topKmh: number
}

/** A typical loaded vehicle of each kind. An excavator travels on a low-loader. */
export const VEHICLES: Record<VehicleKind, Vehicle> = {
  lightVan: { heightM: 2.4, weightT: 3.5, topKmh: 100 },
  van: { heightM: 3.0, weightT: 7.5, topKmh: 90 },
  towTruck: { heightM: 3.1, weightT: 10, topKmh: 90 },
  tractor: { heightM: 2.9, weightT: 7, topKmh: 35 },
  loader: { heightM: 3.5, weightT: 14, topKmh: 35 },
  crane: { heightM: 3.9, weightT: 26, topKmh: 70 },
  excavator: { heightM: 4.0, weightT: 38, topKmh: 70 },
}

/** Lorry bans apply above this weight. */
const LORRY_ABOVE_T = 3.5
const AXLES = 4
/** A street that is closed to lorries is used only where the job cannot be reached without it. */
const LORRY_BAN_PENALTY_S = 3600

export function routeRequest(from: Point, to: Point, { heightM, weightT, topKmh }: Vehicle): object {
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
