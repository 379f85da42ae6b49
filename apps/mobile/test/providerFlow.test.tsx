/** @withServer */
import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { allowLocation, control, market, north, openApp, press, see, type, until } from './support/app'
import { chooser, pdf, photo } from './support/chooser'

async function attach(label, origin, bytes) {
  chooser.next = [bytes]
  await press(`Add: ${label}`)
  await press(origin)
  await control(`View: ${label}`)
}

test('a new provider is verified, goes online, wins a job, carries it out, and sees the earnings', async () => {
  const [provider, client, moderator] = [await market.newProvider(), await market.client(), await market.moderator()]
  allowLocation(north(1))
  await openApp(provider)

  await press('Van', 'radio')
  await type('Number plate', '123 abc 01')
  await type('Capacity', '1 500')
  await press('Next')
  await press('Where I am')
  await control(/^City: /)
  await type('Shift rate', '40 000')
  await press('Next')
  await attach('ID', 'Take a photo', await photo())
  await attach('Driving licence', 'From gallery', await photo())
  await attach('Vehicle registration', 'Choose a file', pdf())
  await attach('Vehicle photos', 'Take a photo', await photo())
  await press('Send for review')
  await see('Orders are locked')
  expect(screen.getByRole('switch', { name: 'Online' })).toBeDisabled()
  expect(await provider.api.getProfile()).toMatchObject({ status: 'pending', vehicleKind: 'van', capacityKg: 1500 })

  await moderator.api.approveProvider({ params: { userId: provider.id } })
  await press('Online', 'switch')
  await until(async () => (await client.nearby()).length === 1)

  const order = await client.order({ vehicleKind: 'van', dropoff: host.DROPOFF })
  await press(/12 Industrial Street/)
  await press('Offer your price')
  await type(/^Your price/, '24 000')
  await press('Send offer')
  await client.accept(await until(async () => (await client.offers(order))[0]))

  await press('Set off')
  await press(/^Navigate/)
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('51.120000,71.430000'))
  await press('Start loading')
  await press('Start delivery')
  await press('Complete job')
  await press('Yes, it is done')
  await press('Back to work')
  expect(await client.read(order)).toMatchObject({ status: 'completed', agreedTotal: 24_000 })

  await press('Earnings', 'tab')
  await see('This week')
  await see(/24.000/)
})
