import { tokenOf } from '../fill/people'
import { CROWDED_PER_ROUND } from '../fill/sizes'
import { many, type Round } from './round'

/** Each of these writes closes every offer on its order, and tells every bidder. */
export async function endCrowdedOrders({ visitor, size, number }: Round): Promise<void> {
  const about = many(size.offers, 'offers')
  async function crowded(turn: number) {
    const owner = visitor.as(tokenOf('client', number * CROWDED_PER_ROUND + turn))
    const query = { role: 'client', state: 'active' }
    const [params] = await owner.untimed().list('GET /orders', 1, { query })
    return { owner, params }
  }
  const accepted = await crowded(0)
  const [offer] = await accepted.owner.list('GET /orders/:id/offers', 1, { params: accepted.params })
  await accepted.owner.call('POST /offers/:id/accept', { params: offer, about })
  const cancelled = await crowded(1)
  await cancelled.owner.call('POST /orders/:id/cancel', { params: cancelled.params, about })
  const edited = await crowded(2)
  await edited.owner.call('PATCH /orders/:id', { params: edited.params, body: { weightKg: 900 }, about })
}
