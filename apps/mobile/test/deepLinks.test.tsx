/** @withServer */
import { Linking } from 'react-native'
import { serverUrl } from '../src/session'
import { market, openApp, see } from './support/app'

test.each([
  ['the scheme', () => 'cargobooking://'],
  ['the server’s address', () => `${serverUrl}/app/`],
])('a link by %s starts the app on its screen', async (_, prefix) => {
  const { client, provider, order } = await market.job()
  await provider.say(order, 'At the north gate')
  Linking.getInitialURL.mockResolvedValueOnce(`${prefix()}orders/${order.id}/chat`)
  await openApp(client)
  expect(await see('At the north gate')).toBeTruthy()
})
