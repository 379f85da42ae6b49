import { isActive, type OrderBrief, receiptNumber } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../i18n'
import { Row, Stack, space, Text, VehiclePlate } from '../../ui'
import { UnsettledLines } from '../job/bill/UnsettledLines'
import { StatusBadge } from '../job/orders'

interface OrderBriefRowProps {
  order: OrderBrief
  /** The role that the page's person had in this order. */
  side?: 'client' | 'provider'
  selected?: boolean
  onPress(): void
}

export function OrderBriefRow({ order, side, selected, onPress }: OrderBriefRowProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Row
      leading={<VehiclePlate kind={order.vehicleKind} size={48} muted={!isActive(order.status)} />}
      trailing={null}
      selected={selected}
      onPress={onPress}
    >
      <Stack row wrap spread style={{ columnGap: space.sm }}>
        <Text variant="strong">{t('orders.numbered', { number: receiptNumber(order.id) })}</Text>
        {order.agreedTotal !== null && <Text variant="button">{format.money(order.agreedTotal, order.currency)}</Text>}
      </Stack>
      {order.bill && <UnsettledLines amounts={order.bill} currency={order.currency} />}
      <Text variant="caption" color="inkMuted">
        {t(`vehicle.${order.vehicleKind}`)} · {format.date(order.createdAt)}
      </Text>
      <Stack row wrap style={{ columnGap: space.sm }}>
        <StatusBadge order={{ status: order.status, dropoff: order.hasDropoff ? {} : null }} />
        {side && (
          <Text variant="caption" color="inkMuted">
            {t(`moderation.person.as.${side}`)}
          </Text>
        )}
      </Stack>
    </Row>
  )
}
