import { ApiError } from '@cargo/client'
import { LIMITS, type Ping, type PingBatch, SECOND, TIMES, toIso } from '@cargo/domain'
import type { Reading } from '../../../platform/location/types'

/** Allows for jitter, so that a slightly early reading does not delay the ping by a whole interval. */
const JITTER_MS = SECOND / 2
const WALKING_PACE = 1.5

const willNeverBeAccepted = (error: unknown): boolean =>
  error instanceof ApiError && error.status < 500 && error.status !== 429

/** Storage for unsent pings, so that they survive when the app is killed. */
export interface PingShelf {
  read(): Ping[]
  write(pings: Ping[]): void
}

/** Turns readings at any rate into one ping an interval, and holds pings until the server has them. */
export class PositionReporter {
  private waiting: Ping[]
  private isShelved: boolean
  private latest: Reading | null = null
  private isLatestSampled = false
  private sampledAt = Number.NEGATIVE_INFINITY
  private isSending = false

  constructor(
    private readonly send: (batch: PingBatch) => Promise<unknown>,
    private readonly shelf: PingShelf,
    private readonly now = (): number => Date.now(),
  ) {
    this.waiting = shelf.read()
    this.isShelved = this.waiting.length > 0
  }

  /** Takes readings, oldest first. */
  async record(readings: Reading[]): Promise<void> {
    // The server corrects times by `sentAt`, so they must be by the same clock, not by the satellites'.
    const offset = this.now() - (readings.at(-1)?.time ?? 0)
    const sampled = readings.map((reading) => {
      this.latest = reading
      this.isLatestSampled = this.sample(reading, reading.time + offset)
      return this.isLatestSampled
    })
    if (sampled.includes(true)) await this.flush()
  }

  /**
   * Call it often. A parked device may go silent, so its position is repeated. One that fell silent
   * while moving is in a tunnel, and repeating would show it where it no longer is.
   */
  async beat(): Promise<void> {
    const { latest } = this
    const isCurrent = latest && (!this.isLatestSampled || (latest.speed ?? 0) < WALKING_PACE)
    if (isCurrent && this.sample(latest, this.now())) {
      this.isLatestSampled = true
      await this.flush()
    }
  }

  /** Sends all that waits in one batch. */
  async flush(): Promise<void> {
    if (this.isSending) return this.shelve()
    if (this.waiting.length === 0) return
    const pings = this.waiting
    this.isSending = true
    const isSettled = await this.send({ pings, sentAt: toIso(this.now()) }).then(() => true, willNeverBeAccepted)
    this.isSending = false
    const sent = new Set(isSettled ? pings : [])
    this.waiting = this.waiting.filter((ping) => !sent.has(ping))
    this.shelve()
  }

  /** Forgets every position, so that none goes up later or under another account. */
  reset(): void {
    this.waiting = []
    this.shelve()
    this.latest = null
    this.sampledAt = Number.NEGATIVE_INFINITY
  }

  /** With good signal the queue stays empty, so nothing is written to disk. */
  private shelve(): void {
    if (this.isShelved || this.waiting.length > 0) this.shelf.write(this.waiting)
    this.isShelved = this.waiting.length > 0
  }

  private sample({ lat, lng }: Reading, at: number): boolean {
    // The absolute gap, so that setting the clock back does not stop the pings.
    if (Math.abs(at - this.sampledAt) < TIMES.pingInterval - JITTER_MS) return false
    this.sampledAt = at
    this.waiting = [...this.waiting, { lat, lng, at: toIso(at) }].slice(-LIMITS.pingsPerBatch)
    return true
  }
}
