import { HOUR } from '@cargo/domain'
import { expect, test } from './support'

test('a double click acts once, on the button that opens a dialog and on the one that closes it', async ({
  market,
  phoneOf,
}) => {
  const { client, order } = await market.job()
  const phone = await phoneOf(client, { path: `orders/${order.id}` })
  const chat = (await phone.button('Chat').boundingBox())!
  const overChat = { x: chat.x + chat.width / 2, y: chat.y + chat.height / 2 }
  await phone.button('Cancel order').dblclick({ delay: 40 })
  await expect(phone.field('Reason (optional)')).toHaveValue('')

  await phone.button('Keep order').click({ trial: true })
  await phone.page.mouse.dblclick(overChat.x, overChat.y, { delay: 40 })
  await expect(phone.page.getByRole('dialog')).toBeHidden()
  await phone.button('Chat').click({ trial: true })
  await expect(phone.page).toHaveURL(new RegExp(`${order.id}$`))
  expect((await client.read(order)).status).toBe('assigned')
})

test('an unsent dispute is kept, and a second one starts empty', async ({ market, phoneOf }) => {
  const { client, provider, order } = await market.job({ pricingMode: 'shift', shiftCount: 1 })
  await provider.advance(order, 'enRoute', 'loading')
  const startedAt = market.in(0)
  await market.pass(10 * HOUR)
  const submit = (endedAt) =>
    provider.api.saveShift({ params: { id: order.id, day: 1 }, body: { startedAt, endedAt, breaks: [] } })
  await submit(market.in(0))
  const phone = await phoneOf(client, { path: `orders/${order.id}/shifts` })
  await phone.button('Dispute').click()
  await phone.field('What is wrong?').fill('You left at five')
  await phone.page.reload()
  await phone.button('Dispute').click()
  await expect(phone.text('Draft, not sent yet')).toBeVisible()
  await phone.button('Send back').click()
  await expect(phone.page.getByRole('dialog')).toBeHidden()
  await expect(phone.text('You left at five')).toBeVisible()

  await submit(market.in(-HOUR))
  await phone.button('Dispute').click()
  await expect(phone.field('What is wrong?')).toHaveValue('')
})
