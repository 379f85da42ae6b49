import type { OrderFormInput, VehicleKind } from '@cargo/domain'
import { between, cycle } from '../chance'
import { goingRate, roundPrice } from './prices'
import type { Town } from './Town'
import { TRADES } from './trades'

/** An order for "now", at about the going rate. Successive numbers give different tasks. */
export function inventOrder(town: Town, vehicleKind: VehicleKind, number: number): OrderFormInput {
  const { carries, ...task } = cycle(TRADES[vehicleKind].tasks, number)
  const work = {
    vehicleKind,
    pricingMode: task.shiftCount ? 'shift' : 'trip',
    pickup: town.anyAddress(),
    dropoff: carries ? town.anyAddress() : null,
  } as const
  const clientPrice = roundPrice(goingRate({ ...work, currency: town.currency }) * between(0.85, 1.1))
  return { ...work, ...task, clientPrice }
}
