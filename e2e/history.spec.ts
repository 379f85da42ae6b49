import { expect, test } from './support'

test('a cancelled order keeps its reason in the history, and can be posted again', async ({ market, phoneOf }) => {
  const { client, provider, order } = await market.job()
  const phone = await phoneOf(client, { path: 'orders' })
  const driver = await phoneOf(provider, { path: `orders/${order.id}` })
  await driver.button(/^Cancel (order|job)/).click()
  await driver.field(/^Reason/).fill('My own words')
  await expect(driver.button('Vehicle broke down')).toBeDisabled()
  await driver.field(/^Reason/).clear()
  await driver.button('Vehicle broke down').click()
  await driver.button(/^Yes, cancel/).click()
  await expect(driver.text('Cancelled by you')).toBeVisible()

  await phone.button(/Crane.*Cancelled/).click()
  await expect(phone.page).toHaveURL(`/app/orders/${order.id}`)
  await phone.page.reload()
  await expect(phone.text('Cancelled by the provider')).toBeVisible()
  await expect(phone.text('Vehicle broke down')).toBeVisible()
  await phone.button('Post again').click()
  await expect(phone.field('Cargo or job')).toHaveValue(order.description)
})

test('an address that leads nowhere still has a way back', async ({ market, phoneOf }) => {
  const { order } = await market.job()
  const phone = await phoneOf(await market.client(), { path: `orders/${order.id}` })
  await expect(phone.text('This order is not available')).toBeVisible()
  await phone.button('Back').click()
  await expect(phone.button('New order')).toBeVisible()

  for (const path of ['no-such-screen', 'queue']) {
    await phone.open(path)
    await expect(phone.button('New order')).toBeVisible()
  }
})
