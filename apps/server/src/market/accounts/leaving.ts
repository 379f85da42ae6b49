import type { Caller } from '../../infra/caller'
import { withdrawProviderOffers } from '../../records/orders/offerClosing'
import { lockProfile } from '../../records/people/profiles'
import { lockCaller } from '../../records/people/users'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { takeOffline } from '../providers/online'
import { endSessions } from './sessions'

export function signOut(context: Context, caller: Caller): Promise<void> {
  return transact(context, async (tx) => {
    await lockCaller(tx, caller)
    await endSessions(tx, 'id', caller.sessionId)
    const profile = await lockProfile(tx, caller.id)
    const otherDevice = await tx.db
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', caller.id)
      .executeTakeFirst()
    if (profile?.online && !otherDevice) await takeOffline(tx, caller.id)
  })
}

/** Ends a user's sessions, offers and place on the map. */
export async function withdrawFromMarket(tx: Transaction, userId: string): Promise<void> {
  if (await lockProfile(tx, userId)) {
    await takeOffline(tx, userId)
    await withdrawProviderOffers(tx, userId, () => true)
  }
  await endSessions(tx, 'userId', userId)
}
