import type { ReactElement, ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { TARGET } from './theme'

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. Without it, the text inside is read. */
  label?: string
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The base of every control: it has a role, fits a thumb, and shows that it was pressed. */
export function Tappable({ label, role = 'button', style, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
})
