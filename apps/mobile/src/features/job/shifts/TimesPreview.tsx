import { knownZone, type Order, shiftIssue, workedMinutes } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Stack, useNow } from '../../../ui'
import { Line } from '../bill/BillLines'
import { HoursLines } from './HoursLines'
import { readTimes, type TypedTimes, typedTimesSchema } from './typedTimes'

/** What the typed times come to. It shows nothing until they make a whole day. */
export function TimesPreview({ order, typed }: { order: Order; typed: TypedTimes }): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const zone = knownZone(order.timeZone)
  const { data } = typedTimesSchema.safeParse(typed)
  const times = data && readTimes(data, zone)
  if (!times?.endedAt || shiftIssue(times, { earliest: 0, latest: Number.POSITIVE_INFINITY })) return null
  const isOvernight = format.date(times.endedAt, zone) !== format.date(times.startedAt, zone)
  return (
    <Stack aria-live="polite">
      {isOvernight && <Line label={t('shifts.form.nextDay')} value={format.time(times.endedAt, zone)} />}
      <HoursLines isUnsettled order={order} minutes={workedMinutes(times, now)} />
    </Stack>
  )
}
