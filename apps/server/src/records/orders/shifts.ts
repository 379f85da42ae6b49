import { overtimeMinutes, type Shift, type ShiftTimes, toIso, toIsoOrNull, workedMinutes } from '@cargo/domain'

import type { Database } from '../../infra/database/tables'
import { codecOf, type Row } from '../codec'
import { isDeleted } from '../people/users'
import type { Transaction } from '../transaction'
import type { OrderRecord } from './orderRecord'
import type { OrderRow } from './orders'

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

/** The shifts of those orders that can have any. Trips and open orders cost no query. */
export async function sheetsOf(
  db: Database,
  orders: Pick<OrderRow, 'id' | 'shiftCount' | 'providerId'>[],
): Promise<ShiftRow[]> {
  const hireIds = orders.filter(({ shiftCount, providerId }) => shiftCount && providerId).map(({ id }) => id)
  return hireIds.length > 0 ? shiftsOf(db, hireIds) : []
}

export async function upsertShift({ db }: Transaction, shift: ShiftRow): Promise<void> {
  const row = shifts.encode(shift)
  await db
    .insertInto('shifts')
    .values(row)
    .onConflict((conflict) => conflict.columns(['orderId', 'day']).doUpdateSet(row))
    .execute()
}

export const timesOf = ({ startedAt, breaks, endedAt }: ShiftRow): ShiftTimes => ({
  startedAt: toIso(startedAt),
  breaks,
  endedAt: toIsoOrNull(endedAt),
})

export const columnsOf = ({
  startedAt,
  breaks,
  endedAt,
}: ShiftTimes): Pick<ShiftRow, 'startedAt' | 'breaks' | 'endedAt'> => ({
  startedAt: Date.parse(startedAt),
  breaks: breaks.map(({ from, to }) => ({ from: toIso(Date.parse(from)), to: to && toIso(Date.parse(to)) })),
  endedAt: endedAt === null ? null : Date.parse(endedAt),
})

export const minutesOf = (shift: ShiftRow): number =>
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
