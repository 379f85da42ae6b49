/** @withServer */
import { screen } from '@testing-library/react-native'
import { keychain } from 'expo-secure-store'
import { getUser } from '../src/session'
import { refreshUser } from '../src/session/account'
import { setUser } from '../src/session/state'
import { control, market, moveApp, openApp, press, see, type, until } from './support/app'

// First in the file, since the app reads the keychain only once.
test('a keychain that is unreadable at the start signs nobody out, and the app carries on once it opens', async () => {
  const client = await market.client()
  await client.order()
  keychain.set('tokens', JSON.stringify(await (await market.signIn(client.phone)).tokens()))
  setUser(await client.api.getMe())
  keychain.isLocked = true
  await openApp()
  await control('New order')
  await refreshUser()
  expect(getUser()).toMatchObject({ phone: client.phone })
  expect(screen.queryByText('Your orders')).toBeNull()

  moveApp('background')
  keychain.isLocked = false
  moveApp('active')
  await see('Your orders')
})

test('the code field asks the system for the code in the SMS, and goes on by itself when it is filled', async () => {
  await openApp()
  await type('Phone number', '+7 701 555 01 02')
  await press('Get code')
  const { props } = await screen.findByLabelText('Code')
  // React Native turns this into each system's own hint.
  expect(props.autoComplete).toBe('one-time-code')
  await type('Code', await until(() => market.codeFor('+77015550102')))
  await screen.findByLabelText('Your name')
})
