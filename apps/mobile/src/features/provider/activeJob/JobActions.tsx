import { type Order, openDay } from '@cargo/domain'
import type { ReactElement } from 'react'
import { ShiftClock } from '../../job/shifts/ShiftClock'
import { useShifts } from '../../job/shifts/useShifts'
import { NextStatusButton } from './NextStatusButton'

/** The main action is the next step, or the clock while a hire has days to work. */
export function JobActions({ order }: { order: Order }): ReactElement {
  const { sheet } = useShifts(order)
  const isAtWork = order.status === 'loading' || order.status === 'inTransit'
  const day = sheet && isAtWork ? openDay(sheet, order.shiftCount ?? 0) : null
  return (
    <>
      {day !== null && <ShiftClock order={order} day={day} shift={sheet?.[day - 1]} />}
      <NextStatusButton order={order} isMain={day === null} />
    </>
  )
}
