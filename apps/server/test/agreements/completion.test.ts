import { DAY, HOUR, MINUTE, receiptNumber, toIso } from '@cargo/domain'
import { expect } from 'vitest'
import { endRunningShifts } from '../../src/infra/database/migrations/0007/runningShifts'
import { outcome, test } from '../fixtures'
import { csvBytes, csvRows, receiptText } from '../papers/reading'

/** A hire at 90,000 a shift and 12,000 an hour, whose first shift has just started. */
async function hire(market, shiftCount = 1) {
  const terms = { pricingMode: 'shift', shiftCount, clientPrice: 90_000, offer: { hourlyRate: 12_000 } }
  const { client, provider, order } = await market.job(terms)
  await provider.advance(order, 'enRoute', 'loading')
  const began = Math.ceil(market.now() / MINUTE) * MINUTE
  const at = (hours) => (hours === null ? null : toIso(began + hours * HOUR))
  const params = (day) => ({ id: order.id, day })
  const save = (day, from, to, breaks = []) =>
    provider.api.saveShift({ params: params(day), body: { startedAt: at(from), endedAt: at(to), breaks } })
  await save(1, 0, null)
  return {
    client,
    provider,
    order,
    at,
    save,
    passTo: (hours) => market.pass(began + hours * HOUR - market.now()),
    sheet: async () => (await client.api.listShifts({ params: order })).items,
    remove: (day) => provider.api.removeShift({ params: params(day) }),
    confirm: ({ day, revision }) => client.api.confirmShift({ params: params(day), body: { revision } }),
    dispute: ({ day, revision }) => client.api.disputeShift({ params: params(day), body: { revision, reason: 'No' } }),
  }
}

async function inboxOf(person) {
  // Any call renews a token that the moved clock has outdated.
  await person.api.getMe()
  const socket = await person.connect()
  return async (type) =>
    (await socket.events('notification')).filter(({ data }) => data.type === type).map(({ body }) => body)
}

test.for(['provider', 'moderator'])(
  'a %s who completes a job ends its shift, and the client can confirm it',
  async (who, { market }) => {
    const { client, provider, order, at, passTo, sheet, confirm } = await hire(market)
    const moderator = await market.moderator()
    await passTo(11)
    const inbox = await inboxOf(client)
    const done = await (who === 'provider'
      ? provider.advance(order, 'completed')
      : moderator.api.completeJob({ params: order }))
    expect(done).toMatchObject({ shiftsToConfirm: 1, bill: { total: 90_000, toConfirm: 36_000, disputed: 0 } })
    expect(await inbox('shift')).toEqual(['Check the hours. The total is ₸90,000 (+₸36,000 to be confirmed).'])
    const [shift] = await sheet()
    expect(shift).toMatchObject({ status: 'submitted', endedAt: at(11) })
    await confirm(shift)
    expect((await client.read(order)).bill).toMatchObject({ total: 126_000, toConfirm: 0 })
  },
)

test('briefs, earnings, receipt and CSV show what is unsettled, and the bill keeps what lapsed', async ({ market }) => {
  const { client, provider, order, passTo, sheet, dispute } = await hire(market)
  await passTo(11)
  await provider.advance(order, 'completed')
  const moderator = await market.moderator()
  async function expectEverywhere(toConfirm, disputed) {
    const amounts = { total: 90_000, toConfirm, disputed }
    const briefs = await moderator.api.listPersonOrders({ params: { userId: client.id } })
    expect(briefs.items).toMatchObject([{ bill: amounts }])
    expect((await provider.read(order)).bill).toMatchObject(amounts)
    expect(await provider.api.getEarnings()).toMatchObject({ items: [amounts], weeks: [amounts] })
    expect((await provider.api.getRecentWeeks()).items).toMatchObject([amounts])
    expect(csvRows(await csvBytes(provider))).toMatchObject([
      { Total: 90_000, 'Overtime to be confirmed': toConfirm, 'Overtime in dispute': disputed },
    ])
  }
  await expectEverywhere(36_000, 0)
  expect(await receiptText(client, order)).toMatch(/TOTAL ₸90,000 .*Overtime to be confirmed ₸36,000/)
  await dispute((await sheet())[0])
  await expectEverywhere(0, 36_000)
  expect(await receiptText(client, order)).toContain('Overtime in dispute ₸36,000')
  await market.pass(8 * DAY)
  await expectEverywhere(0, 0)
  expect((await provider.api.getEarnings()).items).toMatchObject([{ lapsed: 36_000 }])
  for (const side of [client, provider]) {
    expect((await side.read(order)).bill.lapsed).toBe(36_000)
    expect(await receiptText(side, order)).toContain('Overtime not confirmed in time ₸36,000')
  }
})

test('the CSV gives the order number that the app shows, after the columns that it always had', async ({ market }) => {
  const { provider, order } = await market.job()
  await provider.advance(order, 'enRoute', 'loading', 'completed')
  const [row] = csvRows(await csvBytes(provider))
  expect(Object.entries(row).slice(10, 12)).toEqual([
    ['Order', order.id],
    ['Order number', `№ ${receiptNumber(order.id)}`],
  ])
})

test('a cancellation ends the shift and its break, and asks for no money', async ({ market }) => {
  const { order, at, save, passTo, sheet } = await hire(market)
  const moderator = await market.moderator()
  await passTo(11)
  await save(1, 0, null, [{ from: at(10), to: null }])
  const cancelled = await moderator.api.cancelJob({ params: order, body: {} })
  expect(cancelled).toMatchObject({ shiftsToConfirm: 0, bill: { toConfirm: 0 } })
  expect(await sheet()).toMatchObject([{ endedAt: at(11), breaks: [{ to: at(11) }], workedMinutes: 600 }])
})

test('a shift forgotten for days claims no overtime, and can be corrected but not restarted', async ({ market }) => {
  const { provider, order, at, save, passTo, sheet } = await hire(market)
  await passTo(60)
  expect((await provider.advance(order, 'completed')).bill.toConfirm).toBe(0)
  expect(await sheet()).toMatchObject([{ endedAt: at(8) }])
  expect(await outcome(save(1, 0, null))).toBe('invalid_input')
  await save(1, 0, 9)
  expect((await provider.read(order)).bill.toConfirm).toBe(12_000)
})

test.for([
  [11, 7, 11],
  [60, 7, 8],
  [60, 9, 9],
])(
  'the upgrade ends a shift that a job left running after %i hours, on a break from hour %i',
  async ([hours, pause, end], { market }) => {
    const { provider, order, at, passTo, sheet, confirm } = await hire(market)
    await passTo(hours)
    await provider.advance(order, 'completed')
    const breaks = JSON.stringify([{ from: at(pause), to: null }])
    await market.db.updateTable('shifts').set({ status: 'running', endedAt: null, breaks }).execute()
    await endRunningShifts(market.db)
    const [shift] = await sheet()
    expect(shift.endedAt.slice(0, 16)).toBe(at(end).slice(0, 16))
    expect(await confirm(shift)).toMatchObject({ workedMinutes: pause * 60, breaks: [{ to: shift.endedAt }] })
  },
)

test.for(['provider', 'moderator'])(
  'when a %s completes a job, the others hear that its change lapsed',
  async (who, { market }) => {
    const { client, provider, order } = await market.job()
    await client.api.proposeAmendment({ params: order, body: { price: 15_000, reason: 'Half the load' } })
    const [ofClient, ofProvider] = [await inboxOf(client), await inboxOf(provider)]
    if (who === 'provider') await provider.advance(order, 'enRoute', 'loading', 'completed', 'completed')
    else await (await market.moderator()).api.completeJob({ params: order })
    const news = ['The job ended first. The total stays ₸20,000.']
    expect(await ofClient('amendmentLapsed')).toEqual(news)
    expect(await ofProvider('amendmentLapsed')).toEqual(who === 'provider' ? [] : news)
  },
)

test('a completed hire stays on Work only while money waits for the client', async ({ market }) => {
  const { provider, order, passTo, save } = await hire(market)
  const rows = async () => (await provider.api.listOrders({ query: { state: 'unseen' } })).items
  await passTo(11)
  await provider.advance(order, 'completed')
  expect(await rows()).toMatchObject([{ bill: { toConfirm: 36_000 } }])
  await save(1, 0, 8)
  expect(await rows()).toEqual([])
})

test('the latest shift can be removed until it is confirmed', async ({ market }) => {
  const { save, remove, confirm, passTo } = await hire(market, 2)
  await passTo(11)
  const first = await save(1, 0, 9)
  await save(2, 10, null)
  expect(await outcome(remove(1))).toBe('wrong_status')
  expect([await remove(2), await remove(2)]).toEqual([{ items: [first] }, { items: [first] }])
  await confirm(first)
  expect(await outcome(remove(1))).toBe('shift_closed')
})

test('an answer to a removed shift does not fit the one entered in its place', async ({ market }) => {
  const { client, save, remove, confirm, passTo } = await hire(market)
  await passTo(20)
  const inbox = await inboxOf(client)
  const seen = await save(1, 0, 9)
  await remove(1)
  expect(await inbox('shiftRemoved')).toEqual(['The total is ₸90,000.'])
  await save(1, 0, null)
  await save(1, 0, 20)
  expect(await outcome(confirm(seen))).toBe('shift_changed')
})

test('a wrong code costs one try however often it is sent, and counts afresh against a new code', async ({
  market,
}) => {
  const { client, provider, order } = await market.job({ wantsCode: true })
  await provider.advance(order, 'enRoute', 'loading')
  const fixCode = () => market.db.updateTable('orders').set({ handoverCode: '9999' }).execute()
  const complete = (code) => outcome(provider.api.setStatus({ params: order, body: { status: 'completed', code } }))
  await fixCode()
  const answers = await Promise.all(['1111', '1111', '2222', '1111'].map(complete))
  expect(new Set(answers)).toEqual(new Set(['code_incorrect']))
  expect((await provider.read(order)).codeTriesLeft).toBe(3)
  for (const wantsCode of [false, true]) await client.api.setHandoverCode({ params: order, body: { wantsCode } })
  await fixCode()
  await complete('1111')
  expect((await provider.read(order)).codeTriesLeft).toBe(4)
})
