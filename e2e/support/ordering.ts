import type { Locator } from '@playwright/test'
import type { Phone } from './Phone'

export const choice = (phone: Phone, name: string | RegExp): Locator =>
  phone.page.getByRole('radio', { name, exact: true })

/** Opens the place picker for "Pickup" or "Drop-off", and types into it. */
export async function searchPlace(phone: Phone, field: string, text: string): Promise<void> {
  await phone.button(new RegExp(`^${field}`)).click()
  await phone.field('Address or place').fill(text)
}

export async function dragMap(phone: Phone, label: string, by: { x: number; y: number }): Promise<void> {
  // The credit shows once the map has its style.
  await phone.page
    .getByRole('dialog')
    .getByRole('link', { name: /OpenStreetMap/ })
    .waitFor()
  const { x, y, width, height } = (await phone.page.getByRole('region', { name: label }).boundingBox())!
  const [fromX, fromY] = [x + width / 2, y + height / 2]
  await phone.page.mouse.move(fromX, fromY)
  await phone.page.mouse.down()
  await phone.page.mouse.move(fromX + by.x, fromY + by.y, { steps: 5 })
  await phone.page.mouse.up()
}

export async function acceptOfferFrom(phone: Phone, name: string): Promise<void> {
  await phone.button(new RegExp(`^Accept .* from ${name}$`)).click()
  await phone.button('Accept offer').click()
}

export const ordersOf = async (client) => (await client.api.listOrders()).items
