import { z } from 'zod'
import { LIMITS } from '../limits'
import { alongsideOtherIssues } from './common'
import { currenciesSpelt } from './currencies'
import { plainDigits } from './digits'
import { issue } from './issue'
import { isBlank, LONGEST_TYPED, numberOrText, readInRange } from './wholeNumber'

// A request is parsed before its order's currency is known. So a price that was typed with a currency keeps it, and is
// no `number` to the compiler until its form has been checked against the right one.

export const PRICE_RANGE = { min: 1, max: LIMITS.price } as const

export interface NamedPrice {
  amount: number
  /** Those that the spelling can stand for, the likeliest first. */
  currencies: string[]
}

/** A form whose prices are all known to be in the right currency. */
export type Priced<Form> = { [Field in keyof Form]: Exclude<Form[Field], NamedPrice> }

/** A dot after a letter ends a short form, as in "Rs.50". In "$.50" it is part of the number. */
const AROUND_DIGITS = /^((?:[a-zа-я]\.|[^\d.-])*)(.*\d)(\D*)$/i

/** As on a price tag: "20000,-". */
const NO_CENTS = /(\d)[.,][-–—]\s*$/

function readPrice(input: string | number, context: z.RefinementCtx): number | NamedPrice {
  const typed = typeof input === 'string' ? input.replace(NO_CENTS, '$1') : input
  const parts = typeof typed === 'string' && typed.length <= LONGEST_TYPED && AROUND_DIGITS.exec(plainDigits(typed))
  const [, before = '', digits = '', after = ''] = parts || []
  const [first = [], second = first] = [before, after].filter(Boolean).map(currenciesSpelt)
  const currencies = first.filter((currency) => second.includes(currency))
  if (currencies.length === 0) return readInRange(typed, PRICE_RANGE, context)
  return { amount: readInRange(digits, PRICE_RANGE, context), currencies }
}

const typedPrice = numberOrText(PRICE_RANGE)

/** Reads "20 000", "KZT 20,000" and "20.000 тг." alike. */
export const priceField = typedPrice.transform(readPrice)

/** Like `priceField`, but an emptied field gives `null`. */
export const optionalPriceField = typedPrice
  .nullable()
  .transform((typed, context) => (typed === null || isBlank(typed) ? null : readPrice(typed, context)))
  .optional()

const namedPrices = (form: object): [field: string, price: NamedPrice][] =>
  Object.entries(form).filter(([, value]) => value?.currencies)

/** An issue for each price of a form that was typed in another currency. */
export const foreignPrices = (form: object, currency: string | undefined): { field: string; message: string }[] =>
  namedPrices(form).flatMap(([field, { currencies }]) => {
    // With no signal, the app may not know a new place's currency.
    if (!currency) return { field, message: issue('notNumber') }
    if (currencies.includes(currency)) return []
    return { field, message: issue('foreignCurrency', { typed: currencies[0] ?? '', currency }) }
  })

/** Call it once `foreignPrices` has found none. */
export const withPlainPrices = <Form extends object>(form: Form): Priced<Form> =>
  ({ ...form, ...Object.fromEntries(namedPrices(form).map(([field, { amount }]) => [field, amount])) }) as Priced<Form>

/** A form's schema that takes its prices in one currency only. Pass a function if the form's own place decides it. */
export const pricedIn = <Form extends object, Input>(
  currency: string | (() => string | undefined),
  schema: z.ZodType<Form, Input>,
): z.ZodType<Priced<Form>, Input> =>
  schema
    .superRefine(
      (form, context) => {
        const issues = foreignPrices(form, typeof currency === 'string' ? currency : currency())
        for (const { field, message } of issues) context.addIssue({ code: 'custom', path: [field], message })
      },
      { when: alongsideOtherIssues },
    )
    .transform(withPlainPrices)

/** What a field holds so far, if that is a price in this currency. */
export const amountIn = (currency: string, typed: unknown): number | undefined =>
  pricedIn(currency, z.object({ price: priceField })).safeParse({ price: typed }).data?.price
