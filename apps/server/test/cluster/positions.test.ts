import { channels, HOUR } from '@cargo/domain'
import { expect, test } from 'vitest'
import { north, TOWN, until } from '../support'
import { addServer, startSharedMarket } from './support'

test('ending a shift on one server hides the position on the other', async () => {
  const market = await startSharedMarket()
  const job = await market.job({ pricingMode: 'shift', shiftCount: 2 })
  const { provider, order } = job
  await provider.advance(order, 'enRoute', 'loading')
  const params = { id: order.id, day: 1 }
  const running = { startedAt: market.in(0), breaks: [], endedAt: null }
  await provider.api.saveShift({ params, body: running })
  await market.pass(8 * HOUR)
  const client = await (await addServer(market)).serve(job.client)
  const socket = await client.connect(channels.location(provider.id))
  await until(async () => (await socket.events('location')).length)

  await provider.api.saveShift({ params, body: { ...running, endedAt: market.in(0) } })
  await provider.ping(north(0.25))
  await until(() => socket.frames.some(({ type }) => type === 'refused'))
  expect(await socket.events('location')).toMatchObject([TOWN])
  expect(await client.api.getOrderLocation({ params: order })).toEqual({ location: null })

  await market.pass(HOUR)
  await provider.api.shareLocation({ params: order, body: { shared: true } })
  expect(await client.api.getOrderLocation({ params: order })).toEqual({ location: null })
  await provider.ping()
  expect(await client.api.getOrderLocation({ params: order })).toMatchObject({ location: TOWN })
})

test('another server leaves out your own vehicle too, and does not say whose the others are', async () => {
  const market = await startSharedMarket()
  const other = await addServer(market)
  const [owner, neighbour] = [await market.provider({ shiftRate: 1000 }), await market.provider({ shiftRate: 2000 })]
  const nearby = await (await other.serve(owner)).nearby()
  expect(nearby).toMatchObject([{ shiftRate: 2000 }])
  expect(JSON.stringify(nearby)).not.toContain(neighbour.id)
})
