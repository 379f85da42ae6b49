import { Linking, Platform } from 'react-native'
import { dial, openNavigation } from '../src/platform/links/links'

const opened = () => Linking.openURL.mock.calls.flat()

beforeEach(() => {
  Linking.openURL.mockReset().mockResolvedValue(true)
})

test('dialling passes the bare number, and says when no app can call', async () => {
  expect(await dial('+7 701 234-56-78')).toBe(true)
  expect(opened()).toEqual(['tel:+77012345678'])
  Linking.openURL.mockRejectedValue(new Error('No app'))
  expect(await dial('+77012345678')).toBe(false)
})

test("navigation opens the phone's navigator, or a web map when it has none", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No app'))
  expect(await openNavigation({ lat: 51.12, lng: 71.43 })).toBe(true)
  expect(opened()).toEqual([
    Platform.select({
      android: 'geo:51.120000,71.430000?q=51.120000,71.430000',
      ios: 'maps://?daddr=51.120000,71.430000&dirflg=d',
    }),
    expect.stringMatching(/^https:.*destination=51\.120000,71\.430000/),
  ])
})
