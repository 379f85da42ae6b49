import { ApiError } from '@cargo/client'
import { LIMITS, type Ping, type PingBatch, SECOND, TIMES, toIso } from '@cargo/domain'
import type { Reading } from '../../../platform/location/types'

/** Allows for jitter, so that a slightly early reading does not delay the ping by a whole interval. */
const JITTER_MS = SECOND / 2
const WALKING_PACE = 1.5
/** A send's own time limit is a timer, and Android stops timers in the background. */
const SEND_EXPIRES_MS = 15 * SECOND

const isMoving = ({ speed }: Reading): boolean => (speed ?? 0) >= WALKING_PACE

/** The absolute gap, so that setting the clock back does not stop the pings. */
const isIntervalApart = (one: number, other: number): boolean => Math.abs(one - other) >= TIMES.pingInterval - JITTER_MS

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
  private latest: Reading | null = null
  private isLatestSampled = false
  private sampledAt = Number.NEGATIVE_INFINITY
  private sendingSince: number | null = null

  constructor(
    private readonly send: (batch: PingBatch) => Promise<unknown>,
    private readonly shelf: PingShelf,
    private readonly now = (): number => Date.now(),
  ) {
    this.waiting = shelf.read()
  }

  /** Takes readings, oldest first. */
  async record(readings: Reading[]): Promise<void> {
    // The server corrects times by `sentAt`, so they must be by the same clock, not by the satellites'.
    const offset = this.now() - (readings.at(-1)?.time ?? 0)
    const sampled = readings.map((reading) => {
      const at = reading.time + offset
      // Android reads once an interval but delivers unevenly. Thinning those would leave the vehicle a reading behind.
      const isPaced = this.latest !== null && isMoving(reading) && isIntervalApart(reading.time, this.latest.time)
      this.latest = reading
      this.isLatestSampled = false
      if (isPaced || isIntervalApart(at, this.sampledAt)) this.sample(reading, at)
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
    const isCurrent = latest && (!this.isLatestSampled || !isMoving(latest))
    if (isCurrent && isIntervalApart(this.now(), this.sampledAt)) {
      this.sample(latest, this.now())
      await this.flush()
    }
  }

  /** Saves all that waits, and sends it in one batch. The server drops what an expired send delivers twice. */
  async flush(): Promise<void> {
    const pings = this.waiting
    if (pings.length === 0) return
    this.shelf.write(pings)
    const now = this.now()
    if (this.sendingSince !== null && Math.abs(now - this.sendingSince) < SEND_EXPIRES_MS) return
    this.sendingSince = now
    const isSettled = await this.send({ pings, sentAt: toIso(now) }).then(() => true, willNeverBeAccepted)
    if (this.sendingSince === now) this.sendingSince = null
    if (!isSettled) return
    const sent = new Set(pings)
    this.waiting = this.waiting.filter((ping) => !sent.has(ping))
    this.shelf.write(this.waiting)
  }

  /** Forgets every position, so that none goes up later or under another account. */
  reset(): void {
    this.waiting = []
    this.shelf.write([])
    this.latest = null
    this.sampledAt = Number.NEGATIVE_INFINITY
  }

  private sample({ lat, lng }: Reading, at: number): void {
    this.isLatestSampled = true
    this.sampledAt = at
    this.waiting = [...this.waiting, { lat, lng, at: toIso(at) }].slice(-LIMITS.pingsPerBatch)
  }
}
