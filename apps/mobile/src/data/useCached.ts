import type { Page } from '@cargo/domain'
import { useEffect, useMemo } from 'react'
import useSWR, { type SWRConfiguration, type SWRResponse, unstable_serialize } from 'swr'
import useSWRInfinite from 'swr/infinite'
import { type DataKey, watch } from './freshness'

/** Marks the keys that are saved on the device. Data from a plain `useSWR` is not. */
const SAVED = 'saved'
const PAGE = 'page'
/** Starts the key of other people's details, which stay off the device. */
export const UNSAVED = 'unsaved'

/** SWR's key for what `useCached` holds under `key`. */
export const cacheKey = (key: DataKey): string => `${SAVED}:${unstable_serialize(key)}`

/** A list is saved whole, under a key that SWR derives from its first page's. */
export const isWorthSaving = (key: string): boolean =>
  (key.startsWith(`${SAVED}:`) || key.startsWith(`$inf$@"${PAGE}"`)) && !key.includes(`@"${UNSAVED}"`)

function useFreshness(key: DataKey | null, refresh: () => Promise<unknown>): void {
  const id = JSON.stringify(key)
  useEffect(() => {
    const stableKey = JSON.parse(id) as DataKey | null
    return stableKey ? watch(stableKey, refresh) : undefined
  }, [id, refresh])
}

/** Server data that is readable offline, and fetched again on news of a change, on reconnect and by polling. */
export function useCached<Data>(
  key: DataKey | null,
  fetcher: () => Promise<Data>,
  options?: SWRConfiguration<Data>,
): SWRResponse<Data> {
  const response = useSWR<Data>(key && cacheKey(key), () => fetcher(), options)
  useFreshness(key, response.mutate)
  return response
}

export interface Paged<Reply extends Page<unknown>> {
  items: Reply['items']
  pages: Reply[]
  error: unknown
  /** Nothing has been read yet, from the server or the device. */
  isLoading: boolean
  hasMore: boolean
  loadMore(): void
  refresh(): Promise<unknown>
  /** Changes the pages in place. It declines, with false, while they are being fetched: the reply would be dropped. */
  amend(change: (pages: Reply[]) => Reply[]): boolean
}

const NO_PAGES: never[] = []

/** `useCached` for a list that comes a page at a time. */
export function usePaged<Reply extends Page<unknown>>(
  key: DataKey | null,
  fetchPage: (cursor: string | undefined) => Promise<Reply>,
): Paged<Reply> {
  const { data, error, size, setSize, mutate, isValidating } = useSWRInfinite(
    (index, previous: Reply | null) => (key && (index === 0 || previous?.next) ? [PAGE, key, previous?.next] : null),
    ([, , cursor]) => fetchPage(cursor as string | undefined),
    { revalidateOnMount: true },
  )
  useFreshness(key, mutate)
  const pages: Reply[] = data ?? NO_PAGES
  const items = useMemo(() => pages.flatMap((page) => page.items), [pages])
  const hasMore = Boolean(pages.at(-1)?.next)
  return {
    items,
    pages,
    error,
    isLoading: key !== null && data === undefined,
    hasMore,
    loadMore: () => {
      if (hasMore && size <= pages.length) void setSize(pages.length + 1)
    },
    refresh: () => mutate(),
    amend(change) {
      if (isValidating || !data || error) return false
      void mutate((held) => held && change(held), { revalidate: false })
      return true
    },
  }
}
