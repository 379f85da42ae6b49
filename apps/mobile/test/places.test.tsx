/** @withServer */
import { screen } from '@testing-library/react-native'
import { allowLocation, control, market, openApp, press, see, TOWN, type, until } from './support/app'

test("a second device with no location uses the account's city", async () => {
  const client = await market.client()
  const [city] = (await client.api.suggestPlaces({ query: { text: 'Almaty' } })).items
  await market.provider({ at: { lat: city.lat, lng: city.lng } })
  await client.api.updateMe({ body: { city: city.formatted } })
  await openApp(client)
  await see(city.formatted)
  await see('1 free vehicle')
})

test('a van that would go nowhere is posted only after a question', async () => {
  const client = await market.client()
  await client.api.savePlace({ body: { ...TOWN, address: 'Abay 10', label: 'Home', note: 'Flat 4' } })
  allowLocation()
  await openApp(client)
  await press('New order')
  await press('Van', 'radio')
  await control(/^Pickup: Astana/)
  await press(/^Drop-off/)
  await press(/^Home/)
  await control('Drop-off: Abay 10')
  await type('Cargo or job', 'A sofa, one floor up')
  await press('Post order')
  await see('Same pickup and drop-off?')
  await press('Cancel')
  expect((await client.api.listOrders()).items).toEqual([])

  await press('Post order')
  await press('Yes, one place')
  await see('Waiting for providers')
  expect((await client.api.listOrders()).items).toMatchObject([{ dropoff: { address: 'Abay 10', note: 'Flat 4' } }])
})

test('an abandoned rename comes back as unsent, and can be discarded', async () => {
  const client = await market.client()
  const { id } = await client.api.savePlace({ body: { ...TOWN, address: 'Abay 10', label: 'Yard', note: 'Gate 2' } })
  await openApp(client)
  await press('Profile', 'tab')
  await press(/^Saved places/)
  await press(/^Yard/)
  await type('Name', 'Old ya')
  await press('Back')
  await until(() => screen.queryByLabelText('Name') === null)
  await press(/^Yard/)
  await press('Discard')
  await until(() => screen.queryByDisplayValue('Yard'))

  await type('Name', 'Old yard')
  await press('Save')
  await control(/^Old yard/)
  expect((await client.api.listPlaces()).items).toMatchObject([{ id, label: 'Old yard', note: 'Gate 2' }])
})
