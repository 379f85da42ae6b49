import {
  canCancel,
  isHeld,
  type Page,
  type PageQuery,
  type Suspension,
  type SuspensionGround,
  toIso,
} from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import type { Database, Tables } from '../../infra/database/tables'
import { idCursor, toPage } from '../../infra/paging'
import { found, Refusal } from '../../infra/refusal'
import { withdrawFromMarket } from '../../market/accounts/leaving'
import { cancelAsModerator } from '../../market/orders/ending'
import { recordAction, type Subject } from '../../records/audit'
import { saveOrder } from '../../records/orders/orderRecord'
import { activeOrderIds, lockOrder } from '../../records/orders/orders'
import { refreshModerationQueue } from '../../records/people/moderators'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'

/** Cancels what can be cancelled. A job with a load on board goes to the moderators' calls for help instead. */
async function stopOrders(tx: Transaction, moderator: Caller, userId: string): Promise<void> {
  for (const id of await activeOrderIds(tx.db, userId)) {
    const order = found(await lockOrder(tx, id))
    if (canCancel(order.status)) {
      await recordAction(tx, moderator, 'cancelledJob', { userId, orderId: id })
      await cancelAsModerator(tx, moderator, order, null)
    } else if (isHeld(order.status)) await saveOrder(tx, order, { helpRequestedAt: order.helpRequestedAt ?? tx.now })
  }
}

/** Bars the number and not only the account, so that deleting it is no way back in. False if it was barred already. */
export async function suspend(
  tx: Transaction,
  moderator: Caller,
  phoneHash: string,
  subject: Subject & { userId: string },
): Promise<boolean> {
  await tx.engine.lockName(tx.db, phoneHash)
  const added = await tx.db
    .insertInto('suspensions')
    .values({ phoneHash, userId: subject.userId, suspendedAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst()
  if (!added) return false
  await recordAction(tx, moderator, 'suspended', subject)
  // The person may have deleted the reported account and started another on the same number.
  const accounts = tx.db.selectFrom('users').select('id').where('phoneHash', '=', phoneHash)
  for (const { id } of await tx.engine.lockRows(accounts).execute()) {
    await withdrawFromMarket(tx, id)
    await stopOrders(tx, moderator, id)
  }
  return true
}

export async function listSuspensions({ db }: Context, { cursor = '', limit }: PageQuery): Promise<Page<Suspension>> {
  // The page is selected before the join, which might otherwise read every user.
  const page = db
    .selectFrom('suspensions')
    .selectAll()
    .where('userId', '>', cursor)
    .orderBy('userId')
    .limit(limit + 1)
  const suspended = await db
    .selectFrom(page.as('page'))
    .innerJoin('users', 'users.id', 'page.userId')
    .select(['id', 'name', 'phone', 'suspendedAt'])
    .orderBy('page.userId')
    .execute()
  return toPage(suspended, limit, idCursor, (person) => ({ ...person, suspendedAt: toIso(person.suspendedAt) }))
}

/** The suspension may name an earlier account on the same number. */
export const suspensionOf = (db: Database, userId: string): Promise<Tables['suspensions'] | undefined> =>
  db
    .selectFrom('suspensions')
    .selectAll()
    .where((suspension) =>
      suspension('userId', '=', userId).or(
        'phoneHash',
        '=',
        db.selectFrom('users').select('phoneHash').where('id', '=', userId),
      ),
    )
    .executeTakeFirst()

export function suspendUser(context: Context, caller: Caller, userId: string, ground: SuspensionGround): Promise<void> {
  return transact(context, async (tx) => {
    if (userId === caller.id) throw new Refusal('own_account')
    const user = await tx.db.selectFrom('users').select('phoneHash').where('id', '=', userId).executeTakeFirst()
    if (await suspend(tx, caller, found(user?.phoneHash), { userId, detail: ground })) await refreshModerationQueue(tx)
  })
}

export function liftSuspension(context: Context, caller: Caller, userId: string): Promise<void> {
  return transact(context, async (tx) => {
    const suspension = await suspensionOf(tx.db, userId)
    if (!suspension) return
    const lifted = await tx.db
      .deleteFrom('suspensions')
      .where('phoneHash', '=', suspension.phoneHash)
      .executeTakeFirst()
    if (lifted.numDeletedRows > 0) await recordAction(tx, caller, 'restored', { userId })
    await refreshModerationQueue(tx)
  })
}
