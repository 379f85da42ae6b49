import { useEffect, useEffectEvent } from 'react'
import { useAppNavigation } from '../../navigation/routes'

/** Refreshes a tab when it is shown again. Tabs stay mounted, and some data changes with no event. */
export function useOnShown(refresh: () => unknown): void {
  const navigation = useAppNavigation()
  const onShown = useEffectEvent(refresh)
  useEffect(() => navigation.addListener('focus', () => void onShown()), [navigation])
}
