import { overtimeMinutes, type Shift, type ShiftTimes, toIso, toIsoOrNull, workedMinutes } from '@cargo/domain'

import type { Database } from '../../infra/database/tables'
import { codecOf, type Row } from '../codec'
import { isDeleted } from '../people/users'
import type { Transaction } from '../transaction'
import type { OrderRecord } from './orderRecord'

const shifts = codecOf<'shifts'>({ breaks: 'json' })

export type ShiftRow = Row<'shifts'>

/** Sorted by order, then by day. */
export async function shiftsOf(db: Database, orderIds: string[]): Promise<ShiftRow[]> {
  const rows = await db
    .selectFrom('shifts')
    .selectAll()
    .where('orderId', 'in', orderIds)
    .orderBy('orderId')
    .orderBy('day')
    .execute()
  return rows.map(shifts.decode)
}

export async function upsertShift({ db }: Transaction, shift: ShiftRow): Promise<void> {
  const row = shifts.encode(shift)
  await db
    .insertInto('shifts')
    .values(row)
    .onConflict((conflict) => conflict.columns(['orderId', 'day']).doUpdateSet(row))
    .execute()
}

const timesOf = (shift: ShiftRow): ShiftTimes => ({
  startedAt: toIso(shift.startedAt),
  breaks: shift.breaks,
  endedAt: toIsoOrNull(shift.endedAt),
})

const minutesOf = (shift: ShiftRow): number =>
  shift.endedAt === null ? 0 : workedMinutes(timesOf(shift), shift.endedAt)

export const overtimeOf = (shift: ShiftRow): number => overtimeMinutes(minutesOf(shift))

export const shiftView = (shift: ShiftRow, order: OrderRecord): Shift => ({
  ...timesOf(shift),
  orderId: shift.orderId,
  day: shift.day,
  revision: shift.revision,
  status: shift.status,
  disputeReason: isDeleted(order.client) ? null : shift.disputeReason,
  workedMinutes: minutesOf(shift),
  overtimeMinutes: overtimeOf(shift),
})
