/** @withServer */
import { DAY, TIMES } from '@cargo/domain'
import { screen } from '@testing-library/react-native'
import { openRoute } from '../src/navigation/open'
import { refreshConfig } from '../src/session'
import { allowLocation, control, market, openApp, press, see, type, until } from './support/app'
import { chooser, photo } from './support/chooser'
import { failUploads, mendUploads, stallUploads, unsentOnPhone } from './support/weakSignal'

async function attach(button) {
  chooser.next = [await photo()]
  await press(button)
  await press('Take a photo')
}

const untilUploaded = () => until(() => screen.queryByText('Sending…') === null)

async function fillOrder() {
  const client = await market.client()
  allowLocation()
  await openApp(client)
  await press('New order')
  await press('Crane', 'radio')
  await control(/^Pickup: Astana/)
  await type('Cargo or job', 'Lift six roof slabs')
  await press('Add weight or photos')
  return async () => (await client.api.listOrders()).items
}

test('posting waits for an upload under way, takes what was typed meanwhile, and leaves no bytes', async () => {
  const orders = await fillOrder()
  const release = stallUploads()
  await attach(/^Add: Photos/)
  await see('Sending…')
  await press('Post order')
  await control('Sending files…')
  await type('Cargo or job', 'Lift seven roof slabs')
  expect(await orders()).toEqual([])

  release()
  await until(() => unsentOnPhone().length === 0)
  expect(await orders()).toMatchObject([{ description: 'Lift seven roof slabs', photoUrls: [expect.any(String)] }])
})

test('posting asks before it leaves out a photo that failed', async () => {
  const orders = await fillOrder()
  failUploads()
  await attach(/^Add: Photos/)
  await see('Not sent')
  await press('Post order')
  await see('Files not sent: 1 of 1')
  await press('Back')
  await control(/^View: Photos/)
  expect(await orders()).toEqual([])

  await press('Post order')
  await press('Go on without them')
  expect(await until(async () => (await orders())[0])).toMatchObject({ photoUrls: [] })
})

test('Back during an upload calls off the posting, and keeps the photo in the draft', async () => {
  const orders = await fillOrder()
  const release = stallUploads()
  await attach(/^Add: Photos/)
  await see('Sending…')
  await press('Post order')
  await control('Sending files…')
  await press('Back')
  await control('New order')
  release()

  await press('New order')
  await control(/^View: Photos/)
  await untilUploaded()
  expect(await orders()).toEqual([])
  await press('Post order')
  expect((await until(async () => (await orders())[0])).photoUrls).toHaveLength(1)
})

test('an application keeps a document through Back, and is not sent without one that it needs', async () => {
  const provider = await market.pendingProvider()
  const idScan = async () => (await provider.api.getProfile()).documents.find(({ type }) => type === 'id').fileUrl
  const before = await idScan()
  await openApp(provider)
  await openRoute('provider', 'Verification', { step: 'documents' })
  await press('Remove: ID')
  const release = stallUploads()
  await attach('Add: ID')
  await control('View: ID')
  await openRoute('provider', 'Tabs', { screen: 'Profile' })
  await control('Sign out')

  await openRoute('provider', 'Verification', { step: 'documents' })
  await press('Send again')
  await control('Sending files…')
  release(Promise.reject(new TypeError('Network request failed')))
  await see('Not sent: ID')
  await control('Send again')
  expect(screen.queryByText('Go on without them')).toBeNull()
  expect(await idScan()).toBe(before)

  mendUploads()
  await press('Send again')
  await until(async () => (await idScan()) !== before)
})

test('a profile photo is saved with the name, or discarded with it after a question', async () => {
  const client = await market.client()
  await openApp(client)
  await press('Profile', 'tab')
  await press('Edit name and photo')
  await attach('Add a photo')
  await control('Remove photo')
  await press('Close')
  await press('Do not save')
  await until(() => unsentOnPhone().length === 0)
  expect((await client.api.getMe()).photoUrl).toBeNull()

  await press('Edit name and photo')
  const release = stallUploads()
  await attach('Add a photo')
  await control('Remove photo')
  await press('Save')
  await control('Sending files…')
  release()
  await until(async () => (await client.api.getMe()).photoUrl)
})

test("a draft's photo is uploaded again once the server has cleared it away", async () => {
  const orders = await fillOrder()
  await attach(/^Add: Photos/)
  await control(/^View: Photos/)
  await untilUploaded()
  await market.pass(TIMES.unusedUpload)
  await refreshConfig()

  await press('Post order')
  expect((await until(async () => (await orders())[0])).photoUrls).toHaveLength(1)
})

test('a photo outlives a posting that was called off, and the week after it', async () => {
  const orders = await fillOrder()
  await attach(/^Add: Photos/)
  await control(/^View: Photos/)
  await press(/^Drop-off/)
  await press('Where I am')
  await press('Use this place')
  await control(/^Drop-off: Astana/)
  await press('Post order')
  await see('Same pickup and drop-off?')
  await press('Cancel')
  await press('Back')
  await control('New order')
  await market.pass(TIMES.unusedUpload + DAY)
  await refreshConfig()

  await press('New order')
  await press('Post order')
  await press('Yes, one place')
  expect((await until(async () => (await orders())[0])).photoUrls).toHaveLength(1)
  await until(() => unsentOnPhone().length === 0)
})
