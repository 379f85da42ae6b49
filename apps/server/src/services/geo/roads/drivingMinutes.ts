/** The first kilometres of a trip are driven in town traffic, and the rest on the open road. */
const TOWN_KM = 25
const TOWN = { shareOfFreeFlow: 0.5, slowestKmh: 25, fastestKmh: 35 }
const OPEN_ROAD_SHARE_OF_FREE_FLOW = 0.9

/** Valhalla assumes empty roads at the speed limit, which no driver in a town sees. */
export function drivingMinutes(km: number, freeFlowKmh: number): number {
  const townKmh = Math.min(TOWN.fastestKmh, Math.max(TOWN.slowestKmh, freeFlowKmh * TOWN.shareOfFreeFlow))
  const openRoadKmh = Math.max(townKmh, freeFlowKmh * OPEN_ROAD_SHARE_OF_FREE_FLOW)
  const hours = Math.min(km, TOWN_KM) / townKmh + Math.max(0, km - TOWN_KM) / openRoadKmh
  return Math.max(1, Math.round(hours * 60))
}
