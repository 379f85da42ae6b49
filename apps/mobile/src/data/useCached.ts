import type { Page } from '@cargo/domain'
import { useEffect, useMemo } from 'react'
import useSWR, { type SWRConfiguration, type SWRResponse } from 'swr'
import useSWRInfinite from 'swr/infinite'
import { useDeviceCopies } from './DataProvider'
import { watch } from './freshness'
import { type Freshness, idOf, type Keeping, type PagedResource, type Resource } from './resource'

type Declaration<Data> = Freshness & Keeping<Data>

/** The part of a declaration that SWR carries out itself. */
function useDeclaredOptions<Data>(resource: Declaration<Data> | null): {
  fallbackData?: Data
  revalidateIfStale: boolean
  refreshInterval: number
} {
  const copies = useDeviceCopies()
  return {
    fallbackData: resource ? copies.read(resource) : undefined,
    revalidateIfStale: resource?.refreshOn !== 'never',
    refreshInterval: resource?.refreshEvery ?? 0,
  }
}

/** Keeps a resource fresh and its copy on the device current, while a screen shows it. */
function useUpkeep<Data>(
  resource: Declaration<Data> | null,
  data: Data | undefined,
  refresh: () => Promise<unknown>,
): void {
  const copies = useDeviceCopies()
  // A declaration may be a new object at each render, so its key stands for it.
  const id = resource && idOf(resource)
  const isRefused = resource?.keep === false
  useEffect(() => (resource ? watch(resource, refresh) : undefined), [id, refresh])
  useEffect(() => (resource ? copies.update(resource, data) : undefined), [id, data, isRefused, copies])
}

/** A resource's data, from memory or the device at first. With null, nothing is fetched. */
export function useCached<Data>(
  resource: Resource<Data> | null,
  options?: Pick<SWRConfiguration, 'keepPreviousData' | 'shouldRetryOnError' | 'refreshInterval'>,
): SWRResponse<Data> {
  const response = useSWR<Data>(resource && idOf(resource), resource && (() => resource.fetch()), {
    ...useDeclaredOptions<Data>(resource),
    ...options,
  })
  // Previous data belongs to another key, so it must not be saved under this one.
  useUpkeep(resource, options?.keepPreviousData ? undefined : response.data, response.mutate)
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
  /** Changes the pages in place. Returns false while they are being fetched, since SWR would drop that reply. */
  amend(change: (pages: Reply[]) => Reply[]): boolean
}

const NO_PAGES: never[] = []

/** `useCached` for a list that comes a page at a time. */
export function usePaged<Reply extends Page<unknown>>(resource: PagedResource<Reply> | null): Paged<Reply> {
  const { data, error, size, setSize, mutate, isValidating } = useSWRInfinite(
    (index, previous: Reply | null) =>
      resource && (index === 0 || previous?.next) ? ([idOf(resource), previous?.next ?? undefined] as const) : null,
    resource && (([, cursor]) => resource.fetchPage(cursor)),
    { ...useDeclaredOptions<Reply[]>(resource), revalidateOnMount: true },
  )
  useUpkeep(resource, data, mutate)
  const pages: Reply[] = data ?? NO_PAGES
  const items = useMemo(() => pages.flatMap((page) => page.items), [pages])
  const hasMore = Boolean(pages.at(-1)?.next)
  return {
    items,
    pages,
    error,
    isLoading: resource !== null && data === undefined,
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
