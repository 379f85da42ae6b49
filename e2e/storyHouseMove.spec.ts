import { expect, test } from './support'
import { acceptOfferFrom, choice, ordersOf, searchPlace } from './support/ordering'

const STOPS = ['11 Baker Street', '44 Saddler Street', '36 Mill Road']
const starting = (text) => new RegExp(`^${text}`)
const answer = (phone, question, name) =>
  phone.page.getByRole('radiogroup', { name: question }).getByRole('radio', { name }).click()

async function describeMove(phone) {
  await phone.button('New order').click()
  await choice(phone, 'Van').click()
  await expect(phone.button(/^Pickup: 12 Industrial Street/)).toBeVisible()
  await searchPlace(phone, 'Drop-off', '45 Industrial Street')
  await phone.button(/^45 Industrial Street/).click()
  for (const address of [STOPS[1], STOPS[0], STOPS[2]]) {
    await searchPlace(phone, 'Add a stop', address)
    await phone.button(starting(address)).click()
  }
  await phone.button('Contact and note for stop 2').click()
  await phone.field('Who meets the driver').fill('The caretaker')
  await phone.field('Their phone').fill('+7 (701) 555-01-23')
  await phone.field('Note').fill('Collect the piano')
  await phone.button('Move stop 2 up').click()

  await phone.field('Cargo or job').fill('Everything from a two-room flat')
  await phone.button('Size, loaders, floors').click()
  await phone.radio(/^Large flat/).click()
  await phone.button('Loaders: more').click()
  await phone.button('Loaders: more').click()
  await phone.field('Pickup floor').fill('4')
  await answer(phone, 'Lift at the pickup', 'No')
}

test('a house move with two loaders and three stops', async ({ market, phoneOf }) => {
  test.slow()
  const client = await market.client()
  const mover = await market.provider({ vehicleKind: 'van', name: 'Big Van', limits: { volumeM3: 20, loaders: 2 } })
  await market.provider({ vehicleKind: 'van', limits: { loaders: 0 } })
  const phone = await phoneOf(client)
  const driver = await phoneOf(mover)

  await test.step('the client says everything once, and only a van with loaders hears of it', async () => {
    await describeMove(phone)
    await phone.button('Post order').click()
    await expect(phone.text('Waiting for providers')).toBeVisible()
    expect(await ordersOf(client)).toMatchObject([
      {
        alertedCount: 1,
        details: { volumeM3: 18, loaders: 2, pickupFloor: 4, pickupLift: false },
        stops: STOPS.map((address) => ({ address: expect.stringMatching(starting(address)) })),
      },
    ])
  })

  await test.step('the provider prices the whole job, without the notes and contacts', async () => {
    await driver.button(/12 Industrial Street.*3 stops.*2 loaders/).click()
    await expect(driver.page.getByLabel(starting(`Stop 3: ${STOPS[2]}`))).toBeVisible()
    await expect(driver.text(/Collect the piano|The caretaker/)).toHaveCount(0)
    await driver.button('Offer your price').click()
    const form = driver.page.getByRole('dialog')
    await driver.field(/^Your price/).fill('45 000')
    await form.getByRole('button', { name: /^What the price includes/ }).click()
    await form.getByRole('checkbox', { name: 'Loaders' }).click()
    await driver.button('Send offer').click()
    await expect(phone.page.getByRole('group', { name: 'Offer from Big Van' })).toContainText(/loaders/i)
    await acceptOfferFrom(phone, 'Big Van')
  })

  await test.step('the stops are ticked off in order, and the client follows', async () => {
    for (const step of ['Set off', 'Start loading', 'Start delivery']) await driver.button(step).click()
    await expect(driver.page.getByRole('group', { name: 'At this stop' })).toContainText('Collect the piano')
    await expect(driver.button(/^Call The caretaker/)).toBeVisible()
    await expect(driver.button('Complete job')).toHaveCount(0)
    await driver.button('Stop 1 done').click()
    await expect(phone.text('Stops done: 1 of 3')).toBeVisible()
    for (const step of ['Stop 2 done', 'Stop 3 done', 'Complete job', 'Yes, it is done'])
      await driver.button(step).click()
    await expect(driver.text('Collect from the client').locator('..')).toContainText('₸45,000')
  })

  await test.step('the client pays what was agreed, and says so', async () => {
    await choice(phone, '5 stars').click()
    await expect(phone.text('₸45,000').first()).toBeVisible()
    await answer(phone, 'Did you pay what was agreed?', 'Yes')
    await phone.button('Send review').click()
    const doneStop = { doneAt: expect.any(String) }
    await expect
      .poll(() => ordersOf(client))
      .toMatchObject([
        {
          agreedTotal: 45_000,
          includes: ['loaders'],
          stops: [{ ...doneStop, contactPhone: '+77015550123' }, doneStop, doneStop],
          review: { stars: 5, paidAsAgreed: true },
        },
      ])
  })
})
