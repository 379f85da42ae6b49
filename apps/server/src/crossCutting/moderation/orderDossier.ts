import { type HistoryStep, type OrderDossier, toIso } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import type { Database } from '../../infra/database/tables'
import { found, Refusal } from '../../infra/refusal'
import { sideOf } from '../../records/orders/access'
import { loadOrder } from '../../records/orders/orderRecord'
import type { OrderRow } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import type { Context } from '../../services/context'
import { accountView } from './accountView'

const FIRST_OFFERS = 50

async function historyOf(db: Database, order: OrderRow): Promise<HistoryStep[]> {
  const offers = await db
    .selectFrom('offers')
    .innerJoin('users', 'users.id', 'offers.providerId')
    .select(['providerId', 'name', 'phone', 'total', 'offers.createdAt'])
    .where('orderId', '=', order.id)
    .orderBy('offers.id')
    .limit(FIRST_OFFERS)
    .execute()
  const event = (type: HistoryStep['type'], at: number | null, offer: HistoryStep['offer'] = null): HistoryStep[] =>
    at === null ? [] : [{ type, at: toIso(at), offer }]
  const ending = order.status === 'completed' || order.status === 'expired' ? order.status : 'cancelled'
  return [
    event('posted', order.createdAt),
    event('edited', order.editedAt),
    ...offers.map(({ providerId, name, phone, total, createdAt }) =>
      event('offered', createdAt, { provider: accountView(providerId, name, phone), total }),
    ),
    event('accepted', order.acceptedAt),
    event('arrived', order.arrivedAt),
    event('help', order.helpRequestedAt),
    event(ending, order.endedAt),
  ]
    .flat()
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
}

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
