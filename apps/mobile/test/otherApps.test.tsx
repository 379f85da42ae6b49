/** @withServer */
import { File } from 'expo-file-system'
import { tray } from 'expo-notifications'
import { shareAsync } from 'expo-sharing'
import { Linking, Share } from 'react-native'
import { openRoute } from '../src/navigation/open'
import { control, market, moveApp, openApp, press, see, until } from './support/app'
import { signal } from './support/signal'

beforeEach(() => shareAsync.mockClear())

async function openOrder({ client, order }) {
  await openApp(client)
  await openRoute('client', 'Order', { orderId: order.id })
}

async function completedJob() {
  const job = await market.job()
  await job.provider.advance(job.order, 'enRoute', 'loading', 'completed')
  return job
}

async function sharedFile() {
  const [uri, options] = await until(() => shareAsync.mock.lastCall, 'the share sheet')
  const file = new File(uri)
  return { uri, ...options, text: Buffer.from(await file.bytes()).toString() }
}

test('a receipt goes to the share sheet as a local PDF', async () => {
  await openOrder(await completedJob())
  await press('Save receipt (PDF)')
  expect(await sharedFile()).toEqual({
    uri: expect.stringMatching(/^file:.*\/receipt-.+\.pdf$/),
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    text: expect.stringMatching(/^%PDF-.*%%EOF\s*$/s),
  })
})

test('earnings go to the share sheet as a CSV file that keeps its byte order mark', async () => {
  const { provider, order } = await completedJob()
  await openApp(provider)
  await press('Earnings', 'tab')
  await press('Export all jobs (CSV)')
  const { text, ...file } = await sharedFile()
  expect(file).toEqual({
    uri: expect.stringMatching(/^file:.*\.csv$/),
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  })
  expect(text[0]).toBe('\ufeff')
  expect(text).toContain(order.pickup.address)
})

test('a tracking link goes to the share sheet whole, and opens without signing in', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })
  await openOrder(await market.job())
  await press('Share a tracking link')
  const [{ message }] = await until(() => share.mock.lastCall, 'the share sheet')
  expect(new URL(message).origin).toBe(market.url)
  expect((await host.fetch(message)).status).toBe(200)
  await see(message)
})

test('Call hands the number to the dialler, also without signal', async () => {
  const job = await market.job()
  await openOrder(job)
  await control('Call')
  signal.set(false)
  await press('Call')
  expect(Linking.openURL.mock.calls).toEqual([[`tel:${job.provider.phone}`]])
})

test('a push reaches the token that the phone gave, and its tap opens the chat from behind another app', async () => {
  const { client, provider, order } = await market.job()
  tray.isAllowed = true
  await openApp(provider)
  const sessions = () => market.db.selectFrom('sessions').selectAll().execute()
  await until(async () => JSON.stringify(await sessions()).includes(tray.token))
  moveApp('background')

  await client.say(order, 'Use the north gate')
  const isOurs = ({ to, data }) => to === tray.token && data.type === 'message'
  tray.tap(await until(() => market.outside.pushes.find(isOurs), 'the push'))
  moveApp('active')
  await see('Use the north gate')
  await until(async () => (await provider.read(order)).unreadCount === 0)
})
