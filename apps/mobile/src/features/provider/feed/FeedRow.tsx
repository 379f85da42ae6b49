import {
  distanceKm,
  type FeedOrder,
  type Offer,
  type Order,
  type Point,
  totalPrice,
  waitingCounter,
} from '@cargo/domain'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { Badge, Row, Stack, Text } from '../../../ui'
import { OfferTerms } from '../../job/bill/OfferTerms'
import { ClientRating } from '../../job/review/ClientRating'
import { DetailsLine } from '../../shared/vehicleDetails/DetailsLine'
import { useVehiclePosition } from './useVehiclePosition'

/** The client's total, or an invitation to name one. */
export function useAskingPrice(): (order: Order) => string {
  const { t } = useTranslation()
  const format = useFormat()
  return (order) =>
    order.clientPrice === null
      ? t('orders.noPrice')
      : format.money(totalPrice(order.clientPrice, order), order.currency)
}

/** Follows the phone by itself, so that a move draws no whole row again. */
function Distance({ to }: { to: Point }): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const { position } = useVehiclePosition()
  return (
    position && <Text variant="strong">{t('feed.away', { distance: format.distance(distanceKm(position, to)) })}</Text>
  )
}

function OwnOffer({ offer, order }: { offer: Offer; order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const counterPrice = waitingCounter(offer)
  const total = (price: number): string => format.money(totalPrice(price, order), order.currency)
  return (
    <Stack gap="xs" style={{ marginTop: 6 }}>
      <Stack row wrap gap="xs">
        <Badge tone="go" icon={Hourglass} label={t('feed.ownOffer', { price: total(offer.price) })} />
        {counterPrice !== null && (
          <Badge tone="signal" icon={HandCoins} label={t('feed.counter', { price: total(counterPrice) })} />
        )}
      </Stack>
      <OfferTerms terms={offer} />
    </Stack>
  )
}

interface FeedRowProps {
  order: FeedOrder
  now: number
  /** Off while the provider is offline, when the receiver should rest. */
  showsDistance: boolean
}

export function FeedRow({ order, now, showsDistance }: FeedRowProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const askingPrice = useAskingPrice()
  const navigation = useAppNavigation()
  const { clientPrice, shiftCount, weightKg, myOffer } = order
  return (
    <Row trailing={null} onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Stack row wrap spread gap="sm">
        <Text variant="figure" color={clientPrice === null ? 'inkMuted' : 'ink'}>
          {askingPrice(order)}
        </Text>
        {showsDistance && <Distance to={order.pickup} />}
      </Stack>
      {shiftCount !== null && clientPrice !== null && <Text variant="caption">{format.price(clientPrice, order)}</Text>}
      <Text variant="strong" numberOfLines={2}>
        {order.pickup.address}
      </Text>
      {order.dropoff && <Text numberOfLines={2}>{t('feed.to', { address: order.dropoff.address })}</Text>}
      <Text variant="caption" color="inkMuted" numberOfLines={2}>
        {order.description}
      </Text>
      <DetailsLine order={order} />
      <ClientRating order={order} />
      <Stack row wrap gap="xs" style={{ marginTop: 6 }}>
        {order.isBooking ? (
          <Badge tone="notice" icon={CalendarClock} label={format.dateTime(order.scheduledAt, order.timeZone)} />
        ) : (
          <Badge label={t('orders.now')} />
        )}
        {shiftCount !== null && <Badge label={t('orders.shifts', { count: shiftCount })} />}
        {weightKg !== null && <Badge label={format.weight(weightKg)} />}
        {order.clashes && <Badge tone="stop" icon={CalendarX} label={t('feed.clash')} />}
        <Text variant="caption" color="inkMuted" style={{ marginLeft: 'auto' }}>
          {format.ago(order.createdAt, now)}
        </Text>
      </Stack>
      {myOffer && <OwnOffer offer={myOffer} order={order} />}
    </Row>
  )
}
