import type { Offer, Order, ProviderProfile } from '@cargo/domain'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { Banner, Button, Stack, useNow } from '../../ui'
import { useSettled } from '../../ui/useSettled'
import { OnlineSwitch } from '../feed/OnlineSwitch'
import { clashingJob, useHeldJobs } from '../feed/useHeldJobs'
import { OfferDialog } from './OfferDialog'
import { useOffering } from './useOffering'

function OfferNotice({ offer, order }: { offer: Offer; order: Order }): ReactElement | null {
  const { t } = useTranslation()
  const price = useFormat().price(offer.price, order)
  if (offer.status === 'accepted') return null
  const look = offer.status === 'pending' ? ({ tone: 'go', icon: Hourglass } as const) : ({ tone: 'neutral' } as const)
  return (
    <Banner
      {...look}
      title={t(`orderDetail.${offer.status}.title`, { price })}
      message={t(`orderDetail.${offer.status}.message`, { price })}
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
      title={t('orderDetail.clash.title')}
      message={t(job.isBooking ? 'orderDetail.clash.booked' : 'orderDetail.clash.now', details)}
      action={{ label: t('orderDetail.clash.action'), onPress: () => navigation.push('Order', { orderId: job.id }) }}
    />
  )
}

/** What the provider can do about an open order: offer, change or withdraw, or read why they cannot. */
export function OfferPanel({ order, profile }: { order: Order; profile: ProviderProfile }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const [isPricing, setIsPricing] = useState(false)
  const { latest, seen, offer, withdraw } = useOffering(order, () => setIsPricing(false))
  const clash = clashingJob(order, useHeldJobs(), useNow())
  const pending = latest?.status === 'pending' ? latest : undefined
  const isBusy = offer.disabled || offer.busy || withdraw.busy
  const { clientPrice } = order

  const obstacle = clash ? (
    <ClashNotice job={clash} />
  ) : seen.isStale ? (
    <Banner
      title={t('orderDetail.changed.title')}
      message={t('orderDetail.changed.message')}
      action={{ label: t('orderDetail.changed.action'), onPress: seen.acknowledge }}
    />
  ) : (
    !profile.online && <OnlineSwitch profile={profile} />
  )

  // "Withdraw" appears where "Accept" was, and the other way round.
  const isSettled = useSettled(pending?.id)
  const canAccept = clientPrice !== null && (!pending || clientPrice > pending.price)
  return (
    <>
      {latest && !clash && !(seen.isStale && !pending) && <OfferNotice offer={latest} order={order} />}
      {obstacle}
      {!obstacle && canAccept && (
        <Button
          label={t('orderDetail.accept', { price: format.price(clientPrice, order) })}
          busy={offer.busy && !isPricing}
          disabled={isBusy || !isSettled}
          onPress={() => offer.run({ isClientPrice: true })}
        />
      )}
      {(pending || !obstacle) && (
        <Stack row gap="sm" style={{ alignItems: 'stretch' }}>
          {!obstacle && (
            <Button
              grow
              variant={pending || canAccept ? 'secondary' : 'primary'}
              compact={Boolean(pending)}
              label={t(pending ? 'orderDetail.change' : 'orderDetail.offer')}
              disabled={isBusy}
              onPress={() => setIsPricing(true)}
            />
          )}
          {pending && (
            <Button
              grow
              compact
              variant="danger"
              label={t('orderDetail.withdraw')}
              busy={withdraw.busy}
              disabled={isBusy || !isSettled}
              onPress={() => withdraw.run(pending)}
            />
          )}
        </Stack>
      )}
      <OfferDialog
        visible={isPricing && !obstacle}
        order={order}
        profile={profile}
        pending={pending}
        offer={offer}
        onClose={() => setIsPricing(false)}
      />
    </>
  )
}
