import { LIMITS, latestStart, MINUTE, toIso } from '@cargo/domain'
import { DateTime } from 'luxon'

// A start is kept as ISO text with its zone's offset, so it holds both the instant and the time that the user chose.

const SLOT_MS = 30 * MINUTE
const WORKDAY_START_HOUR = 9

const isoOf = (time: DateTime): string => time.toISO() ?? toIso(time.toMillis())

export const inZone = (start: string, zone: string): string => isoOf(DateTime.fromISO(start, { zone }))

/** Nine o'clock stays nine o'clock when the pickup moves to another time zone. */
export function keepClockTime(start: string, zone: string): string {
  const chosen = DateTime.fromISO(start, { setZone: true })
  if (chosen.setZone(zone).offset === chosen.offset) return start
  return isoOf(chosen.setZone(zone, { keepLocalTime: true }))
}

export const dayOf = (start: string, zone: string): number =>
  DateTime.fromISO(start, { zone }).startOf('day').toMillis()

/** The half hours of a day that can still be booked. A day on which clocks change has two more or two fewer. */
export function slotsOn(day: number, zone: string, now: number): string[] {
  const end = DateTime.fromMillis(day, { zone }).endOf('day').toMillis()
  const latest = latestStart(now, zone)
  return Array.from({ length: Math.ceil((end - day) / SLOT_MS) }, (_, index) => day + index * SLOT_MS)
    .filter((slot) => slot > now && slot <= latest)
    .map((slot) => isoOf(DateTime.fromMillis(slot, { zone })))
}

/** The first moment of each day that has a slot left. */
export function bookableDays(zone: string, now: number): number[] {
  const today = DateTime.fromMillis(now, { zone })
  return Array.from({ length: LIMITS.daysAhead + 1 }, (_, days) => today.plus({ days }))
    .filter((day) => day.endOf('day').toMillis() - SLOT_MS >= now)
    .map((day) => day.startOf('day').toMillis())
}

/** The same time on another day, or the nearest that the day still has. */
export function moveToDay(start: string, day: number, zone: string, now: number): string {
  const { hour, minute } = DateTime.fromISO(start, { zone })
  const wanted = DateTime.fromMillis(day, { zone }).set({ hour, minute }).toMillis()
  const slots = slotsOn(day, zone, now)
  return slots.find((slot) => Date.parse(slot) >= wanted) ?? slots.at(-1) ?? start
}

export const tomorrowMorning = (zone: string, now: number): string =>
  isoOf(DateTime.fromMillis(now, { zone }).plus({ days: 1 }).set({ hour: WORKDAY_START_HOUR }).startOf('hour'))
