import { isShiftTurn, type Order, type Shift } from '@cargo/domain'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '../../../navigation/routes'
import { Icon, makeStyles, radius, Stack, space, Tappable, Text, useNow } from '../../../ui'
import { ShiftBadge, useWorked } from './ShiftPlate'
import { useIsSheetOpen, useShifts } from './useShifts'

function Latest({ order, shift }: { order: Order; shift: Shift }): ReactElement {
  const { t } = useTranslation()
  const time = useWorked(shift).text
  return (
    <>
      <Text>{t('shifts.progress', { day: shift.day, days: order.shiftCount ?? shift.day, time })}</Text>
      <ShiftBadge order={order} shift={shift} />
    </>
  )
}

/** A link to the shift sheet. It shows the day that needs the viewer's answer, or else the latest. */
export function ShiftSheetLink({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useAppNavigation()
  const { sheet } = useShifts(order)
  const isOpen = useIsSheetOpen(order)
  const now = useNow()
  const hasNoHours = order.status === 'assigned' || (order.status !== 'completed' && order.endedAt && !sheet?.length)
  if (order.shiftCount === null || hasNoHours) return null
  const waiting = sheet?.find((shift) => isShiftTurn(order, shift, now))
  const shown = waiting ?? sheet?.at(-1)
  return (
    <Tappable
      style={[styles.link, isOpen && waiting && styles.waiting]}
      onPress={() => navigation.navigate('Shifts', { orderId: order.id })}
    >
      <Icon as={ClipboardList} />
      <Stack grow style={styles.lines}>
        <Text variant="button">{t('shifts.title')}</Text>
        {shown ? <Latest order={order} shift={shown} /> : sheet && <Text>{t('shifts.empty.title')}</Text>}
      </Stack>
      <Icon as={ChevronRight} />
    </Tappable>
  )
}

const useStyles = makeStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 2,
    borderRadius: radius,
    borderColor: colors.ink,
    backgroundColor: colors.surface,
  },
  waiting: { backgroundColor: colors.noticeSoft },
  lines: { gap: 2 },
}))
