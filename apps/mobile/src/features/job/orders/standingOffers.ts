import { type FeedOrder, LIMITS } from '@cargo/domain'
import type { Resource } from '../../../data'
import { api } from '../../../session'

export async function fetchStandingOffers(cursor?: string): Promise<FeedOrder[]> {
  const { items, next } = await api.listStandingOffers({ query: { cursor, limit: LIMITS.pageSize } })
  return next ? [...items, ...(await fetchStandingOffers(next))] : items
}

/** Every order on which the provider's offer can be accepted, whether they are online or not. */
export const standingOffersResource: Resource<FeedOrder[]> = {
  key: ['standingOffers'],
  fetch: () => fetchStandingOffers(),
  refreshOn: 'anyChange',
  keep: true,
}
