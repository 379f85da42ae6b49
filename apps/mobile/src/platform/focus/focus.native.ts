import { type RefObject, useLayoutEffect } from 'react'
import { Keyboard, type View, type ViewProps } from 'react-native'

/** Props for a view that something else covers. */
export const outOfReach = (isCovered: boolean): ViewProps => ({ 'aria-hidden': isCovered })

/** Keeps the keyboard from typing into a covered field. The view's own `autoFocus` is native, and comes after this. */
export function useTakeFocus(_view: RefObject<View | null>, isTop: boolean): void {
  useLayoutEffect(() => void Keyboard.dismiss(), [isTop])
}
