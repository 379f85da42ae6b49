import type { Logger } from 'pino'

/** Events may have been lost, so whatever is held in memory has to be read again. */
export type Gap = { type: 'gap' }

/** `isOwn` says that this server published the event, and then the publisher waits for the listener. */
export type BusListener<Event> = (event: Event | Gap, isOwn: boolean) => Promise<void> | void

/** Tells what has been committed to whatever holds live state. Events are plain data, since they travel between servers. */
export interface Bus<Event> {
  /** Never fails: the change is already committed. */
  publish(events: (Event | Gap)[]): Promise<void>
  subscribe(listener: BusListener<Event>): void
  /** False while other servers' events cannot be heard. A `gap` follows. */
  isHearing(): boolean
}

export class InProcessBus<Event> implements Bus<Event> {
  private readonly listeners: BusListener<Event>[] = []

  constructor(protected readonly log: Logger) {}

  publish(events: (Event | Gap)[]): Promise<void> {
    return this.deliver(events, true)
  }

  subscribe(listener: BusListener<Event>): void {
    this.listeners.push(listener)
  }

  isHearing(): boolean {
    return true
  }

  protected async deliver(events: (Event | Gap)[], isOwn: boolean): Promise<void> {
    const unfinished: Promise<void>[] = []
    const complain = (error: unknown): void => this.log.error({ err: error }, 'event listener failed')
    for (const event of events) {
      for (const listener of this.listeners) {
        try {
          const result = listener(event, isOwn)
          if (result) unfinished.push(result.catch(complain))
        } catch (error) {
          complain(error)
        }
      }
    }
    await Promise.all(unfinished)
  }
}
