import { createContext, type ReactElement, type ReactNode, use } from 'react'
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native'
import { BROWSER_SCALE, useFontScale } from '../platform/fontScale/fontScale'

export { useFontScale }

/** True when text is so large that what shares a row should stack. */
export const useLargeText = (): boolean => useFontScale() >= 1.4

const Ceiling = createContext(Number.POSITIVE_INFINITY)
const PINNED_SCALE = 1.4

/** Limits the text size in fixed bars, which would otherwise fill the screen. */
export function PinnedText({ children }: { children: ReactNode }): ReactElement {
  return <Ceiling value={PINNED_SCALE}>{children}</Ceiling>
}

/** The most that text may grow here, given its own limit. */
export function useLargestScale(own = Number.POSITIVE_INFINITY): number | undefined {
  const largest = Math.min(own, use(Ceiling))
  return Number.isFinite(largest) ? largest : undefined
}

/** Enlarges a text style on the web as a phone would, up to `largest` times. */
export function scaled(style: StyleProp<TextStyle>, largest = Number.POSITIVE_INFINITY): StyleProp<TextStyle> {
  const scale = Math.min(BROWSER_SCALE, largest)
  if (scale === 1) return style
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {}
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }]
}
