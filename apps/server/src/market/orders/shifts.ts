import { billOf, isSheetOpen, type Page, type Shift, type ShiftTimes, shiftIssue, TIMES } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { fieldRefusal, found, Refusal } from '../../infra/refusal'
import { alreadyHolds } from '../../records/codec'
import { loadJob, lockOwnOrder, otherSide } from '../../records/orders/access'
import { loadOrder, type OrderRecord, saveOrder } from '../../records/orders/orderRecord'
import { type OrderRow, termsOf } from '../../records/orders/orders'
import { columnsOf, overtimeOf, type ShiftRow, shiftsOf, shiftView, upsertShift } from '../../records/orders/shifts'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { notify } from '../../services/notifications/notify'
import { billNotice } from './billNotice'
import { followSheet } from './positionSharing'

interface Day {
  id: string
  day: number
}

const sheetView = (job: OrderRecord): Page<Shift> => ({ items: job.sheet.map((shift) => shiftView(shift, job)) })

export async function listShifts({ db, clock }: Context, caller: Caller, orderId: string): Promise<Page<Shift>> {
  return sheetView(await loadJob({ db, clock }, caller, orderId))
}

const unchanged = async ({ db }: Transaction, shift: ShiftRow): Promise<Shift> =>
  shiftView(shift, found(await loadOrder(db, shift.orderId)))

/** Shifts must follow one another, between the job's acceptance and its end. */
function checkTimes(
  order: OrderRow,
  sheet: ShiftRow[],
  { day, times, now }: { day: number; times: ShiftTimes; now: number },
): void {
  const [before, after] = [sheet[day - 2], sheet[day]]
  if ((day > 1 && !before?.endedAt) || (after && !times.endedAt)) throw new Refusal('wrong_status')
  if (order.endedAt !== null && !times.endedAt) throw fieldRefusal('endedAt', 'required')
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
      revision: (earlier?.revision ?? order.removedShiftRevision) + 1,
      disputeReason: null,
    }
    await upsertShift(tx, shift)
    const saved = await followSheet(tx, order)
    // A correction is news only if it changes the amount that the client was told of.
    const wasTold = earlier?.status === 'submitted' && overtimeOf(earlier) === overtimeOf(shift)
    if (status === 'submitted' && !wasTold)
      await notify(tx, otherSide(order, 'provider'), billNotice('shift', saved, tx.now, { day }))
    return shiftView(shift, saved)
  })
}

/** Days follow one another, so only the latest can go. */
export function removeShift(context: Context, caller: Caller, { id, day }: Day): Promise<Page<Shift>> {
  return transact(context, async (tx) => {
    const { order } = await lockOwnOrder(tx, caller, { id, only: 'provider' })
    if (day > (order.shiftCount ?? 0)) throw new Refusal('not_found')
    const job = found(await loadOrder(tx.db, id))
    const shift = job.sheet[day - 1]
    if (!shift) return sheetView(job)
    if (!isSheetOpen(order, tx.now) || shift.status === 'confirmed') throw new Refusal('shift_closed')
    if (day < job.sheet.length) throw new Refusal('wrong_status')
    await tx.db.deleteFrom('shifts').where('orderId', '=', id).where('day', '=', day).execute()
    const saved = await followSheet(tx, order, {
      removedShiftRevision: Math.max(order.removedShiftRevision, shift.revision),
    })
    if (shift.status !== 'running')
      await notify(tx, otherSide(order, 'provider'), billNotice('shiftRemoved', saved, tx.now, { day }))
    return sheetView(saved)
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
    const saved = await saveOrder(tx, order, { overtimeMinutes, agreedTotal: total })
    const type = status === 'confirmed' ? 'shiftConfirmed' : 'shiftDisputed'
    await notify(tx, otherSide(order, 'client'), billNotice(type, saved, tx.now, { day, reason: reason ?? '' }))
    return shiftView(shift, saved)
  })
}
