import { SECOND } from '@cargo/domain'

/** Counts one use. Gives 0, or the milliseconds to wait when the key has used up its allowance. */
export type RateLimiter = (key: string) => Promise<number>

export interface Allowance {
  /** Servers share a count under this name. */
  name: string
  uses: number
  perSeconds: number
}

export type RateLimiterFactory = (allowance: Allowance) => RateLimiter

/**
 * A key's window opens with its first use. Windows are kept in two generations and forgotten a generation at a time,
 * since a timer for each of 50,000 keys, as libraries keep, costs more than the pings that it counts.
 */
export function localRateLimiter({ uses, perSeconds }: Allowance): RateLimiter {
  const windowMs = perSeconds * SECOND
  let recent = new Map<string, { used: number; endsAt: number }>()
  let older: typeof recent = new Map()
  let agesAt = 0
  return async (key) => {
    const now = Math.floor(performance.now())
    if (now >= agesAt) {
      older = recent
      recent = new Map()
      agesAt = now + windowMs
    }
    let window = recent.get(key) ?? older.get(key)
    if (!window || window.endsAt <= now) {
      window = { used: 0, endsAt: now + windowMs }
      recent.set(key, window)
    }
    return ++window.used > uses ? window.endsAt - now : 0
  }
}
