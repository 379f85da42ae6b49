import { DAY, LIMITS } from '@cargo/domain'
import { DROPOFF, photo } from '@cargo/server/testing'
import { expect, test } from './support'

test('a proposal can be withdrawn, and a new price and time hold once agreed', async ({ market, phoneOf }) => {
  const { client, provider, order } = await market.job({ scheduledAt: market.in(2 * DAY) })
  const path = `orders/${order.id}`
  await client.api.proposeAmendment({ params: order, body: { price: 1000, reason: 'A slip of the thumb' } })
  const phone = await phoneOf(client, { path })
  await phone.button('Withdraw change').click()
  await phone.button('Change or add').click()
  await phone.button('Propose a change').click()
  await phone.field('Reason').fill('Only four slabs, and in the morning')
  await phone.button('Send proposal').click()
  await expect(phone.text('Change the price or the time')).toBeVisible()
  await phone.field('New price').fill('15 000')
  await phone.radio('New time').click()
  await phone.radio(/^10:30\sAM$/).click()
  await phone.button('Send proposal').click()

  const driver = await phoneOf(provider)
  await driver.button(/Change to answer/).click()
  await driver.button('Agree').click()
  await expect(driver.text(/10:30\sAM\. The total will be ₸15,000/)).toBeVisible()
  expect((await client.read(order)).bill.total).toBe(20_000)
  await driver.button('Yes, I agree').click()
  await expect(phone.page.getByRole('heading', { name: /10:30\sAM/ })).toBeVisible()
  await expect(phone.text('A slip of the thumb').locator('..')).toContainText('Withdrawn')
  await expect(phone.text('Only four slabs').locator('..')).toContainText(/Agreed.*₸20,000₸15,000/)
})

test('a spent code is replaced, a link is revoked, and a moderator sees the proof', async ({ market, phoneOf }) => {
  const { client, provider, order } = await market.job({ vehicleKind: 'van', dropoff: DROPOFF })
  await provider.advance(order, 'enRoute', 'loading', 'inTransit')
  const path = `orders/${order.id}`
  const phone = await phoneOf(client, { path, permissions: ['clipboard-read', 'clipboard-write'] })
  await phone.button('Share a tracking link').click()
  await expect(phone.text('Link copied')).toBeVisible()
  const link = await phone.page.evaluate(() => navigator.clipboard.readText())
  expect(link).toBe(market.url + (await client.read(order)).sharePath)
  await phone.button('Revoke').click()
  await phone.button('Yes, revoke it').click()
  await expect(phone.button('Share a tracking link')).toBeVisible()
  expect((await client.read(order)).sharePath).toBeNull()

  const driver = await phoneOf(provider, { path })
  const chooser = driver.page.waitForEvent('filechooser')
  await driver.button('Add: Photos at hand-over').click()
  await (await chooser).setFiles({ name: 'load.jpg', mimeType: 'image/jpeg', buffer: await photo() })
  await expect(phone.button('View: Photos at hand-over')).toBeVisible()

  await phone.button('Change or add').click()
  await phone.button('Ask for a hand-over code').click()
  const code = phone.text(/^\d{4}$/)
  const right = await code.textContent()
  const wrong = [...'0123456'].map((digit) => digit.repeat(4)).filter((guess) => guess !== right)
  await driver.button('Complete job').click()
  for (let left = LIMITS.handoverTries; left > 0; left--) {
    await expect(driver.text(new RegExp(`^${left} tr(y|ies) left`))).toBeVisible()
    await driver.field('Code').fill(wrong[left])
    await driver.button('Check and complete').click()
  }
  await expect(driver.text('Ask the client for a new one')).toBeVisible()
  await phone.button('Make a new code').click()
  await driver.field('Code').fill(await code.textContent())
  await driver.button('Check and complete').click()
  await expect(driver.text('Collect from the client')).toBeVisible()

  const moderator = await phoneOf(await market.moderator(), { path })
  await expect(moderator.text('Handed over with the code')).toBeVisible()
  await expect(moderator.button('View: Photos at hand-over').locator('img')).toHaveAttribute('src', /^blob:/)
})
