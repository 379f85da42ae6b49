import { type Order, TIMES, toIso } from '@cargo/domain'
import type { ReactElement, ReactNode } from 'react'
import { Stack, space, useNow } from '../../ui'
import { JobFrame } from '../activeOrder/JobFrame'
import { LiveJobAt } from '../activeOrder/LiveJob'
import { ContactButtons, OrderExit, OrderSummary, PartyCard, StatusStepper } from '../orders'
import { LocationNotice } from '../tracking/LocationNotice'
import { useLocation } from '../tracking/useLocation'
import { Destination } from './Destination'
import { NextStatusButton } from './NextStatusButton'

/** The phone reports only when it moves, so its last position holds for now. */
function FromOwnPosition({ order, children }: { order: Order; children: ReactNode }): ReactElement {
  const { position } = useLocation()
  const now = useNow(TIMES.pingInterval)
  return (
    <LiveJobAt order={order} position={position && { ...position, at: toIso(now) }}>
      {children}
    </LiveJobAt>
  )
}

export function ActiveJobScreen({ order }: { order: Order }): ReactElement {
  return (
    <FromOwnPosition order={order}>
      <JobFrame order={order} headline={<Destination order={order} />} footer={<NextStatusButton order={order} />}>
        <Stack gap="lg" style={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}>
          <LocationNotice purpose="provider" />
          <ContactButtons order={order} />
          <StatusStepper order={order} />
          <PartyCard order={order} />
          <OrderSummary order={order} />
          <OrderExit order={order} />
        </Stack>
      </JobFrame>
    </FromOwnPosition>
  )
}
