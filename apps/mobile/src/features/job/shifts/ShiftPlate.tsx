import { isOnBreak, type Order, SECOND, type Shift, type ShiftStatus, workedMinutes } from '@cargo/domain'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Badge, Banner, Plate, Stack, Text, type Tone, useNow } from '../../../ui'
import { Line } from '../bill/BillLines'
import { HoursLines, useWorkedText } from './HoursLines'
import { useIsSheetOpen } from './useShifts'

const TONES: Record<ShiftStatus, Tone> = { running: 'signal', submitted: 'notice', confirmed: 'go', disputed: 'stop' }
const TICK_MS = 10 * SECOND

export function ShiftBadge({ order, shift }: { order: Order; shift: Shift }): ReactElement {
  const { t } = useTranslation()
  const isOpen = useIsSheetOpen(order)
  if (!isOpen && shift.status === 'submitted') return <Badge label={t('paper.day.submitted')} />
  return <Badge tone={TONES[shift.status]} label={t(`shifts.status.${isOnBreak(shift) ? 'onBreak' : shift.status}`)} />
}

/** A day's working time so far, and in words. */
export function useWorked(shift: Shift): { minutes: number; text: string } {
  const minutes = workedMinutes(shift, useNow(TICK_MS))
  return { minutes, text: useWorkedText()(minutes) }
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
  const { minutes } = useWorked(shift)
  const isOpen = useIsSheetOpen(order)
  const { day, startedAt, breaks, endedAt, status, disputeReason } = shift
  const span = (from: string, to: string | null): string =>
    `${format.time(from, order.timeZone)} – ${to ? format.time(to, order.timeZone) : '…'}`
  return (
    <Plate role="group" aria-label={t('shifts.day', { day })}>
      <Stack row wrap spread gap="xs">
        <Text variant="title" heading>
          {t('shifts.day', { day })}
        </Text>
        <ShiftBadge order={order} shift={shift} />
      </Stack>
      <Stack gap="xs">
        <Line label={format.date(startedAt, order.timeZone)} value={span(startedAt, endedAt)} />
        {breaks.map(({ from, to }, index) => (
          <Line key={index} label={t('shifts.break')} value={span(from, to)} />
        ))}
        <HoursLines order={order} minutes={minutes} isUnsettled={isOpen && status !== 'confirmed'} />
      </Stack>
      {disputeReason ? <Banner tone="stop" title={t('shifts.disputedBecause')} message={disputeReason} /> : null}
      {children}
    </Plate>
  )
}
