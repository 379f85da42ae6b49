import { hasCode } from '@cargo/client'
import { type HistoryQuery, LIMITS, type Message, type Offer, type Order, type Page } from '@cargo/domain'
import { type PagedResource, type Resource, readCached, writeCached } from '../../../data'
import { api, whileSignedIn } from '../../../session'

/** Orders as lists last showed them, so that one opens at once, and offline though it was never opened before. */
export const listed = new Map<string, Order>()
whileSignedIn(() => () => listed.clear())

const heldCopy = (id: string): Order | null | undefined => readCached(orderResource(id))

/** Whether the user is this order's client, provider or bidder. A moderator sees other people's orders. */
export const isOwnOrder = ({ viewer }: Order): boolean => viewer !== 'moderator'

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

/** Null for an order that this user may not see. */
export const orderResource = (id: string): Resource<Order | null> => ({
  key: ['order', id],
  fetch: () => fetchOrder(id),
  refreshOn: { order: id },
  keep: (order) => order === null || isOwnOrder(order),
})

/** Shows an order from a reply or an event, unless a newer copy got here first. */
export function putOrder(order: Order): void {
  if (order.version >= (heldCopy(order.id)?.version ?? 0)) writeCached(orderResource(order.id), order)
}

async function fetchOffers(id: string, cursor?: string): Promise<Offer[]> {
  const { items, next } = await api.listOffers({ params: { id }, query: { cursor, limit: LIMITS.pageSize } })
  return next ? [...items, ...(await fetchOffers(id, next))] : items
}

export const offersResource = (id: string): Resource<Offer[]> => ({
  key: ['offers', id],
  fetch: () => fetchOffers(id),
  refreshOn: { order: id },
  keep: true,
})

export const messagesResource = (id: string): PagedResource<Page<Message>> => ({
  key: ['messages', id],
  fetchPage: (cursor) => api.listMessages({ params: { id }, query: { cursor } }),
  refreshOn: { order: id },
  keep: true,
})

export type OrderFilter = Pick<HistoryQuery, 'role' | 'state'>

export const ordersResource = ({ role, state }: OrderFilter): PagedResource<Page<Order>> => ({
  key: ['orders', role, state],
  fetchPage: (cursor) => api.listOrders({ query: { role, state, cursor } }),
  refreshOn: 'anyChange',
  keep: true,
})
