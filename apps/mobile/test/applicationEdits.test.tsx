/** @withServer */
import { screen } from '@testing-library/react-native'
import { drafts } from '../src/data'
import { allowLocation, control, market, openApp, press, requestsTo, see, signInAs, type, until } from './support/app'

const BISHKEK = { lat: 42.87, lng: 74.59 }
const typedIn = (label) => screen.getByLabelText(label).props.value

test('an abandoned rate is shown as unsent, named beside Save, and can be discarded', async () => {
  const provider = await market.provider({ offline: true })
  await openApp(provider)
  await press(/ABC 01/)
  await press(/Region/, 'tab')
  await type('Shift rate', '9')
  await press('Back')

  await see('Your changes are not sent')
  await press('Check them')
  await press(/Vehicle/, 'tab')
  await see('Also changed: Shift rate')
  await press('Discard')
  await type('Capacity', '20000')
  await press('Save changes')
  await until(async () => (await provider.api.getProfile()).capacityKg === 20_000)
  expect(await provider.api.getProfile()).toMatchObject({ status: 'approved', shiftRate: 90_000 })
})

test('a correction whose reply was lost is not called unsent', async () => {
  const provider = await market.pendingProvider({ plate: '777 NEW 01' })
  await signInAs(provider)
  drafts.write('verification', { values: { plate: '777 new 01', shiftRate: '90 000' }, step: 'documents' })
  await openApp()
  await see('Orders are locked')
  expect(screen.queryByText('Your changes are not sent')).toBeNull()
  await until(() => drafts.read('verification') === undefined)
})

test('a change that would withdraw an offer asks first', async () => {
  const provider = await market.provider()
  const order = await (await market.client()).order({ weightKg: 10_000 })
  await provider.offer(order)
  const offerStatus = async () => (await provider.offers(order))[0].status
  allowLocation()
  await openApp(provider)
  await press(/ABC 01/)
  await type('Capacity', '5000')
  await press('Save changes')
  await see('Your offers that will be withdrawn: 1.')
  expect(await offerStatus()).toBe('pending')
  await press('Save changes')
  await until(async () => (await offerStatus()) === 'withdrawn')
})

test('a move to another currency asks for the rate again, and a discard brings it back', async () => {
  const provider = await market.provider({ offline: true })
  allowLocation(BISHKEK)
  await openApp(provider)
  await press(/ABC 01/)
  await press(/Region/, 'tab')
  await press('Where I am')
  await see('The currency has changed. Enter this in KGS')
  expect(typedIn('Shift rate')).toBe('')
  await press('Undo my changes')
  await until(() => typedIn('Shift rate') === '90000')

  await press('Where I am')
  await see('The currency has changed. Enter this in KGS')
  await type('Shift rate', '15000')
  await press('Back')
  await press('Check them')
  await press('Save changes')
  await until(async () => (await provider.api.getProfile()).currency === 'KGS')
  expect((await provider.api.getProfile()).shiftRate).toBe(15_000)
})

test("an order's price does not follow its pickup into another currency", async () => {
  await signInAs(await market.client())
  const values = { vehicleKind: 'crane', pickup: { ...BISHKEK, address: '1 Chuy Avenue' }, clientPrice: '20000' }
  drafts.write('order', { values, currency: 'KZT' })
  allowLocation()
  await openApp()
  await press('New order')
  await see('The currency has changed. Enter this in KGS')
  expect(screen.queryByDisplayValue('20000')).toBeNull()
})

test('another kind of vehicle asks for its own papers, in a single call', async () => {
  const provider = await market.pendingProvider({ vehicleKind: 'van' })
  await openApp(provider)
  await press(/ABC 01/)
  await press('Excavator', 'radio')
  await press(/Documents/, 'tab')
  expect(await see('This is for your earlier vehicle. Replace it')).toHaveLength(2)
  await press('Send again')
  await see('Still needed: Vehicle registration, Vehicle photos')
  await control('Send again', 'button', { disabled: false })
  expect(requestsTo('/provider').filter(({ method }) => method !== 'GET')).toHaveLength(1)
  expect(await provider.api.getProfile()).toMatchObject({ vehicleKind: 'van', status: 'pending' })
})
