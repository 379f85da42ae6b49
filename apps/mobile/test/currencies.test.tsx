/** @withServer */

import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { allowLocation, market, openApp, press, see, type, until } from './support/app'

const BISHKEK = { lat: 42.8746, lng: 74.5698 }
const IN_DOLLARS = 'This is in USD. Enter the price in KZT'

test('an offer in dollars has no total in tenge and is refused, and one in tenge is sent', async () => {
  const [client, provider] = [await market.client(), await market.provider()]
  const order = await client.order({ clientPrice: 32_000 })
  await provider.offer(order, 30_000)
  allowLocation()
  await openApp(provider)
  await press(/Your offer: ₸30,000/)
  await press(/^What the price includes/)
  await type(/^Your price/, '$200')
  expect(screen.queryByText('₸200')).toBeNull()
  await press('Send offer')
  await see(IN_DOLLARS)
  await type(/^Your price/, 'KZT 20,000')
  await see('₸20,000')
  await press('Send offer')
  await until(async () => (await client.offers(order)).some(({ price }) => price === 20_000))
})

test('the order form checks a price against the currency of its pickup', async () => {
  allowLocation()
  await openApp(await market.client())
  await press('New order')
  await see('₸')
  await type(/^Your price/, '$200')
  await press(/^Post/)
  await see(IN_DOLLARS)
  await type(/^Your price/, '20 000 тг')
  await until(() => screen.queryByText(IN_DOLLARS) === null)
})

test('a rate is checked against the currency of the region that the form now has', async () => {
  const provider = await market.provider({ offline: true })
  allowLocation(BISHKEK)
  await openApp(provider)
  await press(/ABC 01/)
  await press(/Region/, 'tab')
  await press('Where I am')
  await see('The currency has changed. Enter this in KGS')
  await type('Shift rate', '90 000 тг')
  await see('This is in KZT. Enter the price in KGS')
})

test('a vehicle from across the border shows its rate in its own currency', async () => {
  await market.provider({ regionCenter: BISHKEK, shiftRate: 15_000 })
  await market.provider({ shiftRate: 80_000 })
  allowLocation()
  await openApp(await market.client())
  // Android has no map key here, so it starts with the list.
  if (Platform.OS === 'ios') await press(/list/i)
  await see(/^KGS\s15,000$/)
  await see('₸80,000')
})
