import { channels, DAY, HOUR, MINUTE } from '@cargo/domain'
import { expect } from 'vitest'
import { alertsOn, outcome, test } from '../fixtures'
import { DROPOFF, north, send, TOWN, until } from '../support'

const HOME = north(0.25)
const FAR_HOME = north(6)

/** A hire of three shifts, with the first one running. */
async function hire(market, fields = {}) {
  const { client, provider, order } = await market.job({ pricingMode: 'shift', shiftCount: 3, ...fields })
  await provider.advance(order, 'enRoute', 'loading')
  const { sharePath } = await client.api.shareOrder({ params: order })
  const channel = channels.location(provider.id)
  const save = (day, startedAt, endedAt) =>
    provider.api.saveShift({ params: { id: order.id, day }, body: { startedAt, breaks: [], endedAt } })
  const start = (day) => save(day, market.in(0), null)
  const end = ({ day, startedAt }) => save(day, startedAt, market.in(0))
  const share = (shared) => provider.api.shareLocation({ params: order, body: { shared } })

  /** The outlets that show any position. */
  async function outlets() {
    const socket = await client.connect()
    await socket.subscribe(channel)
    const shown = {
      api: (await client.api.getOrderLocation({ params: order })).location,
      socket: (await socket.events('location')).length,
      page: !String((await send(market.url + sharePath)).body).includes('<div id="position"></div>'),
    }
    return Object.keys(shown).filter((outlet) => shown[outlet])
  }
  return { client, provider, order, channel, first: await start(1), start, end, share, outlets }
}

const ALL = ['api', 'socket', 'page']

test('no outlet shows where the operator is between shifts, then or afterwards', async ({ market }) => {
  const { client, provider, order, channel, first, start, end, outlets } = await hire(market)
  await market.pass(8 * HOUR)
  await provider.ping()
  expect(await outlets()).toEqual(ALL)
  const socket = await client.connect(channel)

  await end(first)
  await provider.ping(HOME)
  expect(await outlets()).toEqual([])
  expect(await socket.events('location')).toMatchObject([TOWN])
  expect(await client.read(order)).toMatchObject({ offShift: true })
  expect(await client.nearby()).toEqual([])

  await market.pass(16 * HOUR)
  await start(2)
  expect(await outlets()).toEqual([])
  await provider.ping()
  expect(await outlets()).toEqual(ALL)
})

test('a shift that was left running stops sharing after 12 hours, even before the sweep', async ({ market }) => {
  const { client, provider, order, channel, outlets } = await hire(market)
  await market.pass(12 * HOUR - 5 * MINUTE)
  const socket = await client.connect(channel, channels.order(order.id))
  market.moveClock(5 * MINUTE)
  await provider.ping(HOME)
  expect(await socket.events('location')).toMatchObject([TOWN])
  expect(await outlets()).toEqual([])

  await market.pass()
  expect(await socket.events('status')).toMatchObject([{ offShift: true }])
  await until(() => socket.frames.some((frame) => frame.type === 'refused' && frame.channel === channel))
})

test('an operator who goes home without End shift is not followed there', async ({ market }) => {
  const { client, provider, channel, share, outlets } = await hire(market)
  await market.pass(6 * HOUR)
  const socket = await client.connect(channel)
  await provider.ping(FAR_HOME)
  expect(await socket.events('location')).toMatchObject([TOWN])
  expect(await outlets()).toEqual([])

  market.moveClock(MINUTE)
  await share(true)
  expect(await outlets()).toEqual([])
  await provider.ping(FAR_HOME)
  expect(await outlets()).toEqual(ALL)
  expect(await socket.events('location')).toMatchObject([TOWN, FAR_HOME])
})

test('a hire with a drop-off is followed for 8 hours, and after them only at its places', async ({ market }) => {
  const { provider, order, outlets } = await hire(market, { dropoff: DROPOFF })
  await provider.advance(order, 'inTransit')
  for (const [hours, place, shown] of [
    [7, FAR_HOME, ALL],
    [2, DROPOFF, ALL],
    [1, FAR_HOME, []],
  ]) {
    await market.pass(hours * HOUR)
    await provider.ping(place)
    expect(await outlets()).toEqual(shown)
  }
})

test('a hire for now that waits for the morning hides the night, and shows the way', async ({ market }) => {
  const { client, provider, order } = await market.job({ pricingMode: 'shift', shiftCount: 2 })
  async function seenAfter(time) {
    await market.pass(time)
    await provider.ping(FAR_HOME)
    return (await client.api.getOrderLocation({ params: order })).location
  }
  expect(await seenAfter(5 * HOUR)).toBeNull()
  await provider.advance(order, 'enRoute')
  const body = { startedAt: market.in(0), breaks: [], endedAt: null }
  await provider.api.saveShift({ params: { id: order.id, day: 1 }, body })
  expect(await seenAfter(MINUTE)).toMatchObject(FAR_HOME)
})

test('an offer made during a hire gives no distance', async ({ market }) => {
  const { client, provider, first, end } = await hire(market)
  await market.pass(8 * HOUR)
  await end(first)
  await provider.ping(FAR_HOME)
  const later = await client.order({ scheduledAt: market.in(5 * DAY) })
  await provider.offer(later)
  expect(await client.offers(later)).toMatchObject([{ distanceKm: null, etaMin: null }])
})

test('the operator shares the way to a later shift, for four hours or until they stop', async ({ market }) => {
  const { provider, first, end, share, outlets } = await hire(market)
  expect(await share(false)).toMatchObject({ offShift: false })
  await market.pass(8 * HOUR)
  await end(first)
  await share(true)
  await provider.ping()
  expect(await outlets()).toEqual(ALL)
  await share(false)
  expect(await outlets()).toEqual([])

  await share(true)
  market.moveClock(4 * HOUR)
  await provider.ping(HOME)
  expect(await outlets()).toEqual([])
})

test('removing a shift that was started by mistake hides the position again', async ({ market }) => {
  const { provider, order, outlets } = await hire(market)
  await provider.api.removeShift({ params: { id: order.id, day: 1 } })
  await provider.ping(HOME)
  expect(await outlets()).toEqual([])
})

test('the server keeps no position of an operator who is offline between shifts', async ({ market }) => {
  const { provider, first, start, end } = await hire(market)
  await provider.api.setOnline({ body: { online: false } })
  await market.pass(8 * HOUR)
  await end(first)
  expect(await provider.ping(HOME)).toMatchObject({ onDuty: false })
  await market.restart()
  expect(await provider.ping(HOME)).toMatchObject({ onDuty: false })
  expect((await provider.api.getProfile()).lastLocation).toBeNull()
  await start(2)
  expect(await provider.ping()).toMatchObject({ onDuty: true })
})

test('a trip shares the position however long it takes, and cannot hide it', async ({ market }) => {
  const { client, provider, order } = await market.job()
  await provider.advance(order, 'enRoute')
  await market.pass(2 * DAY)
  await provider.ping()
  expect((await client.api.getOrderLocation({ params: order })).location).toMatchObject(TOWN)
  expect(await outcome(provider.api.shareLocation({ params: order, body: { shared: false } }))).toBe('wrong_status')
})

test('the provider is told once of a tracking link, and is not given it', async ({ market }) => {
  const { client, provider, order } = await market.job()
  const socket = await provider.connect()
  await client.api.shareOrder({ params: order })
  await client.api.shareOrder({ params: order })
  expect(await alertsOn(socket)).toEqual(['linkMade'])
  expect(await provider.read(order)).toMatchObject({ hasLink: true, sharePath: null })
  await client.api.unshareOrder({ params: order })
  expect(await provider.read(order)).toMatchObject({ hasLink: false })
})
