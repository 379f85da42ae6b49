import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native'
import { scaled, useLargestScale } from './textScale'
import { type ColorName, SIGN_FONT, useTheme } from './theme'

const variants = StyleSheet.create({
  display: { fontFamily: SIGN_FONT, fontSize: 34, lineHeight: 38, textTransform: 'uppercase' },
  title: { fontFamily: SIGN_FONT, fontSize: 22, lineHeight: 26, textTransform: 'uppercase', letterSpacing: 0.2 },
  figure: { fontFamily: SIGN_FONT, fontSize: 24, lineHeight: 28, fontVariant: ['tabular-nums'] },
  button: { fontFamily: SIGN_FONT, fontSize: 19, lineHeight: 23, textTransform: 'uppercase', letterSpacing: 0.4 },
  label: { fontFamily: SIGN_FONT, fontSize: 14, lineHeight: 18, textTransform: 'uppercase', letterSpacing: 0.5 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19 },
})

export type TextVariant = keyof typeof variants

/** Text that is large already grows less with the phone's text size, so that its words stay whole. */
const LARGEST_SCALE: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.5,
  figure: 1.5,
  button: 1.5,
  label: 1.6,
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  center?: boolean
  heading?: boolean
}

export function Text({ variant = 'body', color = 'ink', center, heading, style, ...rest }: TextProps): ReactElement {
  const { colors } = useTheme()
  const largest = useLargestScale(
    rest.allowFontScaling === false ? 1 : (rest.maxFontSizeMultiplier ?? LARGEST_SCALE[variant]),
  )
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={largest}
      style={scaled([variants[variant], { color: colors[color] }, center && { textAlign: 'center' }, style], largest)}
      {...rest}
    />
  )
}
