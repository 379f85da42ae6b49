import { isUnderWay, nextStopIndex, type Order, viewerTurns } from '@cargo/domain'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MapView, RecentreButton, useMapAvailability } from '../../../map'
import { Column, HazardStripe, Screen, Sheet, type SheetCover, space } from '../../../ui'
import { useBillText } from '../bill/useBillText'
import { otherSide } from '../orders'
import { MoreButton, targetOn } from '../safety'
import { SuspensionNotice } from '../safety/SuspensionNotice'
import { JobLayer } from './JobLayer'

interface JobFrameProps {
  order: Order
  headline: ReactNode
  footer: ReactNode
  children: ReactNode
}

/** A running job as both sides see it: a sheet over the map, or a plain page where there is no map. */
export function JobFrame({ order, headline, footer, children }: JobFrameProps): ReactElement {
  const { t } = useTranslation()
  const bill = useBillText(order)
  const map = useMapAvailability()
  const [cover, setCover] = useState<SheetCover>({ bottom: 0, left: 0 })
  const [recentrings, setRecentrings] = useState(0)
  const header = {
    back: true,
    title: t(`vehicle.${order.vehicleKind}`),
    subtitle: bill?.summary,
    actions: <MoreButton inHeader target={targetOn(order)} />,
  }
  // The sheet opens fully when a proposal needs an answer, and while a hired machine works on site.
  const needsRoom = viewerTurns(order).includes('change') || (order.shiftCount !== null && order.status === 'loading')
  const news = [
    order.status,
    order[otherSide(order)]?.suspended,
    nextStopIndex(order.stops),
    order.amendmentFrom,
    order.shiftsToConfirm,
    order.shiftsToCorrect,
  ]
  const notice = <SuspensionNotice order={order} style={{ margin: space.lg, marginTop: 0 }} />
  const stripe = isUnderWay(order.status) && <HazardStripe />

  if (!map.available) {
    return (
      <Screen {...header} padded={false} footer={footer}>
        {stripe}
        <Column style={{ paddingTop: stripe ? 0 : space.lg }}>
          {headline}
          {notice}
          {children}
        </Column>
      </Screen>
    )
  }
  return (
    <Screen {...header} wide scroll={false}>
      {stripe}
      <View style={{ flex: 1, overflow: 'hidden' }}>
        <MapView label={t('activeOrder.map')} center={order.pickup} inset={cover} onUnavailable={map.onUnavailable}>
          <JobLayer order={order} recentrings={recentrings} />
        </MapView>
        <RecentreButton above={cover.bottom} onPress={() => setRecentrings(recentrings + 1)} />
        <Sheet
          news={news.join()}
          initial={needsRoom ? 'full' : 'half'}
          header={headline}
          footer={footer}
          onCover={setCover}
        >
          {notice}
          {children}
        </Sheet>
      </View>
    </Screen>
  )
}
