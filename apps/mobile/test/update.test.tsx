/** @withServer */

import { screen } from '@testing-library/react-native'
import { Linking, Platform } from 'react-native'
import { outdated } from '../src/session'
import { control, market, openApp, press, see, signInAs, until } from './support/app'

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { version: '1.9.0' } } }))

const STORES = { ios: 'https://apps.example.org/cargo', android: 'https://play.example.org/cargo' }

const requireVersion = (version) => market.restart(() => Object.assign(market.settings, { MIN_APP_VERSION: version }))

afterEach(async () => {
  await requireVersion('0.0.0')
  outdated.set(false)
  delete process.env.EXPO_PUBLIC_APP_STORE_URL
  delete process.env.EXPO_PUBLIC_PLAY_STORE_URL
})

test('an app that is too old leads to its own store, and signs nobody out', async () => {
  Object.assign(process.env, { EXPO_PUBLIC_APP_STORE_URL: STORES.ios, EXPO_PUBLIC_PLAY_STORE_URL: STORES.android })
  await signInAs(await market.client())
  await requireVersion('1.10.0')
  await openApp()

  await see('Update the app')
  await see('Your version: 1.9.0')
  await press('Open the store')
  await until(() => Linking.openURL.mock.calls.length > 0)
  expect(Linking.openURL).toHaveBeenCalledWith(STORES[Platform.OS])

  await requireVersion('1.9.0')
  await press('Try again')
  await control('Profile', 'tab')
})

test('it says so before sign-in too, with no store button in a build that names no store', async () => {
  await requireVersion('2.0.0')
  await openApp()
  await see('Update the app')
  expect(screen.queryByRole('button', { name: 'Open the store' })).toBeNull()
})
