import { type OrderBrief, type Page, type PageQuery, toIso } from '@cargo/domain'
import type { Database } from '../../infra/database/tables'
import { idCursor, toPage } from '../../infra/paging'
import { found } from '../../infra/refusal'
import { billOfJob } from '../../records/orders/bill'
import { loadOrders } from '../../records/orders/orderRecord'
import type { Context } from '../../services/context'

const orderIds = (db: Database) => db.selectFrom('orders').select('id')

type IdQuery = ReturnType<typeof orderIds>

/** A brief has no address or description. Those are on the order's own page, and opening that is logged. */
export async function loadOrderBriefs(
  { db, clock }: Context,
  narrow: (all: IdQuery) => IdQuery,
): Promise<OrderBrief[]> {
  const orders = await loadOrders(db, await narrow(orderIds(db)).execute())
  return orders.map((order) => ({
    id: order.id,
    clientId: order.clientId,
    vehicleKind: order.vehicleKind,
    status: order.status,
    hasDropoff: order.dropoffAddress !== null,
    createdAt: toIso(order.createdAt),
    agreedTotal: order.agreedTotal,
    bill: order.agreedPrice === null ? null : billOfJob(order, clock.now()),
    currency: order.currency,
  }))
}

export async function listPersonOrders(context: Context, userId: string, query: PageQuery): Promise<Page<OrderBrief>> {
  const { cursor, limit } = query
  found(await context.db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst())
  const sides = (['clientId', 'providerId'] as const).map((side) =>
    loadOrderBriefs(context, (all) =>
      (cursor ? all.where('id', '<', cursor) : all)
        .where(side, '=', userId)
        .orderBy('id', 'desc')
        .limit(limit + 1),
    ),
  )
  const orders = (await Promise.all(sides)).flat().sort((a, b) => (a.id < b.id ? 1 : -1))
  return toPage(orders, limit, idCursor)
}
