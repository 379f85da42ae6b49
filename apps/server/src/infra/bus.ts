import type { Notification, Offer } from '@cargo/domain'
import type { Logger } from 'pino'
import type { Availability } from '../records/availability'
import type { OrderRecord } from '../records/orders/orders'
import type { MessageRow } from './database/tables'
import type { Soon } from './soon'

/** What has been committed, told to whatever holds live state. Plain data, since it travels between servers. */
export type BusEvent =
  | { type: 'order'; order: OrderRecord }
  | { type: 'offer'; offer: Offer; clientId: string }
  | { type: 'message'; message: MessageRow }
  | { type: 'notified'; recipients: { userId: string; notification: Notification }[] }
  | { type: 'changed'; userIds: string[]; orderId: string | null; onlyFeed?: true }
  | { type: 'accessChanged'; userId: string }
  | { type: 'sessionEnded'; sessionId: string; userId: string }
  | { type: 'availability'; providerId: string; availability: Availability | null }
  | { type: 'pushQueued' }
  | { type: 'alertsQueued' }
  /** Events may have been lost, so whatever is held in memory has to be read again. */
  | { type: 'gap' }

/** `isOwn` says that this server published the event, and then the publisher waits for the listener. */
export type BusListener = (event: BusEvent, isOwn: boolean) => Soon<void>

export interface Bus {
  /** Never fails: the change is already committed. */
  publish(events: BusEvent[]): Promise<void>
  subscribe(listener: BusListener): void
  /** False while other servers' events cannot be heard. A `gap` follows. */
  isHearing(): boolean
}

export class InProcessBus implements Bus {
  private readonly listeners: BusListener[] = []

  constructor(protected readonly log: Logger) {}

  publish(events: BusEvent[]): Promise<void> {
    return this.deliver(events, true)
  }

  subscribe(listener: BusListener): void {
    this.listeners.push(listener)
  }

  isHearing(): boolean {
    return true
  }

  protected async deliver(events: BusEvent[], isOwn: boolean): Promise<void> {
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
