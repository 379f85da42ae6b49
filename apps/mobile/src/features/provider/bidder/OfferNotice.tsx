import { type Offer, type Order, waitingCounter } from '@cargo/domain'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Banner } from '../../../ui'

/** How the provider's latest offer stands, and whose turn it is. */
export function OfferNotice({ offer, order }: { offer: Offer; order: Order }): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const price = format.price(offer.price, order)
  const counterPrice = waitingCounter(offer)
  if (offer.status === 'accepted') return null
  if (counterPrice !== null) {
    const title = t('bidder.counter.title', { price: format.price(counterPrice, order) })
    return <Banner icon={HandCoins} title={title} message={t('bidder.counter.message', { price })} />
  }
  const look = offer.status === 'pending' ? ({ tone: 'go', icon: Hourglass } as const) : ({ tone: 'neutral' } as const)
  return (
    <Banner
      {...look}
      title={t(`bidder.${offer.status}.title`, { price })}
      message={t(`bidder.${offer.status}.message`, { price })}
    />
  )
}
