import { type Page, type PageQuery, type Suspension, type SuspensionGround, toIso } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import type { Database, Tables } from '../../infra/database/tables'
import { idCursor, toPage } from '../../infra/paging'
import { found, Refusal } from '../../infra/refusal'
import { withdrawFromMarket } from '../../market/accounts/leaving'
import { recordAction, type Subject } from '../../records/audit'
import { refreshModerationQueue } from '../../records/people/moderators'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { resumeJobs, stopOrders } from './suspendedOrders'

/** The person may have deleted the reported account and started another on the same number. */
const lockAccounts = ({ db, engine }: Transaction, phoneHash: string): Promise<{ id: string }[]> =>
  engine.lockRows(db.selectFrom('users').select('id').where('phoneHash', '=', phoneHash)).execute()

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
  for (const { id } of await lockAccounts(tx, phoneHash)) {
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
    if (!lifted.numDeletedRows) return
    await recordAction(tx, caller, 'restored', { userId })
    for (const { id } of await lockAccounts(tx, suspension.phoneHash)) await resumeJobs(tx, id)
    await refreshModerationQueue(tx)
  })
}
