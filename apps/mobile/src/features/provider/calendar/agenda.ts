import { knownZone, type Order, spansOf, timingOf } from '@cargo/domain'
import { DateTime } from 'luxon'

export interface Entry {
  job: Order
  start: number
  end: number
  /** From 1. */
  shift: number
  /** The date at the pickup, as `2030-01-31`. Work that runs past midnight has an entry for each date. */
  day: string
}

const LEAST_WEEKS = 2

export const dayOf = (time: number, zone?: string): string =>
  DateTime.fromMillis(time, { zone: knownZone(zone) }).toISODate() ?? ''

function entriesOf(job: Order, now: number): Entry[] {
  const spans = spansOf(timingOf(job))
  const today = dayOf(now, job.timeZone)
  return spans.flatMap(([start, end], index) => {
    const days = new Set([dayOf(start, job.timeZone), dayOf(end - 1, job.timeZone)])
    const isKept = index === spans.length - 1 || [...days].some((day) => day >= today)
    return isKept ? [...days].map((day) => ({ job, start, end, shift: index + 1, day })) : []
  })
}

/** The hours that jobs take, soonest first. Earlier days drop out, but an overdue job keeps its last. */
export const agendaOf = (jobs: Order[], now: number): Entry[] =>
  jobs.flatMap((job) => entriesOf(job, now)).sort((a, b) => a.day.localeCompare(b.day) || a.start - b.start)

/** Whole weeks of dates from Monday, from this week to that of the last entry. */
export function weeksShown(entries: Entry[], now: number): string[][] {
  const monday = DateTime.fromMillis(now).startOf('week')
  const { weeks } = DateTime.fromISO(entries.at(-1)?.day ?? dayOf(now)).diff(monday, 'weeks')
  return Array.from({ length: Math.max(LEAST_WEEKS, Math.floor(weeks) + 1) }, (_, week) =>
    Array.from({ length: 7 }, (_, days) => dayOf(monday.plus({ weeks: week, days }).toMillis())),
  )
}

/** Turns a date into a time that falls on that date in the phone's zone. */
export const startOfDay = (day: string): number => DateTime.fromISO(day).toMillis()
