import { channels, DAY, HOUR } from '@cargo/domain'
import { expect } from 'vitest'
import { outcome, test } from '../fixtures'
import { until } from '../support'

const propose = ({ api }, order, change) =>
  api.proposeAmendment({ params: order, body: { reason: 'Rock in the trench', ...change } })
const history = async ({ api }, order) => (await api.listAmendments({ params: order })).items

test('nothing changes until the other side agrees, and the history stays', async ({ market }) => {
  const { client, provider, order } = await market.job({ pricingMode: 'shift', shiftCount: 3 })
  const first = await propose(provider, order, { price: 30_000 })
  expect(await client.read(order)).toMatchObject({ agreedTotal: 60_000, amendmentFrom: 'provider' })
  expect(await outcome(propose(client, order, { price: 10_000 }))).toBe('amendment_pending')
  await client.api.refuseAmendment({ params: first })
  expect(await outcome(client.api.acceptAmendment({ params: first }))).toBe('amendment_closed')
  expect(await outcome(propose(client, order, { price: 20_000 }))).toBe('invalid_input')

  await provider.api.acceptAmendment({ params: await propose(client, order, { price: '24 000' }) })
  expect(await provider.read(order)).toMatchObject({ agreedPrice: 24_000, agreedTotal: 72_000, amendmentFrom: null })
  const last = await propose(provider, order, { price: 99_000 })
  await provider.advance(order, 'enRoute', 'loading', 'completed')
  expect(await outcome(client.api.acceptAmendment({ params: last }))).toBe('amendment_closed')
  expect((await history(client, order)).map(({ status, previousPrice }) => [status, previousPrice])).toEqual([
    ['refused', 20_000],
    ['accepted', 20_000],
    ['lapsed', 24_000],
  ])
})

test('accepting and withdrawing at once has one winner', async ({ market }) => {
  const { client, provider, order } = await market.job()
  for (let round = 1; round <= 6; round++) {
    const before = (await client.read(order)).agreedTotal
    const params = await propose(provider, order, { price: before + 1000 })
    const outcomes = await Promise.all([
      outcome(client.api.acceptAmendment({ params })),
      outcome(provider.api.withdrawAmendment({ params })),
    ])
    expect([...outcomes].sort()).toEqual(['amendment_closed', 'ok'])
    expect((await client.read(order)).agreedTotal).toBe(outcomes[0] === 'ok' ? before + 1000 : before)
  }
})

test('a new time makes a booking: the provider is free again, and no longer tracked', async ({ market }) => {
  const { client, provider, order } = await market.job()
  const socket = await client.connect(channels.location(provider.id))
  const scheduledAt = market.in(DAY)
  await client.api.acceptAmendment({ params: await propose(provider, order, { scheduledAt }) })
  expect(await client.read(order)).toMatchObject({ scheduledAt, isBooking: true })
  expect(await client.nearby()).toHaveLength(1)
  expect((await client.api.getOrderLocation({ params: order })).location).toBeNull()
  await until(() => socket.frames.some(({ type }) => type === 'refused'))
})

test("a new time cannot clash with the provider's other work, or outlast setting off", async ({ market }) => {
  const { client, provider, order } = await market.job({ scheduledAt: market.in(DAY) })
  const proposal = await propose(client, order, { scheduledAt: market.in(2 * DAY) })
  await market.job({ provider, scheduledAt: market.in(2 * DAY + HOUR) })
  expect(await outcome(provider.api.acceptAmendment({ params: proposal }))).toBe('provider_busy')
  await provider.advance(order, 'enRoute')
  expect(await history(client, order)).toMatchObject([{ status: 'lapsed' }])
  expect(await outcome(propose(client, order, { scheduledAt: market.in(5 * DAY) }))).toBe('wrong_status')
})
