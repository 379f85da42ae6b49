import { bidderMoves, type Order, type PriceToTake, type ProviderProfile } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions } from 'react-native'
import { useFormat } from '../../../i18n'
import { Banner, Button, Stack, scrolling, space, useFontScale, useNow } from '../../../ui'
import { useSettled } from '../../../ui/useSettled'
import { ClashNotice } from '../calendar/ClashNotice'
import { OnlineSwitch } from '../feed/OnlineSwitch'
import { firstClash, useHeldJobs } from '../useHeldJobs'
import { OfferDialog } from './OfferDialog'
import { OfferNotice } from './OfferNotice'
import { TermsSummary } from './TermsFields'
import { holdsTerms, useOfferForm } from './useOfferForm'
import { useOffering } from './useOffering'

/** Three buttons share a row on a small phone, and wrap under large text. */
const BUTTON_WIDTH = 100

/** What the provider can do about an open order: offer, change or withdraw, or read why they cannot. */
export function OfferPanel({ order, profile }: { order: Order; profile: ProviderProfile }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { height } = useWindowDimensions()
  const [editing, setEditing] = useState<'price' | 'terms' | null>(null)
  const { offers, latest, terms, seen, offer, withdraw, declineCounter } = useOffering(order, finish)
  const form = useOfferForm(order, latest, terms)
  const clash = firstClash(order, useHeldJobs(), useNow())
  const { standing, counterPrice, obstacle, take } = bidderMoves(order, {
    offers,
    isOnline: profile.online,
    clashes: Boolean(clash),
    seenRevision: seen.revision,
  })
  const isBusy = offer.disabled || offer.busy || withdraw.busy || declineCounter.busy
  // "Withdraw" appears where "Accept" was, and a counter-offer can come or change under the thumb.
  const isLocked = !useSettled(`${standing?.id} ${counterPrice}`) || isBusy
  const inRow = {
    grow: true,
    compact: true,
    variant: 'secondary',
    style: { flexBasis: BUTTON_WIDTH * useFontScale() },
  } as const
  const shown = standing ?? (obstacle ? undefined : latest)

  function finish(isSent: boolean): void {
    if (isSent) form.draft.discard()
    setEditing(null)
  }
  function editTerms(): void {
    const hasOwnPrice = standing || (form.draft.hasChanges && form.getValues('price') !== '')
    if (take && !hasOwnPrice) form.setValue('price', String(take.price))
    setEditing('terms')
  }
  function takePrice({ from, price }: PriceToTake): void {
    if (holdsTerms(form, terms, order.currency)) {
      void offer.run(from === 'order' ? { ...terms, isClientPrice: true } : { ...terms, price })
      return
    }
    // Terms that were typed and not sent are neither dropped nor sent unseen.
    form.setValue('price', String(price))
    setEditing('terms')
  }

  return (
    // Under large text, a counter-offer with its buttons would leave no room for the order.
    <ScrollView {...scrolling} style={{ maxHeight: height * 0.6 }} contentContainerStyle={{ gap: space.sm }}>
      {shown && <OfferNotice offer={shown} order={order} />}
      {(standing || take) && (
        <TermsSummary
          terms={terms}
          order={order}
          hasDraft={form.draft.hasChanges}
          onEdit={obstacle ? undefined : editTerms}
        />
      )}
      {clash && <ClashNotice {...clash} />}
      {obstacle === 'limit' && <Banner tone="neutral" message={t('bidder.limit')} />}
      {obstacle === 'changed' && (
        <Banner
          title={t('bidder.changed.title')}
          message={t('bidder.changed.message')}
          action={{ label: t('bidder.changed.action'), onPress: seen.acknowledge }}
        />
      )}
      {obstacle === 'offline' && <OnlineSwitch profile={profile} />}
      {take && (
        <Button
          label={t(take.from === 'order' ? 'bidder.accept' : 'bidder.counter.take', {
            price: format.price(take.price, order),
          })}
          busy={offer.busy && !editing}
          disabled={isLocked}
          onPress={() => takePrice(take)}
        />
      )}
      {(standing || !obstacle) && (
        <Stack row wrap gap="sm" style={{ alignItems: 'stretch' }}>
          {standing && counterPrice !== null && (
            <Button
              {...inRow}
              label={t('bidder.counter.decline')}
              busy={declineCounter.busy}
              disabled={isLocked}
              onPress={() => declineCounter.run(standing)}
            />
          )}
          {!obstacle && (
            <Button
              {...inRow}
              variant={standing || take ? 'secondary' : 'primary'}
              compact={Boolean(standing)}
              label={t(standing ? 'bidder.change' : 'bidder.offer')}
              disabled={isBusy}
              onPress={() => setEditing('price')}
            />
          )}
          {standing && (
            <Button
              {...inRow}
              variant="danger"
              label={t('bidder.withdraw')}
              busy={withdraw.busy}
              disabled={isLocked}
              onPress={() => withdraw.run(standing)}
            />
          )}
        </Stack>
      )}
      {editing && !obstacle && (
        <OfferDialog
          form={form}
          about={editing}
          order={order}
          profile={profile}
          standing={standing}
          offer={offer}
          onClose={() => setEditing(null)}
        />
      )}
    </ScrollView>
  )
}
