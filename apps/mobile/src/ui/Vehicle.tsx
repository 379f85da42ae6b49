import type { VehicleKind } from '@cargo/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { type ColorName, radius, useTheme } from './theme'
import { VEHICLE_BOX, VEHICLE_PATHS } from './vehiclePaths'

interface VehicleProps {
  kind: VehicleKind
  /** The width. */
  size?: number
}

export function VehicleIcon({ kind, size = 40, color = 'ink' }: VehicleProps & { color?: ColorName }): ReactElement {
  const { colors } = useTheme()
  const { width, height } = VEHICLE_BOX
  return (
    <View aria-hidden>
      <Svg width={size} height={(size * height) / width} viewBox={`0 0 ${width} ${height}`}>
        <Path d={VEHICLE_PATHS[kind]} fill={colors[color]} fillRule="evenodd" />
      </Svg>
    </View>
  )
}

/** The silhouette on a square sign: yellow, or grey for an order that has ended. */
export function VehiclePlate({ kind, size = 56, muted }: VehicleProps & { muted?: boolean }): ReactElement {
  const { colors } = useTheme()
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius,
        backgroundColor: muted ? colors.sunken : colors.signal,
      }}
    >
      <VehicleIcon kind={kind} size={size * 0.8} color={muted ? 'ink' : 'onSignal'} />
    </View>
  )
}
