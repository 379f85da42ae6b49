import { awaitsReview, isActive, type Order, totalPrice } from '@cargo/domain'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Star from 'lucide-react-native/icons/star'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { Badge, Row, Stack, space, Text, VehiclePlate } from '../../../ui'
import { UnsettledLines } from '../bill/UnsettledLines'
import { StatusBadge } from './StatusBadge'
import { TurnBadges } from './TurnBadges'
import { useKeptMessages } from './useKeptMessages'

interface OrderRowProps {
  order: Order
  onPress?(): void
  /** More lines, at the foot of the row. */
  children?: ReactNode
}

/** An order in a list, with what is new about it. It opens the order unless told otherwise. */
export function OrderRow({ order, onPress, children }: OrderRowProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  useKeptMessages(order)
  const total = order.bill?.total ?? (order.clientPrice === null ? null : totalPrice(order.clientPrice, order))
  return (
    <Row
      leading={<VehiclePlate kind={order.vehicleKind} muted={!isActive(order.status)} />}
      trailing={null}
      onPress={onPress ?? (() => navigation.navigate('Order', { orderId: order.id }))}
    >
      <Stack row wrap spread style={{ columnGap: space.sm }}>
        <Text variant="button">{t(`vehicle.${order.vehicleKind}`)}</Text>
        {total !== null && <Text variant="figure">{format.money(total, order.currency)}</Text>}
      </Stack>
      {order.bill && <UnsettledLines amounts={order.bill} currency={order.currency} />}
      <Text variant="caption" numberOfLines={1}>
        {order.client?.deleted ? t('common.deletedUser') : order.pickup.address}
      </Text>
      <Text variant="caption" color="inkMuted">
        {format.dateTime(order.scheduledAt, order.timeZone)}
      </Text>
      <Stack row wrap gap="xs" style={{ marginTop: 2 }}>
        <StatusBadge order={order} />
        {order.status === 'open' && order.offerCount > 0 && (
          <Badge tone="signal" label={t('orders.offers', { count: order.offerCount })} />
        )}
        {order.unreadCount > 0 && (
          <Badge tone="stop" icon={MessageSquare} label={t('orders.unread', { count: order.unreadCount })} />
        )}
        <TurnBadges order={order} />
        {awaitsReview(order) && <Badge icon={Star} label={t('orders.notRated')} />}
      </Stack>
      {children}
    </Row>
  )
}
