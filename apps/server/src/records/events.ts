import type { Notification, Offer } from '@cargo/domain'
import type { Availability } from './availability'
import type { MessageRow } from './orders/messages'
import type { OrderRecord } from './orders/orderRecord'
import type { Transaction } from './transaction'

/** What a commit tells to sockets, presence and background jobs, on every server. */
export type MarketEvent =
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

/** Tells these users' open apps to read an order again, or with null, their account. Nobody is alerted. */
export function announceChange(tx: Transaction, userIds: string[], orderId: string | null, onlyFeed?: true): void {
  if (userIds.length > 0) tx.publish({ type: 'changed', userIds: [...new Set(userIds)], orderId, onlyFeed })
}
