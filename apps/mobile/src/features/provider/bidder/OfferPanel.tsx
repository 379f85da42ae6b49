import type { Offer, Order, ProviderProfile } from '@cargo/domain'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { Banner, Button, Stack, useNow } from '../../../ui'
import { useSettled } from '../../../ui/useSettled'
import { OnlineSwitch } from '../feed/OnlineSwitch'
import { clashingJob, useHeldJobs } from '../useHeldJobs'
import { OfferDialog } from './OfferDialog'
import { TermsSummary } from './TermsFields'
import { useOfferForm } from './useOfferForm'
import { useOffering } from './useOffering'

interface OfferNoticeProps {
  offer: Offer
  order: Order
  /** What the client offers instead, while it waits for an answer. */
  counterPrice: number | undefined
}

function OfferNotice({ offer, order, counterPrice }: OfferNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const price = format.price(offer.price, order)
  if (offer.status === 'accepted') return null
  if (counterPrice !== undefined) {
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

function ClashNotice({ job }: { job: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const details = { address: job.pickup.address, time: format.dateTime(job.scheduledAt, job.timeZone) }
  return (
    <Banner
      icon={CalendarX}
      title={t('bidder.clash.title')}
      message={t(job.isBooking ? 'bidder.clash.booked' : 'bidder.clash.now', details)}
      action={{ label: t('bidder.clash.action'), onPress: () => navigation.push('Order', { orderId: job.id }) }}
    />
  )
}

/** What the provider can do about an open order: offer, change or withdraw, or read why they cannot. */
export function OfferPanel({ order, profile }: { order: Order; profile: ProviderProfile }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const [editing, setEditing] = useState<'price' | 'terms' | null>(null)
  const { latest, terms, seen, offer, withdraw, declineCounter } = useOffering(order, () => setEditing(null))
  const form = useOfferForm(latest, terms)
  const clash = clashingJob(order, useHeldJobs(), useNow())
  const pending = latest?.status === 'pending' ? latest : undefined
  const isBusy = offer.disabled || offer.busy || withdraw.busy || declineCounter.busy
  const { clientPrice } = order

  const obstacle = clash ? (
    <ClashNotice job={clash} />
  ) : seen.isStale ? (
    <Banner
      title={t('bidder.changed.title')}
      message={t('bidder.changed.message')}
      action={{ label: t('bidder.changed.action'), onPress: seen.acknowledge }}
    />
  ) : (
    !profile.online && <OnlineSwitch profile={profile} />
  )

  const canAccept = clientPrice !== null && (!pending || clientPrice > pending.price)
  const counter = !obstacle && !canAccept && pending?.counter?.declined === false ? pending.counter : undefined
  // "Withdraw" appears where "Accept" was, and a counter-offer can come or change under the thumb.
  const isSettled = useSettled(`${pending?.id} ${counter?.price}`)
  const oneTap = { busy: offer.busy && !editing, disabled: isBusy || !isSettled }
  const refusal = counter ? declineCounter : withdraw

  function editTerms(): void {
    form.setValue('price', String(clientPrice))
    setEditing('terms')
  }

  return (
    <>
      {latest && !clash && !(seen.isStale && !pending) && (
        <OfferNotice offer={latest} order={order} counterPrice={counter?.price} />
      )}
      {obstacle}
      {!obstacle && canAccept && (
        <>
          <TermsSummary terms={terms} order={order} onEdit={editTerms} />
          <Button
            {...oneTap}
            label={t('bidder.accept', { price: format.price(clientPrice, order) })}
            onPress={() => offer.run({ ...terms, isClientPrice: true })}
          />
        </>
      )}
      {counter && (
        <Button
          {...oneTap}
          label={t('bidder.counter.take', { price: format.price(counter.price, order) })}
          onPress={() => offer.run({ ...terms, price: counter.price })}
        />
      )}
      {(pending || !obstacle) && (
        <Stack row gap="sm" style={{ alignItems: 'stretch' }}>
          {!obstacle && (
            <Button
              grow
              variant={pending || canAccept ? 'secondary' : 'primary'}
              compact={Boolean(pending)}
              label={t(pending ? 'bidder.change' : 'bidder.offer')}
              disabled={isBusy}
              onPress={() => setEditing('price')}
            />
          )}
          {pending && (
            <Button
              grow
              compact
              variant={counter ? 'secondary' : 'danger'}
              label={t(counter ? 'bidder.counter.decline' : 'bidder.withdraw')}
              busy={refusal.busy}
              disabled={isBusy || !isSettled}
              onPress={() => refusal.run(pending)}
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
          pending={pending}
          offer={offer}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  )
}
