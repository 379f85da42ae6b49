import type { Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, Stack, space } from '../../ui'
import { AnotherVehicleButton } from '../newOrder/AnotherVehicleButton'
import { ContactButtons, OrderExit, OrderSummary, PartyCard, StatusStepper } from '../orders'
import { Headline } from './Headline'
import { JobFrame } from './JobFrame'
import { LiveJob } from './LiveJob'

function Details({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  return (
    <Stack gap="lg" style={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}>
      {order.delayed && <Banner title={t('activeOrder.delayed')} message={t('activeOrder.delayedHint')} />}
      <StatusStepper order={order} />
      <PartyCard order={order} />
      <OrderSummary order={order} />
      <Stack gap="sm">
        <AnotherVehicleButton order={order} variant="secondary" />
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
