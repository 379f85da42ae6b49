import type { OrderDossier } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { sideOf } from '../../records/orders/access'
import { loadOrder } from '../../records/orders/orderRecord'
import { orderView } from '../../records/orders/orderView'
import type { Context } from '../../services/context'
import { accountView } from './accountView'
import { historyOf } from './orderHistory'

export async function getOrderDossier({ db, clock }: Context, caller: Caller, id: string): Promise<OrderDossier> {
  const order = found(await loadOrder(db, id))
  if (sideOf(order, caller.id)) throw new Refusal('own_account')
  const view = orderView(order, 'moderator', clock.now())
  const { providerId, provider } = order
  return {
    // The photos of an order that never became a job reach a moderator only through a report.
    order: providerId === null ? { ...view, photoUrls: [] } : view,
    client: accountView(order.clientId, order.client.name, order.client.phone),
    provider: providerId && provider ? accountView(providerId, provider.name, provider.phone) : null,
    history: await historyOf(db, order),
  }
}
