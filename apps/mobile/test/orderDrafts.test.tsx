/** @withServer */
import { screen } from '@testing-library/react-native'
import { drafts } from '../src/data'
import { allowLocation, control, market, openApp, press, see, signInAs, TOWN, type, until } from './support/app'
import { signal } from './support/signal'

const UNSENT = 'Draft, not sent yet'
const shown = (label) => screen.getByLabelText(label).props.value

test('the map’s filter leaves a restored draft alone, and applies once it is discarded', async () => {
  allowLocation()
  await openApp(await market.client())
  await press('Van', 'radio')
  await press('New order')
  await control(/^Pickup: Astana/)
  expect(drafts.read('order')).toBeUndefined()
  await type('Cargo or job', 'A sofa and a fridge')
  await press('Back')

  await press('Crane', 'radio')
  await press('New order')
  await see(UNSENT)
  await control('Van', 'radio', { checked: true })
  await press('Discard')
  await until(() => shown('Cargo or job') === '')
  expect(await control('Crane', 'radio')).toBeChecked()
  expect(drafts.read('order')).toBeUndefined()
})

test('an earlier release’s draft opens, and its order is not posted twice', async () => {
  const client = await market.client()
  const values = {
    ...{ vehicleKind: 'crane', pickup: { ...TOWN, address: 'North gate' }, dropoff: null, stops: [], details: {} },
    ...{ wantsCode: false, scheduledAt: null, description: 'Lift six roof slabs', weightKg: '', photoUrls: [] },
    ...{ pricingMode: 'trip', shiftCount: null, clientPrice: '' },
  }
  await client.api.createOrder({ body: values, idempotencyKey: 'lost-reply' })
  await signInAs(client)
  drafts.write('order', { values, idempotencyKey: 'lost-reply' })
  await openApp()
  await press('New order')
  await press('Post order')
  await control('Edit order')
  expect((await client.api.listOrders()).items).toHaveLength(1)
})

test('Discard empties the kind and the pickup too', async () => {
  await signInAs(await market.client())
  drafts.write('order', { values: { vehicleKind: 'crane', pickup: { ...TOWN, address: 'North gate' } } })
  await openApp()
  await press('New order')
  await see('North gate')
  await press('Discard')
  await until(() => screen.queryByText(UNSENT) === null)
  expect(screen.queryByText('North gate')).toBeNull()
  expect(await control('Crane', 'radio')).not.toBeChecked()
})

test('an edit outlives a change from another device, and is saved in one call with its code', async () => {
  const client = await market.client()
  const params = { id: (await client.order({ wantsCode: true, clientPrice: 20_000 })).id }
  await openApp(client)
  await press(/Industrial Street/)
  await press('Edit order')
  await type('Cargo or job', 'Lift seven roof slabs')
  await press(/code/i, 'switch')
  await client.api.editOrder({ params, body: { clientPrice: 25_000 } })
  await until(() => shown(/^Your price/) === '25000')
  await press('Back')

  await press('Edit order')
  await see(UNSENT)
  signal.requests = []
  await press('Save changes')
  await see('Lift seven roof slabs')
  const writes = signal.requests.filter(({ method, path }) => method !== 'GET' && path.includes(params.id))
  expect(writes.map(({ body }) => JSON.parse(body))).toEqual([
    { description: 'Lift seven roof slabs', wantsCode: false },
  ])
  expect(await client.api.getOrder({ params })).toMatchObject({ wantsCode: false, clientPrice: 25_000 })
})
