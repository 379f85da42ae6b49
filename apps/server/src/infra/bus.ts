import type { Offer, UserEvent } from '@cargo/domain'
import type { Logger } from 'pino'
import type { OrderRecord } from '../orders/orderRecord'
import type { Availability } from '../presence/availability'
import type { MessageRow } from './database/tables'

/** What has been committed, told to whatever holds live state. */
export type BusEvent =
  | { type: 'order'; order: OrderRecord }
  | { type: 'offer'; offer: Offer; clientId: string }
  | { type: 'message'; message: MessageRow }
  | { type: 'user'; userId: string; event: UserEvent }
  | { type: 'accessChanged'; userId: string }
  | { type: 'sessionEnded'; sessionId: string; userId: string }
  | { type: 'availability'; providerId: string; availability: Availability | null }
  | { type: 'pushQueued' }

export interface Bus {
  publish(event: BusEvent): void
  subscribe(listener: (event: BusEvent) => void): void
}

export function inProcessBus(log: Logger): Bus {
  const listeners: ((event: BusEvent) => void)[] = []
  return {
    subscribe: (listener) => void listeners.push(listener),
    publish(event) {
      for (const listener of listeners) {
        // The change is already committed, so a listener's fault must not fail the request.
        try {
          listener(event)
        } catch (error) {
          log.error({ err: error, event: event.type }, 'event listener failed')
        }
      }
    },
  }
}
