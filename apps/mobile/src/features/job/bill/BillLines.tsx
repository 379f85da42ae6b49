import type { Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Stack, space, Text } from '../../../ui'
import { OfferTerms } from './OfferTerms'
import { UnsettledLines } from './UnsettledLines'
import { useBillText } from './useBillText'

export function Line({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Stack row wrap spread style={{ columnGap: space.md }}>
      <Text color="inkMuted">{label}</Text>
      <Text variant="strong">{value}</Text>
    </Stack>
  )
}

/** A job's total, what it is made of, and the terms that came with the offer. */
export function BillLines({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const text = useBillText(order)
  const { bill, currency } = order
  if (!bill || !text) return null
  return (
    <Stack gap="xs">
      <Text variant="figure">{text.line}</Text>
      <UnsettledLines amounts={bill} currency={currency} />
      {bill.overtime > 0 && (
        <>
          <Line label={t('bill.base')} value={text.base} />
          <Line
            label={t('bill.overtime', { time: format.minutes(bill.overtimeMinutes) })}
            value={format.money(bill.overtime, currency)}
          />
        </>
      )}
      <OfferTerms terms={order} />
    </Stack>
  )
}
