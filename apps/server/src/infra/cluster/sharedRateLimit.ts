import { RateLimiterRes, RateLimiterValkey } from 'rate-limiter-flexible'
import { type Allowance, localRateLimiter, type RateLimiter } from '../rateLimit'
import type { ValkeyLink } from './valkeyLink'

/** One count for all servers. While Valkey is away, each counts for itself. */
export function sharedRateLimiter(link: ValkeyLink, allowance: Allowance): RateLimiter {
  const local = localRateLimiter(allowance)
  const shared = new RateLimiterValkey({
    storeClient: link.commands,
    keyPrefix: `${link.prefix}limit:${allowance.name}`,
    points: allowance.uses,
    duration: allowance.perSeconds,
  })
  return (key) =>
    link.isUp
      ? shared.consume(key).then(
          () => 0,
          (refusal: unknown) => (refusal instanceof RateLimiterRes ? Math.max(1, refusal.msBeforeNext) : local(key)),
        )
      : local(key)
}
