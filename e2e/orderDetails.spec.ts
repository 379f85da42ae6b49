import { DROPOFF, north, TOWN } from '@cargo/server/testing'
import { expect, test } from './support'
import { choice, ordersOf, searchPlace } from './support/ordering'

const GARAGE = { ...north(1), address: 'The garage', contactName: 'Caretaker', contactPhone: '2501234', note: 'Tyres' }
const DEPOT = { ...north(2), address: 'The depot' }
const MOVE = {
  vehicleKind: 'van',
  dropoff: DROPOFF,
  stops: [GARAGE, DEPOT],
  details: { volumeM3: 15, loaders: 2, pickupFloor: 0, pickupLift: false },
  wantsCode: true,
}

test('an edit, its draft and a repeat keep the stops, the answers and the code', async ({ market, phoneOf }) => {
  const client = await market.client()
  const order = await client.order(MOVE)
  const provider = await market.provider({ vehicleKind: 'van' })
  await provider.offer(order, 30_000)
  const phone = await phoneOf(client, { path: `new-order?editId=${order.id}` })
  await phone.field(/^Your price/).fill('25000')
  await phone.page.getByRole('switch', { name: 'Hand-over code' }).click()
  await phone.button('Save changes').click()
  await expect.poll(() => client.read(order)).toMatchObject({ clientPrice: 25_000, wantsCode: false, offerCount: 1 })

  await phone.open(`new-order?editId=${order.id}`)
  await expect(phone.field(/^Your price/)).toHaveValue('25000')
  await phone.button('Move stop 2 up').click()
  await phone.button('Loaders: more').click()
  await phone.button('Add weight or photos').click()
  await phone.page.getByRole('switch', { name: 'Hand-over code' }).click()
  await phone.page.reload()
  await expect(phone.button('Stop 1: The depot')).toBeVisible()
  await phone.button('Save changes').click()
  const edited = { stops: [DEPOT, GARAGE], details: { ...MOVE.details, loaders: 3 }, wantsCode: true }
  await expect.poll(() => client.read(order)).toMatchObject({ ...edited, offerCount: 0 })

  await client.cancel(order)
  await phone.open(`orders/${order.id}`)
  await phone.button('Post again').click()
  await expect(phone.radio(/15 m³/)).toBeChecked()
  await phone.button('Contact and note for stop 1').click()
  await phone.field('Their phone').fill('12')
  await phone.button('Move stop 1 down').click()
  await phone.button('Post order').click()
  await expect(phone.text('This is not a complete phone number')).toBeInViewport()
  await phone.button('Remove stop 2').click()
  await phone.button('Post order').click()
  await expect(phone.text('Waiting for providers')).toBeVisible()
  expect((await ordersOf(client)).find(({ status }) => status === 'open')).toMatchObject({ ...edited, stops: [GARAGE] })
})

test('a provider’s limits keep away a lift that is too high, and rates give a price guide', async ({
  market,
  phoneOf,
}) => {
  const provider = await market.provider({ shiftRate: 80_000 })
  for (const shiftRate of [100_000, 120_000]) await market.provider({ shiftRate })
  const driver = await phoneOf(provider, { path: 'verification' })
  await driver.field('Greatest lifting height').fill('12,5')
  await driver.button('Save changes').click()
  await expect(driver.text('Changes saved')).toBeVisible()

  const client = await market.client()
  const phone = await phoneOf(client, { path: 'new-order' })
  await choice(phone, 'Excavator').click()
  await phone.button('Depth and attachment').click()
  await phone.field('Digging depth').fill('deep')
  await choice(phone, 'Per shift').click()
  await expect(phone.text(/^Usually/)).toHaveCount(0)
  await choice(phone, 'Crane').click()
  await expect(phone.text('Usually ₸90,000 – ₸110,000 a shift')).toBeVisible()
  await expect(phone.text('From local providers’ posted rates')).toBeVisible()

  await phone.field('Cargo or job').fill('Lift six roof slabs')
  await phone.button('Load, height, reach').click()
  await phone.field('Heaviest load').fill('900')
  await phone.field('Lifting height').fill('high')
  await phone.button('Post order').click()
  await expect(phone.text('Enter a number such as 2.5')).toBeInViewport()
  await phone.field('Lifting height').fill('14 m')
  await phone.button('Post order').click()
  await expect(phone.text('Waiting for providers')).toBeVisible()
  const [{ details, weightKg, alertedCount }] = await ordersOf(client)
  expect({ details, weightKg, alertedCount }).toEqual({ details: { heightM: 14 }, weightKg: 900, alertedCount: 2 })
})

test('a place is saved in the picker, offered there, then renamed and removed in Profile', async ({
  market,
  phoneOf,
}) => {
  const client = await market.client()
  const saved = async () => (await client.api.listPlaces()).items
  const phone = await phoneOf(client, { path: 'new-order' })
  await phone.button(/^Pickup: 12 Industrial Street/).click()
  await phone.button(/^Save 12 Industrial Street/).click()
  await phone.button('Warehouse').click()
  await phone.button('Save').click()
  await phone.button(/^Warehouse 12 Industrial Street/).click()
  await searchPlace(phone, 'Drop-off', 'ware')
  await phone.button(/^Warehouse 12 Industrial Street/).click()
  await expect(phone.button(/^Drop-off: 12 Industrial Street/)).toBeVisible()

  await phone.open('profile')
  await phone.button('Saved places').click()
  await phone.button(/^Warehouse 12/).click()
  await phone.field('Name').fill('Yard')
  await phone.button('Save').click()
  await expect.poll(saved).toMatchObject([{ ...TOWN, label: 'Yard' }])
  await phone.button('Remove “Yard”').click()
  await phone.button('Remove').click()
  await expect(phone.text('No saved places')).toBeVisible()

  await phone.button('Add a place').click()
  await phone.field('Address or place').fill('45 industrial')
  await phone.button(/^45 Industrial Street/).click()
  await phone.button('Site').click()
  await phone.button('Save').click()
  await expect(phone.button(/^Site 45 Industrial Street/)).toBeVisible()
})

test('both sides get a guide from completed orders, and limits reach the client and the moderator', async ({
  market,
  phoneOf,
}) => {
  const limits = { heightM: 21 }
  const clients = [await market.client(), await market.client(), await market.client()]
  const providers = [await market.provider({ limits }), await market.provider(), await market.provider()]
  for (let deal = 0; deal < 5; deal++) {
    const provider = providers[Math.floor(deal / 2)]
    const { order } = await market.job({ client: clients[deal % 3], provider, clientPrice: 21_000 + deal * 2000 })
    await provider.advance(order, 'enRoute', 'loading', 'completed')
  }
  const guide = 'From completed orders like this nearby'
  const phone = await phoneOf(clients[0], { path: 'new-order' })
  await choice(phone, 'Crane').click()
  await expect(phone.text(guide)).toBeVisible()

  const order = await clients[0].order()
  const driver = await phoneOf(providers[0], { path: `orders/${order.id}` })
  await driver.button('Offer your price').click()
  await expect(driver.text(guide)).toBeVisible()
  await providers[0].offer(order)
  await phone.open(`orders/${order.id}`)
  await phone.button(new RegExp(`^${providers[0].name}`)).click()
  await expect(phone.text(/Lifts to 21\sm/)).toBeVisible()
  await expect(phone.page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 64)

  await market.pendingProvider({ name: 'Applicant', limits })
  const moderator = await phoneOf(await market.moderator())
  await moderator.button(/Applicant/).click()
  await expect(moderator.text(/Lifts to 21\sm/)).toBeVisible()
})
