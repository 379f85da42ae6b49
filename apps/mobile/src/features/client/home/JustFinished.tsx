import type { Order, Page } from '@cargo/domain'
import { DAY } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type Resource, useCached } from '../../../data'
import { useAppNavigation } from '../../../navigation/routes'
import { api } from '../../../session'
import { Section, useNow } from '../../../ui'
import { OrderRow } from '../../job/orders'

const LOOKED_THROUGH = 3

const latestOrdersResource: Resource<Page<Order>> = {
  key: ['latestOrders'],
  fetch: () => api.listOrders({ query: { role: 'client', state: 'past', limit: LOOKED_THROUGH } }),
  refreshOn: 'anyChange',
  keep: true,
}

/** A job that ended while the client was elsewhere stays in view for a day, until it is reviewed, and while hours wait. */
export function JustFinished(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const now = useNow()
  const { data } = useCached(latestOrdersResource)
  const unsettled = data?.items.filter(
    ({ completedAt, review, shiftsToConfirm }) =>
      shiftsToConfirm > 0 || (completedAt && !review && now - Date.parse(completedAt) < DAY),
  )
  if (!unsettled?.length) return null
  return (
    <Section rows title={t('home.justFinished')}>
      {unsettled.map((order) => (
        <OrderRow
          key={order.id}
          order={order}
          onPress={() => navigation.navigate(order.shiftsToConfirm > 0 ? 'Shifts' : 'Review', { orderId: order.id })}
        />
      ))}
    </Section>
  )
}
