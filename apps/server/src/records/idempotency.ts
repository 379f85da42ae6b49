import { DAY } from '@cargo/domain'
import type { Database } from '../infra/database/tables'
import { Refusal } from '../infra/refusal'
import type { RecordsContext, Transaction } from './transaction'

/** Long enough for a message that waited in a switched-off phone. */
const KEY_LIFETIME = 30 * DAY

interface Attempt {
  userId: string
  key: string | undefined
  /** What was asked, in a form that is equal for equal requests. */
  request: unknown[]
}

export const earlierAttempt = (
  db: Database,
  userId: string,
  key: string,
): Promise<{ requestHash: string; entityId: string } | undefined> =>
  db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'entityId'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst()

/** Gives the id of what `create` made, now or on an earlier attempt. Needs the user's row locked. */
export async function createOnce(tx: Transaction, attempt: Attempt, create: () => Promise<string>): Promise<string> {
  const { userId, key } = attempt
  if (!key) return create()
  const requestHash = tx.hash('request', JSON.stringify(attempt.request))
  const earlier = await earlierAttempt(tx.db, userId, key)
  if (earlier && earlier.requestHash !== requestHash) throw new Refusal('idempotency_key_reused')
  if (earlier) return earlier.entityId
  const entityId = await create()
  await tx.db.insertInto('idempotencyKeys').values({ userId, key, requestHash, entityId, createdAt: tx.now }).execute()
  return entityId
}

export async function forgetOldKeys({ db, clock }: RecordsContext): Promise<void> {
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', clock.now() - KEY_LIFETIME)
    .execute()
}
