import { nextStatus, type Order } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, Fold, Stack, space } from '../../../ui'
import { ChangeHistory } from '../../job/amendments/ChangeHistory'
import { PendingChange } from '../../job/amendments/PendingChange'
import { ProposeChange } from '../../job/amendments/ProposeChange'
import { JobFrame } from '../../job/liveJob/JobFrame'
import { LiveJob } from '../../job/liveJob/LiveJob'
import { ContactButtons, OrderExit, OrderSummary, PartyCard, StatusStepper } from '../../job/orders'
import { HandoverCode } from '../../job/proof/HandoverCode'
import { ProofRecord } from '../../job/proof/ProofRecord'
import { Questions } from '../../job/questions/Questions'
import { ShiftSheetLink } from '../../job/shifts/ShiftSheetLink'
import { NoRoadNotice } from '../../shared/places/NoRoadNotice'
import { AnotherVehicleButton } from '../newOrder/AnotherVehicleButton'
import { TrackingLink } from '../trackingLink/TrackingLink'
import { Headline } from './Headline'
import { StopProgress } from './StopProgress'

/** Rarely used actions, folded so that they do not compete with Call. */
function Extras({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  if (!isOpen)
    return <Fold label={t('activeOrder.extras')} hint={t('activeOrder.extrasHint')} onOpen={() => setOpen(true)} />
  return (
    <>
      <ProposeChange order={order} />
      {!order.handoverCode && <HandoverCode order={order} />}
      <AnotherVehicleButton order={order} variant="secondary" />
    </>
  )
}

function Details({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const code = order.handoverCode ? <HandoverCode order={order} /> : null
  // Show the hand-over code first when the provider is about to ask for it.
  const isCodeDue = nextStatus(order) === 'completed' && order.stops.every(({ doneAt }) => doneAt)
  return (
    <Stack gap="lg" style={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}>
      {order.delayed && <Banner title={t('activeOrder.delayed')} message={t('activeOrder.delayedHint')} />}
      <NoRoadNotice trip={order} />
      <PendingChange order={order} />
      <ShiftSheetLink order={order} />
      {isCodeDue && code}
      <StopProgress order={order} />
      <StatusStepper order={order} />
      <PartyCard order={order} />
      {!isCodeDue && code}
      <TrackingLink order={order} />
      <ProofRecord order={order} />
      <OrderSummary order={order} />
      <Questions order={order} />
      <ChangeHistory order={order} />
      <Stack gap="sm">
        <Extras order={order} />
        <OrderExit order={order} />
      </Stack>
    </Stack>
  )
}

export function ActiveOrderScreen({ order }: { order: Order }): ReactElement {
  return (
    <LiveJob order={order}>
      <JobFrame order={order} headline={<Headline order={order} />} footer={<ContactButtons order={order} primary />}>
        <Details order={order} />
      </JobFrame>
    </LiveJob>
  )
}
