import { type Order, openDay, type Shift, shiftMoves } from '@cargo/domain'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScreenProps } from '../../../navigation/routes'
import { Button, EmptyState, ErrorState, LoadingState, Plate, Screen, Text, useNow } from '../../../ui'
import { OrderLoader, OrderPrice } from '../orders'
import { RemoveShift } from './RemoveShift'
import { ShiftAnswers } from './ShiftAnswers'
import { ShiftClock } from './ShiftClock'
import { ShiftPlate } from './ShiftPlate'
import { TimesDialog } from './TimesDialog'
import { useIsSheetOpen, useShifts } from './useShifts'

/** The latest day comes first, since that is the one with something to do. */
function ShiftSheet({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const { sheet, error, refresh } = useShifts(order)
  const [editedDay, setEditedDay] = useState<number | null>(null)
  const { endedAt, viewer, shiftCount } = order
  const now = useNow()
  const isOpen = useIsSheetOpen(order)
  const day = sheet && isOpen && viewer === 'provider' ? openDay(sheet, shiftCount ?? 0) : null
  const running = day === null ? undefined : sheet?.[day - 1]

  const editButton = (edited: number, label: string): ReactElement => (
    <Button compact variant="secondary" icon={Pencil} label={label} onPress={() => setEditedDay(edited)} />
  )
  function actions(shift: Shift): ReactElement | null {
    const moves = shiftMoves(order, shift, now)
    if (moves.includes('correct')) {
      return (
        <>
          {editButton(shift.day, t('shifts.correct'))}
          {shift.day === sheet?.length && <RemoveShift order={order} day={shift.day} />}
        </>
      )
    }
    return moves.includes('confirm') ? (
      <ShiftAnswers order={order} shift={shift} canDispute={moves.includes('dispute')} />
    ) : null
  }

  return (
    <Screen
      back
      title={t('shifts.title')}
      subtitle={t(`vehicle.${order.vehicleKind}`)}
      footer={day !== null && !endedAt && <ShiftClock order={order} day={day} shift={running} />}
    >
      {!sheet && shiftCount !== null && (error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />)}
      {sheet?.length === 0 && (
        <EmptyState
          icon={ClipboardList}
          title={t('shifts.empty.title')}
          message={t(viewer === 'provider' ? 'shifts.empty.provider' : 'shifts.empty.client')}
        />
      )}
      {[...(sheet ?? [])].reverse().map((shift) => (
        <ShiftPlate key={shift.day} order={order} shift={shift}>
          {actions(shift)}
        </ShiftPlate>
      ))}
      {day !== null && !running && editButton(day, t('shifts.enter', { day }))}
      <Plate>
        <OrderPrice order={order} />
      </Plate>
      <Text variant="caption" color="inkMuted">
        {t(endedAt && !isOpen ? 'shifts.closed' : 'shifts.rules')}
      </Text>
      {editedDay !== null && (
        <TimesDialog order={order} day={editedDay} shift={sheet?.[editedDay - 1]} onClose={() => setEditedDay(null)} />
      )}
    </Screen>
  )
}

export const ShiftSheetScreen = ({ route }: ScreenProps<'Shifts'>): ReactElement => (
  <OrderLoader orderId={route.params.orderId}>{(order) => <ShiftSheet order={order} />}</OrderLoader>
)
