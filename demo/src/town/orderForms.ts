import type { Api } from '@cargo/client'
import type { OrderFormInput, VehicleKind } from '@cargo/domain'
import { between, cycle } from '../chance'
import { goingRate, roundPrice } from './prices'
import type { Town } from './Town'
import { TRADES } from './trades'

/** An order for "now", at about the going rate. Successive numbers give different tasks. */
export async function inventOrder(
  api: Api,
  town: Town,
  vehicleKind: VehicleKind,
  number: number,
): Promise<OrderFormInput> {
  const { carries, ...task } = cycle(TRADES[vehicleKind].tasks, number)
  const work = {
    vehicleKind,
    pricingMode: task.shiftCount ? 'shift' : 'trip',
    pickup: await town.anyAddress(api),
    dropoff: carries ? await town.anyAddress(api) : null,
  } as const
  const clientPrice = roundPrice(goingRate({ ...work, currency: town.currency }) * between(0.85, 1.1))
  return { ...work, ...task, clientPrice }
}
