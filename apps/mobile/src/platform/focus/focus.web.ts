import { type RefObject, useEffect, useState } from 'react'
import type { View, ViewProps } from 'react-native'

/** Props for a view that something else covers. */
export const outOfReach = (isCovered: boolean): ViewProps & { inert: boolean } => ({ inert: isCovered })

/** Moves the focus into a view that comes on top, and gives it back when the view goes. */
export function useTakeFocus(view: RefObject<View | null>, isTop: boolean): void {
  // Read before the view's own field can take the focus.
  const [opener] = useState(() => document.activeElement as HTMLElement | null)
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener])
  useEffect(() => {
    const element = view.current
    if (!isTop || !(element instanceof HTMLElement) || element.contains(document.activeElement)) return
    element.querySelector<HTMLElement>('button:enabled')?.focus()
  }, [view, isTop])
}
