import { canProve, type Order } from '@cargo/domain'
import MapPinCheck from 'lucide-react-native/icons/map-pin-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { useFormat } from '../../../i18n'
import { Banner, Button } from '../../../ui'
import { addProof } from './useProof'

export function ArrivalButton({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const arrive = useAction(() => addProof(order, { type: 'arrived' }))
  if (!canProve('arrived', order)) return null
  if (order.arrivedAt) {
    return <Banner tone="go" title={t('proof.toldClient', { time: format.time(order.arrivedAt, order.timeZone) })} />
  }
  return (
    <Button
      variant="secondary"
      icon={MapPinCheck}
      label={t('proof.arrive')}
      busy={arrive.busy}
      disabled={arrive.disabled}
      onPress={arrive.run}
    />
  )
}
