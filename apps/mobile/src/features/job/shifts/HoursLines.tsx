import { type Order, overtimeMinutes, totalAfter } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Line } from '../bill/BillLines'

export function useWorkedText(): (minutes: number) => string {
  const { t } = useTranslation()
  const format = useFormat()
  return (minutes) => (minutes === 0 ? t('unit.minutes', { minutes }) : format.minutes(minutes))
}

interface HoursLinesProps {
  order: Order
  minutes: number
  /** The day's overtime is not in the total, and can still join it. */
  isUnsettled: boolean
}

/** What a day's work comes to, in hours and in money. */
export function HoursLines({ order, minutes, isUnsettled }: HoursLinesProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const workedText = useWorkedText()
  const overtime = overtimeMinutes(minutes)
  const extra = isUnsettled ? totalAfter(order, { overtime }) - (order.bill?.total ?? 0) : 0
  return (
    <>
      <Line label={t('shifts.worked')} value={workedText(minutes)} />
      {overtime > 0 && <Line label={t('shifts.overtime')} value={format.minutes(overtime)} />}
      {extra > 0 && <Line label={t('shifts.extra')} value={`+${format.money(extra, order.currency)}`} />}
    </>
  )
}
