import { expect } from 'vitest'
import { alertsOn, idsOf, test } from '../fixtures'
import { north } from '../support'
import { crowdOfProviders } from '../support/crowd'

/** Nearest to the town first, each with a device. */
async function crowdWithDevices(market, count) {
  const points = Array.from({ length: count }, (_, rank) => north(rank / 20))
  const providers = await crowdOfProviders(market, points)
  await market.db
    .updateTable('sessions')
    .set(({ ref }) => ({ pushToken: ref('id') }))
    .execute()
  return providers
}
const pushedTo = (market) => market.outside.pushes.map(({ data }) => data.userId)

test('an order for a crowd alerts each provider once, nearest first', async ({ market }) => {
  const providers = await crowdWithDevices(market, 250)
  const farthest = await providers.at(-1).connect()
  const order = await (await market.client()).order()
  await market.pass()
  expect(order.alertedCount).toBe(250)
  expect(pushedTo(market)).toEqual(idsOf(providers))
  expect(await alertsOn(farthest)).toEqual(['newOrder'])
})

test('waves that a crash left are sent at the next start, unless their order has closed', async ({ market }) => {
  const client = await market.client()
  const [open, closed] = [await client.order(), await client.order()]
  await client.cancel(closed)
  const provider = await market.provider()
  await provider.registerDevice()
  const waves = [closed, open].map(({ id }) => ({ id, orderId: id, providerIds: JSON.stringify([provider.id]) }))
  await market.db.insertInto('alertWaves').values(waves).execute()
  await market.restart()
  await market.pass()
  expect(market.outside.pushes.map(({ data }) => data.orderId)).toEqual([open.id])
  expect(await market.db.selectFrom('alertWaves').selectAll().execute()).toEqual([])
})
