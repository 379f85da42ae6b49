import { CLOSED_WINDOW, isHireUnderWay, type Order, windowAfterStep, windowForShift } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { announceAvailability } from '../../records/availability'
import { lockOwnOrder } from '../../records/orders/access'
import { type OrderRecord, saveOrder } from '../../records/orders/orderRecord'
import { type OrderRow, withPlaces } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import { shiftsOf } from '../../records/orders/shifts'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'

/** `saveOrder` for changes that may open or close a hire's window, which presence has to hear of. */
export async function saveWindow(tx: Transaction, order: OrderRow, changes: Partial<OrderRow>): Promise<OrderRecord> {
  const saved = await saveOrder(tx, order, changes)
  if (saved.sharedUntil !== order.sharedUntil) await announceAvailability(tx, found(order.providerId))
  return saved
}

/** `saveOrder` for when the provider has changed the sheet. The position is then shared only if a shift is running. */
export async function followSheet(
  tx: Transaction,
  order: OrderRow,
  changes: Partial<OrderRow> = {},
): Promise<OrderRecord> {
  const sheet = isHireUnderWay(order) ? await shiftsOf(tx.db, [order.id]) : []
  const running = sheet.find(({ endedAt }) => endedAt === null)
  const window = running ? windowForShift(withPlaces(order), running.startedAt, tx.now) : CLOSED_WINDOW
  return saveWindow(tx, order, { ...changes, ...window })
}

export function shareLocation(context: Context, caller: Caller, id: string, isShared: boolean): Promise<Order> {
  return transact(context, async (tx) => {
    const { order } = await lockOwnOrder(tx, caller, { id, only: 'provider' })
    if (!isHireUnderWay(order)) throw new Refusal('wrong_status')
    const saved = isShared
      ? await saveWindow(tx, order, windowAfterStep(withPlaces(order), 'enRoute', tx.now))
      : await followSheet(tx, order)
    return orderView(saved, 'provider', tx.now)
  })
}
