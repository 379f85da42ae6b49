import { type RateLimiterAbstract, RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible'
import type { Soon } from './soon'

/** Counts one use. Gives 0, or the milliseconds to wait when the key has used up its allowance. */
export type RateLimiter = (key: string) => Soon<number>

export interface Allowance {
  /** Servers share a count under this name. */
  name: string
  uses: number
  perSeconds: number
}

export const waitOf =
  (limiter: RateLimiterAbstract): RateLimiter =>
  (key) =>
    limiter.consume(key).then(
      () => 0,
      ({ msBeforeNext }: RateLimiterRes) => Math.max(1, msBeforeNext),
    )

export const localRateLimiter = ({ uses, perSeconds }: Allowance): RateLimiter =>
  waitOf(new RateLimiterMemory({ points: uses, duration: perSeconds }))
