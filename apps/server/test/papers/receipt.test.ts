import { DAY, HOUR, LIMITS } from '@cargo/domain'
import { DateTime } from 'luxon'
import { expect } from 'vitest'
import { inTurn, test } from '../fixtures'
import { TOWN } from '../support'
import { csvBytes, csvRows, receiptPages, receiptText } from './reading'

const FINISH = ['enRoute', 'loading', 'completed']
const propose = (person, order, price, reason) =>
  person.api.proposeAmendment({ params: order, body: { price, reason } })

test("a receipt has the price, the changes, the hours and no fee, in the reader's language and the pickup's zone", async ({
  market,
}) => {
  const client = await market.client({ name: 'Әғқң Өұүһі' })
  const offer = { hourlyRate: 6000, includes: ['fuel'] }
  const { provider, order } = await market.job({ client, offer, pricingMode: 'shift', shiftCount: 2 })
  await provider.advance(order, 'enRoute', 'loading')
  await client.api.refuseAmendment({ params: await propose(provider, order, 30_000, 'Rock') })
  await client.api.acceptAmendment({ params: await propose(provider, order, 25_000, 'Clay') })
  const breaks = [{ from: market.in(4 * HOUR), to: market.in(4.5 * HOUR) }]
  const body = { startedAt: market.in(0), breaks, endedAt: market.in(10 * HOUR) }
  market.moveClock(DAY)
  const params = { id: order.id, day: 1 }
  await client.api.confirmShift({ params, body: await provider.api.saveShift({ params, body }) })
  const { completedAt, timeZone } = await provider.advance(order, 'completed')

  const text = await receiptText(client, order)
  for (const part of [
    'Agreed price ₸25,000 a shift × 2 First agreed: ₸20,000 · Includes: fuel ₸50,000',
    'Overtime 1 h 30 min at ₸6,000 an hour ₸9,000 Service fee ₸0 TOTAL ₸59,000',
    'Price: ₸20,000 → ₸30,000 Provider: Rock Refused',
    'Price: ₸20,000 → ₸25,000 Provider: Clay Accepted',
    'Worked 9 h 30 min, breaks 30 min, overtime 1 h 30 min Confirmed',
    'Client Әғқң Өұүһі',
    DateTime.fromISO(completedAt, { zone: timeZone }).toFormat('HH:mm'),
  ]) {
    expect(text.toLowerCase()).toContain(part.toLowerCase())
  }
  expect(text).not.toContain(client.phone.slice(1))
  expect(await receiptText(provider, order)).toBe(text)
  expect(await receiptText(provider, order, 'kk')).toContain('БАРЛЫҒЫ 59 000 ₸')
})

test('the most changes, with the longest reasons, run on over pages and lose nothing', async ({ market }) => {
  const { client, provider, order } = await market.job({ description: 'x\n'.repeat(250) })
  await inTurn(LIMITS.amendments / 2, async (index) => {
    for (const [from, to] of [
      [client, provider],
      [provider, client],
    ]) {
      await to.api.refuseAmendment({ params: await propose(from, order, 100 + index, 'Щ'.repeat(LIMITS.reason.max)) })
    }
  })
  await provider.advance(order, ...FINISH)
  const pages = await receiptPages(client, order)
  expect(pages.length).toBeGreaterThan(2)
  for (const [index, page] of pages.entries())
    expect(page).toMatch(new RegExp(`Refused.* ${index + 1} / ${pages.length}$|^[^Щ]*$`))
  expect(pages.join('').match(/Щ/g)).toHaveLength(LIMITS.amendments * LIMITS.reason.max)
})

test.for(['client', 'provider'])(
  "a deleted %s's words stay out of the other side's papers",
  async (side, { market }) => {
    const people = {
      client: await market.client({ name: 'Secret-client' }),
      provider: await market.provider({ name: 'Secret-provider', plate: '999 ZZZ 01' }),
    }
    const { order } = await market.job({
      ...people,
      description: 'Secret-client cargo',
      pickup: { ...TOWN, address: 'Secret-client yard' },
    })
    const other = people[side === 'client' ? 'provider' : 'client']
    await other.api.acceptAmendment({ params: await propose(people[side], order, 25_000, `Secret-${side} reason`) })
    await people.provider.advance(order, ...FINISH)
    await people[side].api.deleteMe()
    const text = await receiptText(other, order)
    expect(text).toContain('Deleted user')
    expect(text).toContain('TOTAL ₸25,000')
    expect(text).not.toContain(`Secret-${side}`)
    expect(side === 'client' ? String(await csvBytes(other)) : text).not.toMatch(side === 'client' ? 'Secret' : 'ZZZ')
  },
)

test("the CSV suits the reader's spreadsheet, and users' text is never a formula", async ({ market }) => {
  const provider = await market.provider()
  const addresses = ['=1+1', '@SUM(A1)', '-2+3', '+7', 'Әл-Фараби, 5; "Б",=1+1']
  for (const address of addresses) {
    await provider.advance((await market.job({ provider, pickup: { ...TOWN, address } })).order, ...FINISH)
  }
  const russian = await csvBytes(provider, 'ru')
  expect([...russian.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf])
  const rows = csvRows(russian, ';').reverse()
  expect(rows.map((row) => row.Подача)).toEqual(["'=1+1", "'@SUM(A1)", "'-2+3", "'+7", addresses[4]])
  expect(rows[0]).toMatchObject({
    Итого: 20_000,
    Валюта: 'KZT',
    Выполнен: expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d$/),
  })
  expect(csvRows(await csvBytes(provider, 'en'), ',')[0].Total).toBe(20_000)
  expect(csvRows(await csvBytes(provider, 'en', '?locale=en-DK'), ';')[0].Total).toBe(20_000)
})
