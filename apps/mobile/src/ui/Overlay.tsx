import { NavigationContext, NavigationRouteContext } from '@react-navigation/native'
import { type ReactNode, use, useCallback, useId, useLayoutEffect, useState, useSyncExternalStore } from 'react'
import { useLayers } from './OverlayHost'
import { raiseTapShield } from './TapShield'

interface OverlayProps {
  title: string | undefined
  /** Android's Back, the browser's, and Escape. */
  onBack(): void
  children: ReactNode
}

/** Unlike `useIsFocused`, it also works outside the navigator, where it is always true. */
function useScreenInFront(): boolean {
  const navigation = use(NavigationContext)
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stopFocus = navigation?.addListener('focus', onChange)
      const stopBlur = navigation?.addListener('blur', onChange)
      return () => {
        stopFocus?.()
        stopBlur?.()
      }
    },
    [navigation],
  )
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true)
}

/**
 * Lays its children over the screen. Render it only while it is open.
 * `OverlayHost` draws them, so of the contexts between the two they see only the screen's navigation and route.
 */
export function Overlay({ title, onBack, children }: OverlayProps): null {
  const id = useId()
  const layers = useLayers()
  const navigation = use(NavigationContext)
  const route = use(NavigationRouteContext)
  const isShown = useScreenInFront()
  const [crash, setCrash] = useState<Error | null>(null)

  useLayoutEffect(() => layers.put(id, { title, onBack, children, navigation, route, isShown, onCrash: setCrash }))
  useLayoutEffect(() => () => layers.remove(id), [layers, id])
  // A new title is a new page under the finger.
  useLayoutEffect(() => {
    raiseTapShield()
    return raiseTapShield
  }, [title])

  // Thrown from here, it stops only the screen that opened the overlay.
  if (crash) throw crash
  return null
}
