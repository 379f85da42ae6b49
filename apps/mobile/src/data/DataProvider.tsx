import { ApiError } from '@cargo/client'
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react'
import { type Cache, type ScopedMutator, SWRConfig, type SWRConfiguration, useSWRConfig } from 'swr'
import type { DataKey } from './freshness'
import { createReplyCache } from './replyCache'
import { cacheKey, isWorthSaving } from './useCached'

let active: { cache: Cache; mutate: ScopedMutator } | undefined

export const readCached = <Data,>(key: DataKey): Data | undefined => active?.cache.get(cacheKey(key))?.data

/** Shows a reply or an event at once, in every `useCached` with this key. */
export function writeCached(key: DataKey, data: unknown): void {
  void active?.mutate(cacheKey(key), data, { revalidate: false })
}

function ShareCache(): null {
  const { cache, mutate } = useSWRConfig()
  useEffect(() => {
    active = { cache, mutate }
    return () => {
      active = undefined
    }
  }, [cache, mutate])
  return null
}

/** Give it the user's id as its `key` too, so that each person starts with a memory of their own. */
export function DataProvider({ userId, children }: { userId: string; children: ReactNode }): ReactElement {
  const options = useMemo(
    (): SWRConfiguration & { provider(): Cache } => ({
      provider: () => createReplyCache(userId, isWorthSaving),
      // `stayConnected` knows better when to fetch again, and on phones too.
      revalidateOnFocus: false,
      revalidateOnReconnect: false,
      dedupingInterval: 0,
      shouldRetryOnError: (error) => error instanceof ApiError && (error.status >= 500 || error.status === 429),
    }),
    [userId],
  )
  return (
    <SWRConfig value={options}>
      <ShareCache />
      {children}
    </SWRConfig>
  )
}
