import { amountIn } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Plate, Text } from '../../../ui'

interface ShiftTotalProps {
  typed: unknown
  currency: string
  shiftCount: number | null
}

/** Price × shifts = total, as soon as what is typed reads as a price. */
export function ShiftTotal({ typed, ...order }: ShiftTotalProps): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const price = amountIn(order.currency, typed)
  if (order.shiftCount === null || price === undefined) return null
  return (
    <Plate gap="xs" aria-live="polite">
      <Text variant="label" color="inkMuted">
        {t('newOrder.total')}
      </Text>
      <Text variant="figure">{format.price(price, order)}</Text>
    </Plate>
  )
}
