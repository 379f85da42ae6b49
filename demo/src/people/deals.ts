import { jobSteps, type Order, type OrderFormInput } from '@cargo/domain'
import { termsFor } from '../town/prices'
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

/** Every step of a job, with no waiting. */
export async function finish(provider: Person, order: Order): Promise<void> {
  for (const status of jobSteps(order).slice(1))
    await provider.api.setStatus({ params: { id: order.id }, body: { status } })
}
