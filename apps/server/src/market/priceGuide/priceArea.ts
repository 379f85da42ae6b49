import { type PriceGuideQuery, tripBand, tripKmOf } from '@cargo/domain'
import { dropoffOf, type OrderRow, pickupOf } from '../../records/orders/orders'

// Deals are filed under fixed squares of about 28 km. With a circle around the asker's own point,
// moving it a little at a time would show each deal coming in and out.
const SQUARE_DEGREES = 0.25

/** The key that similar jobs share. `north` and `east` choose a neighbouring square instead of the job's own. */
function areaKey(job: PriceGuideQuery, currency: string, north = 0, east = 0): string {
  const size = job.pricingMode === 'shift' ? 'shift' : tripBand(job.tripKm)
  const square = [Math.floor(job.lat / SQUARE_DEGREES) + north, Math.floor(job.lng / SQUARE_DEGREES) + east]
  return [job.vehicleKind, size, job.loaders > 0 ? 'loaders' : 'alone', currency, ...square].join(' ')
}

export const areasAround = (job: PriceGuideQuery, currency: string): string[] =>
  [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => areaKey(job, currency, north, east)))

export function priceAreaOf(order: OrderRow): string {
  const pickup = pickupOf(order)
  const job: PriceGuideQuery = {
    ...pickup,
    vehicleKind: order.vehicleKind,
    pricingMode: order.shiftCount === null ? 'trip' : 'shift',
    tripKm: tripKmOf([pickup, ...order.stops, dropoffOf(order) ?? pickup]),
    loaders: order.details.loaders ?? 0,
  }
  return areaKey(job, order.currency)
}
