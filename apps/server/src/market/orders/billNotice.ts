import { formatMoney, type Language, type NotificationType, type TextValues, unsettledParts } from '@cargo/domain'
import { translate } from '@cargo/domain/translate'
import { billOfJob } from '../../records/orders/bill'
import type { OrderRecord } from '../../records/orders/orderRecord'
import type { Notice } from '../../services/notifications/notify'

/** "₸90,000", or "₸90,000 (+₸36,000 to be confirmed)". */
function writeTotal(language: Language, order: OrderRecord, now: number): string {
  const bill = billOfJob(order, now)
  const money = (amount: number): string => formatMoney(amount, order.currency, language)
  const parts = unsettledParts(bill).map(({ state, amount }) =>
    translate(language, `price.${state}`, { amount: money(amount) }),
  )
  return parts.length > 0 ? `${money(bill.total)} (${parts.join(', ')})` : money(bill.total)
}

/** A notice whose text may name the job's `total`. */
export const billNotice = (type: NotificationType, order: OrderRecord, now: number, values?: TextValues): Notice => ({
  type,
  orderId: order.id,
  values: (language) => ({ ...values, total: writeTotal(language, order, now) }),
})
