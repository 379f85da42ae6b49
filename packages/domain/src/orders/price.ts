import { z } from 'zod'
import { currencySign } from '../input/currencies'

/** Overtime that is recorded but not agreed. It is no part of a total, and is shown beside each. */
export const unsettledSchema = z.object({
  toConfirm: z.int().describe('Overtime that waits for the client. Not in the total, and 0 once the sheet closes.'),
  disputed: z.int().describe('Overtime that the client disputes. Not in the total, and 0 once the sheet closes.'),
})
export type Unsettled = z.infer<typeof unsettledSchema>

export const sumUnsettled = (all: Unsettled[]): Unsettled => ({
  toConfirm: all.reduce((sum, { toConfirm }) => sum + toConfirm, 0),
  disputed: all.reduce((sum, { disputed }) => sum + disputed, 0),
})

type LeftOut = Unsettled & { lapsed?: number }

/** The amounts that are worth a word. Each state is a key under `price.`. */
export const unsettledParts = (amounts: LeftOut): { state: keyof LeftOut; amount: number }[] =>
  (['toConfirm', 'disputed', 'lapsed'] as const)
    .map((state) => ({ state, amount: amounts[state] ?? 0 }))
    .filter(({ amount }) => amount > 0)

export const billSchema = unsettledSchema.extend({
  base: z.int().describe('The price times the shifts.'),
  overtimeMinutes: z.int(),
  overtime: z.int(),
  fee: z.literal(0),
  total: z.int(),
  lapsed: z.int().describe("Overtime that was still unconfirmed when a completed job's sheet closed."),
})
export type Bill = z.infer<typeof billSchema>

export interface Terms {
  price: number
  /** Null for a trip. */
  shiftCount: number | null
  /** With none agreed, overtime is free. */
  hourlyRate?: number | null
  /** Counts only the days that the client has confirmed. */
  overtimeMinutes?: number
  /** The overtime of the other days that have ended. */
  unsettledMinutes?: Unsettled
  /** Those days can no longer be confirmed. */
  hasLapsed?: boolean
}

/** Every total that anyone sees comes from here: offers, both sides of a job, the receipt and the earnings. */
export function billOf({
  price,
  shiftCount,
  hourlyRate,
  overtimeMinutes = 0,
  unsettledMinutes,
  hasLapsed,
}: Terms): Bill {
  const { toConfirm = 0, disputed = 0 } = unsettledMinutes ?? {}
  // Rounding the running sum makes the parts add up to the total that confirming them all would give.
  const overtimeWith = (more: number): number => Math.round(((hourlyRate ?? 0) * (overtimeMinutes + more)) / 60)
  const base = price * (shiftCount ?? 1)
  const overtime = overtimeWith(0)
  return {
    base,
    overtimeMinutes,
    overtime,
    fee: 0,
    total: base + overtime,
    toConfirm: hasLapsed ? 0 : overtimeWith(toConfirm) - overtime,
    disputed: hasLapsed ? 0 : overtimeWith(toConfirm + disputed) - overtimeWith(toConfirm),
    lapsed: hasLapsed ? overtimeWith(toConfirm + disputed) - overtime : 0,
  }
}

/** What a price comes to before any overtime. */
export const totalPrice = (price: number, { shiftCount }: Pick<Terms, 'shiftCount'>): number =>
  billOf({ price, shiftCount }).total

interface Deal extends Pick<Terms, 'shiftCount' | 'hourlyRate'> {
  agreedPrice: number | null
  bill: Bill | null
}

/** What a job's total would be at a new price, or with more minutes of overtime confirmed. */
export const totalAfter = (deal: Deal, change: { price?: number | null; overtime?: number }): number =>
  billOf({
    ...deal,
    price: change.price ?? deal.agreedPrice ?? 0,
    overtimeMinutes: (deal.bill?.overtimeMinutes ?? 0) + (change.overtime ?? 0),
  }).total

const wholeFormats = new Map<string, Intl.NumberFormat>()
const NO_BREAK_SPACE = '\u00a0'

/** "₸20,000" and "CHF 200" in English, and "20 000 ₸" otherwise. Only the digits come from `Intl`. */
export function formatMoney(amount: number, currency: string, locale: string): string {
  const format = wholeFormats.get(locale) ?? new Intl.NumberFormat(locale, { maximumFractionDigits: 0 })
  wholeFormats.set(locale, format)
  const sign = currencySign(currency, locale)
  if (!locale.startsWith('en')) return format.format(amount) + NO_BREAK_SPACE + sign
  const gap = /[a-zčł]$/i.test(sign) ? NO_BREAK_SPACE : ''
  return (amount < 0 ? '-' : '') + sign + gap + format.format(Math.abs(amount))
}

export interface PricedOrder {
  shiftCount: number | null
  currency: string
}

/** "₸20,000" for a trip, and "₸20,000 × 3 = ₸60,000" for shifts. `perShift` fills in the text `price.perShift`. */
export function formatPrice(
  price: number,
  order: PricedOrder,
  locale: string,
  perShift: (values: { price: string; shifts: number; total: string }) => string,
): string {
  const money = (amount: number): string => formatMoney(amount, order.currency, locale)
  if (order.shiftCount === null) return money(price)
  return perShift({ price: money(price), shifts: order.shiftCount, total: money(totalPrice(price, order)) })
}
