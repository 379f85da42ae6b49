import type { Database } from '../apps/server/src/infra/database/tables'
import type { PushService } from '../testkit/standIns'

// Harm done behind the server's back, to show that the checker sees it.

/** The push service acknowledges one provider's "you won", and never delivers it. */
export function plantLostAlert(push: PushService): void {
  let lostId: string | undefined
  push.swallows = ({ data }) => {
    if (data.type === 'offerAccepted') lostId ??= data.id
    return data.id === lostId
  }
}

/** Loses a message, miscounts a rating, and changes orders with no event. */
export async function plantInDatabase(db: Database): Promise<void> {
  const firstMessage = db.selectFrom('messages').select('id').orderBy('id').limit(1)
  await db.deleteFrom('messages').where('id', '=', firstMessage).execute()
  const review = db.selectFrom('reviews').select('providerId').limit(1)
  await db
    .updateTable('profiles')
    .set((profile) => ({ ratingCount: profile('ratingCount', '+', 1) }))
    .where('userId', '=', review)
    .execute()
  await db.updateTable('orders').set({ clientUnread: 99 }).where('status', 'in', ['open', 'assigned']).execute()
}
