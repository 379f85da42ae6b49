import { type OrderBrief, type Page, type PageQuery, toIso } from '@cargo/domain'
import type { Database } from '../../infra/database/tables'
import { idCursor, toPage } from '../../infra/paging'
import { found } from '../../infra/refusal'
import type { Context } from '../../services/context'

const briefs = (db: Database) =>
  db
    .selectFrom('orders')
    .select(['id', 'clientId', 'vehicleKind', 'status', 'dropoffAddress', 'createdAt', 'agreedTotal', 'currency'])

type BriefQuery = ReturnType<typeof briefs>

/** A brief has no address or description. Those are on the order's own page, and opening that is logged. */
export async function loadOrderBriefs(db: Database, narrow: (all: BriefQuery) => BriefQuery): Promise<OrderBrief[]> {
  return (await narrow(briefs(db)).execute()).map(({ dropoffAddress, createdAt, ...order }) => ({
    ...order,
    hasDropoff: dropoffAddress !== null,
    createdAt: toIso(createdAt),
  }))
}

export async function listPersonOrders({ db }: Context, userId: string, query: PageQuery): Promise<Page<OrderBrief>> {
  const { cursor, limit } = query
  found(await db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst())
  const sides = (['clientId', 'providerId'] as const).map((side) =>
    loadOrderBriefs(db, (all) =>
      (cursor ? all.where('id', '<', cursor) : all)
        .where(side, '=', userId)
        .orderBy('id', 'desc')
        .limit(limit + 1),
    ),
  )
  const orders = (await Promise.all(sides)).flat().sort((a, b) => (a.id < b.id ? 1 : -1))
  return toPage(orders, limit, idCursor)
}
