import CircleSlash from 'lucide-react-native/icons/circle-slash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { Button, EmptyState, LoadingState, Screen } from '../../../ui'
import { useOffers } from './hooks'

/** For an order that the user cannot see. A provider who lost it still has their own offer. */
export function ClosedOrderScreen({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const { offers, error } = useOffers(orderId)
  const declined = offers?.find(({ status }) => status === 'declined')
  const text = declined
    ? {
        title: t('orders.closed.declinedTitle'),
        message: t('orders.closed.declinedMessage', { price: format.money(declined.total, declined.currency) }),
      }
    : { title: t('orders.closed.title'), message: t('orders.closed.message') }
  return (
    <Screen
      title={t('orders.title')}
      back
      footer={<Button label={t('orders.closed.back')} onPress={() => navigation.popToTop()} />}
    >
      {offers || error ? <EmptyState icon={CircleSlash} {...text} /> : <LoadingState />}
    </Screen>
  )
}
