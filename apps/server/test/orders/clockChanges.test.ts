import { MINUTE } from '@cargo/domain'
import { sql } from 'kysely'
import { expect } from 'vitest'
import { addPlannedEnds } from '../../src/infra/database/migrations/0007/plannedEnds'
import { outcome, startMarket, test } from '../fixtures'

const at = { lat: 60.1699, lng: 24.9384 }

/** Two shifts from 09:00, and the end of the second, after the clocks have changed. */
const HIRES = [
  ['2027-03-27T09:00:00+02:00', '2027-03-28T17:00:00+03:00'],
  ['2027-10-30T09:00:00+03:00', '2027-10-31T17:00:00+02:00'],
]

async function hireFrom(scheduledAt) {
  const market = await startMarket({ startAt: Date.parse(scheduledAt) - 10 * MINUTE })
  return { market, ...(await market.job({ at, scheduledAt, pricingMode: 'shift', shiftCount: 2 })) }
}

test.for(HIRES)('a hire from %s frees its vehicle at %s', async ([start, end]) => {
  const { client, provider } = await hireFrom(start)
  async function book(time) {
    const order = await client.order({ at, scheduledAt: new Date(time).toISOString() })
    return client.accept(await provider.offer(order))
  }
  expect(await outcome(book(Date.parse(end) - MINUTE))).toBe('provider_busy')
  expect(await outcome(book(Date.parse(end)))).toBe('ok')
})

test.for(HIRES)('a hire from %s is overdue an hour after %s', async ([start, end]) => {
  const { market, provider, order } = await hireFrom(start)
  const { api } = await market.moderator()
  await provider.advance(order, 'enRoute', 'loading')
  const alertedAt = async () => (await market.db.selectFrom('orders').selectAll().executeTakeFirst()).overdueAlertedAt
  await market.pass(Date.parse(end) + 59 * MINUTE - market.now())
  expect([(await api.getQueueCounts()).urgentJobs, await alertedAt()]).toEqual([0, null])
  await market.pass(MINUTE)
  expect([(await api.getQueueCounts()).urgentJobs, await alertedAt()]).toEqual([1, expect.any(Number)])
})

test.for(HIRES)('the upgrade ends a stored hire from %s at %s', async ([start, end]) => {
  const { db } = (await hireFrom(start)).market
  await db.transaction().execute(async (tx) => {
    await sql`alter table "orders" drop column "plannedEndAt"`.execute(tx)
    await addPlannedEnds(tx)
  })
  expect(await db.selectFrom('orders').select('plannedEndAt').execute()).toEqual([{ plannedEndAt: Date.parse(end) }])
})

test('unmet demand leaves the week at midnight, though clocks changed meanwhile', async () => {
  const market = await startMarket({ startAt: Date.parse('2027-03-25T12:00:00+02:00') })
  const [client, { api }] = [await market.client(), await market.moderator()]
  await client.order({ at })
  await market.pass(Date.parse('2027-03-31T23:59:00+03:00') - market.now())
  await market.pass()
  const areas = async () => (await api.listUnmetDemand({ query: { period: 'week' } })).items
  expect(await areas()).toHaveLength(1)
  await market.pass(MINUTE)
  expect(await areas()).toEqual([])
})
