import {
  isForgotten,
  isOnBreak,
  type Order,
  overtimeMinutes,
  type Punch,
  punch,
  type Shift,
  workedMinutes,
} from '@cargo/domain'
import Play from 'lucide-react-native/icons/play'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { api } from '../../../session'
import { serverNow } from '../../../state/clock'
import { Button, GLOVE_TARGET, Stack } from '../../../ui'
import { useSettled } from '../../../ui/useSettled'
import { TimesDialog } from './TimesDialog'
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
  const [isCheckingEnd, setCheckingEnd] = useState(false)
  if (isCheckingEnd && !shift) setCheckingEnd(false)
  const press = useAction(async (action: Punch) => {
    const now = serverNow()
    const body = punch(shift, action, now)
    // Overtime may be a clock that was left running, so it is shown before it is sent.
    const endsLate = action === 'end' && overtimeMinutes(workedMinutes(body, now)) > 0
    if (endsLate || isForgotten(body, now)) setCheckingEnd(true)
    else putShift(order, await api.saveShift({ params: { id: order.id, day }, body }))
  })
  const main = actions.find((action) => action !== 'break')
  return (
    <Stack row gap="sm">
      {actions.map((action) => (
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
      {isCheckingEnd && (
        <TimesDialog ending order={order} day={day} shift={shift} onClose={() => setCheckingEnd(false)} />
      )}
    </Stack>
  )
}
