import { LIMITS, type Order, type ProviderProfile } from '@cargo/domain'

const ABOVE_CLIENT_PRICE = [1.1, 1.25, 1.5]
const FROM_OWN_RATE = [1, 1.25, 1.5]

const rounded = (amount: number): number => Math.round(Number(amount.toPrecision(2)))

/** Round prices that save typing in gloves: steps above the client's price, or else from the provider's own rate. */
export function suggestedPrices(
  { clientPrice, pricingMode, currency }: Pick<Order, 'clientPrice' | 'pricingMode' | 'currency'>,
  rates: Pick<ProviderProfile, 'shiftRate' | 'tripRateFrom' | 'currency'>,
): number[] {
  const ownRate = pricingMode === 'shift' ? rates.shiftRate : rates.tripRateFrom
  const base = clientPrice ?? (rates.currency === currency ? ownRate : null)
  if (base === null) return []
  const steps = clientPrice === null ? FROM_OWN_RATE : ABOVE_CLIENT_PRICE
  const prices = steps.map((step) => (step === 1 ? base : rounded(base * step)))
  return [...new Set(prices)].filter((price) => price !== clientPrice && price <= LIMITS.price)
}
