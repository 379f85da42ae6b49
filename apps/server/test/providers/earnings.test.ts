import { DAY, HOUR } from '@cargo/domain'
import { DateTime } from 'luxon'
import { expect } from 'vitest'
import { test } from '../fixtures'

const TASHKENT = { lat: 41.31, lng: 69.28 }
const SARYAGASH = { lat: 41.46, lng: 69.17 }

async function complete(market, fields) {
  const { provider, order } = await market.job(fields)
  return provider.advance(order, 'enRoute', 'loading', 'completed')
}

test("a week starts on Monday in the pickup's zone, and counts completed jobs at their totals", async ({ market }) => {
  const people = { client: await market.client(), provider: await market.provider() }
  const monday = DateTime.fromMillis(market.now(), { zone: 'UTC+5' }).plus({ weeks: 2 }).startOf('week')
  market.moveClock(monday.toMillis() - HOUR - market.now())
  await complete(market, { ...people, clientPrice: 1000 })
  // It is still Sunday in UTC.
  market.moveClock(2 * HOUR)
  await complete(market, { ...people, clientPrice: 10_000_000, pricingMode: 'shift', shiftCount: 10 })
  market.moveClock(6 * DAY)
  await complete(market, { ...people, clientPrice: 500 })
  await people.client.cancel((await market.job(people)).order)
  await market.job(people)

  const weeks = [
    { weekStart: monday.toISODate(), currency: 'KZT', total: 100_000_500, jobCount: 2, toConfirm: 0, disputed: 0 },
    {
      weekStart: monday.minus({ weeks: 1 }).toISODate(),
      currency: 'KZT',
      total: 1000,
      jobCount: 1,
      toConfirm: 0,
      disputed: 0,
    },
  ]
  const earnings = await people.provider.api.getEarnings()
  expect(earnings.weeks).toEqual(weeks)
  expect(earnings.items).toMatchObject([{ total: 500 }, { price: 10_000_000, shiftCount: 10 }, { total: 1000 }])
  expect((await people.provider.api.getEarnings({ query: { limit: 1 } })).weeks).toEqual([weeks[0]])
})

test('a provider who works across a border gets a total for each currency', async ({ market }) => {
  const provider = await market.provider({ at: TASHKENT, regionRadiusKm: 50 })
  // Midweek, so that both jobs fall in one week.
  market.moveClock(DateTime.fromMillis(market.now()).plus({ weeks: 1 }).set({ weekday: 3 }).toMillis() - market.now())
  const client = await market.client()
  const abroad = await complete(market, { client, provider, at: TASHKENT, clientPrice: 900_000 })
  expect(abroad).toMatchObject({ currency: 'UZS', timeZone: 'Asia/Tashkent' })
  await complete(market, { client, provider, at: SARYAGASH, clientPrice: 30_000 })
  expect((await provider.api.getEarnings()).weeks).toMatchObject([
    { currency: 'KZT', total: 30_000 },
    { currency: 'UZS', total: 900_000 },
  ])
})
