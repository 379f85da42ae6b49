import { channels, DAY, HOUR } from '@cargo/domain'
import { expect } from 'vitest'
import { outcome, test } from '../fixtures'

const unseenBy = async ({ api }) => (await api.listOrders({ query: { state: 'unseen' } })).items.map(({ id }) => id)

test.for([
  ['the client cancels', ({ client, order }) => client.cancel(order), ['provider']],
  ['the provider cancels', ({ provider, order }) => provider.cancel(order), ['client']],
  [
    'the provider completes',
    ({ provider, order }) => provider.advance(order, 'enRoute', 'loading', 'completed'),
    ['client'],
  ],
  ['a moderator cancels', ({ moderator, order }) => moderator.api.cancelJob({ params: order }), ['client', 'provider']],
  [
    'a moderator completes',
    ({ moderator, order }) => moderator.api.completeJob({ params: order }),
    ['client', 'provider'],
  ],
])('when %s, whoever did not end the job has it to see', async ([, end, sides], { market }) => {
  const job = { ...(await market.job()), moderator: await market.moderator() }
  const params = job.order
  await job.client.api.markOrderSeen({ params })
  await end(job)
  for (const side of ['client', 'provider']) {
    expect(await unseenBy(job[side])).toEqual(sides.includes(side) ? [params.id] : [])
    expect(await job[side].api.markOrderSeen({ params })).toMatchObject({ unseen: false })
    expect(await unseenBy(job[side])).toEqual([])
  }
})

test('an expired order stays unseen, however many later orders have ended', async ({ market }) => {
  const client = await market.client()
  const order = await client.order({ scheduledAt: market.in(DAY) })
  for (let count = 0; count < 4; count++) await client.cancel(await client.order())
  await market.pass(10 * DAY)
  expect(await unseenBy(client)).toEqual([order.id])
})

test('a completed hire stays listed for the side whose answer its hours await', async ({ market }) => {
  const { client, provider, order } = await market.job({ pricingMode: 'shift', shiftCount: 1 })
  await provider.advance(order, 'enRoute', 'loading')
  await market.pass(9 * HOUR)
  const params = { id: order.id, day: 1 }
  const body = { startedAt: market.in(-9 * HOUR), breaks: [], endedAt: market.in(0) }
  const { revision } = await provider.api.saveShift({ params, body })
  await provider.advance(order, 'completed')
  await client.api.markOrderSeen({ params: order })
  expect([await unseenBy(client), await unseenBy(provider)]).toEqual([[order.id], []])
  await client.api.disputeShift({ params, body: { revision, reason: 'Lunch was longer' } })
  expect([await unseenBy(client), await unseenBy(provider)]).toEqual([[], [order.id]])
  await market.pass(8 * DAY)
  expect(await unseenBy(provider)).toEqual([])
})

test('history comes by the date of the job, and its pages lose none of one date', async ({ market }) => {
  const client = await market.client()
  const dates = [market.in(DAY), market.in(2 * DAY), market.in(3 * DAY)]
  const ids = []
  for (const day of [1, 2, 1, 0, 1]) ids.push((await client.order({ scheduledAt: dates[day] })).id)
  const listed = []
  let cursor: string | undefined
  do {
    const page = await client.api.listOrders({ query: { limit: 2, cursor } })
    listed.push(...page.items.map(({ id }) => ids.indexOf(id)))
    cursor = page.next
    await client.order({ scheduledAt: dates[2] })
  } while (cursor)
  expect(listed).toEqual([1, 4, 2, 0, 3])
})

test('a trip cannot be accepted between two shifts of a hire', async ({ market }) => {
  const { client, provider } = await market.job({ scheduledAt: market.in(DAY), pricingMode: 'shift', shiftCount: 2 })
  expect(await outcome(market.job({ client, provider, scheduledAt: market.in(DAY + 11 * HOUR) }))).toBe('provider_busy')
})

test('a client is no longer told of another job once it has ended', async ({ market }) => {
  const { provider, order } = await market.job()
  const next = await market.job({ provider, scheduledAt: market.in(4 * HOUR) })
  await provider.advance(order, 'enRoute', 'loading')
  await market.pass(5 * HOUR)
  expect(await next.client.read(next.order)).toMatchObject({ delayed: true })
  const socket = await next.client.connect(channels.order(next.order.id))
  await provider.advance(order, 'completed')
  expect(await socket.events('status')).toMatchObject([{ status: 'assigned', delayed: false }])
  expect(await next.client.read(next.order)).toMatchObject({ delayed: false })
})
