import { once } from 'node:events'
import { createServer } from 'node:net'
import { SECOND } from '@cargo/domain'
import { sql } from 'kysely'
import pg from 'pg'
import { expect } from 'vitest'
import { isOutage } from '../../src/infra/outage'
import { leasePushes } from '../../src/services/notifications/outbox'
import { refusal, startMarket, test } from '../fixtures'
import { browserSubscription, orderForm, PDF, until } from '../support'

/** A status that the stand-in waits for, and the function that gives it. */
function heldBack() {
  let release
  const status = new Promise((resolve) => {
    release = resolve
  })
  return { status, release }
}

test('a full database answers 503 with Retry-After, goes on reading, and takes the same write once there is room', async () => {
  const market = await startMarket({ settings: { DATABASE_URL: '' } })
  const { client, order } = await market.job()
  // With no free page and no leave to grow, SQLite fails and rolls back as it does on a full disk.
  await sql`vacuum`.execute(market.db)
  await sql`pragma max_page_count = 1`.execute(market.db)
  const say = (key) =>
    client.send('POST', `/orders/${order.id}/messages`, { text: 'ж'.repeat(2000) }, { 'idempotency-key': key })
  const refused = await say('one')
  expect(refused).toMatchObject({ status: 503, body: { code: 'unavailable', retryAfterSeconds: 2 } })
  expect(refused.headers.get('retry-after')).toBe('2')
  expect(JSON.stringify(market.logs.splice(0))).toContain('database or disk is full')
  expect((await client.api.listMessages({ params: order })).items).toEqual([])

  await sql`pragma max_page_count = 1000000`.execute(market.db)
  expect([(await say('one')).status, (await say('one')).status]).toEqual([200, 200])
  expect((await client.api.listMessages({ params: order })).items).toHaveLength(1)
})

test('an upload that finds no room is repeated by the client, and other errors are not', async ({ market }) => {
  const client = await market.client()
  const { storage } = market.server.context
  const { put } = storage
  const failOnce = (code) => {
    storage.put = async () => {
      storage.put = put
      throw Object.assign(new Error(code), { code })
    }
  }
  failOnce('ENOSPC')
  expect(await (await client.api.download(await client.upload(PDF))).text()).toBe(String(PDF))
  failOnce('EISDIR')
  expect(await refusal(client.upload(PDF))).toMatchObject({ status: 500 })
  expect(market.logs.splice(0)).toHaveLength(2)
})

test("the PostgreSQL driver's ways of losing its server count as outages", async () => {
  const server = createServer((socket) => socket.once('data', () => socket.end()))
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const pool = new pg.Pool({ host: '127.0.0.1', port: server.address().port })
  const hungUp = await refusal(pool.query('select 1'))
  await once(server.close(), 'close')
  const refused = await refusal(pool.query('select 1'))
  const coded = (code) => Object.assign(new pg.DatabaseError('', 0, 'error'), { code })
  const outages = [hungUp, refused, new Error('fetch failed', { cause: refused }), coded('57P03'), coded('53100')]
  expect(outages.filter((error) => !isOutage(error))).toEqual([])
  expect([coded('23505'), coded('42601'), new TypeError('x is not a function')].filter(isOutage)).toEqual([])
})

test('a hanging SMS relay holds up nobody else', async ({ market }) => {
  const client = await market.client()
  const relay = heldBack()
  const asked = market.outside.relayRequests.length
  market.outside.relayStatus = relay.status
  const waiting = market.signIn()
  await until(() => market.outside.relayRequests.length > asked)
  market.outside.relayStatus = 200
  await market.client()
  await client.api.createOrder({ body: orderForm() })
  relay.release(200)
  await waiting
  expect(market.logs).toEqual([])
})

test.for(['browser', 'phone'])("a %s's push host that hangs holds up no other host", async (hanging, { market }) => {
  const { outside } = market
  const { client, provider, order } = await market.job()
  await provider.registerDevice()
  await (await market.signIn(provider.phone)).api.registerBrowser({ body: browserSubscription().subscription })
  const host = heldBack()
  const { answerPush } = outside
  if (hanging === 'browser') outside.webPushStatus = host.status
  else outside.answerPush = (push) => host.status.then(() => answerPush(push))
  const [stuck, flowing] =
    hanging === 'browser' ? [outside.webPushes, outside.pushes] : [outside.pushBatches, outside.webPushes]

  for (const count of [1, 2, 3]) {
    await client.say(order, `Message ${count}`)
    await until(() => flowing.length === count && stuck.length > 0)
  }
  expect(stuck).toHaveLength(1)
  host.release(201)
  await market.pass()
  expect([outside.pushes.length, outside.webPushes.length]).toEqual([3, 3])
  // A host that ran into the time limit would have been logged.
  expect(market.logs).toEqual([])
})

test('a push goes to one server, and is sent by another if that one dies holding it', async ({ market }) => {
  const { client, provider, order } = await market.job()
  await provider.registerDevice()
  const { answerPush } = market.outside
  market.outside.answerPush = () => 503
  await client.say(order, 'Hello')
  await market.pass()
  market.outside.answerPush = answerPush

  const waiting = await market.db.selectFrom('pushOutbox').selectAll().execute()
  const later = market.now() + 60 * SECOND
  const otherServer = { db: market.db, clock: { now: () => later } }
  const claims = await Promise.all([leasePushes(otherServer, waiting), leasePushes(otherServer, waiting)])
  expect(claims.flat()).toHaveLength(1)
  await market.pass(60 * SECOND)
  expect(market.outside.pushes).toEqual([])
  await market.pass(15 * SECOND)
  expect(market.outside.pushes).toMatchObject([{ body: 'Hello' }])
})
