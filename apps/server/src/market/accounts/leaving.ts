import { Refusal } from '../../infra/refusal'
import { withdrawProviderOffers } from '../../records/offers/closing'
import { activeOrderIds } from '../../records/orders/orders'
import { lockProfile } from '../../records/profiles'
import { indexPeople } from '../../records/search/indexing'
import { type Transaction, transact } from '../../records/transaction'
import { lockCaller } from '../../records/users'
import type { Caller, Context } from '../../services/context'
import { takeOffline } from '../providers/online'
import { endSessions } from './sessions'
import { type CodeEntry, withProvenPhone } from './signIn'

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

/** Hides the account and frees its number at once. A sweep erases it. */
async function deleteAccount(tx: Transaction, userId: string): Promise<void> {
  await withdrawFromMarket(tx, userId)
  if ((await activeOrderIds(tx.db, userId)).length > 0) throw new Refusal('has_active_order')
  await tx.db.updateTable('profiles').set({ status: 'draft' }).where('userId', '=', userId).execute()
  await tx.db
    .updateTable('users')
    .set({ phone: null, phoneHash: null, deletionRequestedAt: tx.now, eraseAt: tx.now })
    .where('id', '=', userId)
    .execute()
  await indexPeople(tx, [userId])
}

export const deleteMe = (context: Context, caller: Caller): Promise<void> =>
  transact(context, async (tx) => deleteAccount(tx, (await lockCaller(tx, caller)).id))

/** Needs no session, so it serves a suspended person too. */
export const deleteByCode = (context: Context, entry: CodeEntry): Promise<void> =>
  withProvenPhone(context, entry, async (tx, { user }) => user && deleteAccount(tx, user.id))
