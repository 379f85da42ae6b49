import { type Amendment, type Order, totalAfter } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Text } from '../../../ui'
import { Change } from './Change'

/** What a proposal changes, and why. While it is pending, the total comes first, since the answer decides it. */
export function AmendmentTerms({ order, amendment }: { order: Order; amendment: Amendment }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { price, previousPrice, scheduledAt, previousScheduledAt, reason, status } = amendment
  const money = (amount: number): string => format.money(amount, order.currency)
  const time = (moment: string): string => format.dateTime(moment, order.timeZone)
  const bill = status === 'pending' ? order.bill : null
  return (
    <>
      {price !== null && bill && (
        <Change large label={t('amendments.total')} from={money(bill.total)} to={money(totalAfter(order, { price }))} />
      )}
      {price !== null && (!bill || order.shiftCount !== null) && (
        <Change label={t(`amendments.price.${order.pricingMode}`)} from={money(previousPrice)} to={money(price)} />
      )}
      {scheduledAt && <Change label={t('amendments.start')} from={time(previousScheduledAt)} to={time(scheduledAt)} />}
      {reason ? <Text selectable>{t('amendments.quoted', { reason })}</Text> : null}
    </>
  )
}
