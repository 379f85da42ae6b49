import { DateTime } from 'luxon'
import { type ReactElement, useEffect, useMemo } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { serverNow } from '../../data'
import { knownZone, useFormat } from '../../i18n'
import { FieldError, fieldMessage, Segmented, Stack, Text, useNow } from '../../ui'
import type { OrderFormState } from './orderValues'
import { bookableDays, dayOf, keepClockTime, moveToDay, slotsOn, tomorrowMorning } from './startTime'
import { TileStrip } from './TileStrip'

interface DayAndTimeProps {
  start: string
  zone: string
  onChange(start: string): void
}

export function DayAndTime({ start, zone, onChange }: DayAndTimeProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const day = dayOf(start, zone)
  const days = useMemo(
    () =>
      bookableDays(zone, now).map((value) => ({
        value,
        label: format.date(value, zone),
        above: format.calendar(value, 'weekday', zone),
        text: format.calendar(value, 'day', zone),
      })),
    [zone, now, format],
  )
  const slots = useMemo(() => slotsOn(day, zone, now), [day, zone, now])
  const isElsewhere = DateTime.fromISO(start, { zone }).offset !== DateTime.fromISO(start).offset
  return (
    <>
      <TileStrip
        label={t('newOrder.day')}
        options={days}
        value={day}
        onChange={(chosen) => onChange(moveToDay(start, chosen, zone, now))}
      />
      <TileStrip
        key={day}
        label={t('newOrder.time')}
        options={slots.map((value) => ({ value, label: format.time(value, zone), text: format.time(value, zone) }))}
        value={slots.find((slot) => Date.parse(slot) === Date.parse(start))}
        onChange={onChange}
      />
      <Text variant="strong" aria-live="polite">
        {t(isElsewhere ? 'newOrder.startsThere' : 'newOrder.starts', { time: format.dateTime(start, zone) })}
      </Text>
    </>
  )
}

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
