import { DateTime } from 'luxon'
import { z } from 'zod'
import { isoTime } from '../input/common'
import { billSchema, unsettledSchema } from '../orders/price'
import { VEHICLE_KINDS } from '../vehicles/kinds'

export const earningSchema = unsettledSchema.extend({
  orderId: z.string(),
  vehicleKind: z.enum(VEHICLE_KINDS),
  address: z.string(),
  completedAt: isoTime,
  timeZone: z.string(),
  weekStart: z.iso.date(),
  price: z.int(),
  shiftCount: z.int().nullable(),
  overtime: z.int(),
  lapsed: billSchema.shape.lapsed,
  total: z.int(),
  currency: z.string(),
})
export type Earning = z.infer<typeof earningSchema>

export const weekTotalSchema = unsettledSchema.extend({
  weekStart: z.iso.date(),
  currency: z.string(),
  total: z.int(),
  jobCount: z.int(),
})
export type WeekTotal = z.infer<typeof weekTotalSchema>

/** The Monday that starts the week, by the calendar of the job's own time zone. */
export const weekStartOf = (time: number, timeZone: string): string =>
  DateTime.fromMillis(time, { zone: timeZone }).startOf('week').toFormat('yyyy-MM-dd', { locale: 'en' })

export const CHART_WEEKS = 8

/** The Mondays of the `count` weeks that end with `last`, oldest first. */
export const weeksUpTo = (last: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) =>
    weekStartOf(
      DateTime.fromISO(last, { zone: 'utc' })
        .minus({ weeks: count - 1 - index })
        .toMillis(),
      'utc',
    ),
  )

export interface WeeklySeries {
  currency: string
  weeks: WeekTotal[]
}

/** The last weeks, empty ones included, for each currency that was earned in them. */
export function weeklySeries(totals: WeekTotal[], thisWeek: string): WeeklySeries[] {
  // A job in a time zone further east may already be in next week.
  const last = [thisWeek, ...totals.map(({ weekStart }) => weekStart)].sort().at(-1) ?? thisWeek
  const weekStarts = weeksUpTo(last, CHART_WEEKS)
  const shown = totals.filter(({ weekStart }) => weekStarts.includes(weekStart))
  return [...new Set(shown.map(({ currency }) => currency))].map((currency) => ({
    currency,
    weeks: weekStarts.map(
      (weekStart) =>
        shown.find((week) => week.weekStart === weekStart && week.currency === currency) ?? {
          weekStart,
          currency,
          total: 0,
          toConfirm: 0,
          disputed: 0,
          jobCount: 0,
        },
    ),
  }))
}
