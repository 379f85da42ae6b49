import { DAY, type ProblemCode, SECOND } from '@cargo/domain'
import type { Caller } from '../infra/caller'
import type { Database } from '../infra/database/tables'
import type { RateLimiterFactory } from '../infra/rateLimit'
import { Refusal } from '../infra/refusal'
import { earlierAttempt } from './idempotency'

/**
 * Gives a check that counts one attempt, and refuses with `code` once a person has made `uses` of them in a day.
 * A retry of one that went through creates nothing, so it is neither counted nor refused.
 */
export function dailyLimit(
  { db, rateLimiter }: { db: Database; rateLimiter: RateLimiterFactory },
  code: ProblemCode,
  uses: number,
): (caller: Caller, idempotencyKey: string | undefined) => Promise<void> {
  const waitFor = rateLimiter({ name: code, uses, perSeconds: DAY / SECOND })
  return async ({ id }, key) => {
    if (key && (await earlierAttempt(db, id, key))) return
    const retryAfterMs = await waitFor(id)
    if (retryAfterMs > 0) throw new Refusal(code, { retryAfterMs })
  }
}
