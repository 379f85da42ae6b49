import { ACTIVE_STATUSES, type HistoryQuery, type Order, type Page, type Ping } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { literals } from '../../infra/database/literals'
import { idCursor, toPage } from '../../infra/paging'
import { found } from '../../infra/refusal'
import { mayTrack, requireStanding, type Side, sideOf } from '../../records/orders/access'
import { loadOrder, loadOrders } from '../../records/orders/orderRecord'
import { loadOrderRow } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import type { Context } from '../../services/context'
import { pingOf } from '../../services/presence/presence'

export async function getOrder({ db, clock }: Context, caller: Caller, id: string): Promise<Order> {
  const order = found(await loadOrder(db, id))
  return orderView(order, await requireStanding({ db, clock }, caller, order), clock.now())
}

export async function listOrders({ db, clock }: Context, caller: Caller, query: HistoryQuery): Promise<Page<Order>> {
  const { role, state, cursor, limit } = query
  // A query for each side lets each walk its own index in order, however long the history.
  function asSide(side: Side): Promise<{ id: string }[]> {
    const mine = db.selectFrom('orders').select('id').where(`${side}Id`, '=', caller.id)
    const active = mine.where('status', 'in', literals(ACTIVE_STATUSES))
    const fromCursor = (orders: typeof mine) => (cursor ? orders.where('id', '<', cursor) : orders)
    // Active orders are sorted below. With `order by`, the database might read a long history to find a few rows.
    if (state === 'active') return fromCursor(active).execute()
    const listed = state === 'past' ? mine.where('id', 'not in', active) : mine
    return fromCursor(listed)
      .orderBy('id', 'desc')
      .limit(limit + 1)
      .execute()
  }
  const newest: { id: string }[] = []
  for (const side of role ? [role] : (['client', 'provider'] as const)) newest.push(...(await asSide(side)))
  const page = toPage(
    newest.sort((a, b) => (a.id < b.id ? 1 : -1)),
    limit,
    idCursor,
  )
  const orders = await loadOrders(db, page.items)
  return { ...page, items: orders.map((order) => orderView(order, found(sideOf(order, caller.id)), clock.now())) }
}

export async function getOrderLocation({ db, presence }: Context, caller: Caller, id: string): Promise<Ping | null> {
  const order = found(await loadOrderRow(db, id))
  found(sideOf(order, caller.id))
  const fix = order.providerId && mayTrack(order, caller.id) ? await presence.fixOf(order.providerId) : null
  return fix && pingOf(fix)
}
