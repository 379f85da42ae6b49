import { MINUTE, type OfferVehicle, type Order, toIso, type Upload } from '@cargo/domain'
import { HERE, ORDER } from '../cast'
import { pageOf, type Round } from './round'

const YARD = { address: '3 Depot Road', lat: HERE.lat + 0.02, lng: HERE.lng }
const lastPart = (path: string | null | undefined): string => path?.split('/').at(-1) ?? ''

async function bargain({ client, provider, photo, size }: Round): Promise<Order> {
  const { url } = await client.call<Upload>('POST /files', { body: photo })
  const params = await client.call<Order>('POST /orders', {
    body: { ...ORDER, pricingMode: 'shift', shiftCount: 2, dropoff: YARD, stops: [YARD], photoUrls: [url] },
  })
  await provider.call('GET /orders/:id', { params })
  await provider.download('GET /files/:id', { params: { id: lastPart(url) } })
  await client.call('PATCH /orders/:id', { params, body: { clientPrice: 21_000 } })
  const question = await provider.call('POST /orders/:id/questions', { params, body: { text: 'Is there a gate?' } })
  await client.call('PUT /questions/:id/answer', { params: question, body: { text: 'Yes, four metres wide' } })
  await provider.list('GET /orders/:id/questions', 1, { params })

  const bid = (price: number) => provider.call('POST /orders/:id/offers', { params, body: { price } })
  await provider.call('POST /offers/:id/withdraw', { params: await bid(26_000) })
  const offer = await bid(25_000)
  const { photoUrls } = await client.call<OfferVehicle>('GET /offers/:id/vehicle', { params: offer })
  await client.download('GET /offers/:id/photos/:photoId', { params: { ...offer, photoId: lastPart(photoUrls[0]) } })
  await client.list('GET /offers/:id/reviews', pageOf(size.ownJobs), { params: offer })
  await client.call('POST /offers/:id/counter', { params: offer, body: { price: 23_000 } })
  await provider.call('POST /offers/:id/counter/decline', { params: offer })
  await client.call('POST /offers/:id/accept', { params: offer })
  return params
}

async function amend({ client, provider }: Round, params: Order): Promise<void> {
  const propose = () =>
    provider.call('POST /orders/:id/amendments', { params, body: { price: 27_000, reason: 'A heavier load' } })
  await provider.call('POST /amendments/:id/withdraw', { params: await propose() })
  await client.call('POST /amendments/:id/refuse', { params: await propose() })
  await client.call('POST /amendments/:id/accept', { params: await propose() })
  await client.list('GET /orders/:id/amendments', 3, { params })
}

async function follow({ visitor, client, provider }: Round, params: Order): Promise<void> {
  const sentAt = toIso(Date.now())
  await provider.call('POST /provider/location', { body: { pings: [{ ...HERE, at: sentAt }], sentAt } })
  await client.call('GET /orders/:id/location', { params })
  const { sharePath } = await client.call<Order>('POST /orders/:id/share', { params })
  await visitor.download('GET /share/:token', { params: { token: lastPart(sharePath) } })
  await client.call('DELETE /orders/:id/share', { params })
  await client.call('POST /orders/:id/messages', { params, body: { text: 'The gate is open' } })
  await provider.call('POST /orders/:id/messages/read', { params })
}

async function workShift({ client, provider }: Round, { id }: Order): Promise<void> {
  const params = { id, day: 1 }
  const body = { startedAt: toIso(Date.now()), breaks: [], endedAt: toIso(Date.now() + MINUTE) }
  await provider.call('PUT /orders/:id/shifts/:day', { params, body })
  await client.call('POST /orders/:id/shifts/:day/dispute', { params, body: { revision: 1, reason: 'Too long' } })
  await client.call('POST /orders/:id/shifts/:day/confirm', { params, body: { revision: 1 } })
  const mistake = { params: { id, day: 2 }, body: { startedAt: body.endedAt, breaks: [], endedAt: null } }
  await provider.call('PUT /orders/:id/shifts/:day', mistake)
  await provider.call('DELETE /orders/:id/shifts/:day', { params: mistake.params })
  await client.list('GET /orders/:id/shifts', 1, { params })
}

/** From posting to both ratings, between the two people with the long history. */
export async function doWholeJob(round: Round): Promise<void> {
  const { client, provider } = round
  const params = await bargain(round)
  const moveTo = (status: string, code?: string | null) =>
    provider.call('POST /orders/:id/status', { params, body: { status, code }, about: status })
  await amend(round, params)
  const { handoverCode } = await client.call<Order>('PUT /orders/:id/proof/code', { params, body: { wantsCode: true } })
  await moveTo('enRoute')
  await follow(round, params)
  await provider.call('POST /orders/:id/proof', { params, body: { type: 'arrived' } })
  await client.list('GET /orders/:id/proof', 1, { params })
  await moveTo('loading')
  await provider.call('POST /orders/:id/help', { params, body: { reason: 'Nobody is here' } })
  await workShift(round, params)
  await provider.call('PUT /orders/:id/location', { params, body: { shared: true } })
  await moveTo('inTransit')
  await provider.call('POST /orders/:id/stops/:number/done', { params: { ...params, number: 1 } })
  await moveTo('completed', handoverCode)
  await client.list('GET /orders', 1, { query: { state: 'unseen' }, about: 'unseen' })
  await client.call('POST /orders/:id/seen', { params })
  await client.call('PUT /orders/:id/review', { params, body: { stars: 5, paidAsAgreed: true } })
  await provider.call('PUT /orders/:id/client-rating', { params, body: { stars: 5 } })
  await client.call('POST /orders/:id/cancel', { params: await client.call('POST /orders', { body: ORDER }) })
}
