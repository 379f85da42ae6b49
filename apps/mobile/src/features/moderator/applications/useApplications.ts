import type { Page, ProviderProfile } from '@cargo/domain'
import { type Paged, usePaged } from '../../../data'
import { api } from '../../../session'

/** Pending providers, longest wait first. */
export const useApplications = (): Paged<Page<ProviderProfile>> =>
  usePaged(['applications'], (cursor) => api.listApplications({ query: { cursor } }))
