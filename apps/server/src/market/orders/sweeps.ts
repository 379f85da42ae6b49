import { setImmediate as nextTurn } from 'node:timers/promises'
import { CLOSED_WINDOW, isOffShift, UNDER_WAY_STATUSES } from '@cargo/domain'
import { sql } from 'kysely'
import { DateTime } from 'luxon'
import { literals } from '../../infra/database/literals'
import { FALSE } from '../../records/codec'
import { bothSides, otherSide } from '../../records/orders/access'
import { lockOrder, type OrderRow } from '../../records/orders/orders'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { notify } from '../../services/notifications/notify'
import { endOrder } from './ending'
import { saveWindow } from './positionSharing'
import { markDelayed } from './progress'

/** Each order gets its own transaction, and `handle` checks it again under the lock. */
export async function forEachOrder(
  context: Context,
  due: { execute(): Promise<{ id: string }[]> },
  handle: (tx: Transaction, order: OrderRow) => Promise<void>,
): Promise<void> {
  for (const { id } of await due.execute()) {
    await transact(context, async (tx) => {
      const order = await lockOrder(tx, id)
      if (order) await handle(tx, order)
    })
    // SQLite never yields by itself, so a backlog would hold up every request.
    await nextTurn()
  }
}

export function expireOrders(context: Context): Promise<void> {
  const due = context.db
    .selectFrom('orders')
    .select('id')
    .where('status', '=', sql.lit('open'))
    .where('expiresAt', '<=', context.clock.now())
  return forEachOrder(context, due, async (tx, order) => {
    if (order.status !== 'open' || order.expiresAt > tx.now) return
    await endOrder(tx, order, { status: 'expired' }, null)
    await notify(tx, otherSide(order, 'provider'), {
      type: 'expired',
      orderId: order.id,
      vehicleKind: order.vehicleKind,
    })
  })
}

export function remindOfBookings(context: Context): Promise<void> {
  const due = context.db.selectFrom('orders').select('id').where('remindAt', '<=', context.clock.now())
  return forEachOrder(context, due, async (tx, order) => {
    if (order.remindAt === null) return
    await tx.db.updateTable('orders').set({ remindAt: null }).where('id', '=', order.id).execute()
    if (order.scheduledAt < tx.now) return
    const start = DateTime.fromMillis(order.scheduledAt, { zone: order.timeZone })
    await notify(tx, bothSides(order), {
      type: 'reminder',
      orderId: order.id,
      vehicleKind: order.vehicleKind,
      values: (locale) => ({ time: start.toLocaleString(DateTime.TIME_SIMPLE, { locale }) }),
    })
  })
}

/** The position is hidden on time without this. It tells both sides' apps, and lets the phone stop reporting. */
export function closeLapsedWindows(context: Context): Promise<void> {
  const due = context.db.selectFrom('orders').select('id').where('sharedUntil', '<=', context.clock.now())
  return forEachOrder(context, due, async (tx, order) => {
    if (isOffShift(order, tx.now)) await saveWindow(tx, order, CLOSED_WINDOW)
  })
}

/** Finds jobs that should have started while their provider is still on another. */
export function warnOfOverruns(context: Context): Promise<void> {
  const due = context.db
    .selectFrom('orders as next')
    .innerJoin('orders as current', 'current.providerId', 'next.providerId')
    .select('next.id')
    .where('next.status', '=', sql.lit('assigned'))
    .where('next.delayed', '=', FALSE)
    .where('next.scheduledAt', '<=', context.clock.now())
    .where('current.status', 'in', literals(UNDER_WAY_STATUSES))
  return forEachOrder(context, due, async (tx, order) => {
    if (order.status === 'assigned') await markDelayed(tx, order)
  })
}
