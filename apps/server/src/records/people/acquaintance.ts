import { sql } from 'kysely'
import type { Database } from '../../infra/database/tables'

export const offersBetween = (db: Database, clientId: string, providerId: string) =>
  db
    .selectFrom('offers')
    .innerJoin('orders', 'orders.id', 'offers.orderId')
    .select('offers.id')
    .where('orders.clientId', '=', clientId)
    .where('offers.providerId', '=', providerId)
    .limit(1)

/** How far one user has met another: by name, unnamed through an order or a question, or not at all. */
export async function acquaintance(db: Database, userId: string, otherId: string): Promise<'named' | 'unnamed' | null> {
  if (userId === otherId) return null
  if (await offersBetween(db, userId, otherId).executeTakeFirst()) return 'named'
  if (await offersBetween(db, otherId, userId).where('offers.status', '=', sql.lit('accepted')).executeTakeFirst())
    return 'named'
  const asked = db
    .selectFrom('questions')
    .innerJoin('orders', 'orders.id', 'questions.orderId')
    .select('questions.id')
    .where('orders.clientId', '=', userId)
    .where('questions.providerId', '=', otherId)
  if (await asked.limit(1).executeTakeFirst()) return 'unnamed'
  // A provider learns a client's id only from an order that they were shown, and that order may have closed since.
  const posted = await db.selectFrom('orders').select('id').where('clientId', '=', otherId).limit(1).executeTakeFirst()
  const profile = await db.selectFrom('profiles').select('status').where('userId', '=', userId).executeTakeFirst()
  return posted && profile?.status === 'approved' ? 'unnamed' : null
}
