/** @withServer */
import { screen } from '@testing-library/react-native'
import { toast } from 'burnt'
import { tray } from 'expo-notifications'
import { Platform } from 'react-native'
import { showToast } from '../src/platform/toast/toast'
import { realtime, signOut } from '../src/session'
import { control, market, openApp, press, see, type, until } from './support/app'

const ADVICE = 'The server cannot be reached. Check your signal and try again.'

const gone = (text) => until(() => screen.queryAllByText(text).length === 0, `${text} to go`)

async function openConnected(person) {
  await openApp(person)
  await until(() => realtime.connected)
}

test('a new order shows in a banner, and a tap opens it', async () => {
  await openConnected(await market.provider({ vehicleKind: 'loader' }))
  await press('Earnings', 'tab')
  await (await market.client()).order({ vehicleKind: 'loader' })
  await press(/New order: Loader/)
  await control('Offer your price')
  await gone('New order: Loader')
  expect(toast).not.toHaveBeenCalled()
})

test('a new order waits behind a message', async () => {
  const { client, provider, order } = await market.job()
  await openConnected(provider)
  await client.say(order, 'Use the north gate')
  await see('Use the north gate')
  const { id: userId } = await provider.api.getMe()
  const data = { id: 'next', type: 'newOrder', orderId: 'another', userId, role: 'provider' }
  await tray.deliver({ title: 'New order: Crane', body: 'Nearby', data })
  await press('Profile', 'tab')
  await control('Edit name and photo')
  expect(screen.queryByText('New order: Crane')).toBeNull()
  await press('Hide notice')
  await see('New order: Crane')
})

test("an offer's banner goes by itself when the order is opened in the usual way", async () => {
  const [client, provider] = [await market.client(), await market.provider({ vehicleKind: 'tractor' })]
  const order = await client.order({ vehicleKind: 'tractor' })
  await openConnected(client)
  await provider.offer(order)
  await see(/^New offer/)
  await press(/^Orders/, 'tab')
  await see(/^New offer/)
  await press(/Tractor/)
  await control(/^Accept/)
  await gone(/^New offer/)
})

test('a message can be tapped above a dialog, which asks before it drops what was typed', async () => {
  const { client, provider, order } = await market.job()
  await openConnected(client)
  await press('Profile', 'tab')
  await press('Edit name and photo')
  await type('Your name', 'Renamed')
  await provider.say(order, 'At the gate')

  await press(/At the gate/)
  await see('Close without saving?')
  await press('Back')
  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Renamed')

  await press(/At the gate/)
  await press('Do not save')
  await control('Send')
  await see('At the gate')
})

test('advice stays whole beside news, until it is closed or the user moves on', async () => {
  const { client, provider, order } = await market.job()
  await openConnected(client)
  await press('Profile', 'tab')
  await press('Edit name and photo')
  const fail = () => {
    showToast({ kind: 'error', title: ADVICE })
    return see(ADVICE)
  }

  await fail()
  await provider.say(order, 'At the gate')
  await see('At the gate')
  expect(screen.getByText(ADVICE).props.numberOfLines).toBeUndefined()
  await press('Hide notice')
  await gone(ADVICE)

  await fail()
  await press('Save')
  await gone(ADVICE)

  // A change of screen spares it until there has been time to read it.
  const { now } = Date
  jest.spyOn(Date, 'now').mockReturnValue(now())
  await fail()
  await press(/^Orders/, 'tab')
  await control(/^Orders/, 'tab', { selected: true })
  await see(ADVICE)
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 5000)
  await press('Profile', 'tab')
  await gone(ADVICE)
  Date.now.mockRestore()
  expect(toast).not.toHaveBeenCalled()

  await signOut()
  await gone('At the gate')
})

test('a short notice is a toast, and a long success is one wherever it would not be cut', async () => {
  await openConnected(await market.client())
  await control('New order')
  const long = 'Blocked. You can undo this in Profile.'
  showToast({ kind: 'done', title: 'Link copied' })
  showToast({ kind: 'done', title: long })
  const toasted = toast.mock.calls.map(([{ title }]) => title)
  expect(toasted).toEqual(Platform.select({ ios: ['Link copied'], android: ['Link copied', long] }))
  if (Platform.OS === 'ios') await see(long)
  await gone(long)
})
