import { distanceKm } from '@cargo/domain'
import { TOWN } from '@cargo/server/testing'
import { expect, type Phone, test } from './support'
import { choice, dragMap, ordersOf, searchPlace } from './support/ordering'

const drag = (phone: Phone, x: number): Promise<void> => dragMap(phone, 'Map for choosing the spot', { x, y: 0 })

async function postCrane(phone: Phone): Promise<void> {
  await choice(phone, 'Crane').click()
  await phone.field('Cargo or job').fill('Lift six roof slabs')
  await phone.button('Post order').click()
  await expect(phone.text('Waiting for providers')).toBeVisible()
}

test('an address that search lacks needs its pin placed, and its words outlive a drag', async ({ market, phoneOf }) => {
  const client = await market.client()
  const phone = await phoneOf(client, { path: 'new-order' })
  await expect(phone.button(/^Pickup: 12 Industrial Street/)).toBeVisible()
  await searchPlace(phone, 'Pickup', 'мкр Шугыла 341/5 кв 7')
  await phone.button(/^Use “мкр/).click()
  await phone.button('Use this place').click()
  await expect(phone.text(/^The pin is not on this address yet/)).toBeVisible()
  await drag(phone, 60)
  await expect(phone.text(/^The pin is not on this address yet/)).toBeHidden()
  await phone.button('Use this place').click()
  await postCrane(phone)
  const [order] = await ordersOf(client)
  expect(distanceKm(order.pickup, TOWN)).toBeGreaterThan(0.1)

  await phone.open(`new-order?editId=${order.id}`)
  await searchPlace(phone, 'Pickup', 'мкр Шугыла 12')
  await phone.button('On the map').click()
  await phone.button('Use this place').click()
  await expect(phone.text(/^The pin is not on this address yet/)).toBeVisible()
  await phone.field('Flat, entrance, gate').fill('кв 3')
  await phone.page.keyboard.press('Escape')
  await expect(phone.field('Address or place')).toHaveValue('мкр Шугыла 12, кв 3')
  await phone.field('Address or place').fill('')
  await phone.button(/^Edit this place/).click()
  await phone.field('Address').fill('мкр Шугыла 341/6')
  await phone.button('Use this place').click()
  await expect(phone.button('Same spot')).toBeVisible()
  await phone.field('Address').fill('мкр Шугыла 341/5')
  await drag(phone, 15)
  await expect(phone.button('Same spot')).toBeHidden()
  await phone.button('Use this place').click()
  await phone.button('Save changes').click()
  await expect.poll(async () => (await client.read(order)).pickup.lng).toBeLessThan(order.pickup.lng)
  expect((await client.read(order)).pickup).toMatchObject({ address: 'мкр Шугыла 341/5', note: 'кв 7' })
})

test('an address that came from the pin follows it, and typed words are offered the house under it', async ({
  market,
  phoneOf,
}) => {
  const phone = await phoneOf(await market.client(), { path: 'new-order' })
  await phone.button(/^Pickup: 12 Industrial Street/).click()
  await phone.button(/^Edit this place/).click()
  await dragMap(phone, 'Map for choosing the spot', { x: 0, y: 160 })
  await expect(phone.field('Address')).not.toHaveValue(/^12 Industrial Street/)
  await phone.field('Address').fill('The old bakery')
  await drag(phone, -15)
  await expect(phone.text(/^The pin is at: \d+ /)).toBeVisible()
  await expect(phone.field('Address')).toHaveValue('The old bakery')
  await phone.button('Replace my address').click()
  await expect(phone.field('Address')).toHaveValue(/Springfield$/)
})

test('a flat goes to the note, which reaches the chosen driver and the next order', async ({ market, phoneOf }) => {
  const [client, provider] = [await market.client(), await market.provider()]
  const note = 'кв 12, подъезд 2, синие ворота'
  const phone = await phoneOf(client, { path: 'new-order' })
  await searchPlace(phone, 'Pickup', `45 Industrial Street, ${note}`)
  await phone.button(/^45 Industrial Street/).click()
  await expect(phone.text(note)).toBeVisible()
  await postCrane(phone)
  const [order] = await ordersOf(client)
  expect(order.pickup).toMatchObject({ address: '45 Industrial Street, Springfield', note })

  await client.accept(await provider.offer(order, 20_000))
  const driver = await phoneOf(provider, { path: `orders/${order.id}` })
  await expect(driver.text(note).first()).toBeInViewport()

  await provider.cancel(order, 'Broke down')
  await phone.button('Post again').click()
  await expect(phone.button('Contact and note: Pickup')).toHaveText(note)
  await searchPlace(phone, 'Pickup', '12 Industrial Street')
  await phone.button(/^12 Industrial Street/).click()
  await phone.button('Remove it').click()
  await expect(phone.button('Contact and note: Pickup')).toBeHidden()
  await phone.button(/^Pickup: 12/).click()
  await phone.button(/^45 Industrial Street.*Used before/).click()
  await expect(phone.button('Contact and note: Pickup')).toHaveText(note)
})

test('with no map, a nearby place stands in for the pin', async ({ market, phoneOf }) => {
  const client = await market.client()
  const phone = await phoneOf(client)
  await phone.context.route('**/geo/style/*', (route) => route.fulfill({ status: 404 }))
  await phone.open('new-order')
  await searchPlace(phone, 'Pickup', 'мкр Шугыла 341/5')
  await phone.button(/^Use “мкр/).click()
  await expect(phone.field('Nearest known place')).toBeVisible()
  await phone.button('Use this place').click()
  await phone.field('Nearest known place').fill('45 Industrial Street')
  await phone.button(/^45 Industrial Street/).click()
  await phone.button('Use this place').click()
  await postCrane(phone)
  const [{ lat, lng }] = (await client.api.suggestPlaces({ query: { text: '45 Industrial Street', ...TOWN } })).items
  expect(await ordersOf(client)).toMatchObject([{ pickup: { address: 'мкр Шугыла 341/5', lat, lng } }])
})
