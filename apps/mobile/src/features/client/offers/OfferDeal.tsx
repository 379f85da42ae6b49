import { type Offer, type Order, offerMoves, waitingCounter } from '@cargo/domain'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Banner, Button, Stack, space, Text, useFontScale } from '../../../ui'
import { useSettled } from '../../../ui/useSettled'
import { OfferTerms } from '../../job/bill/OfferTerms'
import { nameOf } from '../../job/orders'
import { PriceKept } from '../../job/review/PriceKept'
import { CounterDialog } from './CounterDialog'
import type { Accepting } from './useAccepting'

/** With this much beside the price, badges stack there instead of taking a line of their own. */
const BADGE_ROOM = 120

interface DealProps {
  offer: Offer
  order: Order
}

/** The total, with the terms and the record that show whether the price will hold. */
export function OfferPrice({ offer, order, badges }: DealProps & { badges?: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const fontScale = useFontScale()
  const { counter } = offer
  const isWaiting = waitingCounter(offer) !== null
  return (
    <Stack style={{ gap: 2 }}>
      <Stack row wrap style={{ columnGap: space.sm }}>
        <Text variant="display">{format.money(offer.total, offer.currency)}</Text>
        <Stack row wrap gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: BADGE_ROOM * fontScale }}>
          {badges}
        </Stack>
      </Stack>
      {order.shiftCount !== null && <Text variant="caption">{format.price(offer.price, order)}</Text>}
      <OfferTerms terms={offer} />
      <PriceKept score={offer.provider.priceKept} />
      {counter && (
        <Banner
          tone={isWaiting ? 'notice' : 'neutral'}
          message={t(isWaiting ? 'offers.counter.waiting' : 'offers.counter.declined', {
            price: format.price(counter.price, order),
          })}
        />
      )}
    </Stack>
  )
}

interface OfferButtonsProps extends DealProps {
  accepting: Accepting
  /** Its place in a list. */
  position?: number
  compact?: boolean
}

export function OfferButtons({ offer, order, accepting, position, compact }: OfferButtonsProps): ReactElement {
  const { t } = useTranslation()
  const total = useFormat().money(offer.total, offer.currency)
  const [isCountering, setCountering] = useState(false)
  // Ignore taps for a moment after the row moves or its price changes, since they were meant for the old one.
  const isSettled = useSettled(`${offer.id} ${position}`)
  const name = nameOf(offer.provider)
  return (
    <Stack row wrap gap="sm" style={{ alignItems: 'stretch', marginTop: compact ? space.xs : 0 }}>
      {offerMoves(offer).includes('counter') && (
        <Button
          compact
          variant="secondary"
          label={t('offers.counter.open')}
          accessibilityLabel={t('offers.counter.openFor', { name })}
          disabled={accepting.disabled}
          style={{ flexGrow: 1 }}
          onPress={() => setCountering(true)}
        />
      )}
      <Button
        compact={compact}
        label={t('offers.accept')}
        accessibilityLabel={t('offers.acceptFrom', { total, name })}
        disabled={accepting.disabled || !isSettled}
        style={{ flexGrow: 3 }}
        onPress={() => accepting.ask(offer)}
      />
      {isCountering && <CounterDialog offer={offer} order={order} onClose={() => setCountering(false)} />}
    </Stack>
  )
}
