import { expect } from 'vitest'
import { parsePhone } from '../../src/infra/phoneNumber'
import { fieldErrors, startMarket, test } from '../fixtures'

const GERMAN = '+4915123456789'

test.for([
  '+49 151 23456789',
  '0049 151 23456789',
  '00 49 (0)151 2345-6789',
  '(0049) 151 23456789',
  '+0049 151 23456789',
  '011 49 151 23456789',
  '8 10 49 151 23456789',
  '8-10-49-151-23456789',
  '4915123456789',
  'tel:+49-151-23456789',
])('%s is the same number whichever country comes first', (typed) => {
  for (const first of ['KZ', 'KG', 'UZ', 'DE', 'FI', 'US', 'AU', 'KE', 'KR', 'BR', 'JP']) {
    expect(parsePhone(typed, [first, 'DE'])?.number, first).toBe(GERMAN)
  }
})

test.for([
  ['8 701 234 56 78', '+77012345678'],
  ['701 234 56 78', '+77012345678'],
  ['007 701 234 56 78', '+77012345678'],
  ['996 555 123 456', '+996555123456'],
  ['0555 123 456', undefined],
  ['447400123456', undefined],
  ['0049 151', undefined],
])('with KZ and KG, %s is %s', ([typed, number]) => {
  expect(parsePhone(typed, ['KZ', 'KG'])?.number).toBe(number)
})

test('a mobile number without its "+" is not taken for a German landline', () => {
  expect(parsePhone('4915123456789', ['DE', 'KZ'])?.number).toBe(GERMAN)
  expect(parsePhone('77012345678', ['DE', 'KZ'])?.number).toBe('+77012345678')
})

test('00 works for signing in and for naming a moderator, and a refusal gives the true cause', async () => {
  const phone = '0049 151 23456789'
  const market = await startMarket({ settings: { PHONE_COUNTRIES: 'KZ,DE', MODERATOR_PHONES: phone } })
  const ask = (phone) => market.anonymous.requestCode({ body: { phone } })
  await ask(phone)
  const { user } = await market.anonymous.verifyCode({ body: { phone, code: market.codeFor(GERMAN) } })
  expect(user).toMatchObject({ phone: GERMAN, roles: expect.arrayContaining(['moderator']) })
  expect((await fieldErrors(ask('0044 7400 123456'))).phone).toMatch(/this country/)
  expect((await fieldErrors(ask('0049 30 123456'))).phone).toMatch(/mobile number/)
})
