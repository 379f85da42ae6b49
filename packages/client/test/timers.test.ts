import { MINUTE, SECOND, toIso } from '@cargo/domain'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createApi, memoryTokenStore, Realtime, watchNearby } from '../src'

// These run on a moved clock, which a real socket cannot follow, so the far end is scripted.

const HERE = { lat: 51.12, lng: 71.43 }
const pass = (ms) => vi.advanceTimersByTimeAsync(ms)

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

/** While `network.isUp` is false, sockets stay open and say nothing, as they do in a tunnel. */
function setUp() {
  const network = { isUp: true, sockets: [] }
  class ScriptedSocket {
    readyState = 1
    sent = []
    close = vi.fn()
    constructor() {
      network.sockets.push(this)
      if (network.isUp) queueMicrotask(() => this.onopen?.())
    }
    send(text) {
      const frame = JSON.parse(text)
      this.sent.push(frame)
      const type = { auth: 'ready', heartbeat: 'heartbeat', location: 'located' }[frame.type]
      if (type && network.isUp) queueMicrotask(() => this.onmessage?.({ data: JSON.stringify({ type, id: frame.id }) }))
    }
  }
  const api = createApi({
    baseUrl: 'http://127.0.0.1:9',
    tokens: memoryTokenStore({ sessionToken: 's', refreshToken: 'r' }),
  })
  api.getNearby = vi.fn(async () => ({ items: [{ id: '1', ...HERE }] }))
  const realtime = new Realtime(api, ScriptedSocket)
  realtime.start()
  return { network, api, realtime }
}

test('a quiet socket is kept, and a silently dead one is noticed within 30 s and replaced', async () => {
  const { network, realtime } = setUp()
  realtime.followOrder('1', { onEvent() {} })
  await pass(10 * MINUTE)
  expect([realtime.connected, network.sockets.length]).toEqual([true, 1])

  // The worst moment: just after an answer.
  realtime.start()
  await pass(0)
  network.isUp = false
  await pass(30 * SECOND)
  expect(realtime.connected).toBe(false)
  expect(network.sockets[0].close).toHaveBeenCalled()
  network.isUp = true
  await pass(MINUTE)
  expect(network.sockets.at(-1).sent.slice(0, 2)).toEqual([
    { type: 'auth', token: 's' },
    { type: 'subscribe', channel: 'order.1' },
  ])
})

test('attempts slow down through a long outage, and end on stop', async () => {
  const { network, realtime } = setUp()
  network.isUp = false
  await pass(10 * MINUTE)
  expect(network.sockets.length).toSatisfy((count) => count > 15 && count < 30)
  realtime.stop()
  expect(vi.getTimerCount()).toBe(0)
})

test('watchNearby polls every 15 s while the socket is down, and only then', async () => {
  const { network, api, realtime } = setUp()
  network.isUp = false
  const onMarkers = vi.fn()
  const stop = watchNearby({ api, realtime, kind: 'all', center: HERE, onMarkers })
  await pass(46 * SECOND)
  expect(api.getNearby).toHaveBeenCalledTimes(4)
  expect(onMarkers.mock.lastCall[0]).toHaveLength(1)

  api.getNearby.mockRejectedValue(new Error('No signal'))
  await pass(MINUTE)
  expect(onMarkers.mock.lastCall[0]).toHaveLength(1)
  await pass(MINUTE + 15 * SECOND)
  expect(onMarkers.mock.lastCall[0]).toEqual([])

  network.isUp = true
  await pass(MINUTE)
  api.getNearby.mockClear()
  await pass(MINUTE)
  stop()
  realtime.stop()
  await pass(MINUTE)
  expect(api.getNearby).not.toHaveBeenCalled()
})

test.each([
  [true, 0],
  [false, 1],
])('watchNearby gives a connecting socket three seconds before it polls (network up: %s)', async (isUp, polls) => {
  const { network, api, realtime } = setUp()
  network.isUp = isUp
  const stop = watchNearby({ api, realtime, kind: 'all', center: HERE, onMarkers() {} })
  await pass(3 * SECOND - 1)
  expect(api.getNearby).not.toHaveBeenCalled()
  await pass(1)
  expect(api.getNearby).toHaveBeenCalledTimes(polls)
  stop()
  realtime.stop()
})

test('receipts stand in for heartbeats, and a ping without one goes over HTTP with its true age', async () => {
  const { network, api, realtime } = setUp()
  api.sendLocation = vi.fn(async () => ({ ok: true, onDuty: true }))
  const ping = () => realtime.sendLocation({ pings: [{ ...HERE, at: toIso(Date.now()) }], sentAt: toIso(Date.now()) })
  for (let count = 0; count < 6; count++) {
    await pass(10 * SECOND)
    await ping()
  }
  expect(network.sockets[0].sent.map(({ type }) => type)).toEqual(['auth', ...Array(6).fill('location')])
  expect(api.sendLocation).not.toHaveBeenCalled()

  network.isUp = false
  await Promise.all([ping(), pass(5 * SECOND)])
  const [{ body }] = api.sendLocation.mock.lastCall
  expect(Date.parse(body.sentAt) - Date.parse(body.pings[0].at)).toBe(5 * SECOND)
  realtime.stop()
})
