import { expect, test } from './support'

test("the browser's Back asks about unsaved times, and the question waits for an answer", async ({
  market,
  phoneOf,
}) => {
  const { provider, order } = await market.job({ pricingMode: 'shift', shiftCount: 1 })
  await provider.advance(order, 'enRoute', 'loading')
  const phone = await phoneOf(provider, { path: `orders/${order.id}` })
  await phone.button(/^Shift sheet/).click()
  await phone.button('Type in shift 1').click()
  await phone.field('Start').fill('0715')
  // One `popstate` is the user's, and the second is the navigator undoing it.
  const goBack = (): Promise<void> =>
    phone.page.evaluate(`new Promise((resolve) => {
      let steps = 0
      addEventListener('popstate', () => ++steps === 2 && setTimeout(resolve, 100))
      history.back()
    })`)

  await goBack()
  await expect(phone.button('Do not save')).toBeVisible()
  await goBack()
  await expect(phone.button('Do not save')).toBeHidden()
  await expect(phone.field('Start')).toHaveValue('0715')
  await goBack()
  await phone.button('Do not save').click()
  await expect(phone.page.getByRole('dialog')).toBeHidden()
  await expect(phone.page).toHaveURL(/shifts$/)
})
