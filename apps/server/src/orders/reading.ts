import { ACTIVE_STATUSES, type HistoryQuery, type Order, type Page, type Ping } from '@cargo/domain'
import type { Caller, Context } from '../context'
import { idCursor, toPage } from '../infra/paging'
import { found } from '../infra/refusal'
import { recordView } from '../moderation/audit'
import { pingOf } from '../presence/presence'
import { loadViewer, mayTrack, type Side, sideOf, standingOf } from './access'
import { loadOrder, loadOrderRow, loadOrders, type OrderRecord } from './orderRecord'
import { orderView } from './orderView'

export async function getOrder({ db, clock }: Context, caller: Caller, id: string): Promise<Order> {
  const order = found(await loadOrder(db, id))
  const standing = sideOf(order, caller.id) ?? found(standingOf(order, await loadViewer(db, caller)))
  if (standing === 'moderator') await recordView({ db, clock }, caller, 'viewedOrder', { orderId: id })
  return orderView(order, standing, clock.now())
}

export async function listOrders({ db, clock }: Context, caller: Caller, query: HistoryQuery): Promise<Page<Order>> {
  const { role, state, cursor, limit } = query
  // A query for each side lets each walk its own index in order, however long the history.
  const asSide = (side: Side): Promise<OrderRecord[]> =>
    loadOrders(db, (all) => {
      // Found by status first: walking a long history in order would read all of it for a few rows.
      const active = db
        .selectFrom('orders')
        .select('id')
        .where(`${side}Id`, '=', caller.id)
        .where('status', 'in', ACTIVE_STATUSES)
      let mine =
        state === 'active' ? all.where('orders.id', 'in', active) : all.where(`orders.${side}Id`, '=', caller.id)
      if (state === 'past') mine = mine.where('orders.status', 'not in', ACTIVE_STATUSES)
      if (cursor) mine = mine.where('orders.id', '<', cursor)
      return mine.orderBy('orders.id', 'desc').limit(limit + 1)
    })
  const sides: Side[] = role ? [role] : ['client', 'provider']
  const orders = (await Promise.all(sides.map(asSide))).flat().sort((a, b) => (a.id < b.id ? 1 : -1))
  return toPage(orders, limit, idCursor, (order) => orderView(order, found(sideOf(order, caller.id)), clock.now()))
}

export async function getOrderLocation({ db, presence }: Context, caller: Caller, id: string): Promise<Ping | null> {
  const order = found(await loadOrderRow(db, id))
  found(sideOf(order, caller.id))
  const fix = order.providerId && mayTrack(order, caller.id) ? await presence.fixOf(order.providerId) : null
  return fix && pingOf(fix)
}
