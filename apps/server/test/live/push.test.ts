import { HOUR, MINUTE, SECOND } from '@cargo/domain'
import { expect } from 'vitest'
import { fieldErrors, test, times } from '../fixtures'

const errorAnswer = (error) => () => ({ status: 'error', message: error, details: { error } })

/** The pushes that the service has taken since the last call, once `ms` have passed. */
async function delivered(market, ms = 0) {
  await market.pass(ms)
  return market.outside.pushes.splice(0)
}

/** Has the push service answer this way while `act` runs and its pushes are tried. */
async function whileAnswering(market, answer, act) {
  const { answerPush } = market.outside
  market.outside.answerPush = answer
  const result = await act()
  await market.pass()
  market.outside.answerPush = answerPush
  return result
}

async function chatWithDevice(market) {
  const job = await market.job()
  return { ...job, token: await job.provider.registerDevice(), say: (text) => job.client.say(job.order, text) }
}

test('a push is urgent, goes to each device, and equals the alert on the socket', async ({ market }) => {
  const { provider, order, token, say } = await chatWithDevice(market)
  const tablet = await (await market.signIn(provider.phone)).registerDevice('ExponentPushToken[tablet]')
  const socket = await provider.connect()
  await say('Use gate 2')
  const [alert] = await socket.events('notification')
  expect(alert).toMatchObject({ body: 'Use gate 2', data: { orderId: order.id, type: 'message' } })
  const pushes = await delivered(market)
  expect(pushes.map(({ to }) => to).sort()).toEqual([token, tablet].sort())
  expect(pushes).toMatchObject(Array(2).fill({ ...alert, priority: 'high', ttl: expect.any(Number) }))
  expect(await delivered(market, HOUR)).toEqual([])
  expect(await fieldErrors(provider.registerDevice('not-a-token'))).toHaveProperty('pushToken')
})

test("the longest message fits the service's 4,096 bytes", async ({ market }) => {
  await (await chatWithDevice(market)).say('🚚'.repeat(2000))
  const [push] = await delivered(market)
  expect(push.body).toMatch(/^🚚+…$/u)
  expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4096)
})

test.for([
  ['a 503', () => 503],
  ['a 429', () => 429],
  ['a 400', () => 400],
  ['MessageRateExceeded', errorAnswer('MessageRateExceeded')],
  ['InvalidCredentials', errorAnswer('InvalidCredentials')],
])('after %s the push is tried again within 30 s, across a restart', async ([, answer], { market }) => {
  const { say, token } = await chatWithDevice(market)
  await whileAnswering(market, answer, () => say('Hello'))
  await market.restart()
  expect(await delivered(market, 30 * SECOND)).toMatchObject([{ to: token, body: 'Hello' }])
  expect(await delivered(market, HOUR)).toEqual([])
})

test('a dead token is cleared by its ticket, until the device registers again', async ({ market }) => {
  const { say, provider } = await chatWithDevice(market)
  await whileAnswering(market, errorAnswer('DeviceNotRegistered'), () => say('One'))
  await say('Two')
  expect(await delivered(market, MINUTE)).toEqual([])
  await provider.registerDevice()
  await say('Three')
  expect(await delivered(market)).toMatchObject([{ body: 'Three' }])
})

test.for([
  ['DeviceNotRegistered', 0],
  ['MessageTooBig', 1],
])('a late receipt of %s leaves %i tokens', async ([error, left], { market }) => {
  const { say } = await chatWithDevice(market)
  await say('One')
  await delivered(market)
  market.outside.answerReceipt = () => undefined
  await market.pass(16 * MINUTE)
  market.outside.answerReceipt = errorAnswer(error)
  await market.pass(16 * MINUTE)
  await say('Two')
  expect(await delivered(market)).toHaveLength(left)
})

test('new orders yield to running jobs, and are dropped once closed', async ({ market }) => {
  const { client, say } = await chatWithDevice(market)
  await (await market.provider()).registerDevice()
  const stillOpen = await whileAnswering(
    market,
    () => 503,
    async () => {
      const [open, closed] = [await client.order(), await client.order()]
      await client.cancel(closed)
      await say('Hello')
      return open
    },
  )
  expect(await delivered(market, 10 * MINUTE)).toMatchObject([
    { data: { type: 'message' }, channelId: 'default' },
    { data: { type: 'newOrder', orderId: stillOpen.id }, channelId: 'orders' },
  ])
})

test('a backlog goes in batches of at most 100, and a token that fails its batch holds up no other', async ({
  market,
}) => {
  const { provider, say } = await chatWithDevice(market)
  const other = await chatWithDevice(market)
  for (let index = 0; index < 9; index++)
    await (await market.signIn(provider.phone)).registerDevice(`ExponentPushToken[${index}]`)
  await whileAnswering(
    market,
    () => 503,
    async () => {
      await other.say('From another project')
      await times(12, (index) => say(`Message ${index}`))
    },
  )
  const { answerPush } = market.outside
  market.outside.answerPush = (push) => (push.to === other.token ? 400 : answerPush(push))
  const pushes = await delivered(market, 10 * MINUTE)
  expect(new Set(pushes.map(({ to, body }) => to + body)).size).toBe(120)
  expect(pushes).toHaveLength(120)
  expect(Math.max(...market.outside.pushBatches)).toBe(100)
})

test('settings silence their own kind of alert, but never a won job', async ({ market }) => {
  const [client, provider] = [await market.client(), await market.provider()]
  await Promise.all([client.registerDevice(), provider.registerDevice()])
  await client.api.updateMe({ body: { notifications: { offers: false } } })
  await client.api.updateMe({ body: { notifications: { statuses: false } } })
  await provider.api.updateMe({
    body: { notifications: { newOrders: false, offers: false, statuses: false, chat: false } },
  })
  const socket = await provider.connect()
  const { order } = await market.job({ client, provider })
  await provider.advance(order, 'enRoute')
  await client.say(order, 'Silenced')
  await provider.say(order, 'Heard')
  expect(await delivered(market)).toMatchObject([{ data: { type: 'offerAccepted' } }, { body: 'Heard' }])
  expect(await socket.events('changed')).toContainEqual({ orderId: order.id })
})

test("a phone that changes hands gets nothing of its last owner's, even what was waiting", async ({ market }) => {
  const [first, second] = [await chatWithDevice(market), await market.job()]
  await whileAnswering(
    market,
    () => 503,
    async () => {
      await first.say('Waiting')
      await second.provider.registerDevice(first.token)
    },
  )
  await first.say('Private')
  await second.client.say(second.order, 'For the new owner')
  expect(await delivered(market, MINUTE)).toMatchObject([{ to: first.token, body: 'For the new owner' }])
  await second.provider.api.signOut()
  await second.client.say(second.order, 'After sign-out')
  expect(await delivered(market)).toEqual([])
})

test('the server stops while the push service hangs, and sends the push once it is back', async ({ market }) => {
  const { say } = await chatWithDevice(market)
  const { answerPush } = market.outside
  const asked = new Promise((resolve) => {
    market.outside.answerPush = () => new Promise(() => resolve())
  })
  await say('Hello')
  await asked
  await market.restart(() => Object.assign(market.outside, { answerPush }))
  expect(await delivered(market, 30 * SECOND)).toMatchObject([{ body: 'Hello' }])
})
