/** @withServer */
import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { allowLocation, control, market, openApp, press, see, type, until } from './support/app'

async function pasteDropoff(text) {
  allowLocation()
  await openApp(await market.client())
  await press('New order')
  await press('Van', 'radio')
  await control(/^Pickup: Astana/)
  await press(/^Drop-off/)
  await type('Address or place', text)
}

test('a marked place becomes the pin, and the words around its link become the private note', async () => {
  await pasteDropoff('Come here: https://maps.google.com/?q=51.2,71.5 blue gate')
  await press(/^51.20000, 71.50000/)
  await until(() => screen.queryByDisplayValue('blue gate'))
  await press('Use this place')
  await control('Drop-off: 51.20000, 71.50000')
})

test("the centre of a link's view is not accepted until the pin is placed", async () => {
  await pasteDropoff('https://www.google.com/maps/@51.2,71.5,13z')
  await press(/^51.20000, 71.50000/)
  await press('Use this place')
  // Android has no map without a key.
  await see(Platform.select({ ios: /^This is only the area/, android: /^There is no map here/ }))
  expect(screen.queryByLabelText('Drop-off: 51.20000, 71.50000')).toBeNull()
})

test('a link that holds only words offers the words as the address, not the link', async () => {
  await pasteDropoff('geo:0.0,0.0?q=Abay+10')
  await see('Use “Abay 10”')
})

test.each([
  ['https://maps.app.goo.gl/Ab12Cd34', /^This link does not name a place/],
  ['51 74 20 N 71 30 00 E', /^These coordinates cannot be read/],
])('%s gets a message that says what to paste', async (text, message) => {
  await pasteDropoff(text)
  await see(message)
  expect(screen.queryByText(/^Use “/)).toBeNull()
})
