import type { Order } from '@cargo/domain'
import CopyPlus from 'lucide-react-native/icons/copy-plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '../../../navigation/routes'
import { Button } from '../../../ui'

export function AnotherVehicleButton({
  order,
  variant,
}: {
  order: Order
  variant: 'quiet' | 'secondary'
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <Button
      compact
      variant={variant}
      icon={CopyPlus}
      label={t('newOrder.alongside')}
      onPress={() => navigation.navigate('NewOrder', { besideId: order.id })}
    />
  )
}
