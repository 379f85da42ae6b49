/** @withServer */
import { DAY, HOUR, toIso } from '@cargo/domain'
import { screen } from '@testing-library/react-native'
import { gps } from 'expo-location'
import { allowLocation, control, market, moveApp, openApp, press, see, until } from './support/app'

const isSeen = async (person, order) => !(await person.read(order)).unseen
const gone = (text) => until(() => screen.queryByText(text) === null)

test('an order that the provider cancelled waits on Map, and can be posted again', async () => {
  const { client, provider, order } = await market.job()
  await provider.cancel(order)
  allowLocation()
  await openApp(client)
  await see('Cancelled by the provider')
  expect(await isSeen(client, order)).toBe(false)
  await press('Post again')
  await control('Post order')
  await until(() => isSeen(client, order))
})

test('a job that the client cancelled waits on Work until it is hidden', async () => {
  const { client, provider, order } = await market.job()
  await client.cancel(order)
  allowLocation()
  await openApp(provider)
  await see('Cancelled by the client')
  await press('Hide')
  await gone('Cancelled by the client')
  expect(await isSeen(provider, order)).toBe(true)
})

test('an ending on the screen of a locked phone is seen only when the app returns', async () => {
  const { client, provider, order } = await market.job()
  allowLocation()
  await openApp(client)
  await press(/12 Industrial Street/)
  await control('Call')
  moveApp('background')
  await provider.cancel(order, 'A flat tyre')
  await see('A flat tyre')
  expect(await isSeen(client, order)).toBe(false)
  moveApp('active')
  await until(() => isSeen(client, order))
})

test('in the client role, an online provider is told so and led to the switch', async () => {
  const provider = await market.provider()
  await provider.api.updateMe({ body: { activeRole: 'client' } })
  allowLocation()
  await openApp(provider)
  await see('Your position is being sent.')
  await press(/You are still online/)
  await control('Online', 'switch')
})

test('the phone of an offline operator stops reporting between shifts', async () => {
  const { client, provider, order } = await market.job({ pricingMode: 'shift', shiftCount: 2 })
  await provider.advance(order, 'enRoute', 'loading')
  await provider.api.setOnline({ body: { online: false } })
  await client.api.shareOrder({ params: order })
  allowLocation()
  await openApp(provider)
  await press(/12 Industrial Street/)
  await see(/The client made a tracking link/)
  await until(() => gps.task)
  const body = { startedAt: market.in(0), breaks: [], endedAt: market.in(60_000) }
  await provider.api.saveShift({ params: { id: order.id, day: 1 }, body })
  await see('Your position is hidden')
  await until(() => !gps.task)
  await press('Share my position')
  await see('The client sees where you are')
  await until(() => gps.task)
})

test('a clash with a hire names the day that clashes', async () => {
  // 08:00 at the pickup.
  const start = Math.floor(market.now() / DAY) * DAY + 3 * DAY + 3 * HOUR
  const { client, provider } = await market.job({ scheduledAt: toIso(start), pricingMode: 'shift', shiftCount: 5 })
  const wanted = new Date(start + 2 * DAY)
  await client.order({ scheduledAt: wanted.toISOString() })
  allowLocation()
  await openApp(provider)
  await press(/Clashes with your job/)
  await see(new RegExp(`\\b${wanted.getUTCDate()}\\b.*: your vehicle is on hire`))
})

test('a trip that an earlier release let in between two shifts says what to do', async () => {
  const { provider, order: hire } = await market.job({ pricingMode: 'shift', shiftCount: 3 })
  const pickup = { ...hire.pickup, address: '7 Mill Lane' }
  const { order: trip } = await market.job({ provider, pickup, scheduledAt: market.in(5 * DAY) })
  const scheduledAt = market.now() + 12 * HOUR
  await market.db.updateTable('orders').set({ scheduledAt }).where('id', '=', trip.id).execute()
  await provider.advance(hire, 'enRoute')
  allowLocation()
  await openApp(provider)
  await press(/7 Mill Lane/)
  await see(/Propose a later time for this job, or cancel it/)
})
