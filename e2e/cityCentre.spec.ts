import { expect, test } from './support'
import { choice, searchPlace } from './support/ordering'

test('a chosen city stands in for the position, but no distance is measured from it', async ({ market, phoneOf }) => {
  await market.provider({ at: { lat: 43.24, lng: 76.93 } })
  const phone = await phoneOf(await market.client(), { at: null })
  await phone.button(/^Choose your city/).click()
  await phone.field('City').fill('Almaty')
  await phone.button(/^Almaty/).click()
  await phone.button('Show as a list').click()
  await expect(phone.button(/^Crane.*₸90,000/)).not.toContainText('away')

  await phone.button('New order').click()
  await choice(phone, 'Crane').click()
  await searchPlace(phone, 'Pickup', 'Almaty')
  await expect(phone.page.getByRole('dialog').getByRole('button', { name: /^Almaty/ })).not.toContainText(/\d/)
})
