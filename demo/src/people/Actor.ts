import { ApiError, Realtime } from '@cargo/client'
import { SECOND, type UserEvent } from '@cargo/domain'
import { WebSocket } from 'ws'
import type { Person } from './Switchboard'
import type { World } from './World'

const TICK = SECOND
const PAUSE_AFTER_FAULT = 10 * SECOND

/** Someone cancelled, edited or took the thing first, or ended the session. */
export const isOvertaken = (error: unknown): boolean =>
  error instanceof ApiError && [401, 404, 409].includes(error.status)

/**
 * A simulated person with an app open. Each step acts on what the server last said, and follows no script,
 * so whatever a visitor does in between is only a new state to act on. A step with nothing due makes no call.
 */
export abstract class Actor {
  private isStale = true

  constructor(
    protected readonly person: Person,
    protected readonly world: World,
  ) {}

  /** Reads the server's state again. */
  protected abstract refresh(): Promise<void>

  protected abstract step(now: number): Promise<void>

  protected hear(event: UserEvent): void {
    if (event.name === 'changed') this.isStale = true
  }

  async live(signal: AbortSignal, onFault: (error: unknown) => void): Promise<void> {
    const { api } = this.person
    const { clock } = this.world
    const realtime = new Realtime(api, WebSocket)
    realtime.onUserEvent((event) => this.hear(event))
    realtime.onConnectionChange(() => {
      this.isStale = true
    })
    realtime.start()
    // The tokens go if a visitor suspends or deletes this account.
    while (!signal.aborted && (await api.transport.tokens.read())) {
      try {
        if (this.isStale) {
          this.isStale = false
          await this.refresh()
        }
        await this.step(clock.now())
      } catch (error) {
        this.isStale = true
        if (!isOvertaken(error)) {
          onFault(error)
          await clock.sleep(PAUSE_AFTER_FAULT, signal)
        }
      }
      await clock.sleep(TICK, signal)
    }
    realtime.stop()
  }
}
