import type { FeedOrder } from '@cargo/domain'
import { usePaged } from '../../data'
import { api } from '../../session'
import type { PagedItems } from '../../ui'

/** The server gives the feed only to a provider who is approved and online. */
export const useFeed = (isOnline: boolean): PagedItems<FeedOrder> =>
  usePaged(isOnline ? ['feed'] : null, (cursor) => api.getFeed({ query: { cursor } }))
