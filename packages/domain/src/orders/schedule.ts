import { issue } from '../input/issue'
import { TIMES } from '../limits'
import { DAY } from '../time'
import { isHeld, isUnderWay, type OrderStatus } from './status'

export interface Timing {
  isBooking: boolean
  /** For an order for "now": when it was posted, or once assigned, when it was accepted. */
  startsAt: number
  shiftCount: number | null
}

/** Why a start time cannot be booked, as an `issue`. */
export function scheduleIssue(startsAt: number, now: number): string | null {
  if (startsAt < now - TIMES.scheduleGrace) return issue('timePast')
  if (startsAt > now + TIMES.scheduleAhead) return issue('timeTooFar', { days: TIMES.scheduleAhead / DAY })
  return null
}

export const expiryOf = ({ isBooking, startsAt }: Pick<Timing, 'isBooking' | 'startsAt'>): number =>
  startsAt + (isBooking ? TIMES.bookingLifetimeAfterStart : TIMES.immediateOrderLifetime)

/** The hours that a job takes from its provider's calendar. */
export function spansOf({ startsAt, shiftCount }: Timing): [start: number, end: number][] {
  if (shiftCount === null) return [[startsAt, startsAt + TIMES.trip]]
  return Array.from({ length: shiftCount }, (_, day) => [startsAt + day * DAY, startsAt + day * DAY + TIMES.shift])
}

export const plannedEnd = (job: Timing): number => Math.max(...spansOf(job).map(([, end]) => end))

/** When a held job starts to need a moderator: its provider has not set off, or has not finished. */
export const overdueAt = (job: Timing & { status: OrderStatus }): number =>
  job.status === 'assigned' ? job.startsAt + TIMES.lateStart : plannedEnd(job) + TIMES.lateEnd

/** Whether an open order clashes in time with the jobs that a provider holds. */
export function clashes(order: Timing, jobs: (Timing & { status: OrderStatus })[], now: number): boolean {
  const wanted = spansOf({ ...order, startsAt: order.isBooking ? order.startsAt : now })
  return jobs.some((job) => {
    if (!isHeld(job.status)) return false
    if (!order.isBooking && (isUnderWay(job.status) || !job.isBooking)) return true
    return spansOf(job).some(([start, end]) => wanted.some(([from, to]) => from < end && start < to))
  })
}

/** Whether a job keeps its provider off the home map. */
export const occupiesNow = (job: { status: OrderStatus; isBooking: boolean }): boolean =>
  isUnderWay(job.status) || (isHeld(job.status) && !job.isBooking)

/** Phone numbers and the chat are open from acceptance until a day after the job ends. */
export const isContactOpen = (order: { providerId: string | null; endedAt: number | null }, now: number): boolean =>
  order.providerId !== null && (order.endedAt === null || now < order.endedAt + TIMES.contactAfterEnd)
