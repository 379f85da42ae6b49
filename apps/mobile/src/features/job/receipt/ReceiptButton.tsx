import { type Order, receiptNumber } from '@cargo/domain'
import FileDown from 'lucide-react-native/icons/file-down'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { Button } from '../../../ui'
import { saveFromServer } from '../../shared/uploads/saveFromServer'

const saveReceipt = (orderId: string): Promise<void> =>
  saveFromServer(`/orders/${orderId}/receipt`, `receipt-${receiptNumber(orderId)}.pdf`, 'application/pdf')

/** For both sides of a completed job; otherwise nothing. */
export function ReceiptButton({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  const save = useAction(saveReceipt)
  if (order.status !== 'completed' || order.viewer === 'moderator') return null
  return (
    <Button
      compact
      variant="secondary"
      icon={FileDown}
      label={t('paper.save')}
      busy={save.busy}
      disabled={save.disabled}
      onPress={() => save.run(order.id)}
    />
  )
}
