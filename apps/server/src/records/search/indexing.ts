import { sql } from 'kysely'
import { inBatches } from '../../infra/batches'
import type { Transaction } from '../transaction'
import { keysOfPerson } from './keys'

const PEOPLE_PER_BATCH = 100

/** Call it with the users' rows locked, after a name or a plate changes, or an account is deleted. */
export async function indexPeople({ db }: Transaction, userIds: string[]): Promise<void> {
  const people = await db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select(['id', 'name', 'plate'])
    .where('id', 'in', userIds)
    .where('deletionRequestedAt', 'is', null)
    .execute()
  await db.deleteFrom('searchKeys').where('userId', 'in', userIds).execute()
  const rows = people.flatMap(({ id, name, plate }) => keysOfPerson(name, plate).map((key) => ({ key, userId: id })))
  for (const batch of inBatches(rows)) await db.insertInto('searchKeys').values(batch).execute()
  await db.updateTable('users').set({ searchable: 1 }).where('id', 'in', userIds).execute()
}

/** Files people from before there was an index. Says whether more may wait. */
export async function indexMissedPeople(tx: Transaction): Promise<boolean> {
  const missed = tx.db.selectFrom('users').select('id').where('searchable', '=', sql.lit(0)).orderBy('id')
  const ids = (await tx.context.engine.lockRows(missed.limit(PEOPLE_PER_BATCH)).execute()).map(({ id }) => id)
  if (ids.length > 0) await indexPeople(tx, ids)
  return ids.length === PEOPLE_PER_BATCH
}
