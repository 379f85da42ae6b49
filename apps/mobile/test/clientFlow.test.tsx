/** @withServer */
import { screen } from '@testing-library/react-native'
import { Linking, ScrollView } from 'react-native'
import { allowLocation, control, market, openApp, press, see, TOWN, toastTitles, type, until } from './support/app'
import { chooser, photo } from './support/chooser'

test('a new client signs in, orders a crane, accepts an offer, chats, and reviews the job', async () => {
  const provider = await market.provider({ name: 'Crane Hire' })
  // The server indexes its places at the first such call, and shares a thread with the app here.
  await provider.api.reversePlace({ query: TOWN })
  allowLocation()
  await openApp()

  await type('Phone number', '8 701 234-56-78')
  await press('Get code')
  await type('Code', await until(() => market.codeFor('+77012345678')))
  await type('Your name', 'Site Office')
  await press('Continue')
  await see('1 free vehicle')

  await press('New order')
  await press('Crane', 'radio')
  await control(/^Pickup: Astana/)
  await type('Cargo or job', 'Slabs')
  await press('Post order')
  await see('Write at least 10 characters')
  await type('Cargo or job', 'Lift six roof slabs')
  await type(/^Your price/, '20 000')
  await press('Add weight or photos')
  chooser.next = [await photo()]
  await press(/^Add: Photos/)
  await press('Take a photo')
  await control(/^View: Photos/)
  await press('Post order')
  await see('Waiting for providers')

  const [order] = await provider.feed()
  expect(order).toMatchObject({ description: 'Lift six roof slabs', clientPrice: 20_000 })
  expect(order.photoUrls).toHaveLength(1)
  await provider.offer(order, 22_000)
  await press(/^Accept .*22.000.* from Crane Hire/)
  await press('Accept offer')
  await press('Call')
  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${provider.phone}`)
  expect(toastTitles()).not.toContainEqual(expect.stringMatching(/^New offer/))

  await press('Chat')
  await type('Message', 'Use the second gate')
  await press('Send')
  const messages = async () => (await provider.api.listMessages({ params: { id: order.id } })).items
  await until(async () => (await messages()).length > 0)
  expect(await messages()).toMatchObject([{ text: 'Use the second gate' }])
  await provider.say(order, 'Ten minutes away')
  await see('Ten minutes away')
  await press('Back')

  const toastsBefore = toastTitles()
  await provider.advance(order, 'enRoute', 'loading')
  await see('Next: Completed')
  await provider.advance(order, 'completed')
  await press('4 stars', 'radio')
  expect(toastTitles()).toEqual(toastsBefore)
  await press('Send review')
  await until(async () => (await provider.api.getProfile()).ratingCount === 1)
  expect(await provider.api.getProfile()).toMatchObject({ ratingAvg: 4 })
})

test('with the keyboard open, the first tap reaches the button of a dialog that a list holds', async () => {
  const client = await market.client()
  await client.order()
  await openApp(client)
  await press(/Industrial Street/)
  await press('Cancel order')
  await control('Yes, cancel order')
  // A scroll view would take the tap to close the keyboard.
  const holders = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter((view) => view.findAllByProps({ label: 'Yes, cancel order' }).length > 0)
  expect(holders).toHaveLength(0)
})

test('a vehicle parked by the pickup is "arriving" only once it has set off', async () => {
  const { client, provider, order } = await market.job({ provider: await market.provider({ at: TOWN }) })
  await openApp(client)
  await press(/Industrial Street/)
  await see(/min · /)
  await see('The provider has not set off yet')
  expect(screen.queryByText('Arriving now')).toBeNull()
  await provider.advance(order, 'enRoute')
  await see('Arriving now')
})
