import { DAY } from '@cargo/domain'
import { TOWN } from '@cargo/server/testing'
import { expect, test } from './support'

test('the calendar shows each day of each booking, and opens its job', async ({ market, phoneOf }) => {
  const provider = await market.provider()
  const driver = await phoneOf(provider)
  await driver.button('Calendar').click()
  await expect(driver.text('Nothing booked')).toBeVisible()

  await market.job({ provider, scheduledAt: market.in(2 * DAY), pricingMode: 'shift', shiftCount: 3 })
  const { order } = await market.job({
    provider,
    scheduledAt: market.in(20 * DAY),
    pickup: { ...TOWN, address: 'Far yard' },
  })
  const busyDays = driver.page.getByRole('checkbox', { name: /: 1 job$/ })
  await expect(busyDays).toHaveCount(4)
  await expect(driver.button(/Shift \d of 3/)).toHaveText([/1 of 3/, /2 of 3/, /3 of 3/])

  await busyDays.last().click()
  await expect(driver.button(/Shift \d of 3/)).toHaveCount(0)
  await driver.button(/Far yard/).click()
  await expect(driver.page).toHaveURL(new RegExp(`orders/${order.id}`))
})
