import fc from 'fast-check'
import { expect, test } from 'vitest'
import { amountIn, characterCount, issue, orderFormSchema, plateKey, priceField, readWholeNumber, text } from '../src'
import { describeIssue } from '../src/translate'

test.for([
  '20000',
  '20 000',
  '20,000',
  '20.000',
  "20'000",
  '20\u00a0000',
  '20\u202f000 ₸',
  '₸20,000',
  '20 000 тг.',
  '20000,-',
  '20000.00',
  '20 000,0',
  ' 020000 ',
  '٢٠٠٠٠',
  '２００００',
])('%j is twenty thousand', (typed) => {
  expect(amountIn('KZT', typed)).toBe(20_000)
})

test.for([
  ['20,5', 'notWhole'],
  ['20 000.50', 'notWhole'],
  ['0.500', 'notWhole'],
  ['20,0000', 'notWhole'],
  ['2 0 0', 'notNumber'],
  ['20k', 'notNumber'],
  ['2e4', 'notNumber'],
  ['0x20', 'notNumber'],
  ['10-20', 'notNumber'],
  ['20 kg', 'notNumber'],
  ['₸', 'notNumber'],
  [' ', 'required'],
])('%j is not guessed at: %s', ([typed, cause]) => {
  expect(priceField.safeParse(typed).error.issues[0].message).toBe(issue(cause))
})

test('an amount reads back from the way that any of these locales writes it', () => {
  const locale = fc.constantFrom('en', 'ru', 'kk', 'de', 'fr', 'de-CH', 'en-IN', 'ar-EG', 'fa', 'bn')
  const readsBack = (amount, tag) => expect(readWholeNumber(amount.toLocaleString(tag))).toBe(amount)
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000_000 }), locale, (amount, tag) => void readsBack(amount, tag)),
    { seed: 1, numRuns: 500 },
  )
})

test('text is cleaned before it is measured, and counted as people count', () => {
  expect(text({ max: 4 }).parse(' \ta\0б🚚e\u0301\r\n')).toBe('aб🚚é')
  expect(characterCount(' 🚚🚚 ')).toBe(2)
  expect(text({ min: 1, max: 4 }).safeParse('\u200b \u2060').success).toBe(false)
  // A keyboard's length limit can cut an emoji in half.
  expect(text({ max: 9 }).parse('🚚🚚'.slice(0, 3))).toBe('🚚')
})

test('a form shows every problem at once', () => {
  const { error } = orderFormSchema.safeParse({
    vehicleKind: 'van',
    description: 'Sofa',
    pricingMode: 'shift',
    clientPrice: 'a lot',
  })
  expect(
    Object.fromEntries(error.issues.map(({ path, message }) => [path.join(), describeIssue('en', message)])),
  ).toEqual({
    pickup: 'Choose a place',
    dropoff: 'A van needs a drop-off address',
    description: 'Write at least 10 characters',
    shiftCount: 'Say how many shifts you need',
    clientPrice: 'Use digits only, such as 20 000',
  })
})

test('a plate is the same in either alphabet and any spacing', () => {
  expect(plateKey('123 авс-01')).toBe(plateKey('123ABC01'))
  expect(plateKey('123 ABC 02')).not.toBe(plateKey('123ABC01'))
})
