import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path, Text } from 'react-native-svg'
import { SIGN_FONT, useTheme } from '../ui'

export type PinKind = 'pickup' | 'stop' | 'dropoff'

const WIDTH = 32
const HEIGHT = 46

interface PinProps {
  kind: PinKind
  number?: number
  width?: number
}

/** A sign on a post: a dot for where the job starts, a number for a stop, a chequered flag for where it ends. */
export function Pin({ kind, number, width = WIDTH }: PinProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Path
        d="M5 1h22a4 4 0 0 1 4 4v22a4 4 0 0 1-4 4h-7l-4 14-4-14H5a4 4 0 0 1-4-4V5a4 4 0 0 1 4-4z"
        fill={colors.ink}
        stroke={colors.surface}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {number ? (
        <Text x={16} y={24} fontFamily={SIGN_FONT} fontSize={23} textAnchor="middle" fill={colors.surface}>
          {number}
        </Text>
      ) : kind !== 'dropoff' ? (
        <Circle cx={16} cy={16} r={6} fill="none" stroke={colors.surface} strokeWidth={4} />
      ) : (
        <Path d="M7 7h6v6H7zM19 7h6v6h-6zM13 13h6v6h-6zM7 19h6v6H7zM19 19h6v6h-6z" fill={colors.surface} />
      )}
    </Svg>
  )
}

/** Lies over a map with its tip on the centre, so that moving the map chooses the spot. */
export function CentrePin({ kind }: { kind: PinKind }): ReactElement {
  return (
    <View style={styles.overlay} aria-hidden>
      <Pin kind={kind} />
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -HEIGHT,
    marginLeft: -WIDTH / 2,
    pointerEvents: 'none',
  },
})
