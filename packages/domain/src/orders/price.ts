import { LIMITS } from '../limits'
import { type Language, translate } from '../text/translate'

export const PRICE_RANGE = { min: 1, max: LIMITS.price, unit: 'money' } as const

/** Every total that anyone sees comes from here. `shiftCount` is null for a trip. */
export const totalPrice = (price: number, { shiftCount }: { shiftCount: number | null }): number =>
  price * (shiftCount ?? 1)

const moneyFormats = new Map<string, Intl.NumberFormat>()

export function formatMoney(amount: number, currency: string, locale: string): string {
  const key = `${locale} ${currency}`
  const format =
    moneyFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    })
  moneyFormats.set(key, format)
  return format.format(amount)
}

/** "₸20,000" for a trip, and "₸20,000 × 3 = ₸60,000" for shifts. */
export function describePrice(
  price: number,
  order: { shiftCount: number | null; currency: string },
  language: Language,
  locale: string = language,
): string {
  const money = (amount: number): string => formatMoney(amount, order.currency, locale)
  if (order.shiftCount === null) return money(price)
  const values = { price: money(price), shifts: order.shiftCount, total: money(totalPrice(price, order)) }
  return translate(language, 'price.perShift', values)
}
