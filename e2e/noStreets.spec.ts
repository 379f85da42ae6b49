import { distanceKm } from '@cargo/domain'
import { Market } from '@cargo/server/testing'
import { test as base, expect, webDir } from './support'
import { choice, dragMap, ordersOf, searchPlace } from './support/ordering'

const ALMATY = { lat: 43.2389, lng: 76.8897 }

const test = base.extend({
  /** As a first `npm start` leaves it: the world's outline and cities, and no imported region. */
  market: async ({ serverSettings }, use) => {
    const market = await Market.start({ webDir, settings: serverSettings })
    await use(market)
    await market.stop()
  },
})

test('with no streets imported, typed addresses and a pin make an order', async ({ market, phoneOf }) => {
  const client = await market.client()
  const phone = await phoneOf(client, { at: ALMATY, path: 'new-order' })
  await choice(phone, 'Van').click()
  await expect(phone.text(/^Only the town is known/)).toBeVisible()
  await searchPlace(phone, 'Pickup', 'Tole Bi 12')
  await phone.button('Where I am').click()
  await phone.button('Use this place').click()
  await expect(phone.button('Pickup: Tole Bi 12')).toBeVisible()
  await expect(phone.text(/^Only the town is known/)).toBeHidden()

  await searchPlace(phone, 'Drop-off', 'Abay 150')
  await phone.button(/^Use “Abay 150”/).click()
  await expect(phone.text(/^No street is known here/)).toBeVisible()
  await expect(phone.text(/^No street map for this area/)).toBeVisible()
  // The map opens on the pickup, which is not where the cargo goes.
  await phone.button('Use this place').click()
  await dragMap(phone, 'Map for choosing the spot', { x: 120, y: 80 })
  await expect(phone.text(/^The pin is .*m from the pickup/)).toBeVisible()
  await phone.button('Use this place').click()

  await phone.field('Cargo or job').fill('A sofa and ten boxes')
  await phone.button('Post order').click()
  await expect(phone.text('Waiting for providers')).toBeVisible()
  const [{ pickup, dropoff }] = await ordersOf(client)
  expect(pickup).toMatchObject({ ...ALMATY, address: 'Tole Bi 12' })
  expect(dropoff.address).toBe('Abay 150')
  expect(distanceKm(pickup, dropoff)).toBeGreaterThan(0.3)
})
