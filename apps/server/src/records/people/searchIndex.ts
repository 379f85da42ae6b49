import { inBatches } from '../../infra/batches'
import { FALSE } from '../codec'
import type { Transaction } from '../transaction'
import { keysOfPerson } from './searchKeys'
import { isNotDeleted } from './users'

const PEOPLE_PER_BATCH = 100

/** Call it with the users' rows locked, after a name or a plate changes, or an account is deleted. */
export async function indexPeople({ db }: Transaction, userIds: string[]): Promise<void> {
  const people = await db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select(['id', 'name', 'plate'])
    .where('id', 'in', userIds)
    .where(isNotDeleted())
    .execute()
  await db.deleteFrom('searchKeys').where('userId', 'in', userIds).execute()
  const rows = people.flatMap(({ id, name, plate }) => keysOfPerson(name, plate).map((key) => ({ key, userId: id })))
  for (const batch of inBatches(rows)) await db.insertInto('searchKeys').values(batch).execute()
  await db.updateTable('users').set({ searchable: 1 }).where('id', 'in', userIds).execute()
}

/** Indexes a batch of people who signed up before there was an index. Gives true if more may be waiting. */
export async function indexMissedPeople(tx: Transaction): Promise<boolean> {
  const missed = tx.db.selectFrom('users').select('id').where('searchable', '=', FALSE).orderBy('id')
  const ids = (await tx.engine.lockRows(missed.limit(PEOPLE_PER_BATCH)).execute()).map(({ id }) => id)
  if (ids.length > 0) await indexPeople(tx, ids)
  return ids.length === PEOPLE_PER_BATCH
}
