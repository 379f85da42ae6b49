import { canAskForHelp, type Order } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { announceChange } from '../../records/events'
import { lockOwnOrder, sideOf } from '../../records/orders/access'
import { loadOrder, saveOrder } from '../../records/orders/orderRecord'
import type { OrderRow } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import { moderatorIds } from '../../records/people/moderators'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { asModerators, notify } from '../../services/notifications/notify'

/** Alerts the moderators who can settle a job: not its own sides, and not the one who caused the call. */
export async function callModerators(
  tx: Transaction,
  job: OrderRow,
  type: 'help' | 'overdue',
  cause?: Caller,
): Promise<void> {
  const moderators = (await moderatorIds(tx)).filter((id) => !sideOf(job, id) && id !== cause?.id)
  announceChange(tx, moderators, job.id)
  await notify(tx, asModerators(moderators), { type, orderId: job.id, vehicleKind: job.vehicleKind })
}

export function askForHelp(context: Context, caller: Caller, id: string, reason: string | null): Promise<Order> {
  return transact(context, async (tx) => {
    const { order, side } = await lockOwnOrder(tx, caller, { id })
    if (!canAskForHelp(order.status)) throw new Refusal('wrong_status')
    if (order[`${side}HelpReason`] !== null) return orderView(found(await loadOrder(tx.db, id)), side, tx.now)
    const saved = await saveOrder(tx, order, {
      helpRequestedAt: order.helpRequestedAt ?? tx.now,
      [`${side}HelpAt`]: tx.now,
      [`${side}HelpReason`]: reason ?? '',
    })
    await callModerators(tx, order, 'help')
    return orderView(saved, side, tx.now)
  })
}
