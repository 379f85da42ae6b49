import { DAY } from '@cargo/domain'
import { expect } from 'vitest'
import { alertsOn, idsOf, outcome, test } from '../fixtures'
import { north, TOWN } from '../support'

test('an order reaches providers by kind, region and capacity, and nobody else', async ({ market }) => {
  const matching = await Promise.all([
    market.provider({ at: north(19.9) }),
    market.provider({ at: north(-99), regionRadiusKm: 100 }),
    market.provider({ capacityKg: 5000 }),
    market.provider({ at: north(300), regionCenter: TOWN }),
  ])
  const others = await Promise.all([
    market.provider({ at: north(20.1) }),
    market.provider({ at: TOWN, regionCenter: north(300) }),
    market.provider({ capacityKg: 4999 }),
    market.provider({ vehicleKind: 'loader' }),
    market.provider(),
  ])
  const author = others.at(-1)
  await author.api.updateMe({ body: { activeRole: 'client' } })
  const sockets = new Map()
  for (const person of [...matching, ...others]) sockets.set(person, await person.connect())
  const order = await author.order({ weightKg: 5000 })

  expect(order.alertedCount).toBe(matching.length)
  for (const [person, socket] of sockets) {
    const seen = [await alertsOn(socket), idsOf(await person.feed())]
    expect(seen).toEqual(matching.includes(person) ? [['newOrder'], [order.id]] : [[], []])
  }
  for (const person of others) expect(await outcome(person.offer(order))).toBe('not_found')
})

test('alerts go to the nearest first, by position or else by region', async ({ market }) => {
  const kms = [9, 2, 14, 5, 0.5]
  const providers = []
  for (const km of kms) {
    providers.push(
      await market.provider(
        km === 5 ? { at: north(km), silent: true } : { at: north(km), regionCenter: north(15 - km) },
      ),
    )
    await providers.at(-1).registerDevice()
  }
  await (await market.client()).order()
  await market.pass()
  const kmOf = ({ data }) => kms[idsOf(providers).indexOf(data.userId)]
  expect(market.outside.pushes.map(kmOf)).toEqual([0.5, 2, 5, 9, 14])
})

test('a client learns at once that nobody was alerted, and a late provider still sees the order', async ({
  market,
}) => {
  const [client, provider] = [await market.client(), await market.provider({ offline: true })]
  const orders = [await client.order(), await client.order(), await client.order()]
  expect(orders[0].alertedCount).toBe(0)
  expect([await outcome(provider.feed()), await outcome(provider.offer(orders[0]))]).toEqual(
    Array(2).fill('provider_offline'),
  )
  await client.cancel(orders[1])
  await provider.api.setOnline({ body: { online: true } })
  expect(idsOf(await provider.feed())).toEqual([orders[2].id, orders[0].id])
})

test('a provider at work hears only of orders that they could take', async ({ market }) => {
  const { client, provider } = await market.job()
  const socket = await provider.connect()
  expect((await client.order()).alertedCount).toBe(0)
  expect((await client.order({ scheduledAt: market.in(DAY) })).alertedCount).toBe(1)
  expect(await alertsOn(socket)).toEqual(['newOrder'])
})

test('a region reaches across the date line', async ({ market }) => {
  const provider = await market.provider({ at: { lat: -16.8, lng: 179.95 } })
  const order = await (await market.client()).order({ at: { lat: -16.8, lng: -179.95 } })
  expect(order.alertedCount).toBe(1)
  expect(await provider.feed()).toMatchObject([{ id: order.id, distanceKm: 10.6 }])
})

test('"Post again" leaves out a provider who cancelled, and only then', async ({ market }) => {
  const { client, provider, order } = await market.job()
  const other = await market.provider()
  await client.cancel(order)
  const second = await market.job({ client, provider, repeatOf: order.id })
  await provider.cancel(second.order)

  const third = await client.order({ repeatOf: second.order.id })
  expect(third.alertedCount).toBe(1)
  expect([idsOf(await provider.feed()), idsOf(await other.feed())]).toEqual([[], [third.id]])
  expect(await outcome(provider.offer(third))).toBe('not_found')
  expect(await outcome((await market.client()).order({ repeatOf: order.id }))).toBe('not_found')

  await client.accept(await other.offer(third))
  await other.cancel(third)
  expect((await client.order({ repeatOf: third.id })).alertedCount).toBe(0)
})
