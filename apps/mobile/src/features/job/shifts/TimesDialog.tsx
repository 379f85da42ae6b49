import { endShift, isForgotten, knownZone, type Order, type Shift } from '@cargo/domain'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { DateTime } from 'luxon'
import type { ReactElement } from 'react'
import { type Control, useController, useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { useFormat } from '../../../i18n'
import { api } from '../../../session'
import { serverNow } from '../../../state/clock'
import {
  Banner,
  Button,
  Dialog,
  FieldError,
  FormField,
  fieldMessage,
  IconButton,
  Stack,
  showFormErrors,
  Text,
  useSchemaForm,
} from '../../../ui'
import { TimesPreview } from './TimesPreview'
import { readTimes, type TypedTimes, typedTimesSchema, writeTimes } from './typedTimes'
import { putShift } from './useShifts'

type TimesControl = Control<TypedTimes, unknown, TypedTimes>

function DateField({ control, zone }: { control: TimesControl; zone: string }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { field } = useController({ control, name: 'date' })
  const date = DateTime.fromISO(field.value, { zone })
  const move = (days: number) => (): void => field.onChange(date.plus({ days }).toISODate())
  return (
    <Stack row spread gap="sm">
      <IconButton icon={ChevronLeft} variant="plate" label={t('shifts.form.dayBefore')} onPress={move(-1)} />
      <Text variant="figure" center aria-live="polite" style={{ flexShrink: 1 }}>
        {format.date(date.toMillis(), zone)}
      </Text>
      <IconButton
        icon={ChevronRight}
        variant="plate"
        label={t('shifts.form.dayAfter')}
        disabled={date.plus({ days: 1 }).toMillis() > serverNow()}
        onPress={move(1)}
      />
    </Stack>
  )
}

function BreakFields({ control }: { control: TimesControl }): ReactElement {
  const { t } = useTranslation()
  const { fields, append, remove } = useFieldArray({ control, name: 'breaks' })
  return (
    <>
      {fields.map(({ id }, index) => (
        <Stack key={id} role="group" aria-label={t('shifts.form.break', { number: index + 1 })}>
          <Stack row spread>
            <Text variant="strong">{t('shifts.form.break', { number: index + 1 })}</Text>
            <IconButton icon={X} label={t('shifts.form.removeBreak')} onPress={() => remove(index)} />
          </Stack>
          <Stack row gap="md" style={{ alignItems: 'flex-start' }}>
            {(['from', 'to'] as const).map((end) => (
              <Stack key={end} grow>
                <FormField
                  control={control}
                  name={`breaks.${index}.${end}`}
                  keypad="number"
                  label={t(`shifts.form.${end}`)}
                />
              </Stack>
            ))}
          </Stack>
        </Stack>
      ))}
      <Button
        compact
        variant="secondary"
        icon={Plus}
        label={t('shifts.form.addBreak')}
        onPress={() => append({ from: '', to: '' })}
      />
    </>
  )
}

interface TimesDialogProps {
  order: Order
  day: number
  shift: Shift | undefined
  /** Opens a running day with its end filled in. */
  ending?: boolean
  onClose(): void
}

/** Enters a day's times by hand, after a forgotten punch, a lack of signal or a dispute. */
export function TimesDialog({ order, day, shift, ending, onClose }: TimesDialogProps): ReactElement {
  const { t } = useTranslation()
  const zone = knownZone(order.timeZone)
  const now = serverNow()
  const times = shift && ending ? endShift(shift, now) : shift
  const form = useSchemaForm(typedTimesSchema, { defaultValues: writeTimes(times, zone, now) })
  const { isDirty, errors } = form.formState
  const save = useAction(
    async (typed: TypedTimes) => {
      putShift(order, await api.saveShift({ params: { id: order.id, day }, body: readTimes(typed, zone) }))
      onClose()
    },
    { onError: (error) => showFormErrors(form, error) },
  )
  const footer = (
    <>
      <TimesPreview order={order} typed={form.watch()} />
      <Button
        label={t(ending && form.watch('endedAt') ? 'shifts.form.send' : 'common.save')}
        busy={save.busy}
        disabled={save.disabled}
        onPress={form.handleSubmit((typed) => save.run(typed))}
      />
    </>
  )
  return (
    <Dialog title={t('shifts.day', { day })} footer={footer} unsaved={isDirty} onClose={onClose}>
      {shift?.status === 'running' && isForgotten(shift, now) && <Banner message={t('shifts.form.forgotten')} />}
      <DateField control={form.control} zone={zone} />
      <Stack gap="xs">
        <Stack row gap="md" style={{ alignItems: 'flex-start' }}>
          {(['startedAt', 'endedAt'] as const).map((name) => (
            <Stack key={name} grow>
              <FormField control={form.control} name={name} keypad="number" label={t(`shifts.form.${name}`)} />
            </Stack>
          ))}
        </Stack>
        <Text variant="caption" color="inkMuted">
          {t('shifts.form.hint')}
        </Text>
      </Stack>
      {errors.breaks?.message ? <FieldError message={fieldMessage(errors.breaks)} /> : null}
      <BreakFields control={form.control} />
    </Dialog>
  )
}
