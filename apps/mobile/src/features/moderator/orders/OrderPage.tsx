import { isActive, isHeld, type Order, type OrderDossier, receiptNumber } from '@cargo/domain'
import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useCached } from '../../../data'
import { useFormat } from '../../../i18n'
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes'
import { TAB_ICONS } from '../../../navigation/tabIcons'
import {
  Banner,
  Button,
  IconButton,
  NumberPlate,
  Plate,
  Section,
  Stack,
  Text,
  useIsWide,
  useNow,
  VehiclePlate,
} from '../../../ui'
import { ChangeHistory } from '../../job/amendments/ChangeHistory'
import { PendingChange } from '../../job/amendments/PendingChange'
import { OrderSummary, StatusBadge } from '../../job/orders'
import { ProofRecord } from '../../job/proof/ProofRecord'
import { ShiftSheetLink } from '../../job/shifts/ShiftSheetLink'
import { Dossier, Side, Sides } from '../Desk'
import { AccountCard } from '../people/AccountCard'
import { orderDossierResource } from '../resources'
import { OrderHistory } from './OrderHistory'
import { Settlement } from './Settlement'
import { troubleOf } from './trouble'

function Heading({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const log = {
    icon: TAB_ICONS.Log,
    label: t('moderation.log.open'),
    onPress: () => navigation.push('Trail', { orderId: order.id }),
  }
  return (
    <Stack row gap="md">
      <VehiclePlate kind={order.vehicleKind} muted={!isActive(order.status)} />
      <Stack grow gap="xs">
        <Text variant="title" heading>
          {t(`vehicle.${order.vehicleKind}`)}
        </Text>
        <StatusBadge order={order} />
      </Stack>
      {useIsWide() ? <Button compact variant="secondary" {...log} /> : <IconButton variant="plate" {...log} />}
    </Stack>
  )
}

function Contents({ dossier }: { dossier: OrderDossier }): ReactElement {
  const { t } = useTranslation()
  const { order, client, provider } = dossier
  const trouble = troubleOf(order, useNow(), useFormat())
  return (
    <>
      <Heading order={order} />
      {trouble && <Banner {...trouble} />}
      <Sides>
        <Side>
          <Section title={t('common.role.client')}>
            <AccountCard person={client} />
          </Section>
          {provider && (
            <Section title={t('common.role.provider')}>
              <AccountCard person={provider}>
                {order.provider?.plate ? <NumberPlate plate={order.provider.plate} /> : null}
              </AccountCard>
            </Section>
          )}
          <OrderHistory dossier={dossier} />
        </Side>
        <Side>
          <Section title={t('orders.title')}>
            <Plate>
              <OrderSummary order={order} />
            </Plate>
          </Section>
          {order.bill && (
            <>
              <PendingChange order={order} />
              <ChangeHistory order={order} />
              <ShiftSheetLink order={order} />
              <ProofRecord order={order} />
            </>
          )}
        </Side>
      </Sides>
    </>
  )
}

/** Any order as a moderator sees it: hear both sides, then settle it. */
export function OrderPage({ orderId, inPane }: { orderId: string; inPane?: boolean }): ReactElement {
  const { t } = useTranslation()
  const reading = useCached(orderDossierResource(orderId), useIsFocused() ? undefined : { refreshInterval: 0 })
  const dossier = reading.data
  return (
    <Dossier
      title={t('moderation.order.title', { number: receiptNumber(orderId) })}
      inPane={inPane}
      reading={reading}
      footer={dossier && isHeld(dossier.order.status) && <Settlement order={dossier.order} />}
    >
      {dossier && <Contents dossier={dossier} />}
    </Dossier>
  )
}

export const OrderDossierScreen = ({ route }: ScreenProps<'OrderDossier'>): ReactElement => (
  <OrderPage orderId={route.params.orderId} />
)

/** The same page under the Order route, which a call for help opens. */
export const JobScreen = ({ order }: { order: Order }): ReactElement => <OrderPage orderId={order.id} />
