import { issue, parseClockTime, type ShiftTimes, toIso } from '@cargo/domain'
import { DateTime } from 'luxon'
import { z } from 'zod'

const clockTime = z.string().refine((typed) => parseClockTime(typed) !== null, { error: issue('notClockTime') })
const clockTimeOrBlank = z
  .string()
  .trim()
  .refine((typed) => typed === '' || parseClockTime(typed) !== null, { error: issue('notClockTime') })

/** A day as a person writes it down: a date, and times on the site's clock. */
export const typedTimesSchema = z.object({
  date: z.string(),
  startedAt: clockTime,
  breaks: z.array(z.object({ from: clockTime, to: clockTimeOrBlank })),
  endedAt: clockTimeOrBlank,
})
export type TypedTimes = z.infer<typeof typedTimesSchema>

export function writeTimes(times: ShiftTimes | undefined, zone: string, now: number): TypedTimes {
  const write = (moment: string | null | undefined, pattern = 'HH:mm'): string =>
    moment ? DateTime.fromISO(moment, { zone, locale: 'en' }).toFormat(pattern) : ''
  return {
    date: write(times?.startedAt ?? toIso(now), 'yyyy-MM-dd'),
    startedAt: write(times?.startedAt),
    breaks: times?.breaks.map(({ from, to }) => ({ from: write(from), to: write(to) })) ?? [],
    endedAt: write(times?.endedAt),
  }
}

/** A time before the start belongs to the next day, as on a night shift. */
export function readTimes({ date, startedAt, breaks, endedAt }: TypedTimes, zone: string): ShiftTimes {
  const at = (typed: string, days = 0): number =>
    DateTime.fromISO(date, { zone })
      .plus({ days })
      .set(parseClockTime(typed) ?? {})
      .toMillis()
  const read = (typed: string): string => toIso(at(typed, at(typed) < at(startedAt) ? 1 : 0))
  return {
    startedAt: read(startedAt),
    breaks: breaks.map(({ from, to }) => ({ from: read(from), to: to ? read(to) : null })),
    endedAt: endedAt ? read(endedAt) : null,
  }
}
