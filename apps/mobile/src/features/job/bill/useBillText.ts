import type { Order } from '@cargo/domain'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useUnsettledText } from './UnsettledLines'

interface BillText {
  total: string
  /** The price, times the shifts if there are any. */
  base: string
  /** The total in one line. It is written as price × shifts while nothing else adds to it. */
  line: string
  /** For a header: the line, or else the total with the overtime that it leaves out. */
  summary: string
}

/** Null until an offer is accepted. */
export function useBillText({ bill, agreedPrice, shiftCount, currency }: Order): BillText | null {
  const { t } = useTranslation()
  const format = useFormat()
  const unsettledText = useUnsettledText()
  if (!bill || agreedPrice === null) return null
  const money = (amount: number): string => format.money(amount, currency)
  const base =
    shiftCount === null
      ? money(bill.base)
      : t('price.perShift', { price: money(agreedPrice), shifts: shiftCount, total: money(bill.base) })
  const total = money(bill.total)
  const line = bill.total === bill.base ? base : total
  const unsettled = unsettledText(bill, currency)
  return { total, base, line, summary: unsettled.length > 0 ? `${total} ${unsettled.join('\n')}` : line }
}
