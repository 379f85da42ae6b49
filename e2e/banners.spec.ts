import { expect, test } from './support'

test('a message stays above a dialog without covering anything, and a tap opens its chat', async ({
  market,
  phoneOf,
}) => {
  const { client, provider, order } = await market.job()
  const phone = await phoneOf(client, { path: 'profile' })
  await phone.button('Edit name and photo').click()
  await phone.field('Your name').click()
  await provider.say(order, 'I am at the gate, but the guard wants a pass. Can you call him, or come down yourself?')
  const banner = phone.page.getByRole('alert')
  await expect(banner).toContainText('come down yourself?')
  await expect(phone.field('Your name')).toBeFocused()
  const strip = (await banner.boundingBox())!
  expect((await phone.page.getByRole('dialog').boundingBox())!.y).toBe(strip.y + strip.height)

  await banner.getByRole('button', { name: /at the gate/ }).click()
  await expect(phone.page).toHaveURL(/chat$/)
  await expect(banner).toBeHidden()
  await expect(phone.page.getByRole('dialog')).toBeHidden()
})

test('the keyboard reaches only the top dialog, and returns to where it was', async ({ market, phoneOf }) => {
  const phone = await phoneOf(await market.client(), { path: 'profile' })
  const { keyboard } = phone.page
  await phone.button('Edit name and photo').press('Enter')
  await phone.field('Your name').fill('Renamed')
  await keyboard.press('Escape')
  const question = phone.page.getByRole('dialog', { name: 'Close without saving?' })
  await expect(question.getByRole('button', { name: 'Close' })).toBeFocused()
  await phone.field('Your name').focus()
  await expect(phone.field('Your name')).not.toBeFocused()

  await keyboard.press('Escape')
  await expect(phone.field('Your name')).toBeFocused()
  await keyboard.press('Escape')
  await phone.button('Do not save').press('Enter')
  await expect(phone.button('Edit name and photo')).toBeFocused()
})
