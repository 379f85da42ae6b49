import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScreenProps } from '../../../navigation/routes'
import { ErrorState, LoadingState, Screen } from '../../../ui'
import { ClosedOrderScreen, useOrder } from '../../job/orders'
import { OrderFormPage } from './OrderFormPage'

function FromOrder({ type, id }: { type: 'edit' | 'repeat' | 'alongside'; id: string }): ReactElement {
  const { t } = useTranslation()
  const { order, isGone, error, refresh } = useOrder(id)
  if (isGone) return <ClosedOrderScreen orderId={id} />
  if (order) return <OrderFormPage key={`${type} ${id}`} purpose={{ type, source: order }} />
  return (
    <Screen back title={t(`newOrder.title.${type}`)}>
      {error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />}
    </Screen>
  )
}

export function NewOrderScreen({ route }: ScreenProps<'NewOrder'>): ReactElement {
  const { editId, repeatId, besideId, vehicleKind } = route.params ?? {}
  if (editId) return <FromOrder type="edit" id={editId} />
  if (repeatId) return <FromOrder type="repeat" id={repeatId} />
  if (besideId) return <FromOrder type="alongside" id={besideId} />
  return <OrderFormPage purpose={{ type: 'new', vehicleKind }} />
}
