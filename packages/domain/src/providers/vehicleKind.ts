export const VEHICLE_KINDS = ['lightVan', 'van', 'crane', 'excavator', 'loader', 'tractor', 'towTruck'] as const
export type VehicleKind = (typeof VEHICLE_KINDS)[number]

export const needsDropoff = (kind: VehicleKind): boolean => kind === 'lightVan' || kind === 'van'
