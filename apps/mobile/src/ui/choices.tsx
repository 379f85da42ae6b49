import Check from 'lucide-react-native/icons/check'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from './Button'
import { Icon } from './Icon'
import { Stack } from './Stack'
import { Tappable } from './Tappable'
import { Text } from './Text'
import { makeStyles, radius, space } from './theme'

interface ChipProps {
  label: string
  selected?: boolean
  onPress(): void
  /** Draw it in `onSignal` while the chip is selected. */
  leading?: ReactNode
  disabled?: boolean
  grow?: boolean
  /** Several of its group may be on at once. */
  multiple?: boolean
}

/** One of several choices; without `selected`, a small button. */
export function Chip({ label, selected, onPress, leading, disabled, grow, multiple }: ChipProps): ReactElement {
  const styles = useStyles()
  return (
    <Tappable
      role={selected === undefined ? 'button' : multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected, grow && styles.grow, disabled && styles.faded]}
    >
      {multiple ? <Icon as={selected ? Check : Plus} size={16} color={selected ? 'onSignal' : 'inkMuted'} /> : leading}
      <Text variant="label" color={selected ? 'onSignal' : 'ink'} center style={styles.chipLabel}>
        {label}
      </Text>
    </Tappable>
  )
}

interface Choice<Value> {
  label: string
  value: Value
  onChange(value: Value): void
  disabled?: boolean
}

interface SegmentedProps<Value> extends Choice<Value> {
  options: readonly { value: Value; label: string }[]
}

/** Two or three choices that share a row. The label is for screen readers. */
export function Segmented<Value>({ label, value, onChange, options, disabled }: SegmentedProps<Value>): ReactElement {
  return (
    <Stack row wrap gap="sm" role="radiogroup" aria-label={label} style={{ alignItems: 'stretch' }}>
      {options.map((option) => (
        <Chip
          key={option.label}
          grow
          label={option.label}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Stack>
  )
}

/** The whole row is the switch, since a platform's own is too small for a glove. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: Choice<boolean> & { hint?: string }): ReactElement {
  const styles = useStyles()
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.switchRow}
    >
      <Stack grow>
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="caption" color="inkMuted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.trackOn, disabled && styles.faded]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon as={Check} size={16} color="signal" />}
        </View>
      </View>
    </Tappable>
  )
}

interface StepperProps extends Choice<number> {
  min: number
  max: number
  step?: number
  /** The value as it is shown, such as "25 km". */
  display?: string
}

export function Stepper({ label, value, min, max, step = 1, display, onChange, disabled }: StepperProps): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  return (
    <Stack row gap="sm" role="group" aria-label={label}>
      <Text variant="label" style={styles.stepperLabel}>
        {label}
      </Text>
      <IconButton
        icon={Minus}
        variant="plate"
        label={t('common.less', { label })}
        disabled={disabled || value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="figure" center aria-live="polite" style={styles.stepperValue}>
        {display ?? value}
      </Text>
      <IconButton
        icon={Plus}
        variant="plate"
        label={t('common.more', { label })}
        disabled={disabled || value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius,
  },
  selected: {
    backgroundColor: colors.signal,
    borderColor: colors.signalEdge,
    borderWidth: 2,
    paddingHorizontal: space.md - 1,
  },
  chipLabel: { flexShrink: 1, fontSize: 15 },
  grow: { flexGrow: 1 },
  faded: { opacity: 0.45 },
  switchRow: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  track: {
    width: 56,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.signalEdge, backgroundColor: colors.signal },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.onSignal },
  stepperLabel: { flex: 1 },
  stepperValue: { minWidth: 48 },
}))
