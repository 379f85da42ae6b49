import {
  billOf,
  formatMoney,
  isSheetOpen,
  type Page,
  type Shift,
  type ShiftTimes,
  shiftIssue,
  TIMES,
  toIso,
} from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { alreadyHolds } from '../../records/codec'
import { loadJob, lockOwnOrder, otherSide } from '../../records/orders/access'
import { loadOrder, saveOrder, touchOrder } from '../../records/orders/orderRecord'
import { type OrderRow, termsOf } from '../../records/orders/orders'
import { overtimeOf, type ShiftRow, shiftsOf, shiftView, upsertShift } from '../../records/orders/shifts'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { notify } from '../../services/notifications/notify'

interface Day {
  id: string
  day: number
}

export async function listShifts({ db, clock }: Context, caller: Caller, orderId: string): Promise<Page<Shift>> {
  const order = await loadJob({ db, clock }, caller, orderId)
  return { items: (await shiftsOf(db, [orderId])).map((shift) => shiftView(shift, order)) }
}

const unchanged = async ({ db }: Transaction, shift: ShiftRow): Promise<Shift> =>
  shiftView(shift, found(await loadOrder(db, shift.orderId)))

const columnsOf = ({ startedAt, breaks, endedAt }: ShiftTimes): Pick<ShiftRow, 'startedAt' | 'breaks' | 'endedAt'> => ({
  startedAt: Date.parse(startedAt),
  breaks: breaks.map(({ from, to }) => ({ from: toIso(Date.parse(from)), to: to && toIso(Date.parse(to)) })),
  endedAt: endedAt === null ? null : Date.parse(endedAt),
})

/** Shifts must follow one another, between the job's acceptance and its end. */
function checkTimes(
  order: OrderRow,
  sheet: ShiftRow[],
  { day, times, now }: { day: number; times: ShiftTimes; now: number },
): void {
  const [before, after] = [sheet[day - 2], sheet[day]]
  if ((day > 1 && !before?.endedAt) || (after && !times.endedAt)) throw new Refusal('wrong_status')
  const problem = shiftIssue(times, {
    earliest: before?.endedAt ?? found(order.acceptedAt) - TIMES.scheduleGrace,
    latest: after?.startedAt ?? (order.endedAt ?? now) + TIMES.scheduleGrace,
  })
  if (problem) throw new Refusal('invalid_input', { issues: [problem] })
}

export function saveShift(context: Context, caller: Caller, { id, day }: Day, times: ShiftTimes): Promise<Shift> {
  return transact(context, async (tx) => {
    const { order } = await lockOwnOrder(tx, caller, { id, only: 'provider' })
    if (day > (order.shiftCount ?? 0)) throw new Refusal('not_found')
    const sheet = await shiftsOf(tx.db, [id])
    const earlier = sheet[day - 1]
    const columns = columnsOf(times)
    // The same times after a dispute mean that the provider stands by them.
    if (earlier && alreadyHolds(earlier, columns) && earlier.status !== 'disputed') return unchanged(tx, earlier)
    if (!isSheetOpen(order, tx.now) || earlier?.status === 'confirmed') throw new Refusal('shift_closed')
    checkTimes(order, sheet, { day, times, now: tx.now })
    const status = times.endedAt ? 'submitted' : 'running'
    const shift: ShiftRow = {
      ...columns,
      orderId: id,
      day,
      status,
      revision: (earlier?.revision ?? 0) + 1,
      disputeReason: null,
    }
    await upsertShift(tx, shift)
    if (status === 'submitted' && earlier?.status !== 'submitted') {
      await notify(tx, otherSide(order, 'provider'), { type: 'shift', orderId: id, values: () => ({ day }) })
    }
    return shiftView(shift, await touchOrder(tx, order))
  })
}

/** With a reason, the client disputes the day. Without one they confirm it, and its overtime joins the total. */
export function answerShift(
  context: Context,
  caller: Caller,
  { id, day }: Day,
  { revision, reason }: { revision: number; reason?: string },
): Promise<Shift> {
  return transact(context, async (tx) => {
    const { order } = await lockOwnOrder(tx, caller, { id, only: 'client' })
    const earlier = found((await shiftsOf(tx.db, [id]))[day - 1])
    const status = reason === undefined ? 'confirmed' : 'disputed'
    if (earlier.revision !== revision) throw new Refusal('shift_changed')
    if (earlier.status === status) return unchanged(tx, earlier)
    if (earlier.status === 'running') throw new Refusal('wrong_status')
    if (!isSheetOpen(order, tx.now) || earlier.status === 'confirmed') throw new Refusal('shift_closed')
    const shift: ShiftRow = { ...earlier, status, disputeReason: reason ?? null }
    await upsertShift(tx, shift)
    const overtimeMinutes = order.overtimeMinutes + (status === 'confirmed' ? overtimeOf(shift) : 0)
    const { total } = billOf({ ...termsOf(order), overtimeMinutes })
    await notify(tx, otherSide(order, 'client'), {
      type: status === 'confirmed' ? 'shiftConfirmed' : 'shiftDisputed',
      orderId: id,
      values: (language) => ({ day, reason: reason ?? '', total: formatMoney(total, order.currency, language) }),
    })
    return shiftView(shift, await saveOrder(tx, order, { overtimeMinutes, agreedTotal: total }))
  })
}
