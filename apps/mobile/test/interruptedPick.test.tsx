/** @withServer */
import { DAY } from '@cargo/domain'
import { render, screen } from '@testing-library/react-native'
import { cancelCamera } from 'expo-image-picker'
import { Platform } from 'react-native'
import { allowLocation, control, market, press, see, signInAs, type, until } from './support/app'
import { chooser, pdf, photo } from './support/chooser'
import { restartApp } from './support/restart'
import { signal } from './support/signal'

const LOST = /^The phone closed the app/

afterEach(() => jest.restoreAllMocks())

async function start(person) {
  allowLocation()
  await signInAs(person)
  return restartApp()
}

/** The system closes the app's screens while the picker is open. */
async function pickWhileClosed(button, origin, ...picked) {
  const closeScreens = jest.fn(() => screen.unmount())
  Object.assign(chooser, { next: picked, closeScreens })
  await press(button)
  await press(origin)
  await until(() => closeScreens.mock.calls.length > 0)
  chooser.closeScreens = null
}

/** iOS keeps nothing for an app that it has closed, so there the user is told, and picks again. */
async function repeatOnIos(button) {
  if (Platform.OS !== 'ios') return
  await see(LOST)
  chooser.next = [await photo()]
  await press(button)
  await press('From gallery')
}

async function openLoadingJob() {
  const { provider, client, order } = await market.job({ vehicleKind: 'van', dropoff: host.DROPOFF })
  await provider.advance(order, 'enRoute', 'loading')
  const App = await start(provider)
  await require('../src/navigation/open').openRoute('provider', 'Order', { orderId: order.id })
  return { App, recorded: async () => (await client.api.listProof({ params: order })).items }
}

test('a proof photo outlives the process, also without signal, and is recorded once', async () => {
  const { recorded } = await openLoadingJob()
  await pickWhileClosed('Add: Photos at loading', 'Take a photo', await photo())
  signal.set(false)
  await restartApp()
  await repeatOnIos('Add: Photos at loading')
  await control('View: Photos at loading')

  await restartApp()
  signal.set(true)
  await until(async () => (await recorded()).length > 0)
  await control('Online', 'switch')
  expect(await recorded()).toHaveLength(1)
})

test('when only the activity was destroyed, the app reloads, says what was lost, and can pick again', async () => {
  const { App, recorded } = await openLoadingJob()
  globalThis.expo.reloadAppAsync = jest.fn(async () => {})
  await pickWhileClosed('Add: Photos at loading', 'Take a photo')
  render(<App />)
  await until(() => globalThis.expo.reloadAppAsync.mock.calls.length === 1, 'a reload')

  await restartApp()
  await see(LOST)
  chooser.next = [await photo()]
  await press('Add: Photos at loading')
  await press('From gallery')
  await until(async () => (await recorded()).length === 1)
  expect(screen.queryByText(LOST)).toBeNull()
})

test('a photo that the camera took outlives that reload', async () => {
  const { App, recorded } = await openLoadingJob()
  globalThis.expo.reloadAppAsync = jest.fn(async () => cancelCamera())
  await pickWhileClosed('Add: Photos at loading', 'Take a photo', await photo())
  render(<App />)
  await until(() => globalThis.expo.reloadAppAsync.mock.calls.length === 1, 'a reload')

  await restartApp()
  await repeatOnIos('Add: Photos at loading')
  await until(async () => (await recorded()).length === 1)
  expect(globalThis.expo.reloadAppAsync).toHaveBeenCalledTimes(1)
})

test("an order's form comes back with its words and the photo", async () => {
  const client = await market.client()
  await start(client)
  await press('New order')
  await press('Crane', 'radio')
  await control(/^Pickup: Astana/)
  await type('Cargo or job', 'Lift six roof slabs')
  await press('Add weight or photos')
  await pickWhileClosed(/^Add: Photos/, 'From gallery', await photo())

  await restartApp()
  await repeatOnIos(/^Add: Photos/)
  await control(/^View: Photos/)
  await press('Post order')
  const posted = await until(async () => (await client.api.listOrders()).items[0])
  expect(posted).toMatchObject({ description: 'Lift six roof slabs', photoUrls: [expect.any(String)] })
})

test("the profile's dialog comes back with the photo", async () => {
  const client = await market.client()
  await start(client)
  await press('Profile', 'tab')
  await press('Edit name and photo')
  await pickWhileClosed('Add a photo', 'Take a photo', await photo())

  await restartApp()
  await repeatOnIos('Add a photo')
  await control('Remove photo')
  await press('Save')
  await until(async () => (await client.api.getMe()).photoUrl)
})

test('a PDF that is chosen after the activity was destroyed reaches its document', async () => {
  const App = await start(await market.pendingProvider())
  await require('../src/navigation/open').openRoute('provider', 'Verification', { step: 'documents' })
  await pickWhileClosed('Add: ID', 'Choose a file', pdf())
  render(<App />)
  await control('View: ID 2')
  expect(screen.queryByText(LOST)).toBeNull()
})

test('a pick that was abandoned the day before reopens nothing', async () => {
  await openLoadingJob()
  await pickWhileClosed('Add: Photos at loading', 'Take a photo')
  const now = Date.now
  jest.spyOn(Date, 'now').mockImplementation(() => now() + DAY)
  await restartApp()
  const { drafts } = require('../src/data')
  await until(() => !drafts.read('uploads/picking'))
  await control('Online', 'switch')
  expect(screen.queryByText(LOST)).toBeNull()
})
