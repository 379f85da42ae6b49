import { expect, test } from './support'
import { searchPlace } from './support/ordering'

test('a house that leaves part of the number unread is listed as similar, and asks for the spot', async ({
  market,
  phoneOf,
}) => {
  const phone = await phoneOf(await market.client(), { path: 'new-order' })
  await searchPlace(phone, 'Pickup', '45 Industrial Street, hangar 4')
  await phone.button(/^45 Industrial Street.*Similar address/).click()
  await expect(phone.text('Move the map until the pin is on the exact spot.')).toBeVisible()
  await expect(phone.field('Flat, entrance, gate')).toHaveValue(/hangar 4/)
})
