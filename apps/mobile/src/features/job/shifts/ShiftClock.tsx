import { isOnBreak, type Order, type Punch, punch, type Shift } from '@cargo/domain'
import Play from 'lucide-react-native/icons/play'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { api } from '../../../session'
import { serverNow } from '../../../state/clock'
import { Button, GLOVE_TARGET, Stack } from '../../../ui'
import { useSettled } from '../../../ui/useSettled'
import { putShift } from './useShifts'

interface ShiftClockProps {
  order: Order
  day: number
  /** Undefined until the day starts. */
  shift: Shift | undefined
}

/** The operator's punch clock. It is disabled briefly after each press, since another button takes the same place. */
export function ShiftClock({ order, day, shift }: ShiftClockProps): ReactElement {
  const { t } = useTranslation()
  const actions: Punch[] = shift ? [isOnBreak(shift) ? 'resume' : 'break', 'end'] : ['start']
  const isSettled = useSettled(`${day} ${actions}`)
  const press = useAction(async (action: Punch) => {
    // A day that was left running ends with its job.
    const now = order.endedAt ? Date.parse(order.endedAt) : serverNow()
    putShift(order, await api.saveShift({ params: { id: order.id, day }, body: punch(shift, action, now) }))
  })
  const offered = order.endedAt ? actions.filter((action) => action === 'end') : actions
  const main = offered.find((action) => action !== 'break')
  return (
    <Stack row gap="sm">
      {offered.map((action) => (
        <Button
          key={action}
          grow
          variant={action === main ? 'primary' : 'secondary'}
          icon={action === 'start' ? Play : undefined}
          label={t(`shifts.clock.${action}`, { day })}
          disabled={press.disabled || press.busy || !isSettled}
          style={{ minHeight: GLOVE_TARGET }}
          onPress={() => press.run(action)}
        />
      ))}
    </Stack>
  )
}
