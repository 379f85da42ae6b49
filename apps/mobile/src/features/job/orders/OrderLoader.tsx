import type { Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ErrorState, LoadingState, Screen } from '../../../ui'
import { ClosedOrderScreen } from './ClosedOrderScreen'
import { useOrder } from './hooks'

interface OrderLoaderProps {
  orderId: string
  children(order: Order): ReactElement
}

/** Gives a screen its live order, and shows the loading, error or closed state while there is none. */
export function OrderLoader({ orderId, children }: OrderLoaderProps): ReactElement {
  const { t } = useTranslation()
  const { order, isGone, error, refresh } = useOrder(orderId)
  if (order) return children(order)
  if (isGone) return <ClosedOrderScreen orderId={orderId} />
  return (
    <Screen title={t('orders.title')} back>
      {error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />}
    </Screen>
  )
}
