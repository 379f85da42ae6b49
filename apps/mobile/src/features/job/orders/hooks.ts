import type { Offer, Order, Page } from '@cargo/domain'
import { useEffect } from 'react'
import { type Paged, revalidate, useCached, usePaged } from '../../../data'
import { realtime } from '../../../session'
import {
  listed,
  messagesResource,
  type OrderFilter,
  offersResource,
  orderResource,
  ordersResource,
  putOrder,
} from './resources'

export interface LiveOrder {
  order: Order | undefined
  /** It does not exist, or is no longer this user's to see. */
  isGone: boolean
  error: unknown
  refresh(): Promise<unknown>
}

export function useOrder(orderId: string | null | undefined): LiveOrder {
  const { data, error, mutate } = useCached(orderId ? orderResource(orderId) : null)
  const inList = orderId ? listed.get(orderId) : undefined
  const order = data === null ? undefined : inList && inList.version > (data?.version ?? -1) ? inList : data
  const viewer = order?.viewer

  // Subscribe again when the viewer changes, as when a bidder wins, since their access changes too.
  useEffect(() => {
    if (!orderId || !viewer) return
    const catchUp = (): void =>
      void revalidate(orderResource(orderId), offersResource(orderId), messagesResource(orderId))
    return realtime.followOrder(orderId, {
      onEvent(event) {
        if (event.name === 'status') putOrder(event.data)
        else void revalidate(event.name === 'offer' ? offersResource(orderId) : messagesResource(orderId))
      },
      onSubscribed: catchUp,
      onRefused: catchUp,
    })
  }, [orderId, viewer])

  return { order, isGone: data === null, error, refresh: () => mutate() }
}

export interface LiveOffers {
  /** Oldest first, in every status. A provider gets only their own. */
  offers: Offer[] | undefined
  error: unknown
  refresh(): Promise<unknown>
}

/** It stays current only while `useOrder` follows the same order, as it does under the Order route. */
export function useOffers(orderId: string): LiveOffers {
  const { data, error, mutate } = useCached(offersResource(orderId))
  return { offers: data, error, refresh: () => mutate() }
}

/** The user's orders or jobs, newest first. */
export function useOrders(filter: OrderFilter): Paged<Page<Order>> {
  const list = usePaged(ordersResource(filter))
  useEffect(() => {
    for (const order of list.items) listed.set(order.id, order)
  }, [list.items])
  return list
}
