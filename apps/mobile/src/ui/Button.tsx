import type { ReactElement } from 'react'
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native'
import { Icon, type IconShape } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'
import { useLargeText } from './textScale'
import { type ColorName, makeStyles, radius, space, TARGET, useTheme } from './theme'

const INK = { primary: 'onSignal', secondary: 'ink', danger: 'stop', quiet: 'ink' } satisfies Record<string, ColorName>

export interface Action {
  label: string
  onPress(): void
}

export interface ButtonProps extends Action {
  variant?: keyof typeof INK
  icon?: IconShape
  busy?: boolean
  disabled?: boolean
  /** 48 dp, for a button inside a row or a plate. */
  compact?: boolean
  /** Shares a row's width with its neighbours. */
  grow?: boolean
  badge?: number
  /** For a screen reader, when the label alone does not say which one. */
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', busy, disabled, compact, grow, badge } = props
  const styles = useStyles()
  const { colors } = useTheme()
  // Half a row has no room for both an icon and large text.
  const icon = useLargeText() && grow ? undefined : props.icon
  const dimmed = disabled && !busy
  const ink = dimmed ? 'inkMuted' : INK[variant]
  const small = compact || variant === 'quiet'
  return (
    <Tappable
      label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        small && styles.compact,
        grow && styles.grow,
        dimmed && variant !== 'quiet' && styles.dimmed,
        props.style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon as={icon} color={ink} size={20} />}
      <Text variant="button" color={ink} center style={[styles.label, small && styles.compactLabel]}>
        {label}
      </Text>
      <Count value={badge} />
    </Tappable>
  )
}

interface IconButtonProps extends Action {
  icon: IconShape
  /** `plate` stands out over a map, `bar` sits in a header, and `muted` is for what is seldom needed. */
  variant?: 'plain' | 'muted' | 'plate' | 'bar' | 'primary'
  disabled?: boolean
  badge?: number
}

const ICON_INK = { plain: 'ink', muted: 'inkMuted', plate: 'ink', bar: 'onBar', primary: 'onSignal' } satisfies Record<
  string,
  ColorName
>

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
  badge,
}: IconButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <Tappable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.square,
        variant === 'plate' && styles.plate,
        variant === 'primary' && styles.primary,
        disabled && styles.faded,
      ]}
    >
      <Icon as={icon} size={variant === 'muted' ? 20 : 24} color={ICON_INK[variant]} />
      <View style={styles.corner}>
        <Count value={badge} />
      </View>
    </Tappable>
  )
}

function Count({ value }: { value?: number }): ReactElement | null {
  const styles = useStyles()
  if (!value) return null
  return (
    <View style={styles.count}>
      <Text variant="label" color="surface" center>
        {value > 99 ? '99+' : value}
      </Text>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius,
    borderWidth: 2,
  },
  primary: { backgroundColor: colors.signal, borderColor: colors.signalEdge, borderWidth: 2 },
  secondary: { backgroundColor: colors.surface, borderColor: colors.ink },
  danger: { backgroundColor: colors.surface, borderColor: colors.stop },
  quiet: { borderColor: 'transparent' },
  dimmed: { backgroundColor: colors.sunken, borderColor: colors.rule },
  compact: { minHeight: TARGET },
  // A longer label takes more of the row.
  grow: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 16, lineHeight: 20 },
  square: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius },
  plate: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  faded: { opacity: 0.4 },
  corner: { position: 'absolute', top: 0, right: 0 },
  count: {
    minWidth: 22,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius,
    backgroundColor: colors.stop,
  },
}))
