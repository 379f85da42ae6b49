/** @withServer */
import { DAY } from '@cargo/domain'
import { screen } from '@testing-library/react-native'
import { gps } from 'expo-location'
import { allowLocation, control, market, north, openApp, press, see, type, until } from './support/app'

const isShown = (text) => screen.queryAllByText(text).length > 0
const standingOn = async (order, client) => (await client.offers(order)).find(({ status }) => status === 'pending')

async function standingOffer(fields) {
  const [client, provider] = [await market.client(), await market.provider()]
  const order = await client.order({ clientPrice: 32_000, ...fields })
  const offer = await provider.api.makeOffer({ params: order, body: { price: 30_000, includes: ['rigger'] } })
  allowLocation()
  return { client, provider, order, offer }
}

test('a counter-offer below the client’s own price is shown, and can be taken on the standing terms', async () => {
  const { client, provider, order, offer } = await standingOffer()
  await client.api.counterOffer({ params: offer, body: { price: 27_000 } })
  await openApp(provider)
  await see('Waiting for your answer')
  await press(/Counter-offer: .27,000/)
  await control('Withdraw offer')
  await press(/^Take .27,000/)
  await until(async () => (await standingOn(order, client)).price === 27_000)
  expect(await standingOn(order, client)).toMatchObject({ isCounterPrice: true, includes: ['rigger'] })
})

test('offline, Work lists a standing offer with its terms, and its counter-offer does not stop a withdrawal', async () => {
  const { client, provider, order, offer } = await standingOffer({ scheduledAt: market.in(DAY) })
  await provider.api.setOnline({ body: { online: false } })
  await openApp(provider)
  await see('Your offers')
  await client.api.counterOffer({ params: offer, body: { price: 27_000 } })
  await see('Includes: rigger')
  await press(/Counter-offer: .27,000/)
  await control('Keep my price')
  await press('Withdraw offer')
  await until(async () => !(await standingOn(order, client)))
})

test('the pencil keeps a standing price, and typed terms outlive the app without being sent unseen', async () => {
  const { client, provider, order } = await standingOffer()
  await openApp(provider)
  await press(/Your offer: .30,000/)
  await control('Withdraw offer')
  await press(/^What the price includes/)
  await type(/^Hourly rate/, '9 000')
  expect(screen.getByLabelText(/^Your price/).props.value).toBe('30000')
  await press('Close')

  await screen.unmountAsync()
  await openApp()
  await press(/Your offer: .30,000/)
  await control(/No charge for overtime.*You have unsent changes/)
  await press(/^Accept .32,000/)
  await control('Discard')
  expect(await standingOn(order, client)).toMatchObject({ price: 30_000, hourlyRate: null })
  await press('Send offer')
  await control(/^What the price includes.*9,000 an hour$/)
  expect(await standingOn(order, client)).toMatchObject({ price: 32_000, hourlyRate: 9000, includes: ['rigger'] })
})

test('with no fix Work warns and gives no distance; with one, distances follow the phone', async () => {
  const provider = await market.provider({ vehicleKind: 'loader', silent: true })
  await (await market.client()).order({ vehicleKind: 'loader' })
  allowLocation(null)
  await openApp(provider)
  await see('Your position was not found')
  await see(/12 Industrial Street/)
  expect(isShown(/away/)).toBe(false)

  await gps.report(north(17))
  await see('17 km away')
  expect(isShown('Your position was not found')).toBe(false)
  await gps.report(north(4))
  await see('4 km away')
})

test('the client corrects an answer, and is asked for it again after an edit', async () => {
  const { client, provider, order } = await standingOffer()
  const question = await provider.api.askQuestion({ params: order, body: { text: 'Is there a lift?' } })
  await client.api.answerQuestion({ params: question, body: { text: 'Yes' } })
  const answer = async () => (await provider.api.listQuestions({ params: order })).items[0].answer
  await openApp(client)
  await press(/12 Industrial Street/)
  await press('Correct the answer: Is there a lift?')
  await see('A new answer withdraws the offers made so far.')
  await type('Your answer', 'Only a small one')
  await press('Send answer')
  await until(async () => (await answer()) === 'Only a small one' && !isShown('Send answer'))

  await client.api.editOrder({ params: order, body: { description: 'Now to the fifth floor' } })
  await press('Answer: Is there a lift?')
  await see('You changed the order. Is your answer still right?')
  await press('Send answer')
  await until(async () => (await answer()) === 'Only a small one')
})

test('a spent hand-over code shows on the client’s row as their turn', async () => {
  const { client, provider, order } = await market.job({ wantsCode: true })
  await provider.advance(order, 'enRoute', 'loading')
  for (const code of ['1111', '2222', '3333', '4444', '5555', '6666'].filter((code) => code !== order.handoverCode))
    await provider.send('POST', `/orders/${order.id}/status`, { status: 'completed', code })
  await openApp(client)
  await see('Make a new code')
})

test('signing out warns of the offers that it would withdraw', async () => {
  await openApp((await standingOffer()).provider)
  await see(/Your offer: .30,000/)
  await press('Profile', 'tab')
  await press('Sign out')
  await see(/your offers on orders for now are withdrawn/)
})

test('going offline names each offer that it withdraws, however far down the feed its order is', async () => {
  const vehicleKind = 'tractor'
  const [client, provider] = [await market.client(), await market.provider({ vehicleKind })]
  await provider.offer(await client.order({ vehicleKind }), 41_000)
  await provider.offer(await client.order({ vehicleKind, scheduledAt: market.in(DAY) }), 42_000)
  while ((await provider.feed()).some(({ myOffer }) => myOffer)) {
    const other = await market.client()
    for (let count = 0; count < 18; count++) await other.order({ vehicleKind })
  }
  allowLocation()
  await openApp(provider)
  await press('Online', 'switch')
  await see(/^This withdraws your offer on an order for now\.\s+.41,000 · 12 Industrial Street[^·]*$/)
  await press('Go offline')
  await see(/Your offer: .42,000/)
  await until(() => !isShown(/41,000/))
})
