import type { ProfileForm, VehicleKind } from '@cargo/domain'
import { between, cycle } from '../chance'
import { goingRate, roundPrice } from '../town/prices'
import type { Town } from '../town/Town'
import { TRADES } from '../town/trades'
import type { Person } from './Switchboard'

const REGION_RADIUS_KM = 50

export function inventProfile(town: Town, vehicleKind: VehicleKind, number: number, markup = 1): ProfileForm {
  const rate = (pricingMode: 'trip' | 'shift'): number =>
    roundPrice(markup * goingRate({ vehicleKind, pricingMode, currency: town.currency }))
  return {
    vehicleKind,
    plate: `DEMO ${Math.floor(between(1000, 10_000))}`,
    capacityKg: cycle(TRADES[vehicleKind].capacitiesKg, number),
    limits: cycle(TRADES[vehicleKind].limits ?? [{}], number),
    shiftRate: rate('shift'),
    tripRateFrom: rate('trip'),
    regionCenter: town.centre,
    regionRadiusKm: REGION_RADIUS_KM,
  }
}

export async function approve(moderator: Person, { user }: Person): Promise<void> {
  await moderator.api.approveProvider({ params: { userId: user.id } })
}
