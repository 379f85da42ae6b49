import { DAY, HOUR, MINUTE, SECOND, toIso } from '@cargo/domain'
import { expect } from 'vitest'
import { outcome, test } from '../fixtures'
import { north, TOWN } from '../support'

/** Sends `[point, age]` pairs from a phone whose clock is `skew` ahead. */
function report(provider, pings, skew = 0) {
  const now = provider.market.now() + skew
  const body = { pings: pings.map(([point, age]) => ({ ...point, at: toIso(now - age) })), sentAt: toIso(now) }
  return provider.api.sendLocation({ body }).then(() => body)
}
const positionOf = async (provider) => (await provider.api.getProfile()).lastLocation

test('the map shows free providers within 15 km, nearest first, rounded and unnamed', async ({ market }) => {
  const client = await market.client()
  const [van] = await Promise.all([
    market.provider({ vehicleKind: 'van', at: { lat: 51.14567, lng: 71.43123 }, shiftRate: 40_000 }),
    market.provider({ at: north(-14.8) }),
    market.provider({ at: north(15.2) }),
    market.provider({ silent: true }),
    market.provider({ offline: true }).then((offline) => offline.ping()),
    market.job(),
    market.job({ vehicleKind: 'loader', at: north(1), scheduledAt: market.in(DAY) }),
  ])
  const markers = await client.nearby()
  expect(markers.map(({ vehicleKind }) => vehicleKind)).toEqual(['loader', 'van', 'crane'])
  expect(await client.nearby(TOWN, 'van')).toEqual([
    {
      id: expect.not.stringContaining(van.id),
      vehicleKind: 'van',
      lat: 51.146,
      lng: 71.431,
      ratingAvg: 0,
      ratingCount: 0,
      shiftRate: 40_000,
      currency: 'KZT',
    },
  ])
})

test('a marker goes after two minutes of silence, and comes back under a new id', async ({ market }) => {
  const [client, provider] = [await market.client(), await market.provider()]
  await market.pass(MINUTE)
  const [before] = await client.nearby()
  await market.pass(MINUTE + SECOND)
  expect(await client.nearby()).toEqual([])
  await provider.ping()
  expect(await client.nearby()).toEqual([{ ...before, id: expect.not.stringMatching(`^${before.id}$`) }])
})

test.for([-3 * HOUR, HOUR, -20 * 365 * DAY])(
  'a phone whose clock is %i ms out is dated correctly',
  async (skew, { market }) => {
    const [client, provider] = [await market.client(), await market.provider({ silent: true })]
    await report(provider, [[TOWN, 3 * MINUTE]], skew)
    expect(await client.nearby()).toEqual([])
    const before = market.now()
    await report(provider, [[TOWN, 0]], skew)
    expect(await client.nearby()).toHaveLength(1)
    expect(Date.parse((await provider.api.getProfile()).lastLocationAt)).toSatisfy(
      (at) => at >= before && at <= market.now(),
    )
  },
)

test('late, repeated and future pings do not move the marker', async ({ market }) => {
  const provider = await market.provider({ silent: true })
  const first = await report(provider, [[TOWN, 0]])
  market.moveClock(10 * SECOND)
  await report(provider, [
    [north(0.2), 0],
    [north(0.1), 5 * SECOND],
  ])
  await report(provider, [
    [north(0.05), MINUTE],
    [north(0.25), -MINUTE],
  ])
  await provider.api.sendLocation({ body: first })
  // Sent between the other two, and overtaken on the way.
  const at = toIso(Date.parse(first.sentAt) + SECOND)
  await provider.api.sendLocation({ body: { pings: [{ ...north(0.01), at }], sentAt: at } })
  expect(await positionOf(provider)).toEqual(north(0.2))
})

test('an impossible jump is ignored until three pings agree', async ({ market }) => {
  const provider = await market.provider()
  const positions = []
  for (const km of [50, 0, 50, 50.1, 50.2]) {
    market.moveClock(10 * SECOND)
    await provider.ping(north(km))
    positions.push(await positionOf(provider))
  }
  expect(positions).toEqual([TOWN, TOWN, TOWN, TOWN, north(50.2)])
})

test('a restart keeps the map and the tracking, but not a position gone stale', async ({ market }) => {
  const { client, order } = await market.job()
  const free = await market.provider({ at: north(3) })
  const gone = await market.provider()
  await market.pass()
  await gone.api.setOnline({ body: { online: false } })
  await market.restart()
  expect(await client.nearby()).toMatchObject([{ lat: expect.closeTo(north(3).lat, 3) }])
  expect((await client.api.getOrderLocation({ params: order })).location).toMatchObject(TOWN)
  expect(await positionOf(gone)).toBeNull()
  await market.restart(() => market.moveClock(3 * MINUTE))
  expect(await client.nearby()).toEqual([])
  expect(await outcome(free.feed())).toBe('ok')
})

test('a booking is tracked from setting off to the end, even with its provider offline', async ({ market }) => {
  const { client, provider, order } = await market.job({ scheduledAt: market.in(DAY) })
  const tracked = async () => (await client.api.getOrderLocation({ params: order })).location
  expect(await tracked()).toBeNull()
  await provider.api.setOnline({ body: { online: false } })
  await provider.advance(order, 'enRoute')
  await provider.ping(north(0.1))
  expect(await tracked()).toMatchObject(north(0.1))
  await provider.api.setOnline({ body: { online: true } })
  await provider.advance(order, 'loading', 'completed')
  expect(await tracked()).toBeNull()
})

test('a free provider’s position is saved every few minutes, and at a stop', async ({ market }) => {
  const provider = await market.provider()
  const savedLat = async () => (await market.db.selectFrom('locationPings').select('lat').executeTakeFirst()).lat
  const [first, second] = [TOWN.lat + 0.001, TOWN.lat + 0.002]
  await market.pass()
  await provider.ping({ ...TOWN, lat: first })
  await market.pass(MINUTE)
  expect(await savedLat()).toBe(TOWN.lat)
  await market.pass(5 * MINUTE)
  expect(await savedLat()).toBe(first)
  await provider.ping({ ...TOWN, lat: second })
  await market.restart()
  expect(await savedLat()).toBe(second)
})
