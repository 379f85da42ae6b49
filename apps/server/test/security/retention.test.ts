import { DAY, HOUR, MINUTE } from '@cargo/domain'
import { expect } from 'vitest'
import { outcome, test } from '../fixtures'
import { remaining } from '../support/traces'

const AT = { lat: 51.124681, lng: 71.435792 }

const rowsOf = (market, table) => market.db.selectFrom(table).selectAll().execute()

/** Whether `isKept` holds a minute before the time, and a minute after it. */
async function aroundTime(market, ms, isKept) {
  await market.pass(ms - MINUTE)
  const before = await isKept()
  await market.pass(2 * MINUTE)
  return [before, await isKept()]
}

const hasRows = (market, table) => async () => (await rowsOf(market, table)).length > 0

test('only the latest position is stored, and going offline drops it', async ({ market }) => {
  const provider = await market.provider()
  await market.pass(HOUR)
  await provider.ping(AT)
  await market.pass(5 * MINUTE)
  expect(await rowsOf(market, 'locationPings')).toMatchObject([AT])
  await provider.api.setOnline({ body: { online: false } })
  await market.pass()
  expect(await rowsOf(market, 'locationPings')).toEqual([])
})

test('the position of a phone that fell silent goes after a day, and the next one counts', async ({ market }) => {
  const { client, provider, order } = await market.job()
  const seen = async () => (await client.api.getOrderLocation({ params: order })).location
  expect(await aroundTime(market, DAY, hasRows(market, 'locationPings'))).toEqual([true, false])
  expect(await seen()).toBeNull()
  await provider.ping(AT)
  expect(await seen()).toMatchObject(AT)
})

test('an upload that nothing uses goes after 7 days, bytes and all', async ({ market }) => {
  const id = (await (await market.client()).upload()).split('/').at(-1)
  const isKept = async () => (await remaining(market, [`${id}.thumb`])).length > 0
  expect(await aroundTime(market, 7 * DAY, isKept)).toEqual([true, false])
  expect(await rowsOf(market, 'files')).toEqual([])
})

test.for([
  ['sessions', 180 * DAY],
  ['signInCodes', DAY],
  ['signInEvents', DAY],
  ['idempotencyKeys', 30 * DAY],
])('%s are swept', async ([table, ms], { market }) => {
  const { client, order } = await market.job()
  await client.say(order, 'Hello', 'key')
  await market.anonymous.requestCode({ body: { phone: market.newPhone() } })
  expect(await aroundTime(market, ms, hasRows(market, table))).toEqual([true, false])
})

test('a spent code, and a session that was signed out, go at once with its push token', async ({ market }) => {
  const client = await market.client()
  await client.registerDevice()
  await client.api.signOut()
  expect([await rowsOf(market, 'signInCodes'), await rowsOf(market, 'sessions')]).toEqual([[], []])
  expect(await outcome(client.api.getMe())).toBe('not_signed_in')
})

test('a push that no service takes is given up after a day', async ({ market }) => {
  const { client, provider, order } = await market.job()
  market.outside.answerPush = () => 503
  await client.registerDevice()
  await provider.say(order, 'Hello')
  await market.pass(DAY - HOUR)
  expect(await rowsOf(market, 'pushOutbox')).toHaveLength(1)
  await market.pass(HOUR + MINUTE)
  expect(await rowsOf(market, 'pushOutbox')).toEqual([])
})
