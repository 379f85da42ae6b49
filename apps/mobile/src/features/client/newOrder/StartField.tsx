import { knownZone } from '@cargo/domain'
import { type ReactElement, useEffect } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { serverNow } from '../../../state/clock'
import { FieldError, fieldMessage, Segmented, Stack, Text } from '../../../ui'
import { DayAndTime } from '../../job/startTime/DayAndTime'
import { keepClockTime, tomorrowMorning } from '../../job/startTime/startTime'
import type { OrderFormState } from './orderValues'

/** Now, or a day and a time on the pickup's clock. Until the pickup's zone is known, the phone's stands in. */
export function StartField({ form, zone }: { form: OrderFormState; zone: string | undefined }): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: 'scheduledAt' })
  const start = field.value
  const shownZone = knownZone(zone)
  useEffect(() => {
    const moved = start && zone ? keepClockTime(start, knownZone(zone)) : start
    if (moved !== start) form.setValue('scheduledAt', moved)
  }, [form, start, zone])
  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {t('newOrder.when')}
      </Text>
      <Stack gap="sm">
        <Segmented
          label={t('newOrder.when')}
          value={Boolean(start)}
          options={[
            { value: false, label: t('newOrder.now') },
            { value: true, label: t('newOrder.later') },
          ]}
          onChange={(isLater) => field.onChange(isLater ? (start ?? tomorrowMorning(shownZone, serverNow())) : null)}
        />
        {start && <DayAndTime start={start} zone={shownZone} onChange={field.onChange} />}
      </Stack>
      <FieldError message={fieldMessage(fieldState.error)} />
    </Stack>
  )
}
