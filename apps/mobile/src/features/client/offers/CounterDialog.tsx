import type { Offer, Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { revalidate } from '../../../data'
import { useFormat } from '../../../i18n'
import { api } from '../../../session'
import { nameOf, offersResource } from '../../job/orders'
import { PriceDialog, stepsFrom } from './PriceDialog'

const CUTS = [0.95, 0.9, 0.85]

interface CounterDialogProps {
  offer: Offer
  order: Order
  onClose(): void
}

export function CounterDialog({ offer, order, onClose }: CounterDialogProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  // Suggest only prices above the one that was turned down.
  const floor = offer.counter?.price ?? 0

  async function send(price: number): Promise<void> {
    await api.counterOffer({ params: { id: offer.id }, body: { price } })
    await revalidate(offersResource(order.id))
  }

  return (
    <PriceDialog
      order={order}
      draftName={`counter.${offer.id}`}
      title={t('offers.counter.title')}
      label={t(`offers.counter.${order.pricingMode}`)}
      hint={t('offers.counter.hint', {
        name: nameOf(offer.provider),
        price: format.money(offer.price, offer.currency),
        left: offer.countersLeft,
      })}
      action={t('offers.counter.send')}
      suggestions={stepsFrom(offer.price, CUTS).filter((amount) => amount > floor && amount < offer.price)}
      onSave={send}
      onClose={onClose}
    />
  )
}
