import type { Amendment, Order, Page } from '@cargo/domain'
import { type Resource, useCached } from '../../../data'
import { api } from '../../../session'
import { isOwnOrder } from '../orders'

export const amendmentsResource = (order: Order): Resource<Page<Amendment>> => ({
  key: ['amendments', order.id],
  fetch: () => api.listAmendments({ params: { id: order.id } }),
  refreshOn: { order: order.id },
  keep: isOwnOrder(order),
})

/** Oldest first. */
export const useAmendments = (order: Order): Amendment[] => useCached(amendmentsResource(order)).data?.items ?? []
