import { DAY, HOUR, MINUTE } from '@cargo/domain'
import { DROPOFF, north, TOWN } from '@cargo/server/testing'
import { expect, test } from './support'
import { choice } from './support/ordering'

const headline = (phone) => phone.page.getByRole('heading', { name: /min · / })
const kmLeft = async (phone) => {
  const [, amount, unit] = /· ([\d.]+)\s(k?m)/.exec(await headline(phone).textContent())!
  return Number(amount) / (unit === 'km' ? 1 : 1000)
}

async function jobOnTheWay(market, from = north(2.5)) {
  const provider = await market.provider({ at: from })
  const job = await market.job({ provider })
  await provider.advance(job.order, 'enRoute')
  return job
}

test('acceptance 7: the stepper follows the provider’s taps, and Review opens', async ({ market, phoneOf }) => {
  const { client, provider, order } = await market.job({ dropoff: DROPOFF })
  const watching = await phoneOf(client, { path: `orders/${order.id}` })
  const driving = await phoneOf(provider, { path: `orders/${order.id}` })
  const stepper = watching.page.getByRole('progressbar', { name: 'Progress' })
  await expect(stepper).toHaveAttribute('aria-valuetext', 'Assigned')
  await expect(watching.page.getByRole('img', { name: `Number plate ${provider.profile.plate}` })).toBeVisible()

  await driving.button('Set off').click()
  await expect(stepper).toHaveAttribute('aria-valuetext', 'On the way')
  await expect(watching.button('Cancel order')).toBeVisible()
  await driving.button('Start loading').click()
  await expect(stepper).toHaveAttribute('aria-valuetext', 'Loading')
  await expect(watching.button('Cancel order')).toBeHidden()
  await expect(watching.button('Ask for help')).toBeVisible()
  await driving.button('Start delivery').click()
  await expect(stepper).toHaveAttribute('aria-valuetext', 'In transit')
  await driving.button('Complete job').click()
  await driving.button('Yes, it is done').click()

  await expect(watching.text('How did it go?')).toBeVisible()
  await watching.button('Skip').click()
  await expect(watching.button('Send review')).toBeHidden()
  expect(await client.read(order)).toMatchObject({ status: 'completed', review: null })
})

test('acceptance 8: four stars add one to the provider’s count and move the average', async ({ market, phoneOf }) => {
  const earlier = await market.job()
  const { provider } = earlier
  await provider.advance(earlier.order, 'enRoute', 'loading', 'completed')
  await earlier.client.api.saveReview({ params: { id: earlier.order.id }, body: { stars: 5 } })
  const { client, order } = await market.job({ provider })
  await provider.advance(order, 'enRoute', 'loading', 'completed')
  const reviewed = await phoneOf(provider)
  const phone = await phoneOf(client, { path: `orders/${order.id}/review` })
  await expect(reviewed.text('1 review')).toBeVisible()

  await phone.button('Send review').click()
  await expect(phone.text('Choose from one to five stars')).toBeVisible()
  await choice(phone, '4 stars').click()
  await phone.field(/^Comment/).fill('Careful, and on time')
  await phone.button('Send review').click()
  await expect(reviewed.text('2 reviews')).toBeVisible()
  await expect(reviewed.text('4.5')).toBeVisible()
  expect(await provider.api.getProfile()).toMatchObject({ ratingCount: 2, ratingAvg: 4.5 })

  await phone.open(`orders/${order.id}/review`)
  await expect(phone.field(/^Comment/)).toHaveValue('Careful, and on time')
  await choice(phone, '2 stars').click()
  await phone.button('Save review').click()
  await expect.poll(() => provider.api.getProfile()).toMatchObject({ ratingCount: 2, ratingAvg: 3.5 })

  await market.pass(7 * DAY + MINUTE)
  await phone.open(`orders/${order.id}/review`)
  await expect(phone.text('A review can be changed for 7 days.')).toBeVisible()
  await expect(phone.button('Save review')).toBeHidden()
})

test('the way left counts down along one route, and leaving it costs one more', async ({ market, phoneOf }) => {
  const from = north(2.5)
  const { client, provider, order } = await jobOnTheWay(market, from)
  const query = { fromLat: from.lat, fromLng: from.lng, toLat: TOWN.lat, toLng: TOWN.lng, vehicleKind: 'crane' }
  const route = await client.api.getRoute({ query })
  const phone = await phoneOf(client, { path: `orders/${order.id}` })
  await expect(headline(phone)).toHaveText(`${route.etaMin} min · ${route.distanceKm} km`)
  let routesAsked = 0
  phone.page.on('request', (request) => {
    if (request.url().includes('/geo/eta')) routesAsked++
  })

  for (const share of [0.4, 0.7]) {
    const before = await kmLeft(phone)
    market.moveClock(2 * MINUTE)
    await provider.ping(route.line[Math.floor(route.line.length * share)])
    await expect.poll(() => kmLeft(phone)).toBeLessThan(before)
  }
  expect(routesAsked).toBe(0)

  market.moveClock(10 * MINUTE)
  await provider.ping(north(14))
  await expect(headline(phone)).toHaveText(/^about /, { timeout: 40_000 })
  expect(routesAsked).toBe(1)
})

test('a silent vehicle is "last seen", not live, and comes back by polling', async ({ market, phoneOf }) => {
  const { client, provider, order } = await jobOnTheWay(market)
  await market.pass(4 * MINUTE)
  const phone = await phoneOf(client, { path: `orders/${order.id}` })
  await expect(phone.page.getByRole('heading', { name: 'Last seen 4 min ago' })).toBeVisible()
  await expect(phone.page.getByRole('img', { name: 'Crane: last seen 4 min ago' })).toBeVisible()
  await expect(headline(phone)).toBeHidden()

  await phone.cutSockets()
  await provider.ping(north(1.5))
  await expect(phone.page.getByRole('img', { name: 'Crane: live position' })).toBeVisible({ timeout: 40_000 })
  await expect(headline(phone)).toBeVisible()
})

test('a phone whose clock is an hour ahead still shows a live vehicle', async ({ market, phoneOf }) => {
  const { client, order } = await jobOnTheWay(market)
  const phone = await phoneOf(client)
  await phone.page.clock.install({ time: Date.now() + HOUR })
  await phone.open(`orders/${order.id}`)
  await expect(phone.page.getByRole('img', { name: 'Crane: live position' })).toBeVisible()
})

test('a booking shows its time, and says when the provider is held up', async ({ market, phoneOf }) => {
  const { provider } = await jobOnTheWay(market)
  const { client, order } = await market.job({ provider, scheduledAt: market.in(4 * HOUR) })
  const phone = await phoneOf(client, { path: `orders/${order.id}` })
  await expect(phone.text(/^Booked\./)).toBeVisible()
  await expect(phone.page.getByRole('img', { name: /^Pickup: / })).toBeVisible()
  await expect(phone.page.getByRole('img', { name: /^Crane: / })).toBeHidden()

  await market.pass(4 * HOUR + MINUTE)
  await phone.page.reload()
  await expect(phone.text(/^Your provider is still finishing another job\. Call/)).toBeVisible()
})
