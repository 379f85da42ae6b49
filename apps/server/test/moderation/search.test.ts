import { receiptNumber } from '@cargo/domain'
import { beforeAll, describe, expect } from 'vitest'
import { idsOf, inTurn, outcome, test } from '../fixtures'
import { Market } from '../support'

const search = async (market, text) => (await market.moderator()).api.searchMarket({ body: { text } })
const peopleFor = async (market, text) => idsOf((await search(market, text)).people)

describe('as people type it', () => {
  let market
  let driver
  let order
  beforeAll(async () => {
    market = await Market.start()
    driver = await market.provider({ name: 'Әлия Жұмабекова-Шарп', phone: '+77059876543', plate: '481 KMA 02' })
    await market.provider({ name: 'Alibek Sharipov', phone: '+77059870000', plate: '555 KZT 01' })
    order = await (await market.client()).order()
    return () => market.stop()
  })

  test.each([
    '+77059876543',
    '8 705 987 65 43',
    '8 (705) 987-65-43',
    '705 987 6543',
    '0077059876543',
    'tel:+77059876543',
    '+7\u00a0705\u00a0987\u00a065\u00a043',
    '8 705 987 6',
    '6543',
    '987-65-43',
    '481 KMA 02',
    '481kma02',
    '481 кма 02',
    '481-КМА',
    'kma 02',
    '481',
    'әлия',
    'Алия',
    'ЖУМАБ',
    'Aliya Zhumabekova',
    'jumab aliia',
    'шарп',
  ])('%s finds the driver alone', async (text) => {
    expect(await peopleFor(market, text)).toEqual([driver.id])
  })

  test.each(['Aliya Sharipov', '481 KZT', '8 705 987 65 44', '%%', '__', "' or 1=1 --", '😀😀'])(
    '%s finds nobody',
    async (text) => expect(await search(market, text)).toEqual({ people: [], hasMorePeople: false, orders: [] }),
  )

  test('an order is found by its number, link or receipt', async () => {
    const number = receiptNumber(order.id)
    const inCyrillic = number.replace(/[ABCE0]/g, (sign) => 'АВСЕО'['ABCE0'.indexOf(sign)])
    for (const text of [
      number,
      `#${number.toLowerCase()}`,
      `Заказ № ${number.slice(0, 4)} ${number.slice(4)}`,
      inCyrillic,
      `receipt-${number}.pdf`,
      `${market.url}/app/orders/${order.id}`,
    ]) {
      expect(idsOf((await search(market, text)).orders), text).toEqual([order.id])
    }
  })
})

test('the index follows a new name, a new plate and a deletion', async ({ market }) => {
  const driver = await market.provider({ name: 'Marat', plate: '111 AAA 01' })
  await driver.api.updateMe({ body: { name: 'Timur' } })
  await driver.api.saveProfile({ body: { ...driver.profile, plate: '999 BBB 01' } })
  const hits = () =>
    inTurn(4, async (index) => (await peopleFor(market, ['Marat', '111AAA', 'Timur', '999BBB'][index])).length)
  expect(await hits()).toEqual([0, 0, 1, 1])
  await driver.api.deleteMe()
  expect(await hits()).toEqual([0, 0, 0, 0])
  expect(await market.db.selectFrom('searchKeys').selectAll().where('userId', '=', driver.id).execute()).toEqual([])
})

test('a sweep files people from before the index', async ({ market }) => {
  const client = await market.client({ name: 'Saule' })
  await market.db.deleteFrom('searchKeys').execute()
  await market.db.updateTable('users').set({ searchable: 0 }).execute()
  await market.pass()
  expect(await peopleFor(market, 'Сауле')).toEqual([client.id])
})

test('a common name gives the newest twenty, and says that there are more', async ({ market }) => {
  const clients = await inTurn(21, () => market.client({ name: 'Arman' }))
  expect(await search(market, 'arm')).toMatchObject({
    people: clients
      .slice(1)
      .reverse()
      .map(({ id }) => ({ id })),
    hasMorePeople: true,
  })
  expect(await outcome(search(market, ' a '))).toBe('invalid_input')
})
