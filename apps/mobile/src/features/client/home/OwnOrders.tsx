import type { Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { errorMessage } from '../../../i18n'
import { Banner, Button, Rule, Section, Stack, useTheme } from '../../../ui'
import { OrderRow, useOrders } from '../../job/orders'
import { AnotherVehicleButton } from '../newOrder/AnotherVehicleButton'

/** Orders for one site and time share one "Another vehicle here". */
function bySite(orders: Order[]): Order[][] {
  const sites = new Map<string, Order[]>()
  for (const order of orders) {
    const site = `${order.pickup.lat} ${order.pickup.lng} ${order.isBooking && order.scheduledAt}`
    sites.set(site, [...(sites.get(site) ?? []), order])
  }
  return [...sites.values()]
}

/** Every order that is open, booked or running. */
export function OwnOrders(): ReactElement | null {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const orders = useOrders({ role: 'client', state: 'active' })
  if (orders.items.length === 0) {
    if (!orders.error) return null
    const retry = { label: t('common.retry'), onPress: orders.refresh }
    return (
      <Stack pad>
        <Banner tone="stop" title={t('home.ordersFailed')} message={errorMessage(orders.error)} action={retry} />
      </Stack>
    )
  }
  return (
    <Section rows title={t('home.yourOrders')}>
      {bySite(orders.items).map(
        ([first, ...others]) =>
          first && (
            <Stack key={first.id} style={{ backgroundColor: colors.surface }}>
              {[first, ...others].map((order) => (
                <OrderRow key={order.id} order={order} />
              ))}
              <AnotherVehicleButton order={first} variant="quiet" />
              <Rule />
            </Stack>
          ),
      )}
      {orders.hasMore && <Button variant="quiet" label={t('home.moreOrders')} onPress={orders.loadMore} />}
    </Section>
  )
}
