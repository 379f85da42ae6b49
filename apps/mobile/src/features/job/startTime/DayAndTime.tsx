import { DateTime } from 'luxon'
import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Text, TileStrip, useNow } from '../../../ui'
import { bookableDays, dayOf, moveToDay, slotsOn } from './startTime'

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
