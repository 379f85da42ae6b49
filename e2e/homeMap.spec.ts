import { distanceKm, MINUTE } from '@cargo/domain'
import { north, TOWN } from '@cargo/server/testing'
import { expect, test } from './support'
import { choice, dragMap, ordersOf, searchPlace } from './support/ordering'

const ALMATY = { lat: 43.25, lng: 76.92 }

function withoutWebGl() {
  const { getContext } = HTMLCanvasElement.prototype
  HTMLCanvasElement.prototype.getContext = function (type, ...rest) {
    return type.startsWith('webgl') ? null : getContext.call(this, type, ...rest)
  }
}

test('acceptance 9: a marker follows its provider, and goes after three silent minutes', async ({
  market,
  phoneOf,
}) => {
  const provider = await market.provider({ silent: true })
  const watching = await phoneOf(await market.client())
  await expect(watching.text('No free vehicles nearby')).toBeVisible()
  const driving = await phoneOf(provider, { at: north(0.3) })
  const marker = watching.button('Crane, no reviews yet')
  const self = watching.page.getByRole('img', { name: 'You are here' })
  const pixelsNorth = async () => (await self.boundingBox())!.y - (await marker.boundingBox())!.y
  await expect(marker).toBeVisible()
  const before = await pixelsNorth()

  await driving.moveTo(north(0.55))
  await expect.poll(pixelsNorth, { timeout: 15_000 }).toBeGreaterThan(before + 20)

  await driving.page.close()
  await market.pass(3 * MINUTE)
  await expect(marker).toBeHidden()
  await expect(watching.text('No free vehicles nearby')).toBeVisible()
})

test('markers cluster, filter by kind, and open a card that leads to an order', async ({ market, phoneOf }) => {
  await market.provider({ at: north(2) })
  await market.provider({ at: north(2.2), vehicleKind: 'van', shiftRate: 35_000 })
  await market.provider({ at: north(20), vehicleKind: 'van' })
  const phone = await phoneOf(await market.client())
  await expect(phone.text('2 free vehicles')).toBeVisible()
  await expect(phone.page.getByRole('link', { name: /OpenStreetMap/ })).toBeInViewport()

  await phone.button('2 vehicles here. Zoom in').click()
  await expect(phone.button(/^Crane, /)).toBeVisible()
  await choice(phone, 'Van').click()
  await expect(phone.button(/^Crane, /)).toBeHidden()
  await phone.button(/^Van, /).click()
  await expect(phone.page.getByRole('group', { name: 'Chosen vehicle' })).toContainText(/Van.*No reviews yet.*₸35,000/)
  await phone.button('Order one like this').click()
  await expect(
    phone.page.getByRole('radiogroup', { name: 'Vehicle', exact: true }).getByRole('radio', { checked: true }),
  ).toHaveText('Van')
})

test('without WebGL, vehicles are listed and "Where I am" gives the place', async ({ market, phoneOf }) => {
  await market.provider({ at: north(2) })
  const client = await market.client()
  const phone = await phoneOf(client)
  await phone.context.addInitScript(withoutWebGl)
  await phone.open()
  await expect(phone.text(/^The map cannot load/)).toBeVisible()
  await phone.button(/^Crane.*2 km away.*₸90,000/).click()

  await searchPlace(phone, 'Pickup', 'Blue gate behind the silo')
  await expect(phone.button('On the map')).toBeHidden()
  await phone.button('Where I am').click()
  await expect(phone.field('Address')).toHaveValue('Blue gate behind the silo')
  await phone.button('Use this place').click()
  await phone.field('Cargo or job').fill('Lift six roof slabs')
  await phone.button('Post order').click()
  await expect(phone.text('Waiting for providers')).toBeVisible()
  expect(await ordersOf(client)).toMatchObject([
    { vehicleKind: 'crane', pickup: { address: 'Blue gate behind the silo', ...TOWN } },
  ])
})

test('a map whose style is refused gives way to the list', async ({ market, phoneOf }) => {
  await market.provider({ at: north(2) })
  const phone = await phoneOf(await market.client())
  await phone.context.route('**/geo/style/*', (route) => route.fulfill({ status: 404 }))
  await phone.open()
  await expect(phone.text(/^The map cannot load/)).toBeVisible()
  await expect(phone.button(/^Crane.*2 km away/)).toBeVisible()
})

test('with location refused, a chosen city centres the map, and a pickup needs its exact spot', async ({
  market,
  phoneOf,
}) => {
  await market.provider({ at: ALMATY })
  const client = await market.client()
  const phone = await phoneOf(client, { at: null })
  await expect(phone.page.getByRole('status').filter({ hasText: /location/i })).toBeVisible()
  await phone.button(/^Choose your city/).click()
  await phone.field('City').fill('алматы')
  await phone.button(/^Almaty/).click()
  await expect(phone.button(/^Crane, /)).toBeInViewport()

  await phone.page.reload()
  await expect(phone.text('1 free vehicle')).toBeVisible()
  await phone.button('New order').click()
  await choice(phone, 'Crane').click()
  await searchPlace(phone, 'Pickup', 'Almaty')
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Almaty/ })
    .click()
  await phone.button('Use this place').click()
  await expect(phone.text(/^This is only the city centre/)).toBeVisible()
  await dragMap(phone, 'Map for choosing the spot', { x: 80, y: 0 })
  await expect(phone.text(/^This is only the city centre/)).toBeHidden()
  await phone.field('Address').fill('Abay Avenue 10')
  await phone.button('Use this place').click()
  await phone.field('Cargo or job').fill('Lift six roof slabs')
  await phone.button('Post order').click()

  await expect(phone.text('1 provider was alerted.')).toBeVisible()
  const [{ pickup }] = await ordersOf(client)
  expect(pickup.address).toBe('Abay Avenue 10')
  expect(distanceKm(pickup, ALMATY)).toBeGreaterThan(0.5)
})

test('vehicles that are parked in one yard can each be tapped', async ({ market, phoneOf }) => {
  const kinds = { crane: 'Crane', van: 'Van', loader: 'Loader' }
  for (const vehicleKind of Object.keys(kinds)) await market.provider({ at: north(2), vehicleKind })
  const phone = await phoneOf(await market.client())
  await phone.button('3 vehicles here. Zoom in').click()
  for (const name of Object.values(kinds)) {
    await phone.button(new RegExp(`^${name}, `)).click()
    await expect(phone.page.getByRole('group', { name: 'Chosen vehicle' })).toContainText(name)
  }
})
