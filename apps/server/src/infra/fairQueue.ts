import { SECOND } from '@cargo/domain'
import pLimit, { type LimitFunction } from 'p-limit'
import { Refusal } from './refusal'

interface Shares {
  atOnce: number
  /** The default is 1. */
  atOncePerUser?: number
  /** The most tasks that one user may have, running and waiting together. */
  mostPerUser: number
}

function comeBackLater(): never {
  throw new Refusal('rate_limited', { retryAfterMs: 10 * SECOND })
}

/** Shares out costly work. People take turns, so whoever asks for a lot delays only their own. */
export class FairQueue {
  private readonly shared: LimitFunction
  private readonly lines = new Map<string, { limit: LimitFunction; length: number }>()

  constructor(private readonly shares: Shares) {
    this.shared = pLimit(shares.atOnce)
  }

  async run<Result>(
    userId: string,
    work: () => Promise<Result>,
    whenFull: () => Result = comeBackLater,
  ): Promise<Result> {
    const line = this.lines.get(userId) ?? { limit: pLimit(this.shares.atOncePerUser ?? 1), length: 0 }
    if (line.length >= this.shares.mostPerUser) return whenFull()
    this.lines.set(userId, line)
    line.length++
    try {
      return await line.limit(() => this.shared(work))
    } finally {
      if (--line.length === 0) this.lines.delete(userId)
    }
  }
}
