import type { Caller } from '../../infra/caller'
import { Refusal } from '../../infra/refusal'
import { withdrawFromMarket } from '../../market/accounts/leaving'
import { type CodeEntry, withProvenPhone } from '../../market/accounts/signIn'
import { activeOrderIds } from '../../records/orders/orders'
import { indexPeople } from '../../records/people/searchIndex'
import { lockCaller } from '../../records/people/users'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'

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
