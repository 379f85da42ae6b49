import { channels } from '@cargo/domain'
import { sql } from 'kysely'
import { expect } from 'vitest'
import { createLog } from '../../src/infra/monitoring/log'
import { outcome, refusal, startMarket, test } from '../fixtures'
import { browserSubscription, send, until } from '../support'

const AT = { lat: 51.124681, lng: 71.435792 }

/** Without the fields whose random digits could spell a code. */
const textOf = (logs) => JSON.stringify(logs.map(({ time, pid, requestId, userId, ...rest }) => rest))
const leaked = (logs, secrets) => secrets.filter((secret) => textOf(logs).includes(secret))

test('at debug level, a whole job with failing services logs no token, code, number or position', async () => {
  const settings = (url) => ({
    LOG_LEVEL: 'debug',
    SMS_RELAY_URL: `${url.replace('//', '//user:relay-password@')}/sms`,
  })
  const market = await startMarket({ settings })
  const { client, provider, order } = await market.job({ at: AT, wantsCode: true })
  const { subscription } = browserSubscription()
  await client.api.registerBrowser({ body: subscription })
  const pushToken = await provider.registerDevice('ExponentPushToken[secret-device]')
  market.outside.answerPush = ({ to }) => ({ status: 'error', message: `${to} failed`, details: { error: to } })
  market.outside.webPushStatus = 500
  const tokens = [await client.tokens(), await provider.tokens()]
  await client.connect(channels.order(order.id), channels.location(provider.id))
  await client.nearby(AT)
  await client.api.reversePlace({ query: AT })
  await (await market.moderator()).api.searchMarket({ body: { text: client.phone } })
  const { sharePath } = await client.api.shareOrder({ params: order })
  for (const path of [sharePath, `${sharePath}/x`, `${sharePath}%`]) await send(market.url + path)
  await client.send('PATCH', '/me', `{"name": ${client.phone}`)
  await client.say(order, 'The gate code is secret-words')
  await provider.advance(order, 'enRoute', 'loading')
  await provider.ping(AT)
  const code = (await client.read(order)).handoverCode
  await provider.api.setStatus({ params: order, body: { status: 'completed', code } })
  tokens.push(await market.anonymous.refreshSession({ body: tokens[0] }))
  await market.pass()
  market.outside.relayStatus = 500
  expect(await outcome(market.signIn(client.phone))).toBe('sms_failed')

  const logs = market.logs.splice(0)
  const messages = logs.map(({ msg }) => msg).join()
  expect(messages).toMatch(/push/)
  expect(messages).toMatch(/sign-in code/)
  expect(logs).toContainEqual(expect.objectContaining({ route: 'GET /share/:token', status: 200 }))
  const secrets = [
    ...market.outside.relayRequests.flatMap(({ body }) => body.match(/\d{6,10}/g)),
    ...tokens.flatMap(({ sessionToken, refreshToken }) => [sessionToken, refreshToken]),
    ...[pushToken, subscription.endpoint.slice(-12), sharePath.slice(-22), `"${code}"`],
    ...['51.12', '71.43', 'relay-password', 'secret-words', 'Industrial'],
  ]
  expect(leaked(logs, secrets)).toEqual([])
})

test("a fault is logged under the id that its reply gives, without the database's quotation of the row", async ({
  market,
}) => {
  const phone = market.newPhone()
  await market.anonymous.requestCode({ body: { phone } })
  // The next user to be added collides with this one on more than a number.
  await market.client()
  await sql`create unique index "planted" on "users" ("language", "city")`.execute(market.db)
  const body = { phone, code: market.codeFor(phone) }
  const reply = await send(`${market.url}/auth/verify`, { method: 'POST', body })

  const requestId = reply.headers.get('x-request-id')
  expect(reply.body).toMatchObject({ status: 500, requestId })
  const logs = market.logs.splice(0)
  expect(logs).toMatchObject([
    { requestId, route: 'POST /auth/verify', err: { message: expect.stringMatching(/unique/i) } },
  ])
  expect(Object.keys(logs[0].err)).toEqual(['type', 'code', 'message', 'frames'])
  expect(leaked(logs, [phone.slice(2), body.code])).toEqual([])
})

test('at info level, changes are logged and reads and pings are not', async () => {
  const market = await startMarket({ settings: { LOG_LEVEL: 'info' } })
  const provider = await market.provider()
  await provider.ping()
  await provider.feed()
  await refusal(provider.order())
  const line = await until(() => market.logs.find(({ route }) => route === 'POST /orders'))
  expect(line).toMatchObject({ msg: 'request', status: 403, userId: provider.id, requestId: expect.any(String) })
  const quick = market.logs.filter(({ ms }) => ms < 1000)
  expect(quick.filter(({ route }) => /^GET|location/.test(route))).toEqual([])
})

function logged(...parts) {
  const lines = []
  createLog('info', { write: (line) => lines.push(JSON.parse(line)) }).error(...parts)
  return lines
}

test.for([
  ['invalid input syntax for type bigint: "Abay Avenue"', 'Abay'],
  ['Key (phone)=(+77011234567) already exists', '1234567'],
  ['refused 8 (701) 123-45-67', '45-67'],
  ['no route from 51.124681,71.435792', '4357'],
  ['wrong code 481516', '481516'],
  ['fetch failed: https://user:pass@relay.test/send?text=x', 'pass'],
  ['connect to redis://:hunter@cache', 'hunter'],
  ['Bearer qUmVhbGx5LWxvbmctdG9rZWrTaGVyZS_wLXRvLWJlLXg', 'mVhbG'],
  ['"ExponentPushToken[abc]" is not registered', 'abc'],
  ['Reply was already sent in the "/share/abcdefgh" route', 'abcdefgh'],
])('"%s" is scrubbed wherever it stands', ([text, secret]) => {
  const error = Object.assign(new Error(text, { cause: new Error(text) }), { detail: text, command: { args: [text] } })
  const lines = [logged(error), logged({ err: error }, text), logged({ a: [{ b: text }], req: new URL('x:y') }, 'm')]
  expect(leaked(lines.flat(), [secret])).toEqual([])
})

test('what an operator needs survives', () => {
  const message =
    'connect ECONNREFUSED 10.0.0.5:5432 for 0195f3a2-7c1e-7b52-9d10-3f2a8c4e6b71, constraint "oneJobUnderWay"'
  const [line] = logged(
    { err: Object.assign(new Error(message), { code: '23505' }), lat: 51.1, count: 3 },
    'sweep failed',
  )
  expect(line).toMatchObject({ msg: 'sweep failed', count: 3, lat: '…', err: { message, code: '23505' } })
  expect(line.err.frames[0]).toContain('logs.test.ts')
})
