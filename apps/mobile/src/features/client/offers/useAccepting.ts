import type { Offer, Order } from '@cargo/domain'
import { useTranslation } from 'react-i18next'
import { revalidate, useAction } from '../../../data'
import { useFormat } from '../../../i18n'
import { api } from '../../../session'
import { confirm } from '../../../ui'
import { useTermsText } from '../../job/bill/OfferTerms'
import { nameOf, orderResource } from '../../job/orders'

export interface Accepting {
  /** Reads the offer back to the client, and accepts it if they agree. */
  ask(offer: Offer): Promise<void>
  disabled: boolean
}

export function useAccepting(order: Order): Accepting {
  const { t } = useTranslation()
  const format = useFormat()
  const termsText = useTermsText()
  const accept = useAction(async ({ id }: Offer) => {
    await api.acceptOffer({ params: { id } })
    // The buttons stay locked until the screen has moved on.
    await revalidate(orderResource(order.id))
  })
  async function ask(offer: Offer): Promise<void> {
    const { included, extraTime } = termsText(offer)
    const terms = [included, extraTime].filter(Boolean).join('\n')
    const confirmed = await confirm({
      title: t('offers.confirmTitle', { price: format.price(offer.price, order) }),
      message: `${terms}\n\n${t('offers.confirm', { name: nameOf(offer.provider) })}`,
      confirmLabel: t('offers.confirmAccept'),
      cancelLabel: t('offers.keepLooking'),
    })
    if (confirmed) await accept.run(offer)
  }
  return { ask, disabled: accept.disabled || accept.busy }
}
