import type { OrderFormInput, VehicleKind } from '@cargo/domain'
import { between, cycle } from '../chance'
import { goingRate, roundPrice } from './prices'
import type { Town } from './Town'
import { TRADES } from './trades'

/** A number kept for fiction, from an area that no simulated person has. */
const STOP_CONTACT = { contactName: 'Demo Contact', contactPhone: '+19195550100' }

const priced = (town: Town, form: OrderFormInput): OrderFormInput => ({
  ...form,
  clientPrice: roundPrice(goingRate({ ...form, currency: town.currency }) * between(0.85, 1.1)),
})

/** An order for "now", at about the going rate. Successive numbers give different tasks. */
export function inventOrder(town: Town, vehicleKind: VehicleKind, number: number): OrderFormInput {
  const { carries, stopNotes = [], ...task } = cycle(TRADES[vehicleKind].tasks, number)
  return priced(town, {
    ...task,
    vehicleKind,
    pricingMode: task.shiftCount ? 'shift' : 'trip',
    pickup: town.anyAddress(),
    stops: stopNotes.map((note) => ({ ...town.anyAddress(), ...STOP_CONTACT, note })),
    dropoff: carries ? town.anyAddress() : null,
  })
}

/** A short trip with no extras, so that the price guide counts all of one vehicle kind as similar jobs. */
export function inventPlainOrder(town: Town, vehicleKind: VehicleKind, number: number): OrderFormInput {
  const trips = TRADES[vehicleKind].tasks.filter(({ shiftCount }) => !shiftCount)
  const { description, weightKg, carries } = cycle(trips, number)
  const pickup = town.anyAddress()
  const dropoff = carries ? town.addressNear(pickup) : null
  return priced(town, { vehicleKind, description, weightKg, pricingMode: 'trip', pickup, dropoff })
}
