import { readFileSync } from 'node:fs'
import { HOUR, MINUTE, receiptNumber } from '@cargo/domain'
import { expect, test } from './support'

const DESK = { viewport: { width: 1280, height: 800 } }
const SEARCH = 'Phone, name, plate or order'

test('on a phone, a moderator finds a driver by plate, suspends and restores them, and the log tells it', async ({
  market,
  phoneOf,
}) => {
  const driver = await market.provider({ name: 'Crane Hire', plate: '481 KMA 02' })
  const phone = await phoneOf(await market.moderator())
  await phone.button('Search').click()
  await phone.field(SEARCH).fill('481кма')
  await phone.button(/Crane Hire/).click()
  await phone.button('Show documents (4)').click()
  await expect(phone.button('View: Driving licence')).toBeVisible()

  await phone.button('Suspend').click()
  await expect(phone.button('Yes, suspend')).toBeDisabled()
  await phone.radio('Fraud').click()
  await phone.button('Yes, suspend').click()
  await expect(phone.text(/^Suspended on/)).toBeVisible()
  expect((await driver.send('GET', '/me')).status).toBe(401)
  await phone.button('Restore: Crane Hire').click()
  await phone.button('Yes, restore').click()
  await expect(phone.button('Suspend')).toBeVisible()

  await phone.button('Audit log').click()
  await expect(phone.text('Viewed a document · Driving licence')).toBeVisible()
  await phone.radio('Decisions only').click()
  await expect(phone.text(/^(Restored|Suspended|Approved|Viewed) an? /)).toHaveText([
    'Restored an account',
    'Suspended an account · Fraud',
    'Approved a provider',
  ])
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(driver.phone)
})

test('the number that a client reads out opens their order at a desk', async ({ market, phoneOf }) => {
  const { client, order } = await market.job()
  const number = receiptNumber(order.id)
  const phone = await phoneOf(client, { path: `orders/${order.id}` })
  await expect(phone.page.getByText(number)).toBeAttached()

  const desk = await phoneOf(await market.moderator(), DESK)
  await desk.tab('Search').click()
  await desk.field(SEARCH).fill(`#${number.toLowerCase()}`)
  await desk.button(new RegExp(number)).click()
  await expect(desk.page.getByRole('listitem')).toHaveText([
    /^Posted/,
    /^Offer of ₸20,000Test Provider/,
    /^Offer accepted/,
  ])
  await desk.button(/^Test Client/).click()
  await expect(desk.text('as client')).toBeVisible()

  await desk.tab('Log').click()
  await expect(desk.tab('Log')).toHaveAttribute('aria-selected', 'true')
  await desk.button('Filter by person or order').click()
  await desk.field(SEARCH).last().fill(number)
  await desk.page.getByRole('dialog').getByRole('button', { name: number }).click()
  await expect(desk.text(/^Opened/)).toHaveText(['Opened an order'])
})

test('at a desk, the tabs count what waits, and an overdue job is settled beside the list', async ({
  market,
  phoneOf,
}) => {
  const { client, provider, order } = await market.job()
  await market.pass(HOUR)
  const desk = await phoneOf(await market.moderator(), { ...DESK, path: 'jobs' })
  await expect(desk.tab('Jobs, 1 waiting')).toBeVisible()
  await expect(desk.text('The provider has not set off')).toBeVisible()
  await client.api.createReport({ body: { subject: 'user', subjectId: provider.id, reason: 'Never came' } })
  await expect(desk.tab('Reports, 1 waiting')).toBeVisible()

  await desk.button('Cancel job').click()
  await desk.button('Yes, cancel it').click()
  await expect(desk.text('No unfinished jobs')).toBeVisible()
  await expect(desk.tab('Jobs')).toHaveAccessibleName('Jobs')
  expect((await client.read(order)).status).toBe('cancelled')
})

test('the charts, their table and the map follow the vehicle kind', async ({ market, phoneOf }) => {
  const [client, provider] = [await market.client(), await market.provider()]
  const filled = await client.order()
  market.moveClock(2 * MINUTE)
  await client.accept(await provider.offer(filled))
  for (const vehicleKind of ['tractor', 'tractor', 'loader']) await client.cancel(await client.order({ vehicleKind }))
  await market.pass()

  const desk = await phoneOf(await market.moderator(), { ...DESK, path: 'figures', timezoneId: filled.timeZone })
  const chart = (name) => desk.page.getByRole('group', { name })
  await expect(chart('Orders')).toContainText('Filled: 1No provider: 3')
  await expect(chart('Share filled').getByRole('img', { name: /25%$/ })).not.toHaveCount(0)
  await expect(chart('Time to first offer').getByRole('img', { name: /: 2\smin$/ })).toHaveCount(1)
  await chart('Share filled').getByRole('img').first().hover()
  await expect(chart('Orders')).toContainText('Filled: 0No provider: 0')
  await expect(
    chart('Demand with no provider').getByRole('button', { name: /^Near .*Tractor\s×\s2, Loader\s×\s1/ }),
  ).toBeVisible()
  await expect(desk.button(/^Tractor\s×\s2, Loader\s×\s1$/)).toBeVisible()

  await desk.radio('Crane').click()
  await expect(desk.text('No unfilled orders')).toBeVisible()
  await desk.button('Show as a table').click()
  await expect(desk.page.getByRole('row').filter({ hasText: '100%' })).toHaveText([/1100%2\smin/])
})

test('what an earlier release kept of other people is cleared when the app starts', async ({ market, phoneOf }) => {
  const { stored, ofOthers } = JSON.parse(readFileSync('apps/mobile/test/support/releasedStore.json', 'utf8'))
  const phone = await phoneOf(await market.moderator())
  await expect(phone.text('Nobody is waiting')).toBeVisible()
  const leftOfOthers = async () => {
    const text = await phone.page.evaluate(() => JSON.stringify(localStorage))
    return ofOthers.filter((secret) => text.includes(secret))
  }
  await phone.page.evaluate(
    (entries) => {
      for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value))
    },
    Object.entries(stored).filter(([key]) => key.startsWith('personal/replies/')),
  )
  expect(await leftOfOthers()).toContain('Waiting Driver')

  await phone.page.reload()
  await expect(phone.text('Nobody is waiting')).toBeVisible()
  expect(await leftOfOthers()).toEqual([])
})
