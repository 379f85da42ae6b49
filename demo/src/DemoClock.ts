import { setTimeout } from 'node:timers/promises'
import type { Clock } from '@cargo/server'

/** The time of the server and the simulated people. It starts in the past, so that the history has dates. */
export class DemoClock implements Clock {
  private readonly startedAt = Date.now()

  constructor(
    private behindMs: number,
    private readonly pace: number,
  ) {}

  now(): number {
    return Math.round(this.startedAt + (Date.now() - this.startedAt) * this.pace - this.behindMs)
  }

  /** Moves forward until it is only this far behind the present. */
  catchUp(behindMs = 0): void {
    this.behindMs = Math.min(this.behindMs, behindMs)
  }

  /** Converts a visitor's real time into this clock's time, which may run faster. */
  forVisitor(ms: number): number {
    return ms * this.pace
  }

  /** Ends early, without an error, on the signal. */
  sleep(ms: number, signal: AbortSignal): Promise<void> {
    return setTimeout(ms / this.pace, undefined, { signal }).catch(() => {})
  }
}
