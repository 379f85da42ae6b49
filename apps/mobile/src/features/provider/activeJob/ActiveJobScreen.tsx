import { type Order, TIMES, toIso } from '@cargo/domain'
import type { ReactElement, ReactNode } from 'react'
import { Stack, space, useNow } from '../../../ui'
import { ChangeHistory } from '../../job/amendments/ChangeHistory'
import { PendingChange } from '../../job/amendments/PendingChange'
import { ProposeChange } from '../../job/amendments/ProposeChange'
import { JobFrame } from '../../job/liveJob/JobFrame'
import { LiveJobAt } from '../../job/liveJob/LiveJob'
import { ContactButtons, OrderExit, OrderSummary, PartyCard, StatusStepper } from '../../job/orders'
import { ArrivalButton } from '../../job/proof/ArrivalButton'
import { ProofRecord } from '../../job/proof/ProofRecord'
import { Questions } from '../../job/questions/Questions'
import { ShiftSheetLink } from '../../job/shifts/ShiftSheetLink'
import { LocationNotice } from '../../shared/location/LocationNotice'
import { useLocation } from '../../shared/location/useLocation'
import { NoRoadNotice } from '../../shared/places/NoRoadNotice'
import { SharingNotice } from '../positionReporting/SharingNotice'
import { Destination } from './Destination'
import { JobActions } from './JobActions'
import { NextStop } from './NextStop'

/** The phone reports only when it moves, so its last position counts as current. */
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
  const footer = <JobActions order={order} />
  return (
    <FromOwnPosition order={order}>
      <JobFrame order={order} headline={<Destination order={order} />} footer={footer}>
        <Stack gap="lg" style={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}>
          <LocationNotice purpose="provider" />
          <NoRoadNotice trip={order} />
          <PendingChange order={order} />
          <NextStop order={order} />
          <ShiftSheetLink order={order} />
          <ArrivalButton order={order} />
          <ContactButtons order={order} />
          <SharingNotice order={order} />
          <ProofRecord order={order} />
          <StatusStepper order={order} />
          <PartyCard order={order} />
          <OrderSummary order={order} />
          <Questions order={order} />
          <ChangeHistory order={order} />
          <Stack gap="sm">
            <ProposeChange order={order} />
            <OrderExit order={order} />
          </Stack>
        </Stack>
      </JobFrame>
    </FromOwnPosition>
  )
}
