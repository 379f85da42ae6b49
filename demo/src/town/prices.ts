import {
  distanceKm,
  LIMITS,
  type OfferForm,
  type Order,
  type Point,
  type PricingMode,
  VEHICLES,
  type VehicleKind,
} from '@cargo/domain'
import { between, chance } from '../chance'
import { TRADES } from './trades'

/** A rough guess at an hour of a van with its driver. Every price in the demo is a multiple of it. */
const VAN_HOUR: [price: number, currencies: string][] = [
  [8, 'BHD JOD KWD OMR'],
  [25, 'AZN GEL TND'],
  [120, 'AED BRL CNY MYR PEN PLN QAR RON SAR TJS'],
  [200, 'HKD ILS MAD MDL'],
  [450, 'DKK EGP MXN NOK SEK THB UAH ZAR'],
  [800, 'BDT CZK INR KGS PHP TRY TWD UYU'],
  [1500, 'DZD KES NPR PKR RSD RUB'],
  [5000, 'AMD JPY KZT LKR'],
  [10_000, 'HUF ISK XAF XOF'],
  [25_000, 'ARS CLP IQD MNT NGN TZS'],
  [50_000, 'COP KRW UGX'],
  [120_000, 'IDR PYG UZS'],
  [250_000, 'LAK VND'],
]
/** Suits the euro, the pound and the dollars. */
const OTHER_VAN_HOUR = 45
const SHIFT_HOURS = 7
const HOURS_PER_KM = 0.15

/** Two significant digits, as people name prices. */
export const roundPrice = (price: number): number =>
  Math.min(LIMITS.price, Math.max(1, Math.round(Number(price.toPrecision(2)))))

interface Work {
  vehicleKind: VehicleKind
  pricingMode: PricingMode
  currency: string
  pickup?: Point
  dropoff?: Point | null
}

/** For the trip, or for each shift. */
export function goingRate({ vehicleKind, pricingMode, currency, pickup, dropoff }: Work): number {
  const vanHour = VAN_HOUR.find(([, currencies]) => currencies.includes(currency))?.[0] ?? OTHER_VAN_HOUR
  const km = pickup && dropoff ? distanceKm(pickup, dropoff) : 0
  const hours = pricingMode === 'shift' ? SHIFT_HOURS : 1.5 + km * HOURS_PER_KM
  return vanHour * TRADES[vehicleKind].dearness * hours
}

/** The dearer the provider, the more the price includes, and the dearest charge nothing for overtime. */
export function termsFor(order: Order, markup: number): Pick<OfferForm, 'includes' | 'hourlyRate'> {
  const extras = VEHICLES[order.vehicleKind].inclusions.filter((name) => name !== 'loaders')
  const included = extras.slice(0, markup > 1.1 ? extras.length : markup < 1 ? 1 : 2)
  const hourlyRate = roundPrice((markup * goingRate({ ...order, pricingMode: 'shift' })) / SHIFT_HOURS)
  return {
    includes: order.details.loaders ? [...included, 'loaders'] : included,
    hourlyRate: markup > 1.2 ? null : hourlyRate,
  }
}

/** Offers gather round the client's price, and pull a low one towards the going rate. */
export function bidFor(order: Order, markup: number): { price: number } | { isClientPrice: true } {
  const rate = goingRate(order)
  const { clientPrice } = order
  if (clientPrice !== null && clientPrice >= 0.6 * rate && chance(0.3)) return { isClientPrice: true }
  const anchor = clientPrice === null ? rate : Math.max(clientPrice, (clientPrice + 2 * rate) / 3)
  const price = roundPrice(anchor * markup * between(0.96, 1.04))
  return price === clientPrice ? { isClientPrice: true } : { price }
}
