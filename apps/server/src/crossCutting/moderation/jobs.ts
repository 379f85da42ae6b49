import { HELD_STATUSES, isHeld, type JobsQuery, type Order, overdueAt, type Page } from '@cargo/domain'
import { sql } from 'kysely'
import type { Caller } from '../../infra/caller'
import { literals } from '../../infra/database/literals'
import type { Database } from '../../infra/database/tables'
import { readTimeCursor, timeCursor, toPage } from '../../infra/paging'
import { found, Refusal } from '../../infra/refusal'
import { cancelAsModerator, endOrder } from '../../market/orders/ending'
import { notifyStatus } from '../../market/orders/progress'
import { recordJobAction } from '../../records/audit'
import { bothSides, sideOf } from '../../records/orders/access'
import { loadOrder, loadOrders } from '../../records/orders/orderRecord'
import { lockOrder, type OrderRow, overdueAtSql, timingOfRow } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'

/** Puts every call for help ahead of every other job. */
const NO_CALL = 10_000_000_000_000

/** Lower is more urgent. */
const urgencyOf = (job: OrderRow): number => job.helpRequestedAt ?? NO_CALL + overdueAt(timingOfRow(job))

const urgency = sql<number>`coalesce("helpRequestedAt", ${sql.lit(NO_CALL)} + ${overdueAtSql})`

const othersJobs = (db: Database, caller: Caller) =>
  db
    .selectFrom('orders')
    .select('id')
    .where('status', 'in', literals(HELD_STATUSES))
    .where('clientId', '!=', caller.id)
    .where('providerId', '!=', caller.id)

/** The jobs that have a call for help or are overdue. */
export const urgentJobIds = (db: Database, caller: Caller, now: number) =>
  othersJobs(db, caller).where(urgency, '<=', NO_CALL + now)

export async function listJobs({ db, clock }: Context, caller: Caller, query: JobsQuery): Promise<Page<Order>> {
  let listed = othersJobs(db, caller)
    .orderBy(urgency)
    .orderBy('id')
    .limit(query.limit + 1)
  if (query.only === 'help') listed = listed.where(urgency, '<', NO_CALL)
  if (query.cursor) {
    const [after, id] = readTimeCursor(query.cursor)
    listed = listed.where(urgency, '>=', after).where((job) => job(urgency, '>', after).or('id', '>', id))
  }
  const jobs = await loadOrders(db, await listed.execute())
  return toPage(
    jobs,
    query.limit,
    (job) => timeCursor(urgencyOf(job), job.id),
    (job) => orderView(job, 'moderator', clock.now()),
  )
}

type Settlement = { status: 'completed' } | { status: 'cancelled'; reason: string | null }

/** Ends a job that its two sides cannot end themselves. */
export function settleJob(context: Context, caller: Caller, id: string, ending: Settlement): Promise<Order> {
  return transact(context, async (tx) => {
    const job = found(await lockOrder(tx, id))
    if (sideOf(job, caller.id)) throw new Refusal('own_account')
    if (job.providerId === null) throw new Refusal('not_found')
    if (job.status === ending.status) return orderView(found(await loadOrder(tx.db, id)), 'moderator', tx.now)
    if (!isHeld(job.status)) throw new Refusal('wrong_status')
    await recordJobAction(tx, caller, `${ending.status}Job`, { job, userId: job.providerId })
    if (ending.status === 'cancelled')
      return orderView(await cancelAsModerator(tx, caller, job, ending.reason), 'moderator', tx.now)
    const ended = await endOrder(tx, job, ending, caller.id)
    await notifyStatus(tx, ended, bothSides(job))
    return orderView(ended, 'moderator', tx.now)
  })
}
