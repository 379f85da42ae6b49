import type { Page, SavedPlace } from '@cargo/domain'
import { type Paged, type PagedResource, usePaged } from '../../../data'
import { useAllPages } from '../../../data/useAllPages'
import { api } from '../../../session'

export const savedPlacesResource: PagedResource<Page<SavedPlace>> = {
  key: ['savedPlaces'],
  fetchPage: (cursor) => api.listPlaces({ query: { cursor } }),
  refreshOn: 'anyChange',
  keep: true,
}

export function useSavedPlaces(): Paged<Page<SavedPlace>> {
  const list = usePaged(savedPlacesResource)
  useAllPages(list)
  return list
}
