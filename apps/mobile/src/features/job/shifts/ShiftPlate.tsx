import {
  isOnBreak,
  type Order,
  overtimeMinutes,
  SECOND,
  type Shift,
  type ShiftStatus,
  totalAfter,
  workedMinutes,
} from '@cargo/domain'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Badge, Banner, Plate, Stack, Text, type Tone, useNow } from '../../../ui'
import { Line } from '../bill/BillLines'

const TONES: Record<ShiftStatus, Tone> = { running: 'signal', submitted: 'notice', confirmed: 'go', disputed: 'stop' }
const TICK_MS = 10 * SECOND

export function ShiftBadge({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation()
  return <Badge tone={TONES[shift.status]} label={t(`shifts.status.${isOnBreak(shift) ? 'onBreak' : shift.status}`)} />
}

/** A day's working time so far, and in words. A day that was left running stops counting with its job. */
export function useWorked(order: Order, shift: Shift): { minutes: number; text: string } {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow(TICK_MS)
  const minutes = workedMinutes(shift, order.endedAt ? Date.parse(order.endedAt) : now)
  return { minutes, text: minutes === 0 ? t('unit.minutes', { minutes }) : format.minutes(minutes) }
}

interface ShiftPlateProps {
  order: Order
  shift: Shift
  /** What the viewer can do about it. */
  children?: ReactNode
}

export function ShiftPlate({ order, shift, children }: ShiftPlateProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const worked = useWorked(order, shift)
  const overtime = overtimeMinutes(worked.minutes)
  const { day, startedAt, breaks, endedAt, status, disputeReason } = shift
  const span = (from: string, to: string | null): string =>
    `${format.time(from, order.timeZone)} – ${to ? format.time(to, order.timeZone) : '…'}`
  const extra = status === 'confirmed' ? 0 : totalAfter(order, { overtime }) - (order.bill?.total ?? 0)
  return (
    <Plate role="group" aria-label={t('shifts.day', { day })}>
      <Stack row wrap spread gap="xs">
        <Text variant="title" heading>
          {t('shifts.day', { day })}
        </Text>
        <ShiftBadge shift={shift} />
      </Stack>
      <Stack gap="xs">
        <Line label={format.date(startedAt, order.timeZone)} value={span(startedAt, endedAt)} />
        {breaks.map(({ from, to }, index) => (
          <Line key={index} label={t('shifts.break')} value={span(from, to)} />
        ))}
        <Line label={t('shifts.worked')} value={worked.text} />
        {overtime > 0 && <Line label={t('shifts.overtime')} value={format.minutes(overtime)} />}
        {extra > 0 && <Line label={t('shifts.extra')} value={`+${format.money(extra, order.currency)}`} />}
      </Stack>
      {disputeReason ? <Banner tone="stop" title={t('shifts.disputedBecause')} message={disputeReason} /> : null}
      {children}
    </Plate>
  )
}
