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

/** The hours of work that a job plans: its trip, or each of its shifts. */
export function spansOf({ startsAt, shiftCount }: Timing): [start: number, end: number][] {
  if (shiftCount === null) return [[startsAt, startsAt + TIMES.trip]]
  return Array.from({ length: shiftCount }, (_, day) => [startsAt + day * DAY, startsAt + day * DAY + TIMES.shift])
}

export const plannedEnd = (job: Timing): number => Math.max(...spansOf(job).map(([, end]) => end))

/** When a held job starts to need a moderator: its provider has not set off, or has not finished. */
export const overdueAt = (job: Timing & { status: OrderStatus }): number =>
  job.status === 'assigned' ? job.startsAt + TIMES.lateStart : plannedEnd(job) + TIMES.lateEnd

/**
 * The first moment at which an open order and a held job both need the vehicle, or null if there is none.
 * A hire holds its vehicle from its first start to its last end, nights included.
 */
export function clashAt(order: Timing, job: Timing & { status: OrderStatus }, now: number): number | null {
  if (!isHeld(job.status)) return null
  if (!order.isBooking && occupiesNow(job)) return now
  const wanted = order.isBooking ? order : { ...order, startsAt: now }
  const from = Math.max(wanted.startsAt, job.startsAt)
  return from < Math.min(plannedEnd(wanted), plannedEnd(job)) ? from : null
}

/** Whether an open order clashes in time with the jobs that a provider holds. */
export const clashes = (order: Timing, jobs: (Timing & { status: OrderStatus })[], now: number): boolean =>
  jobs.some((job) => clashAt(order, job, now) !== null)

/** Whether a job keeps its provider off the home map. */
export const occupiesNow = (job: { status: OrderStatus; isBooking: boolean }): boolean =>
  isUnderWay(job.status) || (isHeld(job.status) && !job.isBooking)

/** Phone numbers and the chat are open from acceptance until a day after the job ends. */
export const isContactOpen = (order: { providerId: string | null; endedAt: number | null }, now: number): boolean =>
  order.providerId !== null && (order.endedAt === null || now < order.endedAt + TIMES.contactAfterEnd)
