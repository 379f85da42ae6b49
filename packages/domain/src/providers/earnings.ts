import { DateTime } from 'luxon'
import { z } from 'zod'
import { isoTime } from '../input/common'
import { VEHICLE_KINDS } from './vehicleKind'

export const earningSchema = z.object({
  orderId: z.string(),
  vehicleKind: z.enum(VEHICLE_KINDS),
  address: z.string(),
  completedAt: isoTime,
  timeZone: z.string(),
  weekStart: z.iso.date(),
  price: z.int(),
  shiftCount: z.int().nullable(),
  overtime: z.int(),
  total: z.int(),
  currency: z.string(),
})
export type Earning = z.infer<typeof earningSchema>

export const weekTotalSchema = z.object({
  weekStart: z.iso.date(),
  currency: z.string(),
  total: z.int(),
  jobCount: z.int(),
})
export type WeekTotal = z.infer<typeof weekTotalSchema>

/** The Monday that starts the week, by the calendar of the job's own time zone. */
export const weekStartOf = (time: number, timeZone: string): string =>
  DateTime.fromMillis(time, { zone: timeZone }).startOf('week').toFormat('yyyy-MM-dd', { locale: 'en' })
