import { DAY, HOUR } from '@cargo/domain'
import { expect } from 'vitest'
import { outcome, test } from '../fixtures'

async function hire(market, offer = { hourlyRate: 6000 }) {
  const { client, provider, order } = await market.job({ pricingMode: 'shift', shiftCount: 2, offer })
  await provider.advance(order, 'enRoute', 'loading')
  const began = market.now()
  const at = (hours) => (hours === null ? null : new Date(began + hours * HOUR).toISOString())
  const paramsFor = (day) => ({ id: order.id, day })
  const save = (day, from, to, breaks = []) =>
    provider.api.saveShift({
      params: paramsFor(day),
      body: {
        startedAt: at(from),
        endedAt: at(to),
        breaks: breaks.map(([start, end]) => ({ from: at(start), to: at(end) })),
      },
    })
  const confirm = ({ day, revision }) => client.api.confirmShift({ params: paramsFor(day), body: { revision } })
  const dispute = ({ day, revision }) =>
    client.api.disputeShift({ params: paramsFor(day), body: { revision, reason: 'Lunch was longer' } })
  return { client, provider, order, save, confirm, dispute }
}

test('overtime joins the total only when the client confirms the very times that they saw', async ({ market }) => {
  const { client, provider, order, save, confirm, dispute } = await hire(market)
  await market.pass(12 * HOUR)
  expect(await outcome(confirm(await save(1, 0, null, [[4, null]])))).toBe('wrong_status')
  const first = await save(1, 0, 11, [[4, 4.5]])
  expect(first).toMatchObject({ status: 'submitted', workedMinutes: 630, overtimeMinutes: 150 })
  expect(await client.read(order)).toMatchObject({ agreedTotal: 40_000, shiftsToConfirm: 1 })

  await dispute(first)
  expect(await provider.read(order)).toMatchObject({ shiftsToConfirm: 0, shiftsToCorrect: 1 })
  const corrected = await save(1, 0, 11, [[4, 5.5]])
  expect(await outcome(confirm(first))).toBe('shift_changed')
  await Promise.all([confirm(corrected), confirm(corrected)])
  expect((await provider.read(order)).bill).toEqual({
    base: 40_000,
    overtimeMinutes: 90,
    overtime: 9000,
    fee: 0,
    lapsed: 0,
    total: 49_000,
    toConfirm: 0,
    disputed: 0,
  })
  expect(await outcome(save(1, 0, 12))).toBe('shift_closed')
})

test('the last day can be confirmed for a week after completion, and the earnings follow', async ({ market }) => {
  const { provider, order, save, confirm } = await hire(market)
  await market.pass(34 * HOUR)
  const days = [await save(1, 0, 9), await save(2, 24, 34)]
  await provider.advance(order, 'completed')
  await confirm(days[0])
  expect(await provider.api.getEarnings()).toMatchObject({
    items: [{ overtime: 6000, total: 46_000 }],
    weeks: [{ total: 46_000 }],
  })
  await market.pass(8 * DAY)
  expect(await outcome(confirm(days[1]))).toBe('shift_closed')
  expect(await provider.read(order)).toMatchObject({ shiftsToConfirm: 0 })
})

test('with no hourly rate agreed, overtime is free', async ({ market }) => {
  const { client, order, save, confirm } = await hire(market, {})
  await market.pass(12 * HOUR)
  await confirm(await save(1, 0, 12))
  expect((await client.read(order)).bill).toMatchObject({ overtimeMinutes: 240, overtime: 0, total: 40_000 })
})

test('times that cannot be true are refused beside their field', async ({ market }) => {
  const { save } = await hire(market)
  await market.pass(30 * HOUR)
  const fieldOf = (call) =>
    call.then(
      () => 'ok',
      ({ errors, code }) => errors[0]?.field ?? code,
    )
  expect(await fieldOf(save(2, 24, 25))).toBe('wrong_status')
  expect(await fieldOf(save(3, 24, 25))).toBe('not_found')
  expect(await fieldOf(save(1, -2, 6))).toBe('startedAt')
  expect(await fieldOf(save(1, 5, 4))).toBe('endedAt')
  expect(await fieldOf(save(1, 0, 25))).toBe('endedAt')
  expect(await fieldOf(save(1, 24, 32))).toBe('endedAt')
  expect(await fieldOf(save(1, 0, 8, [[4, null]]))).toBe('breaks')
  expect(
    await fieldOf(
      save(1, 0, 8, [
        [2, 4],
        [3, 5],
      ]),
    ),
  ).toBe('breaks')
  await save(1, 0, 8)
  expect(await fieldOf(save(2, 7, 12))).toBe('startedAt')
  await save(2, 20, 28)
  expect(await fieldOf(save(1, 0, 21))).toBe('endedAt')
})
