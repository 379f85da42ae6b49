import { type FeedOrder, type Order, totalPrice } from '@cargo/domain'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { Badge, Row, Stack, Text } from '../../../ui'
import { ClientRating } from '../../job/review/ClientRating'
import { DetailsLine } from '../../shared/vehicleDetails/DetailsLine'

/** The client's total, or an invitation to name one. */
export function useAskingPrice(): (order: Order) => string {
  const { t } = useTranslation()
  const format = useFormat()
  return (order) =>
    order.clientPrice === null
      ? t('orders.noPrice')
      : format.money(totalPrice(order.clientPrice, order), order.currency)
}

interface FeedRowProps {
  order: FeedOrder
  now: number
}

export function FeedRow({ order, now }: FeedRowProps): ReactElement {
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
        <Text variant="strong">{t('feed.away', { distance: format.distance(order.distanceKm) })}</Text>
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
        {myOffer && (
          <Badge
            tone="go"
            icon={Hourglass}
            label={t('feed.ownOffer', { price: format.money(myOffer.total, myOffer.currency) })}
          />
        )}
        {myOffer?.counter?.declined === false && (
          <Badge
            tone="signal"
            icon={HandCoins}
            label={t('feed.counter', { price: format.money(totalPrice(myOffer.counter.price, order), order.currency) })}
          />
        )}
        {order.clashes && <Badge tone="stop" icon={CalendarX} label={t('feed.clash')} />}
        <Text variant="caption" color="inkMuted" style={{ marginLeft: 'auto' }}>
          {format.ago(order.createdAt, now)}
        </Text>
      </Stack>
    </Row>
  )
}
