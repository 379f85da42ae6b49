import { jobSteps, type Order, type OrderFormInput, type ReviewForm } from '@cargo/domain'
import { termsFor } from '../town/prices'
import { inventReview } from './phrases'
import type { Person } from './Switchboard'

export interface Deal {
  client: Person
  provider: Person
  form: OrderFormInput
}

/** The provider has to be online. `beforeOffer` can let time pass. */
export async function strike({ client, provider, form }: Deal, beforeOffer?: () => void): Promise<Order> {
  const order = await client.api.createOrder({ body: form })
  beforeOffer?.()
  const body = { isClientPrice: true, ...termsFor(order, 1) }
  const offer = await provider.api.makeOffer({ params: { id: order.id }, body })
  await client.api.acceptOffer({ params: { id: offer.id } })
  return order
}

/** A whole job, from posting to review, with no other waiting. */
export async function playJob(
  deal: Deal,
  review: ReviewForm = inventReview(),
  beforeOffer?: () => void,
): Promise<Order> {
  const order = await strike(deal, beforeOffer)
  const params = { id: order.id }
  for (const status of jobSteps(order).slice(1)) await deal.provider.api.setStatus({ params, body: { status } })
  await deal.client.api.saveReview({ params, body: review })
  return order
}
