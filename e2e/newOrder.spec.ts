import { photo, TOWN } from '@cargo/server/testing'
import { DateTime } from 'luxon'
import { expect, test } from './support'
import { acceptOfferFrom, choice, dragMap, ordersOf, searchPlace } from './support/ordering'

const HERE = /^Pickup: 12 Industrial Street/

async function describeJob(phone, kind, description = 'Lift six roof slabs') {
  await choice(phone, kind).click()
  await expect(phone.button(HERE)).toBeVisible()
  await phone.field('Cargo or job').fill(description)
}

test('acceptance 2: a description of five characters is refused, and nothing is saved', async ({ market, phoneOf }) => {
  const client = await market.client()
  const phone = await phoneOf(client)
  await phone.button('New order').click()
  await describeJob(phone, 'Crane', 'Slabs')
  await phone.field(/^Your price/).fill('20 000')
  await phone.button('Post order').click()

  await expect(phone.text('Write at least 10 characters')).toBeInViewport()
  await expect(phone.field('Cargo or job')).toHaveValue('Slabs')
  await expect(phone.field(/^Your price/)).toHaveValue('20 000')
  expect(await ordersOf(client)).toEqual([])

  await phone.field('Cargo or job').fill('Slabs, six of them')
  await phone.button('Post order').click()
  await expect(phone.text('Waiting for providers')).toBeVisible()
  expect(await ordersOf(client)).toMatchObject([{ vehicleKind: 'crane', clientPrice: 20_000, pickup: TOWN }])
})

test('a van is booked by typed address, by the shift, with a photo, on the clock of the pickup', async ({
  market,
  phoneOf,
}) => {
  const client = await market.client()
  const phone = await phoneOf(client, { path: 'new-order', timezoneId: 'America/New_York' })
  await describeJob(phone, 'Van', 'A sofa and a fridge')
  await phone.button('Post order').click()
  await expect(phone.text('A van needs a drop-off address')).toBeVisible()

  await searchPlace(phone, 'Drop-off', 'industrail st 45')
  await phone.button(/^45 Industrial Street/).click()
  await choice(phone, 'Later').click()
  await choice(phone, /^10:30\sAM$/).click()
  await expect(phone.text(/Tomorrow, 10:30\sAM, local time at the pickup/)).toBeVisible()
  await choice(phone, 'Per shift').click()
  await phone.button(/^Shifts.*more$/).click()
  await phone.field(/^Your price/).fill('20,000')
  await expect(phone.text('₸20,000 × 2 = ₸40,000')).toBeVisible()
  await phone.button('Add weight or photos').click()
  await phone.field(/^Weight/).fill('350 kg')
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.button(/^Add: Photos/).click()])
  await chooser.setFiles({ name: 'sofa.png', mimeType: 'image/png', buffer: await photo() })
  await expect(phone.button(/^Remove.*(1|photo)/i)).toBeVisible()
  await phone.button('Post order').click()

  await expect(phone.text('No provider was alerted')).toBeVisible()
  const [order] = await ordersOf(client)
  expect(order).toMatchObject({ shiftCount: 2, clientPrice: 20_000, weightKg: 350, photoUrls: [expect.any(String)] })
  expect(order.dropoff.address).toMatch(/^45 Industrial Street/)
  expect(DateTime.fromISO(order.scheduledAt, { zone: 'UTC+5' }).toFormat('HH:mm')).toBe('10:30')
})

test('a house that the map does not know keeps its number, and asks for the exact spot', async ({
  market,
  phoneOf,
}) => {
  const client = await market.client()
  const phone = await phoneOf(client, { path: 'new-order' })
  await describeJob(phone, 'Crane')
  await searchPlace(phone, 'Pickup', '9999 Industrial Street')
  await phone.button(/^Industrial Street/).click()
  await phone.button('Use this place').click()
  await dragMap(phone, 'Map for choosing the spot', { x: 60, y: 40 })
  await expect(phone.text(/^The pin is not on this address yet/)).toBeHidden()
  await expect(phone.field('Address')).toHaveValue('9999 Industrial Street, Springfield')
  await phone.field('Address').fill('9999 Industrial Street, gate 2')
  await phone.button('Use this place').click()
  await phone.button('Post order').click()

  await expect(phone.text('Waiting for providers')).toBeVisible()
  const [{ pickup }] = await ordersOf(client)
  expect(pickup).toMatchObject({ address: '9999 Industrial Street', note: 'gate 2' })
  const [street] = (await client.api.suggestPlaces({ query: { text: '9999 Industrial Street', ...TOWN } })).items
  // Dragging the map right and down leaves the pin to the north-west.
  expect(pickup.lat).toBeGreaterThan(street.lat)
  expect(pickup.lng).toBeLessThan(street.lng)
})

test('a draft survives a killed app, and an order whose reply was lost is posted once', async ({ market, phoneOf }) => {
  const client = await market.client()
  const phone = await phoneOf(client, { path: 'new-order' })
  await describeJob(phone, 'Crane')
  // The order arrives, and the app dies before it hears so.
  await phone.page.route(
    '**/orders',
    (route) => (route.request().method() === 'POST' ? route.fetch() : route.fallback()),
    { times: 1 },
  )
  await phone.button('Post order').click()
  await expect.poll(() => ordersOf(client)).toHaveLength(1)
  await phone.open('new-order')

  await expect(phone.field('Cargo or job')).toHaveValue('Lift six roof slabs')
  await expect(choice(phone, 'Crane')).toBeChecked()
  await phone.button('Post order').click()
  await expect(phone.text('Waiting for providers')).toBeVisible()
  expect(await ordersOf(client)).toHaveLength(1)

  await phone.open('new-order')
  await expect(phone.field('Cargo or job')).toHaveValue('')
})

test('addresses are found with no signal, in the city that the app saved', async ({ market, phoneOf }) => {
  const phone = await phoneOf(await market.client())
  const stored = async () => (await phone.context.storageState({ indexedDB: true })).origins[0]
  const holdsCity = async () => JSON.stringify(await stored()).includes('"gazetteer"')
  await expect.poll(holdsCity).toBe(true)
  expect(JSON.stringify((await stored()).localStorage).length, 'the room that drafts need').toBeLessThan(20_000)
  await phone.goOffline()
  await phone.page.reload()
  await phone.button('New order').click()
  await describeJob(phone, 'Van')
  await searchPlace(phone, 'Drop-off', '45 industrial')
  await phone.button(/^45 Industrial Street/).click()
  await expect(phone.button('Post order')).toBeDisabled()

  await phone.goOnline()
  await phone.button('Post order').click()
  await expect(phone.text('Waiting for providers')).toBeVisible()

  await phone.open('profile')
  await phone.button('Sign out').click()
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await expect.poll(holdsCity).toBe(false)
})

test('"Post order" waits for a pickup that is still being found', async ({ market, phoneOf }) => {
  const client = await market.client()
  const phone = await phoneOf(client)
  let release
  const released = new Promise((resolve) => {
    release = resolve
  })
  await phone.context.route(/\/geo\/reverse/, (route) => released.then(() => route.fallback()))
  await expect(phone.page.getByRole('img', { name: 'You are here' })).toBeVisible()
  // Otherwise the app's own search would answer for the slow server.
  await phone.whileTimeStands(async () => {
    await phone.button('New order').click()
    await choice(phone, 'Crane').click()
    await phone.field('Cargo or job').fill('Lift six roof slabs')
    await expect(phone.button(/^Pickup: Finding you/)).toBeVisible()
    await phone.button('Post order').click()
  })
  release()
  await expect(phone.text('Waiting for providers')).toBeVisible()
  expect(await ordersOf(client)).toMatchObject([{ pickup: TOWN }])
})

test('a crane order and an excavator order run side by side for one client', async ({ market, phoneOf }) => {
  const client = await market.client()
  const crane = await market.provider({ name: 'Crane Driver' })
  const digger = await market.provider({ name: 'Digger Driver', vehicleKind: 'excavator' })
  const phone = await phoneOf(client, { path: 'new-order' })
  await describeJob(phone, 'Crane')
  await searchPlace(phone, 'Pickup', '45 Industrial Street')
  await phone.button(/^45 Industrial Street/).click()
  await choice(phone, 'Later').click()
  await phone.button('Post order').click()
  await expect(phone.text('1 provider was alerted.')).toBeVisible()
  await phone.button('Back').click()

  await phone.button('Another vehicle here').click()
  await expect(phone.button(/^Pickup: 45 Industrial Street/)).toBeVisible()
  await choice(phone, 'Excavator').click()
  await phone.field('Cargo or job').fill('Dig a trench for a pipe')
  await phone.button('Post order').click()
  await expect(phone.text('Waiting for providers')).toBeVisible()
  await phone.button('Back').click()
  const [digging, lifting] = await ordersOf(client)
  expect(digging).toMatchObject({ vehicleKind: 'excavator', pickup: lifting.pickup, scheduledAt: lifting.scheduledAt })
  expect(digging.isBooking).toBe(true)

  await crane.offer(lifting, 30_000)
  await digger.offer(digging, 45_000)
  await phone.button(/^Crane.*Open.*1 offer/).click()
  await acceptOfferFrom(phone, 'Crane Driver')
  await expect(phone.text(/^Booked\./)).toBeVisible()
  await phone.button('Back').click()
  await phone.button(/^Excavator.*Open.*1 offer/).click()
  await acceptOfferFrom(phone, 'Digger Driver')
  await expect(phone.button('Call')).toBeVisible()
  await phone.button('Back').click()

  await crane.advance(lifting, 'enRoute')
  await digger.advance(digging, 'enRoute', 'loading')
  await digger.say(digging, 'Where is the cable?')
  await expect(phone.button(/^Crane.*₸30,000.*On the way$/)).toBeVisible()
  await expect(phone.button(/^Excavator.*₸45,000.*Working.*1 new message/)).toBeVisible()

  await digger.advance(digging, 'completed')
  await phone.button(/^Excavator.*Not rated yet/).click()
  await phone.button('Skip').click()
  await expect(phone.button(/^Crane.*On the way$/)).toBeVisible()
})

test("the browser's Back steps out of the place picker, and only then leaves the form", async ({ market, phoneOf }) => {
  const phone = await phoneOf(await market.client())
  async function goBackAndStay() {
    await phone.page.evaluate(
      () =>
        new Promise((resolve) => {
          addEventListener('popstate', () => location.pathname.endsWith('new-order') && resolve(null))
          history.back()
        }),
    )
  }
  await phone.button('New order').click()
  await searchPlace(phone, 'Drop-off', 'Behind the depot')
  await phone.button('On the map').click()
  await expect(phone.button('Use this place')).toBeVisible()

  await goBackAndStay()
  await expect(phone.field('Address or place')).toHaveValue('Behind the depot')
  await goBackAndStay()
  await expect(phone.page.getByRole('dialog')).toBeHidden()
  await expect(phone.button('Post order')).toBeVisible()
  await phone.page.goBack()
  await expect(phone.button('New order')).toBeVisible()
})
