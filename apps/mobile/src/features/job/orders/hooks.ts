import { hasCode } from '@cargo/client'
import { type HistoryQuery, LIMITS, type Offer, type Order, type Page } from '@cargo/domain'
import { useEffect } from 'react'
import { type Paged, readCached, revalidate, useCached, usePaged, writeCached } from '../../../data'
import { api, realtime, whileSignedIn } from '../../../session'

/** Orders as lists last showed them, so that one opens at once, and offline though it was never opened before. */
const listed = new Map<string, Order>()
whileSignedIn(() => () => listed.clear())

const heldCopy = (orderId: string): Order | null | undefined => readCached<Order | null>(['order', orderId])

/** Shows an order from a reply or an event, unless a newer copy got here first. */
export function putOrder(order: Order): void {
  if (order.version >= (heldCopy(order.id)?.version ?? 0)) writeCached(['order', order.id], order)
}

/** Null replaces the saved copy of an order that this user may no longer see. */
async function fetchOrder(id: string): Promise<Order | null> {
  try {
    const fetched = await api.getOrder({ params: { id } })
    const held = heldCopy(id)
    return held && held.version > fetched.version ? held : fetched
  } catch (error) {
    if (hasCode(error, 'not_found', 'invalid_input')) return null
    throw error
  }
}

export interface LiveOrder {
  order: Order | undefined
  /** It does not exist, or is no longer this user's to see. */
  isGone: boolean
  error: unknown
  refresh(): Promise<unknown>
}

export function useOrder(orderId: string | null | undefined): LiveOrder {
  const { data, error, mutate } = useCached(orderId ? ['order', orderId] : null, () => fetchOrder(orderId ?? ''))
  const inList = orderId ? listed.get(orderId) : undefined
  const order = data === null ? undefined : inList && inList.version > (data?.version ?? -1) ? inList : data
  const viewer = order?.viewer

  // A new viewer, as when a bidder wins, has new rights to the channel.
  useEffect(() => {
    if (!orderId || !viewer) return
    const catchUp = (): void => {
      for (const name of ['order', 'offers', 'messages']) void revalidate(name, orderId)
    }
    return realtime.followOrder(orderId, {
      onEvent(event) {
        if (event.name === 'status') putOrder(event.data)
        else void revalidate(event.name === 'offer' ? 'offers' : 'messages', orderId)
      },
      onSubscribed: catchUp,
      onRefused: catchUp,
    })
  }, [orderId, viewer])

  return { order, isGone: data === null, error, refresh: () => mutate() }
}

async function fetchOffers(id: string, cursor?: string): Promise<Offer[]> {
  const { items, next } = await api.listOffers({ params: { id }, query: { cursor, limit: LIMITS.pageSize } })
  return next ? [...items, ...(await fetchOffers(id, next))] : items
}

export interface LiveOffers {
  /** Oldest first, in every status. A provider gets only their own. */
  offers: Offer[] | undefined
  error: unknown
  refresh(): Promise<unknown>
}

/** Live under the Order route, whose `useOrder` follows the channel. */
export function useOffers(orderId: string): LiveOffers {
  const { data, error, mutate } = useCached(['offers', orderId], () => fetchOffers(orderId))
  return { offers: data, error, refresh: () => mutate() }
}

/** The user's orders or jobs, newest first. */
export function useOrders({ role, state }: Pick<HistoryQuery, 'role' | 'state'>): Paged<Page<Order>> {
  const list = usePaged(['orders', role, state], (cursor) => api.listOrders({ query: { role, state, cursor } }))
  useEffect(() => {
    for (const order of list.items) listed.set(order.id, order)
  }, [list.items])
  return list
}
