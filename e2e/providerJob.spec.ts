import { DAY } from '@cargo/domain'
import { expect, test } from './support'

test('an equipment job runs to its end, and a double tap skips no step', async ({ market, phoneOf }) => {
  const { provider, order } = await market.job({ pricingMode: 'shift', shiftCount: 2 })
  const driver = await phoneOf(provider, { path: `orders/${order.id}` })
  await expect(driver.button('Set off')).toBeEnabled()
  await driver.whileTimeStands(async () => {
    await driver.button('Set off').dblclick()
    await expect(driver.button('Start working')).toBeDisabled()
  })
  await expect(driver.button('Start working')).toBeEnabled()
  expect((await provider.read(order)).status).toBe('enRoute')

  await driver.button('Start working').click()
  await driver.button('Complete job').click()
  await expect(driver.text('Shifts with no hours: 2 of 2')).toBeVisible()
  await driver.button('Not yet').click()
  expect((await provider.read(order)).status).toBe('loading')
  await driver.button('Complete job').click()
  await driver.button('Yes, it is done').click()

  await expect(driver.text('Collect from the client').locator('..')).toContainText('₸20,000 × 2 = ₸40,000')
  await driver.button('Back to work').click()
  await expect(driver.text('No open orders')).toBeVisible()
})

test('a job under way holds back the next one, and a change of vehicle', async ({ market, phoneOf }) => {
  const { client, provider, order: booking } = await market.job({ scheduledAt: market.in(2 * DAY) })
  const { order } = await market.job({ client, provider })
  await provider.advance(order, 'enRoute')
  const driver = await phoneOf(provider, { path: `orders/${booking.id}` })
  await expect(driver.text('Finish your current job first')).toBeVisible()
  await expect(driver.button('Set off')).toHaveCount(0)
  await driver.button('Open that job').click()
  await expect(driver.button('Start working')).toBeVisible()

  await driver.open('verification')
  await driver.page.getByRole('radio', { name: 'Loader' }).click()
  await expect(driver.text('You cannot change your vehicle while you hold a job')).toBeVisible()
  await driver.button('Undo my changes').click()
  await expect(driver.page.getByRole('radio', { name: 'Crane' })).toBeChecked()
})

test('earnings list completed jobs with a total for each week and currency', async ({ market, phoneOf }) => {
  const [client, provider] = [await market.client(), await market.provider()]
  async function work(fields) {
    const { order } = await market.job({ client, provider, ...fields })
    await provider.advance(order, 'enRoute', 'loading', 'completed')
  }
  market.moveClock(-14 * DAY)
  await work({ clientPrice: 7000 })
  market.moveClock(14 * DAY)
  await provider.api.setOnline({ body: { online: true } })
  await work({ clientPrice: 20_000 })
  await work({ clientPrice: 30_000, pricingMode: 'shift', shiftCount: 3 })
  await client.cancel((await market.job({ client, provider, clientPrice: 555 })).order)

  const bishkek = { lat: 42.87, lng: 74.59 }
  await provider.api.saveProfile({ body: { ...provider.profile, regionCenter: bishkek } })
  await work({ clientPrice: 4000, at: bishkek })

  const driver = await phoneOf(provider, { timezoneId: 'Asia/Almaty' })
  await driver.tab('Earnings').click()
  await expect(driver.text('directly from your clients. We take no fee')).toBeVisible()
  const [thisWeek, earlier] = [driver.text('This week').locator('..'), driver.text(/ – /).locator('..')]
  await expect(thisWeek).toContainText(/₸110,000\s*2 jobs/)
  await expect(thisWeek).toContainText(/[^₸]4,000\s*1 job/)
  await expect(earlier).toContainText(/₸7,000\s*1 job/)
  await expect(driver.button(/12 Industrial Street/)).toHaveCount(4)
  await driver.button(/₸30,000 × 3 = ₸90,000/).click()
  await expect(driver.text('Lift six roof slabs')).toBeVisible()
})
