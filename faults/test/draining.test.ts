import { once } from 'node:events'
import { connect } from 'node:net'
import { OutsideServices, send, TestSocket, until } from '@cargo/server/testing'
import { expect, onTestFinished, test } from 'vitest'
import { withDatabase } from '../../testkit/database'
import { Country } from '../../testkit/fleet'
import { apiFor, asProviders, seedPeople } from '../../testkit/people'
import { scratchSettings, startServerProcess } from '../../testkit/serverProcess'

test('SIGTERM: unready but serving, then sockets go away, requests finish, positions are saved, and the code is 0', async () => {
  const outside = await new OutsideServices().start()
  onTestFinished(() => outside.stop())
  const settings = scratchSettings({ SMS_RELAY_URL: `${outside.url}/sms`, PHONE_COUNTRIES: 'KZ', DRAIN_SECONDS: '4' })
  const [provider] = asProviders(new Country(1).fleet(1))
  await withDatabase(settings, (db) => seedPeople(db, { providers: [provider] }))
  const server = await startServerProcess(settings)
  onTestFinished(() => server.stop('SIGKILL'))
  const socket = await TestSocket.open(server.url)
  await socket.signIn(provider.token)
  const neverUsed = connect(new URL(server.url).port, '127.0.0.1').resume()
  const neverUsedClosed = once(neverUsed, 'close')
  let answerRelay
  outside.relayStatus = new Promise((resolve) => {
    answerRelay = resolve
  })
  const inFlight = send(`${server.url}/auth/code`, { method: 'POST', body: { phone: '+77012345678' } })
  await until(() => outside.relayRequests.length > 0)
  expect((await send(`${server.url}/ready`)).status).toBe(200)

  const exitCode = server.stop('SIGTERM')
  await until(async () => (await send(`${server.url}/ready`)).status === 503)
  const at = new Date().toISOString()
  const position = { lat: 43.25, lng: 76.95 }
  await apiFor(server.url, provider).sendLocation({ body: { pings: [{ ...position, at }], sentAt: at } })
  expect(await until(() => socket.closeCode)).toBe(1001)
  await neverUsedClosed
  await expect(send(`${server.url}/health`)).rejects.toThrow()

  answerRelay(200)
  expect(await inFlight).toMatchObject({ status: 200 })
  expect(await exitCode).toBe(0)
  const saved = await withDatabase(settings, (db) => db.selectFrom('locationPings').selectAll().execute())
  expect(saved).toMatchObject([{ providerId: provider.id, ...position }])
})
