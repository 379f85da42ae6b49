/** @withServer */
import { DAY } from '@cargo/domain'
import { fireEvent } from '@testing-library/react-native'
import { openRoute } from '../src/navigation/open'
import { cache } from '../src/platform/cache/cache'
import { control, market, openApp, press, see, until } from './support/app'
import { signal } from './support/signal'

async function openOrder({ client, order }) {
  await openApp(client)
  await openRoute('client', 'Order', { orderId: order.id })
}

async function endedWithUnread() {
  const job = await market.job()
  await job.provider.advance(job.order, 'enRoute', 'loading', 'completed')
  await job.provider.say(job.order, 'You left a strap')
  return job
}

const isAllRead = async ({ client, order }) => (await client.read(order)).unreadCount === 0
const isOnPhone = (text) => cache.keys().some((key) => cache.get(key).includes(text))

test('a message that arrived while the job was on screen can be read without signal', async () => {
  const job = await market.job()
  await openOrder(job)
  await control('Chat')
  await job.provider.say(job.order, 'The gate code is 4412')
  await until(() => isOnPhone('The gate code is 4412'))
  signal.set(false)
  await press(/^Chat/)
  await see('The gate code is 4412')
})

test('a double tap on a quick reply sends it once', async () => {
  const job = await market.job()
  await openOrder(job)
  await press('Chat')
  const reply = await control('Where are you?')
  fireEvent.press(reply)
  fireEvent.press(reply)
  await press('Please call me')
  const texts = async () => (await job.provider.api.listMessages({ params: job.order })).items.map(({ text }) => text)
  await until(async () => (await texts()).includes('Please call me'))
  expect(await texts()).toEqual(['Where are you?', 'Please call me'])
})

test("opening the chat clears the badge of a deleted account's message", async () => {
  const job = await endedWithUnread()
  await job.provider.api.deleteMe()
  await openOrder(job)
  await press('Chat, 1 new message')
  await until(() => isAllRead(job))
})

test('a closed chat can be read, which clears its badge', async () => {
  const job = await endedWithUnread()
  market.moveClock(2 * DAY)
  await openOrder(job)
  await press('Chat, 1 new message')
  await see('You left a strap')
  await see(/^This chat is closed/)
  await until(() => isAllRead(job))
})
