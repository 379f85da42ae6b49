import { HOUR } from '@cargo/domain'
import { Market, north, TOWN, until } from '@cargo/server/testing'
import { expect, onTestFinished, test, vi } from 'vitest'
import { WebSocket } from 'ws'
import { Realtime, watchNearby } from '../src'

async function startMarket() {
  const market = await Market.start()
  onTestFinished(() => market.stop())
  return market
}

function connect({ api }) {
  const realtime = new Realtime(api, WebSocket)
  realtime.start()
  onTestFinished(() => realtime.stop())
  return realtime
}

const newListener = () => ({ onEvent: vi.fn(), onSubscribed: vi.fn(), onRefused: vi.fn() })
const called = (mock, count = 1) => until(() => mock.mock.calls.length >= count)

test('after a restart that outlasts the token, it reconnects, subscribes again and hears each event once', async () => {
  const market = await startMarket()
  const { client, provider, order } = await market.job()
  const realtime = connect(client)
  const [listener, onConnection, onUserEvent] = [newListener(), vi.fn(), vi.fn()]
  realtime.onConnectionChange(onConnection)
  realtime.onUserEvent(onUserEvent)
  realtime.followOrder(order.id, listener)
  await called(listener.onSubscribed)
  await market.restart(() => market.moveClock(7 * HOUR))
  await called(listener.onSubscribed, 2)
  expect(onConnection.mock.calls.flat()).toEqual([true, false, true])

  await provider.say(order, 'Back again')
  await until(() => onUserEvent.mock.calls.some(([{ name }]) => name === 'notification'))
  expect(listener.onEvent.mock.calls.flat()).toMatchObject([{ name: 'message', data: { text: 'Back again' } }])
})

test('one listener leaving keeps the channel for another, who is told when access lapses', async () => {
  const market = await startMarket()
  const { client, provider, order } = await market.job()
  const realtime = connect(client)
  const [leaving, staying] = [newListener(), newListener()]
  const leave = realtime.followProvider(provider.id, leaving)
  realtime.followProvider(provider.id, staying)
  await called(staying.onEvent)
  leave()
  await provider.ping(north(0.1))
  await client.cancel(order)
  await called(staying.onRefused)
  expect(staying.onEvent.mock.lastCall[0].data).toMatchObject(north(0.1))
  expect(leaving.onEvent.mock.lastCall[0].data).toMatchObject(TOWN)
})

test('a socket that the server ends signs the user out', async () => {
  const market = await startMarket()
  const client = await market.client()
  const realtime = connect(client)
  await until(() => realtime.connected)
  await (await market.signIn(client.phone)).api.deleteMe()
  await until(async () => (await client.tokens()) === null)
  expect(realtime.connected).toBe(false)
})

test('watchNearby follows markers live, nearest first, within 15 km', async () => {
  const market = await startMarket()
  const client = await market.client()
  const [first] = await Promise.all(
    [1, 1.1, 15.3].map((km) => market.provider({ at: north(km), shiftRate: Math.round(km * 10) })),
  )
  const realtime = connect(client)
  await until(() => realtime.connected)
  let rates
  const onMarkers = (markers) => {
    rates = markers.map(({ shiftRate }) => shiftRate).join()
  }
  onTestFinished(watchNearby({ api: client.api, realtime, kind: 'all', center: TOWN, onMarkers }))
  expect(await until(() => rates)).toBe('10,11')
  await first.ping(north(1.25))
  await market.pass()
  await until(() => rates === '11,10')
  await first.api.setOnline({ body: { online: false } })
  await market.pass()
  await until(() => rates === '11')
})
