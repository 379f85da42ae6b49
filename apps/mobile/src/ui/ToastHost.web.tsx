import { Toaster } from 'burnt/web'
import type { ReactElement } from 'react'
import { BROWSER_SCALE } from '../platform/fontScale/fontScale'
import { radius, space, TARGET, useTheme } from './theme'

const BELOW_HEADER = TARGET + 2 * space.sm + space.xs

/** Toasts lie below the header and let taps through, so that they never stand between a thumb and a button. */
export function ToastHost(): ReactElement {
  const { colors, dark } = useTheme()
  const style = {
    padding: `${space.sm}px ${space.md}px`,
    minHeight: TARGET,
    fontFamily: 'Roboto, Helvetica, Arial, sans-serif',
    gap: space.md,
    fontSize: 15 * Math.min(BROWSER_SCALE, 1.5),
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
      offset={BELOW_HEADER}
      mobileOffset={{ top: BELOW_HEADER, left: space.sm, right: space.sm }}
      visibleToasts={1}
      toastOptions={{ style }}
    />
  )
}
