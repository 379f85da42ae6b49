import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { type ColorName, useTheme } from './theme'

/** Import each one alone, as `lucide-react-native/icons/phone`: the package's index holds 1,500 of them. */
export type IconShape = LucideIcon

interface IconProps {
  as: IconShape
  size?: number
  color?: ColorName
  fill?: ColorName
}

export function Icon({ as: Shape, size = 22, color = 'ink', fill }: IconProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Shape size={size} color={colors[color]} fill={fill ? colors[fill] : 'none'} strokeWidth={2.25} />
    </View>
  )
}
