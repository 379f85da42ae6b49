import { DAY, HOUR, MINUTE, toIso } from '@cargo/domain'
import fc from 'fast-check'
import { expect } from 'vitest'
import { addWait, medianSeconds, noWaits } from '../../src/crossCutting/moderation/figures/waits'
import { catchUpOversight } from '../../src/crossCutting/moderation/upkeep'
import { inTurn, test, times } from '../fixtures'
import { north, TOWN } from '../support'

/** At this hour of UTC, with the town five hours ahead. */
const moveTo = (market, hour) => market.moveClock(DAY - (market.now() % DAY) + hour * HOUR)
const figures = async (market, query) =>
  (await market.moderator()).api.getMarketFigures({ query: { period: 'week', ...query } })
const unmet = async (market, query) => (await (await market.moderator()).api.listUnmetDemand({ query })).items

test('orders are counted on the day that they were posted, by kind, with their outcome', async ({ market }) => {
  moveTo(market, 6)
  const [client, provider] = [await market.client(), await market.provider()]
  const filled = await client.order()
  await client.order({ vehicleKind: 'tractor' })
  await market.pass(10 * MINUTE)
  expect((await figures(market)).total).toMatchObject({ posted: 2, filled: 0, unfilled: 0, firstOfferSeconds: null })

  await client.accept(await provider.offer(filled))
  await client.cancel(filled)
  await market.pass(DAY)
  const { steps, total } = await figures(market)
  expect(steps.map(({ posted }) => posted)).toEqual([0, 0, 0, 0, 0, 2, 0])
  expect(total).toMatchObject({ posted: 2, filled: 1, unfilled: 1, texts: market.outside.texts.length })
  expect(Math.abs(total.firstOfferSeconds - 600)).toBeLessThan(75)
  expect((await figures(market, { kind: 'tractor' })).total).toMatchObject({ posted: 1, filled: 0, unfilled: 1 })

  await market.pass(7 * DAY)
  expect(await figures(market)).toMatchObject({ total: { posted: 0 }, previous: { posted: 2 } })
  const quarter = await figures(market, { period: 'quarter' })
  expect(quarter.steps.map(({ posted }) => posted)).toEqual([...Array(11).fill(0), 2, 0])
})

test("a day is the pickup's own", async ({ market }) => {
  moveTo(market, 21)
  await (await market.client()).order()
  await market.pass()
  const today = toIso(market.now() + 5 * HOUR).slice(0, 10)
  expect((await figures(market, { today })).steps.at(-1)).toMatchObject({ from: today, posted: 1 })
})

test('the map shows where orders went unfilled, for as long as each period lasts', async ({ market }) => {
  moveTo(market, 6)
  const { client } = await market.job()
  await client.cancel(await client.order({ vehicleKind: 'loader' }))
  await inTurn(2, () => client.order({ vehicleKind: 'tractor' }))
  await client.order({ vehicleKind: 'tractor', at: north(10) })
  await market.pass(DAY)

  const areas = await unmet(market, { period: 'week' })
  expect(areas).toMatchObject([
    {
      count: 3,
      kinds: [
        { vehicleKind: 'tractor', count: 2 },
        { vehicleKind: 'loader', count: 1 },
      ],
    },
    { count: 1, lat: expect.closeTo(north(10).lat, 1), lng: expect.closeTo(TOWN.lng, 1) },
  ])
  expect(await unmet(market, { period: 'week', kind: 'loader' })).toMatchObject([{ count: 1, lat: areas[0].lat }])
  expect(await unmet(market, { period: 'week', kind: 'crane' })).toEqual([])

  await market.pass(5 * DAY)
  expect(await unmet(market, { period: 'week' })).toEqual(areas)
  await market.pass(DAY)
  expect(await unmet(market, { period: 'week' })).toEqual([])
  expect(await unmet(market, { period: 'month' })).toEqual(areas)
  await market.pass(364 * DAY)
  expect(await market.db.selectFrom('unmetAreas').selectAll().execute()).toEqual([])
})

test('a history from before the charts is counted once, though several servers sweep it together', async ({
  market,
}) => {
  moveTo(market, 6)
  const client = await market.client()
  const { id } = await client.cancel(await client.order())
  const row = await market.db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst()
  for (let index = 0; index < 450; index++) {
    const old = { id: crypto.randomUUID(), tallied: 0, createdAt: row.createdAt - (index % 5) * DAY }
    await market.db
      .insertInto('orders')
      .values({ ...row, ...old })
      .execute()
  }
  await times(4, () => catchUpOversight(market.server.context))
  expect((await figures(market)).total).toMatchObject({ posted: 451, unfilled: 451 })
  expect(await unmet(market, { period: 'week' })).toMatchObject([{ count: 451 }])
})

test('the median wait is within 1.5% of the true one', () => {
  const seconds = fc.array(fc.integer({ min: 60, max: DAY / 1000 }), { minLength: 1 })
  fc.assert(
    fc.property(seconds, (all) => {
      const waits = noWaits()
      for (const wait of all) addWait(waits, wait * 1000)
      const sorted = all.toSorted((a, b) => a - b)
      const median = (sorted[Math.ceil(all.length / 2) - 1] + sorted[Math.floor(all.length / 2)]) / 2
      expect(Math.abs(medianSeconds(waits) - median)).toBeLessThan(0.015 * median + 0.5)
    }),
    { seed: 1 },
  )
})
