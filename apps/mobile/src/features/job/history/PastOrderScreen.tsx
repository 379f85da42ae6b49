import type { Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { Button, Screen } from '../../../ui'
import { MoreButton, targetOn } from '../safety'
import { PastOrderDetails } from './PastOrderDetails'

export function PastOrderScreen({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const awaitsReview = order.status === 'completed' && !order.review && !order.provider?.deleted
  const footer = order.viewer === 'client' && (
    <>
      {awaitsReview && (
        <Button label={t('history.rate')} onPress={() => navigation.navigate('Review', { orderId: order.id })} />
      )}
      <Button
        variant={awaitsReview ? 'secondary' : 'primary'}
        compact={awaitsReview}
        label={t('history.postAgain')}
        onPress={() => navigation.navigate('NewOrder', { repeatId: order.id })}
      />
    </>
  )
  return (
    <Screen
      title={t(`vehicle.${order.vehicleKind}`)}
      subtitle={format.date(order.scheduledAt, order.timeZone)}
      back
      actions={<MoreButton inHeader target={targetOn(order)} />}
      footer={footer}
    >
      <PastOrderDetails order={order} />
    </Screen>
  )
}
