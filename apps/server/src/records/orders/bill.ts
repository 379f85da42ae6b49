import { type Bill, billOf, isSheetOpen, unsettledMinutes } from '@cargo/domain'
import type { OrderRecord } from './orderRecord'
import { termsOf } from './orders'
import { overtimeOf, type ShiftRow } from './shifts'

/** The days that can still be answered or corrected. There are none once the sheet has closed. */
export const openSheetOf = (order: OrderRecord, now: number): ShiftRow[] => (isSheetOpen(order, now) ? order.sheet : [])

type Billed = Parameters<typeof termsOf>[0] & Pick<OrderRecord, 'status' | 'endedAt' | 'sheet'>

export function billOfJob(order: Billed, now: number): Bill {
  // A cancelled job asks for no money, so its hours are only a record.
  const sheet = order.status === 'cancelled' ? [] : order.sheet
  const days = sheet.map((shift) => ({ status: shift.status, overtimeMinutes: overtimeOf(shift) }))
  return billOf({ ...termsOf(order), unsettledMinutes: unsettledMinutes(days), hasLapsed: !isSheetOpen(order, now) })
}
