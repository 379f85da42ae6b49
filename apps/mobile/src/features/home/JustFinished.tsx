import { DAY } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useCached } from '../../data'
import { useAppNavigation } from '../../navigation/routes'
import { api } from '../../session'
import { Section, useNow } from '../../ui'
import { OrderRow } from '../orders'

const LOOKED_THROUGH = 3

/** A job that ended while the client was elsewhere stays in view for a day, until it is reviewed. */
export function JustFinished(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const now = useNow()
  const { data } = useCached(['latestOrders'], () =>
    api.listOrders({ query: { role: 'client', state: 'past', limit: LOOKED_THROUGH } }),
  )
  const unrated = data?.items.filter(
    ({ completedAt, review }) => completedAt && !review && now - Date.parse(completedAt) < DAY,
  )
  if (!unrated?.length) return null
  return (
    <Section rows title={t('home.justFinished')}>
      {unrated.map((order) => (
        <OrderRow key={order.id} order={order} onPress={() => navigation.navigate('Review', { orderId: order.id })} />
      ))}
    </Section>
  )
}
