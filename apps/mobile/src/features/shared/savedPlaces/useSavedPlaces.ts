import type { Page, SavedPlace } from '@cargo/domain'
import { type Paged, usePaged } from '../../../data'
import { useAllPages } from '../../../data/useAllPages'
import { api } from '../../../session'

export function useSavedPlaces(): Paged<Page<SavedPlace>> {
  const list = usePaged(['savedPlaces'], (cursor) => api.listPlaces({ query: { cursor } }))
  useAllPages(list)
  return list
}
