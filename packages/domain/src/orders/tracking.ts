import { distanceKm, type Point } from '../geo/point'
import { TIMES } from '../limits'
import { HOUR } from '../time'
import { isUnderWay, type OrderStatus } from './status'

/** How long a hire shares the position after each thing that its provider does. They may forget to end it. */
const SHARED_FOR = { way: 4 * HOUR, shift: 12 * HOUR } as const

/** How near one of the job's places counts as being there. */
const SITE_KM = 0.5

/** A hire lasts through nights at home, so only its provider's own action opens this window. */
export interface SharingWindow {
  sharedFrom: number
  /** Null while the window is closed. */
  sharedUntil: number | null
  /** From then on, only a position at the job's places is shared, so a shift left running follows nobody home. */
  roamsUntil: number
}

interface TrackedJob extends SharingWindow {
  status: OrderStatus
  isBooking: boolean
  shiftCount: number | null
  acceptedAt: number | null
}

interface PlacedJob extends TrackedJob {
  /** The pickup, and any stops and drop-off. */
  places: Point[]
}

export const isHireUnderWay = (job: Pick<TrackedJob, 'status' | 'shiftCount'>): boolean =>
  job.shiftCount !== null && isUnderWay(job.status)

/** Whether the provider of a hire is neither in a shift nor on the way to one. */
export const isOffShift = (job: TrackedJob, now: number): boolean =>
  isHireUnderWay(job) && (job.sharedUntil === null || job.sharedUntil <= now)

/** Whether a job shares its provider's exact position. */
export const isTrackable = (job: { status: OrderStatus; isBooking: boolean; offShift: boolean }): boolean =>
  isUnderWay(job.status) ? !job.offShift : job.status === 'assigned' && !job.isBooking

export const sharesPosition = (job: TrackedJob, now: number): boolean =>
  isTrackable({ status: job.status, isBooking: job.isBooking, offShift: isOffShift(job, now) })

/** A hire for "now" is tracked from its acceptance, though the two sides may agree to start next morning. */
const roamingEnd = (job: TrackedJob): number =>
  job.status === 'assigned' && !job.isBooking ? (job.acceptedAt ?? 0) + SHARED_FOR.way : job.roamsUntil

/** Whether a job shows a position that was taken at `fix.at`. One that was hidden then stays hidden afterwards too. */
export function showsFix(job: PlacedJob, fix: Point & { at: number }, now: number): boolean {
  if (!sharesPosition(job, now) || fix.at < job.sharedFrom) return false
  if (job.shiftCount === null) return true
  return fix.at < roamingEnd(job) || job.places.some((place) => distanceKm(place, fix) <= SITE_KM)
}

export const CLOSED_WINDOW = { sharedUntil: null, roamsUntil: 0 } as const

function openWindow(job: TrackedJob, until: number, roamsUntil: number, now: number): Partial<SharingWindow> {
  if (job.shiftCount === null || until <= now) return CLOSED_WINDOW
  const showsMore = isOffShift(job, now) || (roamingEnd(job) <= now && roamsUntil > roamingEnd(job))
  return { sharedFrom: showsMore ? now : job.sharedFrom, sharedUntil: until, roamsUntil }
}

/** The window for work that began at `start`. Only a vehicle that works between places is followed away from them. */
export function windowForShift(job: PlacedJob, start: number, now: number): Partial<SharingWindow> {
  const onTheWay = job.status === 'loading' ? 0 : job.roamsUntil
  const atWork = job.places.length > 1 ? start + TIMES.shift : 0
  return openWindow(job, start + SHARED_FOR.shift, Math.max(onTheWay, atWork), now)
}

/** The window once the provider has set off, or has moved the job on to another status. */
export function windowAfterStep(job: PlacedJob, step: OrderStatus, now: number): Partial<SharingWindow> {
  if (step === 'loading') return windowForShift({ ...job, status: step }, now, now)
  const arrival = now + SHARED_FOR.way
  return openWindow(job, Math.max(job.sharedUntil ?? 0, arrival), Math.max(job.roamsUntil, arrival), now)
}
