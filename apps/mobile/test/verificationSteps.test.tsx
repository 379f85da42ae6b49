/** @withServer */
import { act } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { control, market, openApp, press, type } from './support/app'

test('a step back, by Back on Android, keeps the limits that were chosen', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener')
  const provider = await market.newProvider()
  await openApp(provider)
  await press('Tow truck', 'radio')
  await type('Number plate', '123 abc 01')
  await type('Capacity', '3000')
  await press('Car', 'checkbox')
  await press('Minibus', 'checkbox')
  await press('Motorcycle', 'checkbox')
  await press('Motorcycle', 'checkbox')
  await press('Next')
  await control('Choose your city')

  if (Platform.OS === 'android') await act(async () => listen.mock.lastCall[1]())
  else await press(/Vehicle/, 'tab')
  expect(await control('Car', 'checkbox')).toBeChecked()
  expect(await control('Minibus', 'checkbox')).toBeChecked()
  expect(await control('Motorcycle', 'checkbox')).not.toBeChecked()
})
