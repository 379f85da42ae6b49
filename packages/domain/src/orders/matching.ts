import { distanceKm, type Point } from '../geo/point'
import { isWithinLimits, type JobDetails, type VehicleLimits } from '../vehicles/details'
import type { VehicleKind } from '../vehicles/kinds'

export interface Demand {
  clientId: string
  vehicleKind: VehicleKind
  pickup: Point
  weightKg: number | null
  details: JobDetails
  /** The providers who cancelled the orders that this one repeats. */
  excludedProviderIds: string[]
}

export interface Supply {
  userId: string
  vehicleKind: VehicleKind
  capacityKg: number
  limits: VehicleLimits
  regionCenter: Point
  regionRadiusKm: number
}

export const matches = (order: Demand, provider: Supply): boolean =>
  order.vehicleKind === provider.vehicleKind &&
  order.clientId !== provider.userId &&
  !order.excludedProviderIds.includes(provider.userId) &&
  (order.weightKg ?? 0) <= provider.capacityKg &&
  isWithinLimits(order.details, provider.limits) &&
  distanceKm(order.pickup, provider.regionCenter) <= provider.regionRadiusKm
