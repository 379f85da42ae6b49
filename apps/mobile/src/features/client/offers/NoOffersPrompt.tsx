import { LIMITS, MINUTE, type Order, raiseFormSchema, TIMES } from '@cargo/domain'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { showToast } from '../../../platform/toast/toast'
import { api } from '../../../session'
import { Banner, Button, Stack } from '../../../ui'
import { ExitButton, putOrder } from '../../job/orders'
import { PriceDialog, stepsFrom } from './PriceDialog'

const RAISES = [1.1, 1.25, 1.5]

const raisesOn = (price: number | null): number[] =>
  price === null ? [] : stepsFrom(price, RAISES).filter((amount) => amount > price && amount <= LIMITS.price)

const remedyFor = (order: Order): 'name' | 'raise' => (order.clientPrice === null ? 'name' : 'raise')

/** Render it apart from the prompt, which goes when an offer comes. */
export function RaiseDialog({ order, onClose }: { order: Order; onClose(): void }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  // The price at opening, so that a raise whose reply was lost can be sent again.
  const [price] = useState(order.clientPrice)
  async function save(clientPrice: number): Promise<void> {
    putOrder(await api.editOrder({ params: { id: order.id }, body: { clientPrice } }))
    showToast({ title: t('offers.priceSaved', { price: format.price(clientPrice, order) }), kind: 'done' })
  }
  return (
    <PriceDialog
      order={order}
      draftName={`raise.${order.id}`}
      title={t(`offers.${remedyFor(order)}.action`)}
      label={t(`offers.newPrice.${order.pricingMode}`)}
      hint={order.offerCount > 0 ? t('offers.cameMeanwhile') : undefined}
      action={t('offers.savePrice')}
      schema={raiseFormSchema(price, order.currency)}
      suggestions={raisesOn(price)}
      onSave={save}
      onClose={onClose}
    />
  )
}

interface NoOffersPromptProps {
  order: Order
  onRaise(): void
  onCancel(): void
}

export function NoOffersPrompt({ order, onRaise, onCancel }: NoOffersPromptProps): ReactElement {
  const { t } = useTranslation()
  const remedy = remedyFor(order)
  return (
    <Stack pad gap="sm">
      <Banner
        title={t('offers.overdue', { minutes: TIMES.noOfferPrompt / MINUTE })}
        message={t(`offers.${remedy}.hint`)}
      />
      <Button icon={TrendingUp} label={t(`offers.${remedy}.action`)} onPress={onRaise} />
      <ExitButton order={order} onPress={onCancel} />
    </Stack>
  )
}
