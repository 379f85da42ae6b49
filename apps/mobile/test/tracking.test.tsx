/** @withServer */
import { MINUTE, SECOND } from '@cargo/domain'
import { act, screen, waitFor } from '@testing-library/react-native'
import { gps } from 'expo-location'
import { tray } from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import { chooseLanguage } from '../src/i18n'
import { signOut } from '../src/session'
import {
  allowLocation,
  control,
  market,
  moveApp,
  north,
  openApp,
  press,
  requestsTo,
  see,
  TOWN,
  until,
} from './support/app'
import { signal } from './support/signal'

const batches = () => requestsTo('/provider/location').map(({ body }) => JSON.parse(body).pings)
const isOnline = async (provider) => (await provider.api.getProfile()).online
const isSeenAt = async (provider, { lat }) => (await provider.api.getProfile()).lastLocation?.lat === lat

/** Moves the phone's clock and the server's together. */
function pass(ms) {
  const now = Date.now
  Date.now = () => now() + ms
  market.moveClock(ms)
}

async function startOnDuty(vehicleKind = 'crane') {
  const provider = await market.provider({ silent: true, vehicleKind })
  allowLocation()
  await openApp(provider)
  await until(() => isSeenAt(provider, TOWN))
  return provider
}

test('the app says why before the system asks, and then reports from a background task', async () => {
  const provider = await market.provider({ offline: true })
  gps.position = TOWN
  await openApp(provider)
  await press('Online', 'switch')
  await see(/even with the screen locked/)
  expect(gps.timesAsked).toBe(0)

  await press('Continue')
  await until(() => isSeenAt(provider, TOWN))
  expect(gps.task.options).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Sharing your position' },
  })

  await control('Online', 'switch', { checked: true })
  await press('Online', 'switch')
  await until(() => gps.task === null)
})

test.each([
  ['refused', { answer: 'denied' }, 'Location is not allowed'],
  ['approximate', { answer: 'approximate' }, 'Precise location is off'],
  ['switched off', { isOn: false }, 'Location is switched off'],
])('with location %s a provider stays offline, until it is put right in the settings', async (_, state, title) => {
  const provider = await market.provider({ offline: true })
  Object.assign(gps, state)
  await openApp(provider)
  await press('Online', 'switch')
  if (gps.isOn) await press('Continue')
  await see(title)
  await press('Open settings')
  expect(!gps.isOn && Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled()
  expect(await isOnline(provider)).toBe(false)

  gps.isOn = true
  allowLocation()
  moveApp('active')
  await until(() => isSeenAt(provider, TOWN))
})

test('revoking the permission stops the reports and says so', async () => {
  await startOnDuty()
  gps.permission = 'denied'
  moveApp('active')
  await see('Clients cannot see where you are.')
  await until(() => gps.task === null)
})

test('positions from a stretch without signal go up in one batch when it returns', async () => {
  const provider = await startOnDuty()
  moveApp('background')
  signal.set(false)
  for (const km of [0.1, 0.2, 0.3]) {
    pass(10 * SECOND)
    await gps.report(north(km))
  }
  signal.set(true)
  await until(() => isSeenAt(provider, north(0.3)))
  expect(
    batches()
      .at(-1)
      .map(({ lat }) => lat),
  ).toEqual(expect.arrayContaining([north(0.1).lat, north(0.3).lat]))
})

test('a parked vehicle whose phone is silent stays on the map', async () => {
  const provider = await startOnDuty('excavator')
  const before = Date.parse((await provider.api.getProfile()).lastLocationAt)
  pass(3 * MINUTE)
  await until(async () => Date.parse((await provider.api.getProfile()).lastLocationAt) > before + 2 * MINUTE)
  await market.pass()
  expect(await (await market.client()).nearby(TOWN, 'excavator')).toHaveLength(1)
})

test('a job is tracked while the provider is offline and in the client role, until it ends', async () => {
  const { provider, client, order } = await market.job()
  await provider.api.setOnline({ body: { online: false } })
  await provider.api.updateMe({ body: { activeRole: 'client' } })
  allowLocation(north(0.1))
  await openApp(provider)
  const shown = async () => (await client.api.getOrderLocation({ params: { id: order.id } })).location
  await until(async () => (await shown())?.lat === north(0.1).lat)

  await client.cancel(order)
  await until(() => gps.task === null)
})

test('with its screens gone the app goes on reporting, and stops once the provider is offline', async () => {
  const provider = await startOnDuty()
  moveApp('background')
  screen.unmount()
  pass(10 * SECOND)
  await gps.report(north(0.1))
  await until(() => isSeenAt(provider, north(0.1)))

  await provider.api.setOnline({ body: { online: false } })
  pass(2 * MINUTE)
  await gps.report(north(0.2))
  await until(() => gps.task === null)
})

test('signing out stops the task, and a reading that was on its way is not sent', async () => {
  await startOnDuty()
  const { task } = gps
  await signOut()
  await waitFor(() => expect(gps.task).toBeNull())

  const sent = batches().length
  gps.task = task
  pass(10 * SECOND)
  await gps.report(north(0.1))
  expect(batches()).toHaveLength(sent)
})

test("a new language reaches the account, Android's notice and its channels", async () => {
  const provider = await startOnDuty()
  await act(() => chooseLanguage('kk'))
  await until(async () => (await provider.api.getMe()).language === 'kk')
  await until(() => gps.task.options.foregroundService.notificationTitle === 'Геолокация жіберілуде')
  if (Platform.OS === 'android') await until(() => tray.channels.orders.name === 'Жаңа тапсырыстар')
  await act(() => chooseLanguage('en'))
})

test('an open app pings over its socket, and news of an order costs only that row of the feed', async () => {
  const provider = await startOnDuty('loader')
  const client = await market.client()
  await client.order({ vehicleKind: 'loader', description: 'Clear the old yard' })
  await see('Clear the old yard')
  signal.requests = []

  pass(10 * SECOND)
  await gps.report(north(0.1))
  await until(() => isSeenAt(provider, north(0.1)))
  const order = await client.order({ vehicleKind: 'loader', description: 'Load three tonnes of sand' })
  await see('Load three tonnes of sand')
  await client.cancel(order)
  await until(() => screen.queryByText('Load three tonnes of sand') === null)
  await see('Clear the old yard')
  expect(signal.requests.map(({ path }) => path)).toEqual(Array(2).fill(`/provider/feed?orderId=${order.id}`))
})

test('a locked phone sends its pings and nothing else, and catches up when it wakes', async () => {
  await startOnDuty('tractor')
  const client = await market.client()
  await client.order({ vehicleKind: 'tractor', description: 'Clear the old yard' })
  await see('Clear the old yard')
  moveApp('background')
  signal.requests = []

  await client.order({ vehicleKind: 'tractor', description: 'Plough the far field' })
  for (let ping = 1; ping <= 30; ping++) {
    pass(10 * SECOND)
    await gps.report(north(ping / 10))
  }
  expect(new Set(signal.requests.map(({ path }) => path))).toEqual(new Set(['/provider/location']))
  moveApp('active')
  await see('Plough the far field')
})
