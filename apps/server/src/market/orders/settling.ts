import { endShift, type OrderStatus } from '@cargo/domain'
import { found } from '../../infra/refusal'
import { bothSides, otherSide } from '../../records/orders/access'
import { lapseAmendments } from '../../records/orders/amendments'
import { loadOrder } from '../../records/orders/orderRecord'
import type { OrderRow } from '../../records/orders/orders'
import { columnsOf, sheetsOf, timesOf, upsertShift } from '../../records/orders/shifts'
import type { Transaction } from '../../records/transaction'
import { notify } from '../../services/notifications/notify'
import { billNotice } from './billNotice'

/** Gives the day that it ended, if one was running. */
async function endRunningShift(tx: Transaction, order: OrderRow): Promise<number | null> {
  const running = (await sheetsOf(tx.db, [order])).find(({ status }) => status === 'running')
  if (!running) return null
  const times = columnsOf(endShift(timesOf(running), tx.now))
  await upsertShift(tx, { ...running, ...times, status: 'submitted', revision: running.revision + 1 })
  return running.day
}

/** Closes what cannot outlast a locked order that is about to end: its running shift and its waiting change. */
export async function closeOutstanding(
  tx: Transaction,
  order: OrderRow,
  status: OrderStatus,
  endedBy: string | null,
): Promise<void> {
  const day = await endRunningShift(tx, order)
  const hasLapsed = await lapseAmendments(tx, order.id, 'all')
  // A cancelled job has no total to tell of.
  if (status !== 'completed' || !(day || hasLapsed)) return
  const job = found(await loadOrder(tx.db, order.id))
  const others = bothSides(job).filter(({ userId }) => userId !== endedBy)
  if (hasLapsed) await notify(tx, others, billNotice('amendmentLapsed', job, tx.now))
  if (day) await notify(tx, otherSide(job, 'provider'), billNotice('shift', job, tx.now, { day }))
}
