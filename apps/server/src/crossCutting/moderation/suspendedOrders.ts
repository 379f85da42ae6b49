import { canCancel, isHeld } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { found } from '../../infra/refusal'
import { cancelAsModerator } from '../../market/orders/ending'
import { callModerators } from '../../market/orders/help'
import { recordJobAction } from '../../records/audit'
import { bothSides } from '../../records/orders/access'
import { loadOrder, type OrderRecord, saveOrder } from '../../records/orders/orderRecord'
import { activeOrderIds, lockOrder, type OrderRow } from '../../records/orders/orders'
import type { Transaction } from '../../records/transaction'
import { notify } from '../../services/notifications/notify'

async function interruptJob(tx: Transaction, moderator: Caller, job: OrderRow, userId: string): Promise<void> {
  await recordJobAction(tx, moderator, 'interruptedJob', { job, userId })
  await saveOrder(tx, job, { helpRequestedAt: job.helpRequestedAt ?? tx.now })
  const others = bothSides(job).filter((side) => side.userId !== userId)
  await notify(tx, others, { type: 'interrupted', orderId: job.id, vehicleKind: job.vehicleKind })
  await callModerators(tx, job, 'help', moderator)
}

/** Cancels what can be cancelled. A job with a load on board goes to the moderators' calls for help instead. */
export async function stopOrders(tx: Transaction, moderator: Caller, userId: string): Promise<void> {
  for (const id of await activeOrderIds(tx.db, userId)) {
    const job = found(await lockOrder(tx, id))
    if (canCancel(job.status)) {
      await recordJobAction(tx, moderator, 'cancelledJob', { job, userId })
      await cancelAsModerator(tx, moderator, job, null)
    } else if (isHeld(job.status)) await interruptJob(tx, moderator, job, userId)
  }
}

const needsModerator = (job: OrderRecord): boolean =>
  (['client', 'provider'] as const).some((side) => job[side]?.suspended || job[`${side}HelpAt`] !== null)

/** Gives a restored person their jobs back. One that only the suspension held up leaves the calls for help. */
export async function resumeJobs(tx: Transaction, userId: string): Promise<void> {
  for (const id of await activeOrderIds(tx.db, userId)) {
    await lockOrder(tx, id)
    const job = found(await loadOrder(tx.db, id))
    await saveOrder(tx, job, needsModerator(job) ? {} : { helpRequestedAt: null })
  }
}
