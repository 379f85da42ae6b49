/** @withServer */
import { screen } from '@testing-library/react-native'
import { openRoute } from '../src/navigation/open'
import { cache } from '../src/platform/cache/cache'
import { allowLocation, market, openApp, press, see } from './support/app'
import { signal } from './support/signal'

const storedText = () =>
  cache
    .keys()
    .map((key) => key + cache.get(key))
    .join('\n')

/** Gives a moderator something on each screen, and lists what those screens show of other people. */
async function fillDesk(moderator) {
  const applicant = await market.pendingProvider({ name: 'Waiting Driver' })
  const cheat = await market.client({ name: 'Suspended Cheat' })
  await moderator.api.suspendUser({ params: { userId: cheat.id }, body: {} })
  const { client, provider, order } = await market.job({
    client: await market.client({ name: 'Angry Client' }),
    provider: await market.provider({ name: 'Late Driver' }),
    description: 'Lift a stranger’s boiler',
  })
  await client.api.createReport({ body: { subject: 'user', subjectId: provider.id, reason: 'Never came' } })
  await provider.api.proposeAmendment({ params: order, body: { price: 77_000, reason: 'Rocky ground' } })
  const people = [applicant, cheat, client, provider].flatMap(({ id, name, phone }) => [id, name, phone])
  return { order, provider, secrets: [...people, order.id, order.description, 'Never came', 'Rocky ground'] }
}

test('a moderator who also drives keeps their own job on the device, and nothing of other people', async () => {
  const moderator = await market.moderator()
  const { order, provider: stranger, secrets } = await fillDesk(moderator)
  const own = await market.job({
    provider: await market.provider({ name: 'Driving Moderator', phone: host.SECOND_MODERATOR_PHONE }),
    description: 'Lift my own job',
  })
  await own.client.say(own.order, 'At the north gate')
  allowLocation()
  await openApp(own.provider)
  await openRoute('provider', 'Order', { orderId: own.order.id })
  await press(/^Chat/)
  await see('At the north gate')

  await openRoute('moderator', 'Tabs', { screen: 'Queue' })
  await see('Waiting Driver')
  await press(/^Reports/, 'tab')
  await see(/Never came/)
  await press('Suspended', 'radio')
  await see('Suspended Cheat')
  await press(/^Jobs/, 'tab')
  await see(/Late Driver/)
  await openRoute('moderator', 'Person', { userId: stranger.id })
  await see('Suspend')
  // An order opens in any role, so the role cannot decide what is kept.
  await openRoute('provider', 'Order', { orderId: order.id })
  await see(/Rocky ground/)
  expect(secrets.filter((secret) => storedText().includes(secret))).toEqual([])

  await screen.unmountAsync()
  signal.set(false)
  await openApp()
  await press(/12 Industrial Street/)
  await see('Lift my own job')
  await press(/^Chat/)
  await see('At the north gate')
})
