import { DAY, HOUR, MINUTE, SECOND } from '@cargo/domain'
import { expect, onTestFinished, vi } from 'vitest'
import { fieldErrors, outcome, startMarket, test, times } from '../fixtures'
import { send } from '../support'

const PHONE = '+77012345678'
const ask = (market, phone = PHONE) => market.anonymous.requestCode({ body: { phone } })
const enter = (market, code = market.codeFor(PHONE), phone = PHONE) =>
  market.anonymous.verifyCode({ body: { phone, code } })
const wrongCode = (market, index = 0) => String((Number(market.codeFor(PHONE)) + 1 + index) % 1e6).padStart(6, '0')

test('every spelling of a number leads to one account, which starts empty', async ({ market }) => {
  const spellings = [
    PHONE,
    '8 701 234-56-78',
    '+7 (701) 234 56 78',
    '7012345678',
    '77012345678',
    '\u202a+7\u00a0701 234 5678\u202c',
    '８７０１２３４５６７８',
  ]
  const users = []
  for (const typed of spellings) {
    expect(await ask(market, typed)).toEqual({ phone: PHONE, resendAfterSeconds: 60 })
    const code = market.codeFor(PHONE)
    users.push((await enter(market, ` ${code.slice(0, 3)} ${code.slice(3)}`, typed)).user)
  }
  expect(users[0]).toMatchObject({ phone: PHONE, name: '', roles: [], activeRole: null })
  expect(users).toEqual(spellings.map(() => users[0]))
})

test('a number that cannot sign in gets the cause, and no text', async ({ market }) => {
  for (const [typed, cause] of [
    ['', /Fill this in/],
    ['8 701 234', /not a complete/],
    ['call me', /not a complete/],
    ['8 916 123-45-67', /country/],
    ['+1 202 555 0123', /country/],
    ['8 7172 55 55 55', /mobile/],
    ['8 809 123 45 67', /mobile/],
  ]) {
    expect((await fieldErrors(ask(market, typed))).phone, typed).toMatch(cause)
  }
  expect(market.outside.texts).toEqual([])
})

test('a code works once, for its own number, for five minutes', async ({ market }) => {
  await ask(market)
  expect(await fieldErrors(enter(market, wrongCode(market)))).toEqual({ code: 'Code incorrect' })
  expect(await outcome(enter(market, undefined, market.newPhone()))).toBe('code_incorrect')
  market.moveClock(4 * MINUTE)
  expect(await outcome(enter(market))).toBe('ok')
  expect(await outcome(enter(market))).toBe('code_incorrect')

  await ask(market)
  market.moveClock(5 * MINUTE + SECOND)
  expect(await outcome(enter(market))).toBe('code_expired')
})

test('a resend waits a minute, and no reply or table holds the code', async ({ market }) => {
  const first = await send(`${market.url}/auth/code`, { method: 'POST', body: { phone: PHONE } })
  const stored = await market.db.selectFrom('signInCodes').select('codeHash').execute()
  expect(JSON.stringify([{ ...first.body, phone: '' }, stored])).not.toContain(market.codeFor(PHONE))

  const early = await send(`${market.url}/auth/code`, { method: 'POST', body: { phone: '87012345678' } })
  expect(early).toMatchObject({ status: 429, body: { code: 'resend_too_soon' } })
  expect(Number(early.headers.get('retry-after'))).toBeGreaterThan(0)
  market.moveClock(MINUTE)
  await ask(market)
  expect(market.outside.texts).toHaveLength(2)
  expect(await outcome(enter(market))).toBe('ok')
})

test('five wrong tries lock a number for 15 minutes, through a restart, and it is sent no text meanwhile', async ({
  market,
}) => {
  await ask(market)
  for (let tries = 0; tries < 5; tries++) expect(await outcome(enter(market, wrongCode(market)))).toBe('code_incorrect')
  market.moveClock(12 * MINUTE)
  await market.restart()
  expect(await outcome(ask(market))).toBe('too_many_tries')
  expect(market.outside.texts).toHaveLength(1)
  expect(await outcome(enter(market))).toBe('too_many_tries')
  await market.signIn()
  market.moveClock(3 * MINUTE)
  await ask(market)
  expect(await outcome(enter(market))).toBe('ok')
})

test('guesses in parallel get five tries between them', async ({ market }) => {
  await ask(market)
  const answers = await times(30, (index) => outcome(enter(market, wrongCode(market, index))))
  expect(answers.sort()).toEqual([...Array(5).fill('code_incorrect'), ...Array(25).fill('too_many_tries')])
})

test('taps in parallel send one text, and its code signs in once', async ({ market }) => {
  expect((await times(8, () => outcome(ask(market)))).sort()).toEqual(['ok', ...Array(7).fill('resend_too_soon')])
  expect(market.outside.texts).toHaveLength(1)
  expect((await times(8, () => outcome(enter(market)))).filter((answer) => answer === 'ok')).toHaveLength(1)
})

test('codes are capped for each network address, whatever it claims to forward', async () => {
  const market = await startMarket({ settings: { CODES_PER_IP_HOUR: '3' } })
  const askFrom = async (index) => {
    const headers = { 'x-forwarded-for': `203.0.113.${index}` }
    return (await send(`${market.url}/auth/code`, { method: 'POST', body: { phone: market.newPhone() }, headers }))
      .status
  }
  expect((await times(6, askFrom)).sort()).toEqual([200, 200, 200, 429, 429, 429])
  market.moveClock(HOUR)
  expect(await askFrom(1)).toBe(200)
})

test('behind a trusted proxy each address has its own cap, and an IPv6 subscriber has one', async () => {
  const market = await startMarket({ settings: { CODES_PER_IP_HOUR: '1', TRUSTED_PROXIES: '127.0.0.1' } })
  const statuses = []
  for (const address of ['203.0.113.1', '203.0.113.2', '203.0.113.1', '2001:db8::1', '2001:db8::2']) {
    const request = { method: 'POST', body: { phone: market.newPhone() }, headers: { 'x-forwarded-for': address } }
    statuses.push((await send(`${market.url}/auth/code`, request)).status)
  }
  expect(statuses).toEqual([200, 200, 429, 200, 429])
})

test('codes are capped by the day, for a number and for the server', async () => {
  const market = await startMarket({ settings: { CODES_PER_NUMBER_DAY: '2', CODES_PER_DAY: '3' } })
  await market.signIn(PHONE)
  await market.signIn(PHONE)
  expect(await outcome(ask(market))).toBe('too_many_codes')
  await market.signIn()
  expect(await outcome(market.signIn())).toBe('too_many_codes')
  market.moveClock(DAY)
  expect(await outcome(market.signIn(PHONE))).toBe('ok')
})

test('when the relay fails, the person is told and may try again at once', async ({ market }) => {
  market.outside.relayStatus = 503
  expect(await outcome(ask(market))).toBe('sms_failed')
  expect(market.logs.splice(0)).toMatchObject([{ reason: expect.stringContaining('503') }])
  market.outside.relayStatus = 200
  expect(await outcome(market.signIn(PHONE))).toBe('ok')
})

test('a resend that fails at the relay leaves the earlier code working', async ({ market }) => {
  await ask(market)
  market.moveClock(MINUTE)
  market.outside.relayStatus = 503
  expect([await outcome(ask(market)), await outcome(ask(market))]).toEqual(['sms_failed', 'sms_failed'])
  market.logs.splice(0)
  const body = { phone: PHONE, code: market.codeFor(PHONE) }
  expect(await outcome(market.anonymous.verifyCode({ body }))).toBe('ok')
})

const BASIC = `Basic ${btoa('AC123:se cret')}`
const TEXT = expect.stringMatching(/^\d{6} is your /)

test.for([
  [
    'a header',
    (url) => ({ SMS_RELAY_URL: `${url}/Messages.json`, SMS_RELAY_HEADERS: `{"Authorization": "${BASIC}"}` }),
  ],
  ['the address', (url) => ({ SMS_RELAY_URL: `${url.replace('//', '//AC123:se%20cret@')}/Messages.json` })],
])('a relay in the shape of Twilio gets a form, with the password from %s', async ([, relay]) => {
  const market = await startMarket({
    settings: (url) => ({ ...relay(url), SMS_RELAY_BODY: 'To={to}&From=%2B15005550006&Body={text}' }),
  })
  market.outside.relayStatus = 201
  await ask(market)
  const [request] = market.outside.relayRequests
  expect(request).toMatchObject({
    method: 'POST',
    url: '/Messages.json',
    headers: { authorization: BASIC, 'content-type': 'application/x-www-form-urlencoded' },
  })
  expect(Object.fromEntries(new URLSearchParams(request.body))).toEqual({ To: PHONE, From: '+15005550006', Body: TEXT })
})

test('a relay in the shape of Kannel gets everything in the address', async () => {
  const market = await startMarket({
    settings: (url) => ({
      SMS_RELAY_METHOD: 'get',
      SMS_RELAY_URL: `${url}/cgi-bin/sendsms?password=p&to={to}&text={text}`,
    }),
  })
  market.outside.relayStatus = 202
  await ask(market)
  const [request] = market.outside.relayRequests
  expect(request).toMatchObject({ method: 'GET', body: '' })
  const query = Object.fromEntries(new URL(request.url, market.outside.url).searchParams)
  expect(query).toEqual({ password: 'p', to: PHONE, text: TEXT })
  expect(await outcome(enter(market, query.text.slice(0, 6)))).toBe('ok')
})

test('without a relay the code is printed, and any country signs in with its +', async () => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {})
  onTestFinished(() => printed.mockRestore())
  const market = await startMarket({ settings: { SMS_RELAY_URL: '', PHONE_COUNTRIES: '' } })
  expect((await fieldErrors(ask(market, '8 701 234 56 78'))).phone).toMatch(/country code/)
  await ask(market, '0049 151 23456789')
  const [code] = printed.mock.lastCall[0].match(/\b\d{6}\b/)
  expect((await enter(market, code, '+4915123456789')).user.phone).toBe('+4915123456789')
})
