import { Toaster } from 'burnt/web'
import type { ReactElement } from 'react'
import { radius, space, TARGET, useTheme } from '../../ui/theme'

const BACK_BUTTON = TARGET + space.xs

/** Toasts lie over the title and let taps through, so that they never stand between a thumb and a button. */
export function ToastHost(): ReactElement {
  const { colors, dark } = useTheme()
  const style = {
    width: `min(356px, 100vw - ${BACK_BUTTON + space.xs}px)`,
    padding: `${space.sm}px ${space.md}px`,
    minHeight: TARGET,
    fontFamily: 'Roboto, Helvetica, Arial, sans-serif',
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
      mobileOffset={{ top: space.xs, left: BACK_BUTTON }}
      visibleToasts={1}
      toastOptions={{ style }}
    />
  )
}
