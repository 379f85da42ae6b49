import type { contract, Page, ReplyOf, WeekTotal } from '@cargo/domain'
import type { PagedResource, Resource } from '../../../data'
import { api } from '../../../session'

export const earningsResource: PagedResource<ReplyOf<typeof contract.getEarnings>> = {
  key: ['earnings'],
  fetchPage: (cursor) => api.getEarnings({ query: { cursor } }),
  refreshOn: 'anyChange',
  keep: true,
}

export const recentWeeksResource: Resource<Page<WeekTotal>> = {
  key: ['recentWeeks'],
  fetch: () => api.getRecentWeeks(),
  refreshOn: 'anyChange',
  keep: true,
}
