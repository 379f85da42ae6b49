import { DAY } from '@cargo/domain'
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

/** Gives the id of what `create` made, now or on an earlier attempt. Needs the user's row locked. */
export async function createOnce(tx: Transaction, attempt: Attempt, create: () => Promise<string>): Promise<string> {
  const { userId, key } = attempt
  if (!key) return create()
  const requestHash = tx.hash('request', JSON.stringify(attempt.request))
  const earlier = await tx.db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'entityId'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst()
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
