import { type FeedOrder, type Page, waitingCounter } from '@cargo/domain'
import { useEffect, useEffectEvent, useMemo } from 'react'
import { isInFront, type PagedResource, revalidate, useCached, usePaged } from '../../../data'
import { api, realtime } from '../../../session'
import type { PagedItems } from '../../../ui'
import { standingOffersResource } from '../../job/orders/standingOffers'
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

export interface Feed extends PagedItems<FeedOrder> {
  /** How many orders at the top have a counter-offer to answer. */
  counteredCount: number
}

const isCountered = ({ myOffer }: FeedOrder): boolean => myOffer !== null && waitingCounter(myOffer) !== null

/**
 * The orders on Work: the open ones, or offline, those on which an offer stands. An order whose client waits for an
 * answer comes first, however old it is.
 */
export function useFeed(isOnline: boolean): Feed {
  const open = useOpenOrders(isOnline)
  const { data: standing, mutate } = useCached(standingOffersResource)
  const countered = useMemo(() => standing?.filter(isCountered) ?? [], [standing])
  const items = useMemo(() => {
    const listed = isOnline ? open.items : (standing ?? [])
    return [...countered, ...listed.filter(({ id }) => countered.every((order) => order.id !== id))]
  }, [isOnline, standing, countered, open.items])
  // Below those, the open orders may still be loading, or have failed to.
  const hasMore = open.hasMore || (open.isLoading && items.length > 0)
  return {
    ...open,
    items,
    hasMore,
    counteredCount: countered.length,
    refresh: () => Promise.all([open.refresh(), mutate()]),
  }
}
