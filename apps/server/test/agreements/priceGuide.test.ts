import { rangeOfDeals } from '@cargo/domain'
import { expect } from 'vitest'
import { test, times } from '../fixtures'
import { north, TOWN } from '../support'

const guideFor = async ({ api }, query) =>
  (await api.getPriceGuide({ query: { vehicleKind: 'crane', ...TOWN, ...query } })).guide

async function deal(market, client, provider, clientPrice, at = TOWN) {
  const { order } = await market.job({ client, provider, clientPrice, at })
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
  expect(await guideFor(clients[0])).toEqual({ low: 20_000, high: 30_000, currency: 'KZT', source: 'orders' })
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

test("a side of one deal cannot work out its neighbour's price, and equal prices are not given away", () => {
  const rangeOf = (prices) =>
    rangeOfDeals(prices.map((price, index) => ({ price, clientId: `c${index}`, providerId: `p${index}` })))
  for (const secret of [16_000, 18_000, 20_000, 22_000, 24_000])
    expect(rangeOf([9000, secret, 24_000, 28_000, 50_000])).toEqual({ low: 20_000, high: 30_000 })
  expect(rangeOf(Array(5).fill(30_000))).toEqual({ low: 30_000, high: 35_000 })
  expect(rangeOf(Array(5).fill(1))).toEqual({ low: 1, high: 2 })
})

test("a pair's latest deal counts, whichever square it was in", async ({ market }) => {
  const clients = await times(3, () => market.client())
  const providers = await times(2, () => market.provider())
  providers.push(await market.provider({ regionRadiusKm: 100 }))
  await deal(market, clients[0], providers[2], 1000, north(-25))
  for (const [index, price] of [2000, 2000, 50_000, 50_000].entries())
    await deal(market, clients[1 + (index % 2)], providers[Math.floor(index / 2)], price)
  await deal(market, clients[0], providers[2], 50_000)
  expect(await guideFor(clients[0])).toMatchObject({ low: 25_000, high: 60_000 })
})
