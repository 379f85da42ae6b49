import { awaitsReview, type Order } from '@cargo/domain'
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
  const canRate = awaitsReview(order)
  const footer = order.viewer === 'client' && (
    <>
      {canRate && (
        <Button label={t('history.rate')} onPress={() => navigation.navigate('Review', { orderId: order.id })} />
      )}
      <Button
        variant={canRate ? 'secondary' : 'primary'}
        compact={canRate}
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
