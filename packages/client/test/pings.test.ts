import { SECOND, toIso } from '@cargo/domain'
import { Market, north, TOWN, until } from '@cargo/server/testing'
import { expect, onTestFinished, test, vi } from 'vitest'
import { WebSocket } from 'ws'
import { Realtime } from '../src'

async function setUp() {
  const market = await Market.start()
  onTestFinished(() => market.stop())
  const provider = await market.provider({ silent: true })
  const sockets = []
  class KeptSocket extends WebSocket {
    constructor(url) {
      super(url)
      sockets.push(this)
    }
  }
  const realtime = new Realtime(provider.api, KeptSocket)
  realtime.start()
  onTestFinished(() => realtime.stop())
  await until(() => realtime.connected)
  function send(point, count = 1) {
    market.moveClock(10 * SECOND)
    const now = market.now()
    const pings = Array.from({ length: count }, (_, age) => ({ ...point, at: toIso(now - age) }))
    return realtime.sendLocation({ pings, sentAt: toIso(now) })
  }
  const position = async () => (await provider.api.getProfile()).lastLocation
  return { market, provider, realtime, sockets, send, position, overHttp: vi.spyOn(provider.api, 'sendLocation') }
}

test('pings go over an open socket, under the same rule about jumps', async () => {
  const { send, position, overHttp } = await setUp()
  const positions = []
  for (const km of [0, 0.1, 50, 50.1, 50.2]) {
    expect(await send(north(km))).toEqual({ ok: true, onDuty: true })
    positions.push(await position())
  }
  expect(positions).toEqual([0, 0.1, 0.1, 0.1, 50.2].map((km) => north(km)))
  expect(overHttp).not.toHaveBeenCalled()
})

test('20 pings with the longest numbers fit a frame, and more go over HTTP', async () => {
  const { send, position, overHttp } = await setUp()
  await send({ lat: -0.0000012345678901234567, lng: -0.0000012345678901234567 }, 20)
  expect(overHttp).not.toHaveBeenCalled()
  await send(TOWN, 21)
  expect([overHttp.mock.calls.length, await position()]).toEqual([1, TOWN])
})

test('a ping that a dying socket swallows arrives over HTTP, as does one sent with no socket', async () => {
  const { realtime, sockets, send, position } = await setUp()
  sockets[0].send = () => sockets[0].terminate()
  await send(TOWN)
  expect([realtime.connected, await position()]).toEqual([false, TOWN])
  await send(north(0.1))
  expect(await position()).toEqual(north(0.1))
})

test('the sender learns what HTTP would tell: off duty, not approved, or a bad position', async () => {
  const { provider, send, position } = await setUp()
  await provider.api.setOnline({ body: { online: false } })
  expect([await send(TOWN), await position()]).toEqual([{ ok: true, onDuty: false }, null])
  await provider.api.saveProfile({ body: { ...provider.profile, plate: '1 NEW' } })
  await expect(send(TOWN)).rejects.toMatchObject({ code: 'not_approved' })
  await expect(send({ lat: 91, lng: 0 })).rejects.toMatchObject({ errors: [{ field: 'pings.0.lat' }] })
})
