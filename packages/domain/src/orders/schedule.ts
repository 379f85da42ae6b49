import { issue } from '../input/issue'
import { LIMITS, TIMES } from '../limits'
import { addDays } from '../timeZone'
import { isHeld, isUnderWay, type OrderStatus } from './status'

export interface Timing {
  isBooking: boolean
  /** For an order for "now": when it was posted, or once assigned, when it was accepted. */
  startsAt: number
  shiftCount: number | null
  /** The pickup's. Its calendar says when each shift starts. */
  timeZone: string
}

export const latestStart = (now: number, timeZone: string | undefined): number =>
  addDays(now, LIMITS.daysAhead, timeZone)

/** Why a start time cannot be booked, as an `issue`. */
export function scheduleIssue(startsAt: number, now: number, timeZone: string | undefined): string | null {
  if (startsAt < now - TIMES.scheduleGrace) return issue('timePast')
  if (startsAt > latestStart(now, timeZone)) return issue('timeTooFar', { days: LIMITS.daysAhead })
  return null
}

export const expiryOf = ({ isBooking, startsAt }: Pick<Timing, 'isBooking' | 'startsAt'>): number =>
  startsAt + (isBooking ? TIMES.bookingLifetimeAfterStart : TIMES.immediateOrderLifetime)

type Span = [start: number, end: number]

function spanOn({ startsAt, shiftCount, timeZone }: Timing, day: number): Span {
  const start = day === 0 ? startsAt : addDays(startsAt, day, timeZone)
  return [start, start + (shiftCount === null ? TIMES.trip : TIMES.shift)]
}

/** The hours of work that a job plans: its trip, or its shifts, which start at the same time on the clock each day. */
export const spansOf = (job: Timing): Span[] =>
  Array.from({ length: job.shiftCount ?? 1 }, (_, day) => spanOn(job, day))

export const plannedEnd = (job: Timing): number => spanOn(job, (job.shiftCount ?? 1) - 1)[1]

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
  const [earlier, later] = wanted.startsAt < job.startsAt ? [wanted, job] : [job, wanted]
  return later.startsAt < plannedEnd(earlier) ? later.startsAt : null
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
