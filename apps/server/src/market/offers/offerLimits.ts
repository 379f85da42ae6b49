import { LIMITS } from '@cargo/domain'
import { sql } from 'kysely'
import type { Database } from '../../infra/database/tables'
import { Refusal } from '../../infra/refusal'

/** Checks the limits on pending offers, before a new one. The order and the provider's profile must be locked. */
export async function requireRoomForOffer(db: Database, providerId: string, orderId: string): Promise<void> {
  const waiting = db
    .selectFrom('offers')
    .select(db.fn.countAll<number>().as('count'))
    .where('status', '=', sql.lit('pending'))
  const { onOrder, byProvider } = await db
    .selectNoFrom([
      waiting.where('orderId', '=', orderId).as('onOrder'),
      waiting.where('providerId', '=', providerId).as('byProvider'),
    ])
    .executeTakeFirstOrThrow()
  if ((onOrder ?? 0) >= LIMITS.waitingOffersPerOrder) throw new Refusal('order_full')
  if ((byProvider ?? 0) >= LIMITS.waitingOffersPerProvider) throw new Refusal('too_many_offers')
}
