import { NetworkError } from '@cargo/client'
import { SECOND } from '@cargo/domain'
import { useNavigationState } from '@react-navigation/native'
import { type ComponentType, type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { isOnline, useOnline } from '../../data'
import { createStore, type Store, useStore } from '../../state/store'
import { ErrorState, LoadingState, Screen } from '../../ui'
import type { Chunks, LazyScreen, UseScreenPrefetch } from './types'

const RETRY_MS = 5 * SECOND

interface Loader {
  /** The chunk's screens, why they could not be fetched, or null while neither is known. */
  state: Store<Chunks[keyof Chunks] | NetworkError | null>
  /** Resolves to whether the screens are there. */
  load(): Promise<boolean>
}

// Not `React.lazy`, which remembers a failed fetch until the page is reloaded.
function createLoader(importChunk: () => Promise<Chunks[keyof Chunks]>): Loader {
  const state: Loader['state'] = createStore(null)
  let attempt: Promise<boolean> | undefined
  async function fetchChunk(): Promise<boolean> {
    state.set(null)
    const outcome = await importChunk().catch((cause) => new NetworkError(cause))
    if (outcome instanceof NetworkError) attempt = undefined
    state.set(outcome)
    return !(outcome instanceof NetworkError)
  }
  return { state, load: () => (attempt ??= fetchChunk()) }
}

// Expo puts any module that two chunks import into the first load, so clients and providers share a chunk.
const loaders: Record<keyof Chunks, Loader> = {
  market: createLoader(() => import('./chunks/marketScreens')),
  moderator: createLoader(() => import('./chunks/moderatorScreens')),
}

/** If the server answers but the chunk still fails, a newer release has probably replaced its file. */
async function retry({ load }: Loader): Promise<void> {
  if (!(await load()) && isOnline()) location.reload()
}

function Waiting({ loader, error }: { loader: Loader; error: NetworkError | null }): ReactElement {
  const { t } = useTranslation()
  const isInStack = useNavigationState(({ type }) => type === 'stack')
  const online = useOnline()
  useEffect(() => void loader.load(), [loader, online])
  useEffect(() => {
    // One request can be lost on a poor signal without the app ever counting as offline.
    const timer = error ? setTimeout(loader.load, RETRY_MS) : undefined
    return () => clearTimeout(timer)
  }, [loader, error])
  return (
    <Screen title={t('common.appName')} back={isInStack}>
      {error ? <ErrorState error={error} onRetry={() => retry(loader)} /> : <LoadingState />}
    </Screen>
  )
}

export const lazyScreen = ((chunk, name) =>
  function FetchedScreen(props: object): ReactElement {
    const loader = loaders[chunk]
    const screens = useStore(loader.state)
    if (!screens || screens instanceof NetworkError) return <Waiting loader={loader} error={screens} />
    const Shown = (screens as Chunks[typeof chunk])[name] as ComponentType<object>
    return <Shown {...props} />
  }) as LazyScreen

export const useScreenPrefetch: UseScreenPrefetch = (roles) => {
  const online = useOnline()
  useEffect(() => {
    void loaders.market.load()
    if (roles.includes('moderator')) void loaders.moderator.load()
  }, [roles, online])
}
