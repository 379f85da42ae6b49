import { canCancel, isHeld, type Page, type PageQuery, type Suspension, toIso } from '@cargo/domain'
import { withdrawFromMarket } from '../accounts/leaving'
import type { Caller, Context } from '../context'
import { idCursor, toPage } from '../infra/paging'
import { found } from '../infra/refusal'
import type { Transaction } from '../infra/transaction'
import { cancelAsModerator } from '../orders/ending'
import { activeOrderIds, lockOrder, saveOrder } from '../orders/orderRecord'

/** Cancels what can be cancelled. A job with a load on board goes to the moderators' calls for help instead. */
async function stopOrders(tx: Transaction, moderator: Caller, userId: string): Promise<void> {
  for (const id of await activeOrderIds(tx.db, userId)) {
    const order = found(await lockOrder(tx, id))
    if (canCancel(order.status)) await cancelAsModerator(tx, moderator, order, null)
    else if (isHeld(order.status)) await saveOrder(tx, order, { helpRequestedAt: order.helpRequestedAt ?? tx.now })
  }
}

/** Bars the number and not only the account, so that deleting it is no way back in. */
export async function suspend(
  tx: Transaction,
  moderator: Caller,
  { userId, phoneHash }: { userId: string; phoneHash: string },
): Promise<void> {
  await tx.context.engine.lockName(tx.db, phoneHash)
  await tx.db
    .insertInto('suspensions')
    .values({ phoneHash, userId, suspendedAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  // The person may have deleted the reported account and started another on the same number.
  const accounts = tx.db.selectFrom('users').select('id').where('phoneHash', '=', phoneHash)
  for (const { id } of await tx.context.engine.lockRows(accounts).execute()) {
    await withdrawFromMarket(tx, id)
    await stopOrders(tx, moderator, id)
  }
}

export async function listSuspensions({ db }: Context, { cursor = '', limit }: PageQuery): Promise<Page<Suspension>> {
  const suspended = await db
    .selectFrom('suspensions')
    .innerJoin('users', 'users.id', 'suspensions.userId')
    .select(['id', 'name', 'phone', 'suspendedAt'])
    .where('id', '>', cursor)
    .orderBy('id')
    .limit(limit + 1)
    .execute()
  return toPage(suspended, limit, idCursor, (person) => ({ ...person, suspendedAt: toIso(person.suspendedAt) }))
}

export async function liftSuspension({ db }: Context, userId: string): Promise<void> {
  await db.deleteFrom('suspensions').where('userId', '=', userId).execute()
}
