import { overtimeMinutes, type Shift, type ShiftTimes, toIso, toIsoOrNull, workedMinutes } from '@cargo/domain'
import type { ShiftRow } from '../../infra/database/agreementTables'
import type { Database } from '../../infra/database/tables'
import type { OrderRecord } from './orders'

export const shiftsOf = (db: Database, orderId: string): Promise<ShiftRow[]> =>
  db.selectFrom('shifts').selectAll().where('orderId', '=', orderId).orderBy('day').execute()

const timesOf = (shift: ShiftRow): ShiftTimes => ({
  startedAt: toIso(shift.startedAt),
  breaks: JSON.parse(shift.breaks) as ShiftTimes['breaks'],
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
  disputeReason: order.clientPhone === null ? null : shift.disputeReason,
  workedMinutes: minutesOf(shift),
  overtimeMinutes: overtimeOf(shift),
})
