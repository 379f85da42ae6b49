import { useEffect, useEffectEvent } from 'react'
import { useAppNavigation } from '../../navigation/routes'

/** For what changes with no event to say so, on a tab that stays mounted while another is shown. */
export function useOnShown(refresh: () => unknown): void {
  const navigation = useAppNavigation()
  const onShown = useEffectEvent(refresh)
  useEffect(() => navigation.addListener('focus', () => void onShown()), [navigation])
}
