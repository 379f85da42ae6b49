import { HOUR } from '../time'
import { isUnderWay, type OrderStatus } from './status'

/** How long a hire shares the position after each thing that its provider does. They may forget to end it. */
export const SHARED_FOR = { way: 4 * HOUR, shift: 12 * HOUR } as const

/** A hire lasts through nights at home, so only its provider's own action opens this window. */
export interface SharingWindow {
  sharedFrom: number
  /** Null while the window is closed. */
  sharedUntil: number | null
}

interface TrackedJob extends SharingWindow {
  status: OrderStatus
  isBooking: boolean
  shiftCount: number | null
}

export const isHireUnderWay = (job: Pick<TrackedJob, 'status' | 'shiftCount'>): boolean =>
  job.shiftCount !== null && isUnderWay(job.status)

/** Whether the provider of a hire is neither in a shift nor on the way to one. */
export const isOffShift = (job: TrackedJob, now: number): boolean =>
  isHireUnderWay(job) && (job.sharedUntil === null || job.sharedUntil <= now)

/** Whether a job shares its provider's exact position. */
export const isTrackable = (job: { status: OrderStatus; isBooking: boolean; offShift: boolean }): boolean =>
  isUnderWay(job.status) ? !job.offShift : job.status === 'assigned' && !job.isBooking

/** Whether a job shows a position that was taken at `takenAt`. One from between shifts stays hidden afterwards too. */
export const sharesPosition = (job: TrackedJob, now: number, takenAt?: number): boolean =>
  isTrackable({ status: job.status, isBooking: job.isBooking, offShift: isOffShift(job, now) }) &&
  (takenAt === undefined || takenAt >= job.sharedFrom)

/** A hire's window once it is to last until `until`, or with null, to close. */
export const windowUntil = (job: TrackedJob, until: number | null, now: number): SharingWindow => ({
  sharedFrom: isOffShift(job, now) ? now : job.sharedFrom,
  sharedUntil: until !== null && until > now ? until : null,
})

/** The window once the provider has set off, or has moved the job on to another status. */
export function windowAfterStep(job: TrackedJob, step: OrderStatus, now: number): SharingWindow {
  const until = Math.max(job.sharedUntil ?? 0, now + SHARED_FOR[step === 'loading' ? 'shift' : 'way'])
  return windowUntil(job, job.shiftCount === null ? null : until, now)
}
