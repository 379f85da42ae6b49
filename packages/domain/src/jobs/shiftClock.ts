import { TIMES } from '../limits'
import { DAY, MINUTE, toIso } from '../time'
import type { ShiftTimes } from './shift'

export type Punch = 'start' | 'break' | 'resume' | 'end'

export const isOnBreak = ({ breaks }: ShiftTimes): boolean => breaks.at(-1)?.to === null

/** The day that is running, or else the next to start. Null once every booked day has ended. */
export function openDay(sheet: ShiftTimes[], shiftCount: number): number | null {
  const day = sheet.filter(({ endedAt }) => endedAt !== null).length + 1
  return day <= shiftCount ? day : null
}

/** A day's times after a punch of the clock. They are whole minutes, so that totals match the times shown. */
export function punch(times: ShiftTimes | undefined, action: Punch, now: number): ShiftTimes {
  const minute = Math.floor(now / MINUTE) * MINUTE
  if (!times) return { startedAt: toIso(minute), breaks: [], endedAt: null }
  const lastBreak = times.breaks.at(-1)
  // A corrected time may lie a little ahead of the clock.
  const at = toIso(Math.max(minute, Date.parse(lastBreak?.to ?? lastBreak?.from ?? times.startedAt)))
  const breaks: ShiftTimes['breaks'] = times.breaks.map(({ from, to }) => ({ from, to: to ?? at }))
  if (action === 'break') breaks.push({ from: at, to: null })
  return { startedAt: times.startedAt, breaks, endedAt: action === 'end' ? at : null }
}

/** No shift lasts over a day, so the clock of one that still runs then says nothing about its end. */
export const isForgotten = ({ startedAt }: ShiftTimes, now: number): boolean => now - Date.parse(startedAt) > DAY

/** A running day's times once it is ended. A forgotten one gets the usual length, until the provider corrects it. */
export const endShift = (times: ShiftTimes, now: number): ShiftTimes =>
  punch(times, 'end', isForgotten(times, now) ? Date.parse(times.startedAt) + TIMES.shift : now)
