import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { COLUMN_WIDTH, type Space, space } from './theme'

interface StackProps extends ViewProps {
  row?: boolean
  gap?: Space
  /** `true` is the screen margin. */
  pad?: Space | boolean
  grow?: boolean
  wrap?: boolean
  spread?: boolean
}

export function Stack({ row, gap, pad, grow, wrap, spread, style, ...rest }: StackProps): ReactElement {
  return (
    <View
      style={[
        row && styles.row,
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        gap && { gap: space[gap] },
        pad && { padding: space[pad === true ? 'lg' : pad] },
        style,
      ]}
      {...rest}
    />
  )
}

/** Keeps forms and lists readable on a wide window. */
export const Column = ({ style, ...rest }: StackProps): ReactElement => <Stack style={[columnStyle, style]} {...rest} />

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
})

export const columnStyle = styles.column
