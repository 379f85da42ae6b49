import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { type Action, Button } from './Button'
import { Icon, type IconShape } from './Icon'
import { Stack } from './Stack'
import { Text } from './Text'
import { type ColorName, radius, space, themes, useTheme } from './theme'

const TONES = {
  neutral: { fill: 'sunken', ink: 'ink' },
  signal: { fill: 'signal', ink: 'onSignal' },
  notice: { fill: 'noticeSoft', ink: 'ink' },
  go: { fill: 'goSoft', ink: 'go' },
  stop: { fill: 'stopSoft', ink: 'stop' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>

export type Tone = keyof typeof TONES

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string
  tone?: Tone
  icon?: IconShape
}): ReactElement {
  const { colors } = useTheme()
  const { fill, ink } = TONES[tone]
  return (
    <Stack row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon as={icon} size={14} color={ink} />}
      <Text variant="label" color={ink} style={styles.shrink}>
        {label}
      </Text>
    </Stack>
  )
}

const BANNER_ICONS = { neutral: Info, notice: Info, go: CircleCheck, stop: TriangleAlert }

interface BannerProps {
  tone?: keyof typeof BANNER_ICONS
  title?: string
  message?: string
  icon?: IconShape
  action?: Action
}

export function Banner({ tone = 'notice', title, message, icon, action }: BannerProps): ReactElement {
  const { colors } = useTheme()
  const { fill, ink } = TONES[tone]
  return (
    <Stack gap="sm" pad="md" role="status" style={{ backgroundColor: colors[fill], borderRadius: radius }}>
      <Stack row gap="md" style={styles.top}>
        <Icon as={icon ?? BANNER_ICONS[tone]} color={ink} />
        <Stack grow>
          {title ? <Text variant="strong">{title}</Text> : null}
          {message ? <Text variant="caption">{message}</Text> : null}
        </Stack>
      </Stack>
      {action && <Button compact variant="secondary" {...action} />}
    </Stack>
  )
}

/** Marks a job that is under way. Use at most one on a screen. */
export function HazardStripe({ height = 6 }: { height?: number }): ReactElement {
  const { colors } = useTheme()
  const { width } = useWindowDimensions()
  const band = height * 2
  const bands = Array.from(
    { length: Math.ceil(width / band / 2) },
    (_, index) => `M${index * band * 2} ${height}l${height} ${-height}h${band}l${-height} ${height}z`,
  )
  return (
    <View aria-hidden style={{ height, overflow: 'hidden', backgroundColor: colors.signal }}>
      <Svg width={width} height={height} style={styles.stripes}>
        <Path d={bands.join('')} fill={colors.onSignal} />
      </Svg>
    </View>
  )
}

/** White and black in both themes, as on the vehicle. */
export function NumberPlate({ plate }: { plate: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <View role="img" accessible aria-label={t('common.plate', { plate })} style={styles.plate}>
      <Text variant="button" color="onSignal">
        {plate}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 2, borderRadius: 2 },
  shrink: { flexShrink: 1 },
  top: { alignItems: 'flex-start' },
  stripes: { position: 'absolute' },
  plate: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: radius,
    borderColor: themes.light.colors.ink,
    backgroundColor: themes.light.colors.surface,
  },
})
