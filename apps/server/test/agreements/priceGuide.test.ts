import { expect } from 'vitest'
import { test } from '../fixtures'
import { north, TOWN } from '../support'

const guideFor = async ({ api }, query) =>
  (await api.getPriceGuide({ query: { vehicleKind: 'crane', ...TOWN, ...query } })).guide

async function deal(market, client, provider, clientPrice) {
  const { order } = await market.job({ client, provider, clientPrice })
  await provider.advance(order, 'enRoute', 'loading', 'completed')
}

test('the guide comes from rates, then from deals, and with too little data shows nothing', async ({ market }) => {
  const clients = [await market.client(), await market.client(), await market.client()]
  const providers = [await market.provider({ tripRateFrom: 10_000 }), await market.provider({ tripRateFrom: 14_000 })]
  expect(await guideFor(clients[0])).toBeNull()
  providers.push(await market.provider({ tripRateFrom: 20_000 }))
  expect(await guideFor(clients[0])).toEqual({ low: 12_000, high: 17_000, currency: 'KZT', source: 'rates' })

  const prices = [1, 21_111, 23_333, 27_777, 9_000_000]
  for (const [index, price] of prices.entries()) {
    expect((await guideFor(clients[0])).source).toBe('rates')
    await deal(market, clients[index % 3], providers[Math.floor(index / 2)], price)
  }
  expect(await guideFor(clients[0])).toEqual({ low: 22_000, high: 26_000, currency: 'KZT', source: 'orders' })
  expect(await guideFor(clients[0], { tripKm: 80 })).toBeNull()
  expect(await guideFor(clients[0], { vehicleKind: 'tractor' })).toBeNull()
  expect(await guideFor(clients[0], north(150))).toBeNull()
  expect(await guideFor(clients[0], { pricingMode: 'shift' })).toMatchObject({ low: 90_000, source: 'rates' })
})

test('one pair of people cannot make a guide, however often they deal', async ({ market }) => {
  const [client, provider] = [await market.client(), await market.provider()]
  for (let count = 0; count < 6; count++) await deal(market, client, provider, 31_000)
  expect(await guideFor(client)).toBeNull()
})
