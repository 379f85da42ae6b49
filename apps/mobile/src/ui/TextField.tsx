import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { type ReactElement, type ReactNode, type Ref, useLayoutEffect, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'
import { Icon } from './Icon'
import { Stack } from './Stack'
import { Text } from './Text'
import { scaled } from './textScale'
import { makeStyles, radius, SIGN_FONT, space, useTheme } from './theme'

const KEYPADS = {
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  number: { inputMode: 'numeric', autoComplete: 'off' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} satisfies Record<string, TextInputProps>

/** Limits the scaling of figures: they start large, and a whole phone number has to fit. */
const LARGEST_FIGURE_SCALE = 1.4

export interface TextFieldProps extends TextInputProps {
  label: string
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean
  hint?: string
  error?: string
  /** A unit, or a control, at the end of the box. */
  suffix?: ReactNode
  /** Also sets the text in large figures. */
  keypad?: keyof typeof KEYPADS
  ref?: Ref<TextInput>
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, hint, error, suffix, keypad, style, value, onChangeText, onFocus, onBlur, ...input } = props
  const styles = useStyles()
  const { colors } = useTheme()
  const [focused, setFocused] = useState(false)
  // In an overlay a new `value` comes one commit late. Given the old one, TextInput would undo the keystroke.
  const [justTyped, setJustTyped] = useState<string | null>(null)
  useLayoutEffect(() => setJustTyped(null), [justTyped])
  const largest = keypad ? LARGEST_FIGURE_SCALE : undefined
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.outline}
          cursorColor={colors.ink}
          {...(keypad && KEYPADS[keypad])}
          {...input}
          maxFontSizeMultiplier={largest}
          style={scaled([styles.input, keypad && styles.figures, input.multiline && styles.multiline, style], largest)}
          value={justTyped ?? value}
          onChangeText={(text) => {
            if (value !== undefined) setJustTyped(text)
            onChangeText?.(text)
          }}
          onFocus={(event) => {
            setFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setFocused(false)
            onBlur?.(event)
          }}
        />
        {typeof suffix === 'string' ? (
          <Text variant="strong" color="inkMuted" style={styles.unit}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="inkMuted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  )
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  const styles = useStyles()
  if (!message) return null
  return (
    <Stack row gap="xs" role="alert" aria-live="polite">
      <Icon as={CircleAlert} size={16} color="stop" />
      <Text variant="caption" color="stop" style={styles.message}>
        {message}
      </Text>
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.ink },
  wrong: { padding: 0, borderWidth: 2, borderColor: colors.stop },
  // The box shows focus, in place of the browser's ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  figures: { fontFamily: SIGN_FONT, fontSize: 22 },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  unit: { paddingRight: space.md },
  message: { flex: 1, fontWeight: '600' },
}))
