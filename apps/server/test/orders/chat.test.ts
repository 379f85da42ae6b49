import { DAY, MINUTE } from '@cargo/domain'
import { expect } from 'vitest'
import { fieldErrors, outcome, test } from '../fixtures'

const messagesOf = async (person, order) => (await person.api.listMessages({ params: order })).items

test('text arrives as it was typed, in the chat and in its alert', async ({ market }) => {
  const client = await market.client({ name: '{{text}} $t(sms.code)' })
  const { provider, order } = await market.job({ client })
  const socket = await provider.connect()
  const texts = [
    'Қайдасыз? 🚚',
    '<b>5 & 6</b>',
    "'); drop table messages; --",
    '{{name}} $t(sms.code) $& $1',
    'Gate 2\nThen left',
  ]
  for (const text of texts) await client.say(order, `  ${text}\n`)
  expect((await messagesOf(provider, order)).map(({ text }) => text)).toEqual(texts)
  expect(await socket.events('notification')).toMatchObject(texts.map((body) => ({ title: client.name, body })))
  for (const text of [' \n', '\u200b', 'x'.repeat(2001)])
    expect(await fieldErrors(client.say(order, text))).toHaveProperty('text')
})

test('a queued message is sent once, and only its sender sees its key', async ({ market }) => {
  const { client, provider, order } = await market.job()
  const sent = await client.say(order, 'Hello', 'queued-1')
  await client.say(order, 'Hello', 'queued-2')
  expect(await outcome(client.say(order, 'Goodbye', 'queued-1'))).toBe('idempotency_key_reused')
  await client.cancel(order)
  market.moveClock(2 * DAY)
  expect(await client.say(order, 'Hello', 'queued-1')).toEqual(sent)
  expect(await messagesOf(client, order)).toMatchObject([{ key: 'queued-1' }, { key: 'queued-2' }])
  expect(await messagesOf(provider, order)).toMatchObject([{ key: null }, { key: null }])
})

test('each side has its own unread count', async ({ market }) => {
  const { client, provider, order } = await market.job()
  const unread = async () => [(await client.read(order)).unreadCount, (await provider.read(order)).unreadCount]
  await Promise.all([client.say(order, 'One'), client.say(order, 'Two'), provider.say(order, 'Three')])
  expect(await unread()).toEqual([1, 2])
  await provider.api.markMessagesRead({ params: order })
  expect(await unread()).toEqual([1, 0])
})

test('the chat and the numbers close a day after the end', async ({ market }) => {
  const { client, provider, order } = await market.job()
  market.moveClock(3 * DAY)
  await provider.advance(order, 'enRoute', 'loading', 'completed')
  market.moveClock(DAY - 5 * MINUTE)
  await client.say(order, 'You left a strap')
  expect(await client.read(order)).toMatchObject({ chatOpen: true, provider: { phone: provider.phone } })
  market.moveClock(5 * MINUTE)
  for (const side of [client, provider]) {
    expect(await outcome(side.say(order, 'Hello'))).toBe('chat_closed')
    expect((await side.api.listOrders()).items).toMatchObject([
      { chatOpen: false, client: { phone: null }, provider: { phone: null } },
    ])
  }
})
