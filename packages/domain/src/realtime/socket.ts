import { z } from 'zod'
import type { Notification } from '../accounts/notification'
import { pointSchema } from '../geo/point'
import type { Message } from '../orders/message'
import type { Offer } from '../orders/offer'
import type { Order } from '../orders/order'
import { type Ping, pingBatchSchema } from '../providers/position'
import { VEHICLE_KINDS, type VehicleKind } from '../vehicles/kinds'

const channelName = z.string().max(300)

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(200) }),
  z.object({
    type: z.literal('subscribe'),
    channel: channelName,
    ...pointSchema.partial().shape,
    currencies: z.boolean().optional(),
  }),
  z.object({ type: z.literal('unsubscribe'), channel: channelName }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('location'), id: z.int(), ...pingBatchSchema.shape }),
])
export type ClientFrame = z.infer<typeof clientFrameSchema>

export interface Change {
  orderId: string | null
  /** The order is somebody else's, so only this user's feed needs refreshing. */
  onlyFeed?: true
}

export type UserEvent =
  | { name: 'notification'; data: Notification }
  /** An order has changed. With a null `orderId`, the user's account or the moderation queue has changed. */
  | { name: 'changed'; data: Change }

export type OrderEvent =
  { name: 'status'; data: Order } | { name: 'offer'; data: Offer } | { name: 'message'; data: Message }

export type LocationEvent = { name: 'location'; data: Ping }

export type ChannelEvent = UserEvent | OrderEvent | LocationEvent

/** `refused` also ends a subscription whose access has lapsed. Region updates are binary: see `markerFrame`. */
export type ServerFrame =
  | { type: 'ready' | 'heartbeat' }
  /** Answers a `location` frame. After `ignored`, send the pings over HTTP to learn the reason. */
  | { type: 'located' | 'ignored'; id: number }
  | { type: 'subscribed' | 'refused'; channel: string }
  | ({ type: 'event'; channel: string } & ChannelEvent)

/** The close code for a token that is missing, expired or ended. */
export const CLOSE_UNAUTHORIZED = 4401

export type KindFilter = VehicleKind | 'all'

export const channels = {
  user: (userId: string): string => `user.${userId}`,
  order: (orderId: string): string => `order.${orderId}`,
  location: (providerId: string): string => `provider.loc.${providerId}`,
  region: (kind: KindFilter, city: string): string => `region.${kind}.${city}`,
}

export type Channel = { type: 'user' | 'order' | 'location'; id: string } | { type: 'region'; kind: KindFilter }

const CHANNEL_TYPES = { user: 'user', order: 'order', 'provider.loc': 'location' } as const

export function parseChannel(name: string): Channel | null {
  const [, prefix, id] = /^(user|order|provider\.loc)\.([0-9a-f-]{36})$/.exec(name) ?? []
  if (prefix && id) return { type: CHANNEL_TYPES[prefix as keyof typeof CHANNEL_TYPES], id }
  const kind = [...VEHICLE_KINDS, 'all' as const].find((candidate) => name.startsWith(`region.${candidate}.`))
  return kind ? { type: 'region', kind } : null
}
