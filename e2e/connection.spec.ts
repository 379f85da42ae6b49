import { TIMES } from '@cargo/domain'
import { expect, test } from './support'

const BANNER = 'No connection. Showing what was saved.'

const progress = (phone) => phone.page.getByRole('progressbar', { name: 'Progress' })

test('acceptance 10: offline, an active order shows a banner and its buttons wait for the connection', async ({
  market,
  phoneOf,
}) => {
  const { client, provider, order } = await market.job()
  const driver = await phoneOf(provider, { path: `orders/${order.id}` })
  const customer = await phoneOf(client, { path: `orders/${order.id}` })
  const buttons = [driver.button('Set off'), customer.button('Cancel order')]
  for (const button of buttons) await expect(button).toBeEnabled()

  for (const phone of [driver, customer]) await phone.goOffline()
  for (const phone of [driver, customer]) await expect(phone.text(BANNER)).toBeVisible()
  for (const button of buttons) await expect(button).toBeDisabled()

  for (const phone of [driver, customer]) await phone.goOnline()
  for (const phone of [driver, customer]) await expect(phone.text(BANNER)).toBeHidden()
  for (const button of buttons) await expect(button).toBeEnabled()
  await driver.button('Set off').click()
  await expect(progress(customer)).toContainText('On the way')
})

test('history and an order that was never opened are readable after a restart without signal', async ({
  market,
  phoneOf,
}) => {
  const { client, provider, order } = await market.job()
  const phone = await phoneOf(client, { path: 'orders' })
  await expect(phone.button(/Crane.*Assigned/)).toBeVisible()

  await phone.goOffline()
  await phone.page.reload()
  await expect(phone.text(BANNER)).toBeVisible()
  await phone.button(/Crane.*Assigned/).click()
  await expect(phone.text(order.provider.plate)).toBeVisible()
  await expect(phone.button('Call')).toBeEnabled()

  await provider.advance(order, 'enRoute')
  await phone.goOnline()
  await expect(progress(phone)).toContainText('On the way')
})

test('while the socket is down, polling brings changes and no banner shows', async ({ market, phoneOf }) => {
  const { client, provider, order } = await market.job()
  const phone = await phoneOf(client)
  await phone.cutSockets()
  await phone.page.clock.install()
  await phone.open(`orders/${order.id}`)
  await expect(progress(phone)).toContainText('Assigned')

  for (const [status, words] of [
    ['enRoute', /^On the way/],
    ['loading', /^Working/],
  ]) {
    await provider.advance(order, status)
    await phone.page.clock.fastForward(TIMES.pollInterval)
    await expect(progress(phone)).toHaveText(words)
  }
  await expect(phone.text(BANNER)).toBeHidden()
})
