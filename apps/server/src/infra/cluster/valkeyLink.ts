import type { Valkey } from 'iovalkey'
import type { Logger } from 'pino'
import { MultiMap } from '../multiMap'
import { connectValkey } from './valkey'

export type Hear = (message: string) => void

class ValkeyError extends Error {
  readonly code = 'VALKEY_UNAVAILABLE'
}

/** One server's two connections to Valkey: one for commands, and one that listens. */
export class ValkeyLink {
  private readonly listeners = new MultiMap<string, Hear>()
  private readonly restoreListeners: (() => void)[] = []
  private isSubscribed = true

  private constructor(
    readonly commands: Valkey,
    private readonly subscriber: Valkey,
    /** Starts every key and channel, so that markets can share one Valkey. */
    readonly prefix: string,
  ) {
    subscriber.on('message', (channel: string, message: string) => {
      for (const hear of this.listeners.get(channel)) hear(message)
    })
    subscriber.on('close', () => {
      this.isSubscribed = false
    })
    subscriber.on('ready', () => void this.subscribeAgain())
    commands.on('ready', () => this.announceIfUp())
  }

  static async open(url: string, prefix: string, log: Logger): Promise<ValkeyLink> {
    return new ValkeyLink(await connectValkey(url, log), await connectValkey(url, log), prefix)
  }

  get isUp(): boolean {
    return this.isSubscribed && this.commands.status === 'ready'
  }

  /** Whatever goes wrong in Valkey is an outage to the caller, who may try again. */
  async run<Result>(use: (valkey: Valkey) => Promise<Result>): Promise<Result> {
    if (!this.isUp) throw new ValkeyError('the connection is down')
    return use(this.commands).catch((error: Error) => {
      throw new ValkeyError(error.message)
    })
  }

  /** After either connection comes back. Messages may have been missed, and Valkey may be empty. */
  onRestored(listener: () => void): void {
    this.restoreListeners.push(listener)
  }

  /** Resolves once Valkey has confirmed. If it fails, the listener still hears from the next connection on. */
  async listen(channel: string, hear: Hear): Promise<void> {
    this.listeners.add(channel, hear)
    await this.subscriber.subscribe(channel).catch((error: unknown) => {
      this.reconnect()
      throw error
    })
  }

  stopListening(channel: string, hear: Hear): void {
    this.listeners.delete(channel, hear)
    if (this.listeners.get(channel).size === 0) this.subscriber.unsubscribe(channel).catch(() => {})
  }

  /** Drops connections that seem open but have stopped answering. */
  reconnect(): void {
    for (const valkey of [this.commands, this.subscriber]) if (valkey.status === 'ready') valkey.stream.destroy()
  }

  close(): void {
    this.commands.disconnect()
    this.subscriber.disconnect()
  }

  private async subscribeAgain(): Promise<void> {
    try {
      await this.subscriber.subscribe(...this.listeners.keys())
      this.isSubscribed = true
      this.announceIfUp()
    } catch {
      this.reconnect()
    }
  }

  private announceIfUp(): void {
    if (this.isUp) for (const listener of this.restoreListeners) listener()
  }
}
