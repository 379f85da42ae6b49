import { NetworkError } from '@cargo/client'
import { type ComponentType, type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useOnline } from '../../data'
import { createStore, useStore } from '../../state/store'
import { ErrorState, LoadingState, Screen } from '../../ui'
import type { ModeratorScreen, ModeratorScreens } from './types'

const fetched = createStore<ModeratorScreens | NetworkError | null>(null)

function fetchScreens(): void {
  fetched.set(null)
  import('./moderatorScreens').then(fetched.set, (cause) => fetched.set(new NetworkError(cause)))
}

function Waiting({ error }: { error: NetworkError | null }): ReactElement {
  const { t } = useTranslation()
  // It tries again by itself when the signal returns.
  useEffect(fetchScreens, [useOnline()])
  return (
    <Screen title={t('common.appName')}>
      {error ? <ErrorState error={error} onRetry={fetchScreens} /> : <LoadingState />}
    </Screen>
  )
}

/** Not `React.lazy`, which keeps a failed fetch for good. */
export const moderatorScreen = ((name) =>
  function FetchedScreen(props: object): ReactElement {
    const screens = useStore(fetched)
    if (!screens || screens instanceof NetworkError) return <Waiting error={screens} />
    const Shown = screens[name] as ComponentType<object>
    return <Shown {...props} />
  }) as ModeratorScreen
