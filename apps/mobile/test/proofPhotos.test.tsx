/** @withServer */
import { screen } from '@testing-library/react-native'
import { Storage } from 'expo-sqlite/kv-store'
import { openRoute } from '../src/navigation/open'
import { control, market, openApp, press, requestsTo, see, until } from './support/app'
import { chooser, photo } from './support/chooser'
import { signal } from './support/signal'
import { failUploads, mendUploads, stallUploads, unsentOnPhone } from './support/weakSignal'

async function openLoadingJob() {
  const job = await market.job({ vehicleKind: 'van', dropoff: host.DROPOFF })
  await job.provider.advance(job.order, 'enRoute', 'loading')
  await openApp(job.provider)
  await openRoute('provider', 'Order', { orderId: job.order.id })
  await control('Add: Photos at loading')
  return { ...job, recorded: async () => (await job.client.api.listProof({ params: job.order })).items }
}

async function addPhotos(count = 1) {
  chooser.next = await Promise.all(Array.from({ length: count }, () => photo()))
  await press('Add: Photos at loading')
  await press('From gallery')
}

test('photos added without signal outlive Back, and go by themselves', async () => {
  const { recorded } = await openLoadingJob()
  signal.set(false)
  await addPhotos(2)
  await control('View: Photos at loading 2')
  await press('Back')
  await control('Photos not sent: 2')
  expect(unsentOnPhone()).toHaveLength(2)

  signal.set(true)
  await until(() => unsentOnPhone().length === 0)
  expect(await recorded()).toMatchObject([{ late: false }, { late: false }])
})

test('a photo that failed stays in sight through the next step, and is recorded as late', async () => {
  const { recorded } = await openLoadingJob()
  failUploads()
  await addPhotos()
  await see('Not sent')
  await press('Start delivery')
  await control('Add: Photos at hand-over')

  await press('Photos not sent: 1')
  mendUploads()
  await press('Retry upload')
  await see(/^Received after this stage: .*Added, by the phone’s clock: /)
  expect(await recorded()).toMatchObject([{ type: 'loading', late: true, addedAt: expect.any(String) }])
})

test('a slow photo holds up neither the next step nor the chat', async () => {
  const { client, order, recorded } = await openLoadingJob()
  const release = stallUploads()
  await addPhotos()
  await see('Sending…')
  await press('Start delivery')
  await control('Add: Photos at hand-over')
  await press('Chat')
  await press('On my way')
  await until(async () => (await client.read(order)).unreadCount === 1)
  release()
  await until(async () => (await recorded()).length === 1)
})

test('a photo that the record refuses stays, and a retry does not upload it again', async () => {
  const { client, provider, order } = await openLoadingJob()
  const release = stallUploads()
  await addPhotos()
  await see('Sending…')
  await provider.advance(order, 'inTransit', 'completed')
  await client.api.deleteMe()
  release()
  await press('Photos not sent: 1')
  await press('Retry upload')
  const posts = (path) => requestsTo(path).filter(({ method }) => method === 'POST')
  await until(() => posts(`/orders/${order.id}/proof`).length === 2)
  expect(posts('/files')).toHaveLength(1)
  expect(unsentOnPhone()).toHaveLength(1)
})

test('a photo is sent even when its queue cannot be saved', async () => {
  const { recorded } = await openLoadingJob()
  await addPhotos()
  await until(async () => (await recorded()).length === 1 && unsentOnPhone().length === 0)
  const writes = jest.spyOn(Storage, 'setItemSync').mockImplementation(() => {
    throw new Error('The disk is full')
  })
  await addPhotos()
  await until(async () => (await recorded()).length === 2)
  writes.mockRestore()
})

test('deleting an unsent photo asks first, and so does signing out with one', async () => {
  await openLoadingJob()
  signal.set(false)
  await addPhotos(2)
  await press('Remove: Photos at loading 2')
  await see('Delete this unsent photo?')
  await press('Delete')
  await control('Photos not sent: 1')
  expect(unsentOnPhone()).toHaveLength(1)

  await press('Back')
  await press('Profile', 'tab')
  await press('Sign out')
  await see(/^Photos and messages not sent: 1\./)
  await press('Delete and sign out')
  await control('Get code')
  expect(unsentOnPhone()).toEqual([])
  expect(screen.queryByText(/not sent/)).toBeNull()
})
