import { DAY, HOUR } from '@cargo/domain'
import { expect } from 'vitest'
import { offerStatus, test } from '../fixtures'
import { TOWN } from '../support'

const WITHDRAWN = 'Your offers for the same time were withdrawn: 7 Mill Lane'

const bodiesOn = async (socket) => (await socket.events('notification')).map(({ body }) => body)

async function bidElsewhere(market, provider, fields) {
  const order = await (await market.client()).order({ pickup: { address: '7 Mill Lane', ...TOWN }, ...fields })
  await provider.offer(order)
  return order
}

test('the alert of a won job names the offers that it withdrew', async ({ market }) => {
  const [client, provider] = [await market.client(), await market.provider()]
  const clashing = await bidElsewhere(market, provider)
  const later = await bidElsewhere(market, provider, { scheduledAt: market.in(DAY) })
  const offer = await provider.offer(await client.order())
  const socket = await provider.connect()
  await client.accept(offer)
  await client.accept(offer)
  expect(await bodiesOn(socket)).toEqual([`Crane for ₸20,000. ${WITHDRAWN}`])
  expect([await offerStatus(provider, clashing), await offerStatus(provider, later)]).toEqual(['withdrawn', 'pending'])
})

test('setting off tells of the offers for now that it withdrew', async ({ market }) => {
  const { provider, order } = await market.job({ scheduledAt: market.in(5 * HOUR) })
  await bidElsewhere(market, provider)
  const socket = await provider.connect()
  await provider.advance(order, 'enRoute', 'enRoute')
  expect(await bodiesOn(socket)).toEqual([WITHDRAWN])
})

test.for([
  ['client', 'provider', WITHDRAWN],
  ['provider', 'client', `The total is ₸20,000. ${WITHDRAWN}`],
])('a new time from the %s tells of the offers that it withdrew', async ([proposer, decider, body], { market }) => {
  const job = await market.job({ scheduledAt: market.in(DAY) })
  const scheduledAt = market.in(2 * DAY)
  await bidElsewhere(market, job.provider, { scheduledAt })
  const change = await job[proposer].api.proposeAmendment({ params: job.order, body: { scheduledAt, reason: 'Rain' } })
  const socket = await job.provider.connect()
  await job[decider].api.acceptAmendment({ params: change })
  expect(await bodiesOn(socket)).toEqual([body])
})
