import { DAY, type ProblemCode, SECOND } from '@cargo/domain'
import type { Caller } from './caller'
import type { RateLimiterFactory } from './rateLimit'
import { Refusal } from './refusal'

/** Gives a check that counts one attempt, and refuses with `code` once a person has made `uses` of them in a day. */
export function dailyLimit(
  { rateLimiter }: { rateLimiter: RateLimiterFactory },
  code: ProblemCode,
  uses: number,
): (caller: Caller) => Promise<void> {
  const waitFor = rateLimiter({ name: code, uses, perSeconds: DAY / SECOND })
  return async ({ id }) => {
    const retryAfterMs = await waitFor(id)
    if (retryAfterMs > 0) throw new Refusal(code, { retryAfterMs })
  }
}
