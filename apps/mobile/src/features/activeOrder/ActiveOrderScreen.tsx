import { isUnderWay, type Order } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../i18n'
import { MapView, RecentreButton, useMapAvailability } from '../../platform/map'
import { Banner, Column, HazardStripe, Screen, Sheet, type SheetCover, Stack, space } from '../../ui'
import { AnotherVehicleButton } from '../newOrder/AnotherVehicleButton'
import { ContactButtons, OrderExit, OrderSummary, PartyCard, StatusStepper } from '../orders'
import { Headline } from './Headline'
import { JobLayer } from './JobLayer'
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
  const { t } = useTranslation()
  const format = useFormat()
  const map = useMapAvailability()
  const [cover, setCover] = useState<SheetCover>({ bottom: 0, left: 0 })
  const [recentrings, setRecentrings] = useState(0)
  const header = {
    back: true,
    title: t(`vehicle.${order.vehicleKind}`),
    subtitle: order.agreedPrice === null ? undefined : format.price(order.agreedPrice, order),
  }
  const stripe = isUnderWay(order.status) && <HazardStripe />
  const contact = <ContactButtons order={order} primary />

  return (
    <LiveJob order={order}>
      {map.available ? (
        <Screen {...header} wide scroll={false}>
          {stripe}
          <View style={{ flex: 1, overflow: 'hidden' }}>
            <MapView label={t('activeOrder.map')} center={order.pickup} inset={cover} onUnavailable={map.onUnavailable}>
              <JobLayer order={order} recentrings={recentrings} />
            </MapView>
            <RecentreButton above={cover.bottom} onPress={() => setRecentrings(recentrings + 1)} />
            <Sheet header={<Headline order={order} />} footer={contact} onCover={setCover}>
              <Details order={order} />
            </Sheet>
          </View>
        </Screen>
      ) : (
        <Screen {...header} padded={false} footer={contact}>
          {stripe}
          <Column style={{ paddingTop: stripe ? 0 : space.lg }}>
            <Headline order={order} />
            <Details order={order} />
          </Column>
        </Screen>
      )}
    </LiveJob>
  )
}
