import { type Order, type Outstanding, totalAfter } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Banner } from '../../../ui'
import { useAmendments } from '../amendments/useAmendments'
import { useWorkedText } from '../shifts/HoursLines'

function WaitingChange({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const price = useAmendments(order).find(({ status }) => status === 'pending')?.price
  const total = format.money(totalAfter(order, { price }), order.currency)
  return (
    <Banner
      title={price ? t('completion.change.price', { total }) : t('completion.change.title')}
      message={t('completion.change.message')}
    />
  )
}

interface OutstandingItemProps {
  order: Order
  item: Outstanding
  onCorrect(day: number): void
}

export function OutstandingItem({ order, item, onCorrect }: OutstandingItemProps): ReactElement {
  const { t } = useTranslation()
  const workedText = useWorkedText()
  if (item.kind === 'change') return <WaitingChange order={order} />
  if ('count' in item) {
    const { kind, count } = item
    return (
      <Banner
        title={t(`completion.${kind}`, { number: count, shifts: order.shiftCount ?? 0 })}
        message={kind === 'unworked' ? t('completion.priceStays') : undefined}
      />
    )
  }
  const { day, workedMinutes } = item.shift
  const correct = { label: t('shifts.correct'), onPress: () => onCorrect(day) }
  return (
    <Banner
      title={t('completion.stillRunning', { day })}
      message={t(`completion.${item.kind}`, { time: workedText(workedMinutes) })}
      action={order.viewer === 'provider' ? correct : undefined}
    />
  )
}
