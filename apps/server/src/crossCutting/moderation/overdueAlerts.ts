import { HELD_STATUSES, isHeld, overdueAt } from '@cargo/domain'
import { literals } from '../../infra/database/literals'
import { callModerators } from '../../market/orders/help'
import { forEachOrder } from '../../market/orders/sweeps'
import { overdueAtSql, timingOfRow } from '../../records/orders/orders'
import type { Context } from '../../services/context'

/** A backlog is spread over several sweeps, so that it does not hold up the others. */
const ALERTS_PER_SWEEP = 100

/** Tells the moderators once of each deadline that a job misses, unless it has called for them already. */
export function alertOfOverdueJobs(context: Context): Promise<void> {
  const due = context.db
    .selectFrom('orders')
    .select('id')
    .where('status', 'in', literals(HELD_STATUSES))
    .where('helpRequestedAt', 'is', null)
    .where(overdueAtSql, '<=', context.clock.now())
    .where((job) => job('overdueAlertedAt', 'is', null).or('overdueAlertedAt', '<', overdueAtSql))
    .limit(ALERTS_PER_SWEEP)
  return forEachOrder(context, due, async (tx, job) => {
    if (!isHeld(job.status) || overdueAt(timingOfRow(job)) > tx.now) return
    await tx.db.updateTable('orders').set({ overdueAlertedAt: tx.now }).where('id', '=', job.id).execute()
    await callModerators(tx, job, 'overdue')
  })
}
