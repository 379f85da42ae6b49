import { DAY, MINUTE } from '@cargo/domain'
import fc from 'fast-check'
import { expect } from 'vitest'
import { test } from '../fixtures'
import { csvBytes, csvRows, receiptText } from './reading'

const price = fc.oneof(fc.integer({ min: 1, max: 200_000 }), fc.integer({ min: 1, max: 10_000_000 }))
const change = fc.record({
  price,
  by: fc.constantFrom('client', 'provider'),
  answer: fc.constantFrom('accept', 'accept', 'refuse', 'withdraw'),
})
const day = fc.record({
  minutes: fc.integer({ min: 400, max: 900 }),
  rest: fc.integer({ min: 0, max: 90 }),
  answer: fc.constantFrom('confirm', 'confirm', 'confirmLater', 'dispute', 'ignore'),
})
const plan = fc.record({
  price,
  hourlyRate: fc.option(fc.integer({ min: 1, max: 50_000 }), { nil: undefined }),
  changes: fc.array(change, { maxLength: 3 }),
  unanswered: fc.option(price, { freq: 2 }),
  // With no days, it is a trip.
  days: fc.array(day, { maxLength: 4 }),
})

/** Worked out from the plan alone, in whole numbers, with none of the product's code. */
function expectedTotal({ price, hourlyRate = 0, changes, days }) {
  const agreed = changes.findLast(({ answer }) => answer === 'accept')?.price ?? price
  let overtime = 0
  for (const { minutes, rest, answer } of days)
    if (answer.startsWith('confirm') && minutes - rest > 480) overtime += minutes - rest - 480
  return agreed * (days.length || 1) + Number((BigInt(hourlyRate) * BigInt(overtime) + 30n) / 60n)
}

async function carryOut(market, people, { price, hourlyRate, changes, unanswered, days }) {
  const { client, provider } = people
  const shifts = days.length > 0 && { pricingMode: 'shift', shiftCount: days.length }
  await provider.api.setOnline({ body: { online: true } })
  const { order } = await market.job({ ...people, ...shifts, clientPrice: price, offer: { hourlyRate } })
  await provider.advance(order, 'enRoute', 'loading')
  const propose = (side, price) =>
    people[side].api.proposeAmendment({ params: order, body: { price, reason: 'Other work' } })
  const isNew = async (price) => (await client.read(order)).agreedPrice !== price
  for (const { price, by, answer } of changes) {
    if (!(await isNew(price))) continue
    const other = by === 'client' ? provider : client
    await (answer === 'withdraw' ? people[by] : other).api[`${answer}Amendment`]({ params: await propose(by, price) })
  }
  const later = []
  for (const [index, { minutes, rest, answer }] of days.entries()) {
    const began = market.now()
    const at = (minute) => new Date(began + minute * MINUTE).toISOString()
    market.moveClock(DAY)
    const params = { id: order.id, day: index + 1 }
    const times = {
      startedAt: at(0),
      endedAt: at(minutes),
      breaks: rest ? [{ from: at(200), to: at(200 + rest) }] : [],
    }
    const { revision } = await provider.api.saveShift({ params, body: times })
    const confirm = () => client.api.confirmShift({ params, body: { revision } })
    if (answer === 'confirm') await confirm()
    if (answer === 'confirmLater') later.push(confirm)
    if (answer === 'dispute') await client.api.disputeShift({ params, body: { revision, reason: 'Too long' } })
  }
  if (unanswered && (await isNew(unanswered))) await propose('provider', unanswered)
  await provider.advance(order, 'completed')
  for (const confirm of later) await confirm()
  return order
}

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0)

test('both sides, their receipts, the earnings and the CSV always agree with an independent total', async ({
  market,
}) => {
  const people = { client: await market.client(), provider: await market.provider() }
  const { client, provider } = people
  const agree = async (job) => {
    const order = await carryOut(market, people, job)
    const total = expectedTotal(job)
    const printed = async (person, language, pattern) =>
      Number((await receiptText(person, order, language)).match(pattern)[1].replace(/\D/g, ''))
    const [asClient, asProvider] = [await client.read(order), await provider.read(order)]
    const { items, weeks } = await provider.api.getEarnings({ query: { limit: 200 } })
    const rows = csvRows(await csvBytes(provider))
    const row = rows.find(({ Order }) => Order === order.id)
    const seen = {
      client: asClient.agreedTotal,
      clientBill: asClient.bill.total,
      provider: asProvider.agreedTotal,
      providerBill: asProvider.bill.total,
      clientReceipt: await printed(client, 'en', /TOTAL ₸([\d,]+)/),
      providerReceipt: await printed(provider, 'ru', /ИТОГО ([\d ]+)₸/),
      earning: items.find(({ orderId }) => orderId === order.id).total,
      csv: row.Total,
      csvParts: row['Price of a trip or shift'] * (row.Shifts || 1) + row.Overtime + row['Service fee'],
    }
    expect(seen).toEqual(Object.fromEntries(Object.keys(seen).map((name) => [name, total])))
    expect(sum(weeks.map(({ total }) => total))).toBe(sum(rows.map(({ Total }) => Total)))
    expect((await provider.api.getRecentWeeks()).items[0]).toEqual(weeks[0])
  }
  await fc.assert(fc.asyncProperty(plan, agree), { seed: 5, numRuns: 20, endOnFailure: true })
}, 120_000)
