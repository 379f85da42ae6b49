import { useEffect } from 'react'

/** Reads a list to its end, for what has no end to scroll to: a map, or a rule about all its items. */
export function useAllPages<Item>(list: { items: Item[]; hasMore: boolean; loadMore(): void }): Item[] {
  useEffect(() => {
    if (list.hasMore) list.loadMore()
  })
  return list.items
}
