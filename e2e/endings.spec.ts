import { DAY, HOUR } from '@cargo/domain'
import { TOWN } from '@cargo/server/testing'
import { expect, test } from './support'

test('a hire that waits for its hours hides no cancellation above Work’s map', async ({ market, phoneOf }) => {
  const hire = { pricingMode: 'shift', shiftCount: 1, scheduledAt: market.in(2 * DAY), offer: { hourlyRate: 12_000 } }
  const { provider, order } = await market.job(hire)
  const trip = await market.job({ provider, scheduledAt: market.in(DAY), pickup: { address: '7 Mill Lane', ...TOWN } })
  await provider.advance(order, 'enRoute', 'loading')
  const body = { startedAt: market.in(0), breaks: [], endedAt: null }
  await provider.api.saveShift({ params: { id: order.id, day: 1 }, body })
  await market.pass(11 * HOUR)
  await provider.advance(order, 'completed')
  await trip.client.cancel(trip.order)

  const driver = await phoneOf(provider)
  await driver.button(/^Show.*map/).click()
  await driver.button(/^Cancelled.*7 Mill Lane/).click()
  await expect(driver.text('Cancelled by the client')).toBeVisible()
})
