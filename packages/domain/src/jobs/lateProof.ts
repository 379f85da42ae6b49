import { TIMES } from '../limits'
import type { OrderStatus } from '../orders/status'
import { MINUTE } from '../time'
import type { ProofForm } from './proof'

export const PHOTO_STAGES = ['loading', 'handover'] as const
export type PhotoStage = (typeof PHOTO_STAGES)[number]

interface Job {
  status: OrderStatus
  endedAt: number | null
  cancelledByModerator: boolean
}

/** Whether a photo that waited for signal is still taken, now that its stage is over. */
export function canProveLate(type: ProofForm['type'], job: Job, now: number): boolean {
  if (type === 'arrived') return false
  if (job.endedAt === null) return type === 'loading' && job.status === 'inTransit'
  // The two sides can cancel only before there is anything to photograph.
  return (job.status === 'completed' || job.cancelledByModerator) && now < job.endedAt + TIMES.proofAfterEnd
}

/** The time that a phone gave for a photo, or null if it cannot be true. A clock may be a little off. */
export function plausibleAddedAt(claimed: string | undefined, acceptedAt: number, now: number): number | null {
  if (!claimed) return null
  const time = Date.parse(claimed)
  return time > acceptedAt - MINUTE && time < now + MINUTE ? Math.min(time, now) : null
}
