import {
  ACTIVE_STATUSES,
  type HistoryQuery,
  hasHoursWaiting,
  type Order,
  type Page,
  type Ping,
  TIMES,
} from '@cargo/domain'
import { sql } from 'kysely'
import type { Caller } from '../../infra/caller'
import { literals } from '../../infra/database/literals'
import type { Database } from '../../infra/database/tables'
import { readTimeCursor, timeCursor, toPage } from '../../infra/paging'
import { found } from '../../infra/refusal'
import { TRUE } from '../../records/codec'
import { requireStanding, type Side, sideOf } from '../../records/orders/access'
import { loadOrder, loadOrders } from '../../records/orders/orderRecord'
import { loadOrderRow } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import type { Context } from '../../services/context'
import { pingOf } from '../../services/presence/presence'
import { sharedFixOf } from '../../services/presence/sharedFix'

export async function getOrder({ db, clock }: Context, caller: Caller, id: string): Promise<Order> {
  const order = found(await loadOrder(db, id))
  return orderView(order, await requireStanding({ db, clock }, caller, order), clock.now())
}

/** An order's place in a list. */
interface Entry {
  id: string
  time: number
}

const latestFirst = (a: Entry, b: Entry): number => b.time - a.time || Number(a.id < b.id) - Number(a.id > b.id)

/** A query for each side lets each walk its own index, however long the history. */
async function entriesOf(
  db: Database,
  { userId, side, now }: { userId: string; side: Side; now: number },
  { state, limit, after }: Pick<HistoryQuery, 'state' | 'limit'> & { after: Entry | undefined },
): Promise<Entry[]> {
  const mine = db.selectFrom('orders').select('id').where(`${side}Id`, '=', userId)
  const active = mine.where('status', 'in', literals(ACTIVE_STATUSES))
  let dated = mine.select('scheduledAt as time')
  // The short lists come unsorted. With `order by`, the database might read a long history to find a few rows.
  if (state === 'active') return active.select('createdAt as time').execute()
  if (state === 'unseen') {
    const withOpenHours = dated
      .where('status', '=', sql.lit('completed'))
      .where('endedAt', '>=', now - TIMES.sheetAfterEnd)
      .where(sql<boolean>`exists (select 1 from "shifts" where "orderId" = "orders"."id" and "status" <> 'confirmed')`)
    return dated.where(`${side}Unseen`, '=', TRUE).union(withOpenHours).execute()
  }
  if (state === 'past') dated = dated.where('id', 'not in', active)
  if (after) dated = dated.where(sql<boolean>`("scheduledAt", "id") < (${after.time}, ${after.id})`)
  return dated
    .orderBy('scheduledAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute()
}

export async function listOrders({ db, clock }: Context, caller: Caller, query: HistoryQuery): Promise<Page<Order>> {
  const { role, state, cursor, limit } = query
  const now = clock.now()
  const place = cursor ? readTimeCursor(cursor) : undefined
  const after = place && { time: place[0], id: place[1] }
  const entries: Entry[] = []
  for (const side of role ? [role] : (['client', 'provider'] as const))
    entries.push(...(await entriesOf(db, { userId: caller.id, side, now }, { state, limit, after })))
  const remaining = entries.filter((entry) => !after || latestFirst(after, entry) < 0).sort(latestFirst)
  const page = toPage(remaining, limit, ({ time, id }) => timeCursor(time, id))
  const orders = await loadOrders(db, page.items)
  const items = orders.map((order) => orderView(order, found(sideOf(order, caller.id)), now))
  return { ...page, items: items.filter((order) => state !== 'unseen' || order.unseen || hasHoursWaiting(order)) }
}

export async function getOrderLocation(context: Context, caller: Caller, id: string): Promise<Ping | null> {
  const order = found(await loadOrderRow(context.db, id))
  found(sideOf(order, caller.id))
  const fix = await sharedFixOf(context, order)
  return fix && pingOf(fix)
}
