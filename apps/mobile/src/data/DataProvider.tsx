import { ApiError } from '@cargo/client'
import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react'
import { type Cache, type ScopedMutator, SWRConfig, type SWRConfiguration, useSWRConfig } from 'swr'
import { type DeviceCopies, deviceCopies } from './deviceCopies'
import { idOf, type Resource } from './resource'

const OPTIONS: SWRConfiguration & { provider(): Cache } = {
  provider: () => new Map(),
  // `stayConnected` decides when to fetch again, on phones too.
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  dedupingInterval: 0,
  shouldRetryOnError: (error) => error instanceof ApiError && (error.status >= 500 || error.status === 429),
}

const CopiesContext = createContext<DeviceCopies | null>(null)

export function useDeviceCopies(): DeviceCopies {
  const copies = useContext(CopiesContext)
  if (!copies) throw new Error('Cached data needs a DataProvider')
  return copies
}

/** The signed-in user's cache, for code outside React. */
let active: { cache: Cache; mutate: ScopedMutator; copies: DeviceCopies } | undefined

export function readCached<Data>(resource: Resource<Data>): Data | undefined {
  const inMemory: Data | undefined = active?.cache.get(idOf(resource))?.data
  return inMemory === undefined ? active?.copies.read(resource) : inMemory
}

/** Shows a reply or an event at once, on every screen that uses the resource. */
export function writeCached<Data>(resource: Resource<Data>, data: Data): void {
  void active?.mutate(idOf(resource), data, { revalidate: false })
  active?.copies.update(resource, data)
}

function ShareCache(): null {
  const { cache, mutate } = useSWRConfig()
  const copies = useDeviceCopies()
  useEffect(() => {
    active = { cache, mutate, copies }
    return () => {
      active = undefined
    }
  }, [cache, mutate, copies])
  return null
}

/** Give it the user's id as its `key` too, so that each person starts with an empty cache. */
export function DataProvider({ userId, children }: { userId: string; children: ReactNode }): ReactElement {
  const [copies] = useState(() => deviceCopies(userId))
  return (
    <SWRConfig value={OPTIONS}>
      <CopiesContext value={copies}>
        <ShareCache />
        {children}
      </CopiesContext>
    </SWRConfig>
  )
}
