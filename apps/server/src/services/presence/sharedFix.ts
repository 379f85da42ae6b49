import { type Fix, showsFix } from '@cargo/domain'
import { type OrderRow, withPlaces } from '../../records/orders/orders'
import type { Context } from '../context'

/** The position that a job shows of its provider. Null while it is unknown or not shared. */
export async function sharedFixOf(
  { presence, clock }: Pick<Context, 'presence' | 'clock'>,
  job: OrderRow,
): Promise<Fix | null> {
  const fix = job.providerId === null ? null : await presence.fixOf(job.providerId)
  return fix && showsFix(withPlaces(job), fix, clock.now()) ? fix : null
}
