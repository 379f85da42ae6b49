import { HELD_STATUSES, isHeld, type JobsQuery, type Order, type Page } from '@cargo/domain'
import type { Caller, Context } from '../context'
import { idCursor, toPage } from '../infra/paging'
import { found, Refusal } from '../infra/refusal'
import { transact } from '../infra/transaction'
import { bothSides, sideOf } from '../orders/access'
import { cancelAsModerator, endOrder } from '../orders/ending'
import { loadOrder, loadOrders, lockOrder } from '../orders/orderRecord'
import { orderView } from '../orders/orderView'
import { notifyStatus } from '../orders/progress'

export async function listJobs({ db, clock }: Context, caller: Caller, query: JobsQuery): Promise<Page<Order>> {
  const jobs = await loadOrders(db, (all) => {
    let held = all
      .where('orders.status', 'in', HELD_STATUSES)
      .where('orders.clientId', '!=', caller.id)
      .where('orders.providerId', '!=', caller.id)
    if (query.only === 'help') held = held.where('helpRequestedAt', 'is not', null)
    if (query.cursor) held = held.where('orders.id', '>', query.cursor)
    return held.orderBy('orders.id').limit(query.limit + 1)
  })
  return toPage(jobs, query.limit, idCursor, (job) => orderView(job, 'moderator', clock.now()))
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
    if (ending.status === 'cancelled')
      return orderView(await cancelAsModerator(tx, caller, job, ending.reason), 'moderator', tx.now)
    const ended = await endOrder(tx, job, ending)
    await notifyStatus(tx, ended, bothSides(job))
    return orderView(ended, 'moderator', tx.now)
  })
}
