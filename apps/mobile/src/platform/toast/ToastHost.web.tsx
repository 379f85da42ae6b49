import { Toaster } from 'burnt/web'
import type { ReactElement } from 'react'
import { radius, space, useTheme } from '../../ui/theme'

/** Toasts lie over the header and let taps through, so that they never stand between a thumb and a button. */
export function ToastHost(): ReactElement {
  const { colors, dark } = useTheme()
  const style = {
    padding: space.md,
    gap: space.md,
    fontSize: 15,
    color: colors.ink,
    background: colors.surface,
    border: `2px solid ${colors.ink}`,
    borderRadius: radius,
    pointerEvents: 'none',
  } as const
  return (
    <Toaster
      position="top-center"
      theme={dark ? 'dark' : 'light'}
      offset={space.sm}
      mobileOffset={space.sm}
      visibleToasts={2}
      toastOptions={{ style }}
    />
  )
}
