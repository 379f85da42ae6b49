import type { FeedOrder, Page } from '@cargo/domain'
import { useEffect, useEffectEvent, useMemo } from 'react'
import { isInFront, type PagedResource, revalidate, useCached, usePaged } from '../../../data'
import { api, realtime } from '../../../session'
import type { PagedItems } from '../../../ui'
import { standingOffersResource } from './standingOffers'
import { withOrder } from './withOrder'

const feedResource: PagedResource<Page<FeedOrder>> = {
  key: ['feed'],
  fetchPage: (cursor) => api.getFeed({ query: { cursor } }),
  refreshOn: 'anyChange',
  keep: true,
}

/** The server gives the feed only to a provider who is approved and online. A change refetches only its row. */
function useOpenOrders(isOnline: boolean): PagedItems<FeedOrder> {
  const feed = usePaged(isOnline ? feedResource : null)
  const put = useEffectEvent((id: string, order?: FeedOrder) => feed.amend((pages) => withOrder(pages, id, order)))

  useEffect(() => {
    if (!isOnline) return
    async function fetchRow(orderId: string): Promise<void> {
      const page = await api.getFeed({ query: { orderId } }).catch(() => null)
      if (!page || !put(orderId, page.items[0])) void revalidate(feedResource)
    }
    // One at a time, so that a slow reply cannot bring back an order that has gone.
    let last = Promise.resolve()
    return realtime.onUserEvent(({ name, data }) => {
      if (name !== 'changed' || !data.onlyFeed || !isInFront()) return
      const { orderId } = data
      if (orderId) last = last.then(() => fetchRow(orderId))
    })
  }, [isOnline])

  return feed
}

/** The orders on Work: first those with the provider's standing offer, then, while online, the other open ones. */
export function useFeed(isOnline: boolean): PagedItems<FeedOrder> {
  const open = useOpenOrders(isOnline)
  const { data: standing, mutate } = useCached(standingOffersResource)
  const items = useMemo(() => {
    const all = [...new Map([...(standing ?? []), ...open.items].map((order) => [order.id, order])).values()]
    return [...all.filter(({ myOffer }) => myOffer), ...all.filter(({ myOffer }) => !myOffer)]
  }, [standing, open.items])
  // Below the offers, the rest may still be loading, or have failed to.
  const hasMore = open.hasMore || (open.isLoading && items.length > 0)
  return { ...open, items, hasMore, refresh: () => Promise.all([open.refresh(), mutate()]) }
}
