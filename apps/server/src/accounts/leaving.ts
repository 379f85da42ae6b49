import { ACTIVE_STATUSES } from '@cargo/domain'
import type { Caller, Context } from '../context'
import { Refusal } from '../infra/refusal'
import { transact } from '../infra/transaction'
import { withdrawProviderOffers } from '../offers/closing'
import { takeOffline } from '../providers/online'
import { lockProfile } from '../providers/profileRecord'
import { endSessions } from './sessions'
import { lockCaller } from './users'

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

/** Hides the account and frees its number at once. The next sweep erases it. */
export function deleteMe(context: Context, caller: Caller): Promise<void> {
  return transact(context, async (tx) => {
    await lockCaller(tx, caller)
    const profile = await lockProfile(tx, caller.id)
    const active = await tx.db
      .selectFrom('orders')
      .select('id')
      .where((order) => order('clientId', '=', caller.id).or('providerId', '=', caller.id))
      .where('status', 'in', ACTIVE_STATUSES)
      .executeTakeFirst()
    if (active) throw new Refusal('has_active_order')
    await tx.db
      .updateTable('users')
      .set({ phone: null, deletionRequestedAt: tx.now, eraseAt: tx.now })
      .where('id', '=', caller.id)
      .execute()
    if (profile) {
      await takeOffline(tx, caller.id)
      await withdrawProviderOffers(tx, caller.id, () => true)
      await tx.db.updateTable('profiles').set({ status: 'draft' }).where('userId', '=', caller.id).execute()
    }
    await endSessions(tx, 'userId', caller.id)
  })
}
