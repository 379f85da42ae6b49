import type { ReactElement, ReactNode } from 'react'
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Chip, FormField, Stack, Text, useFontScale } from '../../../ui'

// The controls that a client's questions and a provider's limits share. Each may be left unanswered.

interface QuestionProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>
  name: FieldPath<Input>
  label: string
}

export interface Option {
  value: string | boolean
  label: string
}

export function Labelled({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
    </Stack>
  )
}

/** Two short fields on a line, or one above the other where they do not fit. */
export function SideBySide({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const half = { flexGrow: 1, flexBasis: 130 * useFontScale() }
  return (
    <Stack row wrap gap="sm" style={{ alignItems: 'flex-start' }}>
      <Stack style={half}>{first}</Stack>
      <Stack style={half}>{second}</Stack>
    </Stack>
  )
}

export function MeasureField<Input extends FieldValues, Output>(
  props: QuestionProps<Input, Output> & { unit?: 'm' | 'm3'; hint?: string },
): ReactElement {
  const { t } = useTranslation()
  const { unit = 'm', ...field } = props
  return <FormField {...field} keypad="number" inputMode="decimal" suffix={t(`vehicleDetails.unit.${unit}`)} />
}

/** A second tap takes a choice back. With `multiple`, the value is a list. */
export function ChoiceField<Input extends FieldValues, Output>(
  props: QuestionProps<Input, Output> & { options: Option[]; multiple?: boolean; groupLabel?: string },
): ReactElement {
  const { control, name, label, groupLabel = label, options, multiple } = props
  const { field } = useController({ control, name })
  const chosen: unknown[] = [field.value].flat()

  function toggle(tapped: Option['value']): void {
    const staysOn = (value: Option['value']): boolean => chosen.includes(value) !== (value === tapped)
    if (multiple) field.onChange(options.map(({ value }) => value).filter(staysOn))
    else field.onChange(staysOn(tapped) ? tapped : null)
  }
  return (
    <Labelled label={label}>
      <Stack
        row
        wrap
        gap="xs"
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={groupLabel}
        style={{ alignItems: 'stretch' }}
      >
        {options.map(({ value, label: text }) => (
          <Chip
            key={text}
            grow
            multiple={multiple}
            label={text}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </Stack>
    </Labelled>
  )
}
