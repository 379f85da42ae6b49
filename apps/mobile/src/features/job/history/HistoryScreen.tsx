import type { Order } from '@cargo/domain'
import { useRoute } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { useUser } from '../../../session'
import { EmptyState, PagedList, Screen, Section, VehicleIcon } from '../../../ui'
import { OrderRow, useOrders } from '../orders'

/** A client's orders or a provider's jobs, by the month of the date that each shows. */
export function HistoryScreen(): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const isTab = useRoute().name !== 'History'
  const role = useUser().activeRole === 'provider' ? 'provider' : 'client'
  const list = useOrders({ role })
  const monthOf = (order: Order | undefined): string | undefined =>
    order && format.calendar(order.scheduledAt, 'month', order.timeZone)
  const newOrder = { label: t('history.newOrder'), onPress: () => navigation.navigate('NewOrder') }
  return (
    <Screen title={t(`history.${role}.title`)} back={!isTab} scroll={false}>
      <PagedList
        list={list}
        renderItem={(order, index) => {
          const month = monthOf(order)
          return (
            <>
              {month && month !== monthOf(list.items[index - 1]) ? <Section rows title={month} /> : null}
              <OrderRow order={order} />
            </>
          )
        }}
        empty={
          <EmptyState
            art={<VehicleIcon kind="van" size={112} color="inkMuted" />}
            title={t(`history.${role}.emptyTitle`)}
            message={t(`history.${role}.emptyMessage`)}
            action={role === 'client' ? newOrder : undefined}
          />
        }
      />
    </Screen>
  )
}
