import { canCancel, isUnderWay, type Order, weekStartOf } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { announceAvailability } from '../../records/availability'
import { announceChange } from '../../records/events'
import { bothSides, lockOwnOrder, otherSide } from '../../records/orders/access'
import { closeOrderOffers } from '../../records/orders/offerClosing'
import { announceOrder, loadOrder, type OrderRecord, saveOrder } from '../../records/orders/orderRecord'
import { heldJobs, type OrderRow } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import { moderatorIds } from '../../records/people/moderators'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { asProviders, notify } from '../../services/notifications/notify'
import { priceAreaOf } from '../priceGuide/priceArea'
import { removeFromFeeds } from './alerts'
import { closeOutstanding } from './settling'

export type Ending = { status: 'completed' | 'expired' } | { status: 'cancelled'; cancelReason: string | null }

/** A provider who is free again no longer delays their next jobs. */
async function releaseProvider(tx: Transaction, order: OrderRow, providerId: string): Promise<void> {
  await announceAvailability(tx, providerId)
  const waiting = isUnderWay(order.status) ? await heldJobs(tx.db, [providerId]) : []
  for (const { id, delayed } of waiting) if (delayed) await announceOrder(tx, id)
}

/** The one way that a locked order ends. Its bidders are told here; telling its two sides is for the caller. */
export async function endOrder(
  tx: Transaction,
  order: OrderRow,
  ending: Ending,
  endedBy: string | null,
): Promise<OrderRecord> {
  if (order.status === 'open') {
    const bidders = await closeOrderOffers(tx, order.id, 'declined')
    const type = ending.status === 'expired' ? 'expired' : 'cancelled'
    await notify(tx, asProviders(bidders), { type, orderId: order.id, vehicleKind: order.vehicleKind })
    await removeFromFeeds(tx, order)
  }
  await closeOutstanding(tx, order, ending.status, endedBy)
  const filing = ending.status === 'completed' && {
    weekStart: weekStartOf(tx.now, order.timeZone),
    priceArea: priceAreaOf(order),
  }
  const ended = await saveOrder(tx, order, {
    ...ending,
    ...filing,
    completedBy: ending.status === 'completed' ? endedBy : null,
    cancelledBy: ending.status === 'cancelled' ? endedBy : null,
    endedAt: tx.now,
    remindAt: null,
    delayed: false,
    shareToken: null,
    sharedUntil: null,
    clientUnseen: endedBy !== order.clientId,
    providerUnseen: order.providerId !== null && endedBy !== order.providerId,
  })
  if (order.providerId) await releaseProvider(tx, order, order.providerId)
  if (order.helpRequestedAt !== null || order.overdueAlertedAt !== null)
    announceChange(tx, await moderatorIds(tx), order.id)
  return ended
}

export async function cancelAsModerator(
  tx: Transaction,
  moderator: Caller,
  order: OrderRow,
  cancelReason: string | null,
): Promise<OrderRecord> {
  const cancelled = await endOrder(tx, order, { status: 'cancelled', cancelReason }, moderator.id)
  await notify(tx, bothSides(order), { type: 'cancelled', orderId: order.id, vehicleKind: order.vehicleKind })
  return cancelled
}

export function cancelOrder(context: Context, caller: Caller, id: string, reason: string | null): Promise<Order> {
  return transact(context, async (tx) => {
    const { order, side } = await lockOwnOrder(tx, caller, { id })
    if (order.status === 'cancelled') return orderView(found(await loadOrder(tx.db, id)), side, tx.now)
    if (!canCancel(order.status)) throw new Refusal('wrong_status')
    const cancelled = await endOrder(tx, order, { status: 'cancelled', cancelReason: reason }, caller.id)
    await notify(tx, otherSide(order, side), { type: 'cancelled', orderId: id, vehicleKind: order.vehicleKind })
    return orderView(cancelled, side, tx.now)
  })
}

/** The order keeps its version, since nothing changes for the other side. */
export function markOrderSeen(context: Context, caller: Caller, id: string): Promise<Order> {
  return transact(context, async (tx) => {
    const { order, side } = await lockOwnOrder(tx, caller, { id })
    if (order[`${side}Unseen`]) {
      await tx.db.updateTable('orders').set(`${side}Unseen`, 0).where('id', '=', id).execute()
      announceChange(tx, [caller.id], id)
    }
    return orderView(found(await loadOrder(tx.db, id)), side, tx.now)
  })
}
