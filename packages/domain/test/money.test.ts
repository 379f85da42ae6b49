import { expect, test } from 'vitest'
import { amountIn, counterFormSchema, formatMoney, pricedIn, profileFormSchema, raiseFormSchema } from '../src'
import { describeIssue } from '../src/translate'

const complaints = (schema, form, field = 'price') =>
  (schema.safeParse(form).error?.issues ?? [])
    .filter(({ path }) => path[0] === field)
    .map(({ message }) => describeIssue('en', message))
const inTenge = pricedIn('KZT', counterFormSchema)

const SPELLINGS = {
  KZT: 'KZT 2,000|2000kzt|₸ 2 000|2000 ТГ.|2000 тнг|2000 tg|2 000 теңге|2000 Tenge|₸2000 KZT|2 000,00 тенге|тг. 2000',
  USD: '$2000|2000$|US$2,000|2000 usd|$2,000 USD|2000 долларов|2000 долл. США|2000 US dollars|＄２０００',
  RUB: '2000 руб|2000р.|2000 p|2 000 рублей|2000 ₽|RUB 2000|2000 RUR|2000 roubles|2000 российских рублей',
  EUR: '€2.000|2 000 €|2000e|2000 euroa|2000 евро|EUR2000',
  KGS: '2000 сом|2000 сомов|2000 с.|2000 som|2000 \u20c0|KGS 2,000',
  UZS: "2000 сум|2000 so'm|2000 soʻm|2000 сўм",
  UAH: '2000 грн|2000 гривень|₴2000',
  CHF: "CHF 2'000|Fr. 2’000",
  CAD: 'CA$2,000|$2000 CAD',
  PEN: '2000 pen',
}

test.for(Object.entries(SPELLINGS))('%s is read at home, and refused by name elsewhere', ([currency, spellings]) => {
  for (const price of spellings.split('|')) {
    expect(amountIn(currency, price), price).toBe(2000)
    expect(complaints(pricedIn('GBP', counterFormSchema), { price }), price).toEqual([
      `This is in ${currency}. Enter the price in GBP`,
    ])
  }
})

test('a sign that countries share means the local currency, unless more is said', () => {
  expect([amountIn('CAD', '$200'), amountIn('BYN', '200 руб'), amountIn('NOK', 'kr. 200')]).toEqual([200, 200, 200])
  expect([amountIn('CAD', 'US$200'), amountIn('BYN', '200 ₽')]).toEqual([undefined, undefined])
})

test.for(['20 т', '20 т.р.', '20 тыс тг', '$20k', 'от 2000 тг', '$200 тг', '200 тг 50', 'max 200', '₸.50', '200 ₸/ч'])(
  '%j is not guessed at',
  (price) => expect(complaints(inTenge, { price })).toEqual(['Use digits only, such as 20 000']),
)

test('a price with its currency meets every other rule', () => {
  expect(complaints(inTenge, { price: '20,5 тг' })).toEqual(['Use a whole number, without a fraction'])
  expect(complaints(inTenge, { price: '₸-5' })).toEqual(['Enter a number from 1 to 10,000,000'])
  expect(complaints(raiseFormSchema(500, 'KZT'), { price: '500 тг' })).toEqual(['Name a price above 500'])
  expect(complaints(raiseFormSchema(500, 'KZT'), { price: '$200' })[0]).toMatch(/USD/)
  expect(raiseFormSchema(500, 'KZT').parse({ price: '501 тг' })).toEqual({ price: 501 })
})

test('the currency is checked while other fields are still empty, and is not assumed when unknown', () => {
  const form = { shiftRate: '$200' }
  const unknown = () => undefined
  expect(complaints(pricedIn('KZT', profileFormSchema), form, 'shiftRate')[0]).toMatch(/USD/)
  expect(complaints(pricedIn(unknown, profileFormSchema), form, 'shiftRate')[0]).toMatch(/digits only/)
})

test.for([
  ['KZT', 'en', '₸20,000'],
  ['KZT', 'ru', '20_000_₸'],
  ['KZT', 'kk', '20_000_₸'],
  ['KGS', 'en-GB', 'KGS_20,000'],
  ['KGS', 'ru', '20_000_сом'],
  ['PLN', 'en', 'zł_20,000'],
  ['AMD', 'ru', '20_000_AMD'],
])('%s in %s is written %s', ([currency, locale, written]) => {
  expect(formatMoney(20_000, currency, locale).replaceAll('\u00a0', '_')).toBe(written)
})
