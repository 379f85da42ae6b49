import { useEffect } from 'react'

/** Loads every page of a list, for uses that do not scroll: a map, or a check over all its items. */
export function useAllPages<Item>(list: { items: Item[]; hasMore: boolean; loadMore(): void }): Item[] {
  useEffect(() => {
    if (list.hasMore) list.loadMore()
  })
  return list.items
}
