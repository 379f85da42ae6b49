import { z } from 'zod'
import { isoTime } from '../input/common'
import { issue } from '../input/issue'
import { TIMES } from '../limits'
import { isUnderWay, type OrderStatus } from '../orders/status'
import { DAY, MINUTE } from '../time'

const MOST_BREAKS = 12

export const shiftTimesSchema = z.object({
  startedAt: isoTime,
  breaks: z
    .array(z.object({ from: isoTime, to: isoTime.nullable() }))
    .max(MOST_BREAKS, { error: issue('tooMany', { max: MOST_BREAKS }) }),
  endedAt: isoTime.nullable().describe('Setting it asks the client to confirm the day.'),
})
export type ShiftTimes = z.infer<typeof shiftTimesSchema>

const SHIFT_STATUSES = ['running', 'submitted', 'confirmed', 'disputed'] as const
export type ShiftStatus = (typeof SHIFT_STATUSES)[number]

export const shiftSchema = shiftTimesSchema.extend({
  orderId: z.string(),
  day: z.int().describe('From 1.'),
  revision: z.int(),
  status: z.enum(SHIFT_STATUSES),
  disputeReason: z.string().nullable(),
  workedMinutes: z.int().describe('Without breaks; 0 until the day has ended.'),
  overtimeMinutes: z.int().describe('Past 8 hours. It is charged only once the day is confirmed.'),
})
export type Shift = z.infer<typeof shiftSchema>

/** Time worked up to the day's end, or up to `now` while it runs. */
export function workedMinutes({ startedAt, breaks, endedAt }: ShiftTimes, now: number): number {
  const end = endedAt ? Date.parse(endedAt) : now
  const rested = breaks.reduce((sum, { from, to }) => sum + (to ? Date.parse(to) : end) - Date.parse(from), 0)
  return Math.max(0, Math.floor((end - Date.parse(startedAt) - rested) / MINUTE))
}

export const overtimeMinutes = (worked: number): number => Math.max(0, worked - TIMES.shift / MINUTE)

/** Validates a day's times. `earliest` is the end of the previous day, or the time when the offer was accepted. */
export function shiftIssue(
  times: ShiftTimes,
  { earliest, latest }: { earliest: number; latest: number },
): { field: keyof ShiftTimes; message: string } | null {
  const moments = [times.startedAt, ...times.breaks.flatMap(({ from, to }) => [from, to]), times.endedAt]
  const known = moments.filter((moment) => moment !== null).map(Date.parse)
  const [start = 0, last = 0] = [known[0], known.at(-1)]
  const lastField = times.endedAt ? 'endedAt' : times.breaks.length > 0 ? 'breaks' : 'startedAt'
  if (start < earliest) return { field: 'startedAt', message: issue('shiftTooEarly') }
  if (times.endedAt && last < start) return { field: 'endedAt', message: issue('shiftOutOfOrder') }
  // Only the last break of a running day may be open.
  const hasGap = moments.slice(0, known.length).includes(null)
  if (hasGap || known.some((moment, index) => moment < (known[index - 1] ?? moment)))
    return { field: 'breaks', message: issue('shiftOutOfOrder') }
  if (last > latest) return { field: lastField, message: issue('shiftTooLate') }
  return last - start > DAY ? { field: lastField, message: issue('shiftTooLong') } : null
}

/** The last day is usually confirmed after the job is completed, so the sheet stays open for a week. */
export const isSheetOpen = (order: { status: OrderStatus; endedAt: number | null }, now: number): boolean =>
  isUnderWay(order.status) || (order.status === 'completed' && now <= (order.endedAt ?? 0) + TIMES.sheetAfterEnd)
