import { DAY, HOUR, MINUTE, overdueAt, SECOND, timingOf } from '@cargo/domain'
import { expect } from 'vitest'
import { idsOf, test } from '../fixtures'

test('calls for help come first, then the most overdue, then the rest as they fall due', async ({ market }) => {
  const { api } = await market.moderator()
  const booking = await market.job({ scheduledAt: market.in(2 * DAY) })
  const underWay = await market.job()
  const notStarted = await market.job()
  const calling = await market.job()
  for (const { provider, order } of [underWay, calling]) await provider.advance(order, 'enRoute', 'loading')
  await calling.client.api.askForHelp({ params: calling.order })
  await market.pendingProvider()
  await booking.client.api.createReport({ body: { subject: 'user', subjectId: booking.provider.id, reason: 'Rude' } })
  market.moveClock(HOUR)

  const listed = []
  let cursor
  do {
    const page = await api.listJobs({ query: { limit: 1, cursor } })
    listed.push(...page.items)
    cursor = page.next
  } while (cursor)
  expect(idsOf(listed)).toEqual([calling, notStarted, underWay, booking].map(({ order }) => order.id))
  expect(await api.getQueueCounts()).toEqual({ applications: 1, urgentJobs: 2, reports: 1 })
})

test.for([
  ['a trip not begun', {}, [], 30 * MINUTE],
  ['a trip under way', {}, ['enRoute'], 4 * HOUR],
  ['three shifts under way', { pricingMode: 'shift', shiftCount: 3 }, ['enRoute', 'loading'], 2 * DAY + 9 * HOUR],
  ['a booking not begun', { startsIn: DAY }, [], DAY + 30 * MINUTE],
])(
  'the count and the app agree on when %s is overdue',
  async ([, { startsIn, ...fields }, steps, after], { market }) => {
    const { api } = await market.moderator()
    const { provider, order } = await market.job({ ...fields, ...(startsIn && { scheduledAt: market.in(startsIn) }) })
    await provider.advance(order, ...steps)
    const dueIn = overdueAt(timingOf(await provider.read(order))) - market.now()
    expect(Math.abs(dueIn - after)).toBeLessThan(MINUTE)
    market.moveClock(dueIn - 30 * SECOND)
    expect((await api.getQueueCounts()).urgentJobs).toBe(0)
    market.moveClock(30 * SECOND)
    expect((await api.getQueueCounts()).urgentJobs).toBe(1)
  },
)
