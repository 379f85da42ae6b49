import { type StyleProp, StyleSheet, type TextStyle } from 'react-native'
import { BROWSER_SCALE, useFontScale } from '../platform/fontScale/fontScale'

export { useFontScale }

/** True when text is so large that what shares a row should stack. */
export const useLargeText = (): boolean => useFontScale() >= 1.4

/** Enlarges a text style on the web as a phone would, up to `largest` times. */
export function scaled(style: StyleProp<TextStyle>, largest = Number.POSITIVE_INFINITY): StyleProp<TextStyle> {
  const scale = Math.min(BROWSER_SCALE, largest)
  if (scale === 1) return style
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {}
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }]
}
