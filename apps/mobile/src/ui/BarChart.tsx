import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Stack } from './Stack'
import { Text } from './Text'
import { type ColorName, makeStyles, space, useTheme } from './theme'

export interface Bar {
  key: string
  /** What a screen reader says. */
  label: string
  /** From the bottom up. */
  parts: { value: number; color: ColorName }[]
}

interface BarChartProps {
  bars: Bar[]
  height: number
  /** Evenly spaced lines, from zero up. Without them, the tallest bar fills the height. */
  axis?: { value: number; label: string }[]
  /** Spread under the bars, from the first to the last. */
  dates: string[]
  selectedKey?: string
  /** On a tap or under the pointer. */
  onSelect?(key: string | undefined): void
}

/** The least height of a bar, so that a small value never looks like zero. */
const SHORTEST_BAR = 3
const AXIS_LINE = 16

const totalOf = ({ parts }: Bar): number => parts.reduce((sum, { value }) => sum + value, 0)

export function BarChart({ bars, height, axis = [], dates, selectedKey, onSelect }: BarChartProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const top = axis.at(-1)?.value ?? Math.max(...bars.map(totalOf))
  const margin = bars.length > 31 ? 0.5 : bars.length > 13 ? 1 : space.xs
  return (
    <Stack row gap="sm" style={styles.chart}>
      {axis.length > 0 && (
        <View aria-hidden style={[styles.scale, { height: height + AXIS_LINE }]}>
          {axis.map(({ value, label }) => (
            <Text key={value} variant="caption" color="inkMuted" allowFontScaling={false} style={styles.figure}>
              {label}
            </Text>
          ))}
        </View>
      )}
      <Stack grow gap="xs">
        <View style={[styles.plot, { height }]}>
          <View style={[StyleSheet.absoluteFill, styles.lines]}>
            {axis.map(({ value }) => (
              <View key={value} style={styles.line} />
            ))}
          </View>
          {bars.map((bar) => (
            <Pressable
              key={bar.key}
              role="img"
              aria-label={bar.label}
              tabIndex={-1}
              style={[styles.slot, { paddingHorizontal: margin }, bar.key === selectedKey && styles.selected]}
              onPress={() => onSelect?.(bar.key)}
              onHoverIn={() => onSelect?.(bar.key)}
              onHoverOut={() => onSelect?.(undefined)}
            >
              {totalOf(bar) > 0 && (
                <View style={[styles.bar, { height: Math.max(SHORTEST_BAR, (totalOf(bar) / top) * height) }]}>
                  {bar.parts.map(({ value, color }) => (
                    <View key={color} style={{ flexGrow: value / totalOf(bar), backgroundColor: colors[color] }} />
                  ))}
                </View>
              )}
            </Pressable>
          ))}
        </View>
        <Stack row spread aria-hidden>
          {dates.map((date) => (
            <Text key={date} variant="caption" color="inkMuted" allowFontScaling={false} style={styles.figure}>
              {date}
            </Text>
          ))}
        </Stack>
      </Stack>
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  chart: { alignItems: 'flex-start', marginTop: space.sm },
  scale: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    marginTop: -AXIS_LINE / 2,
  },
  figure: { fontSize: 13, lineHeight: AXIS_LINE, fontVariant: ['tabular-nums'] },
  plot: { flexDirection: 'row', boxSizing: 'content-box', borderBottomWidth: 2, borderBottomColor: colors.outline },
  lines: { justifyContent: 'space-between' },
  line: { height: 1, backgroundColor: colors.rule },
  slot: { flex: 1, justifyContent: 'flex-end' },
  selected: { backgroundColor: `${colors.signal}80` },
  bar: { flexDirection: 'column-reverse' },
}))
