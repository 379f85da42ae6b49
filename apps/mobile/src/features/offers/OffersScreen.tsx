import { type Offer, type Order, TIMES } from '@cargo/domain'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { revalidate, useAction } from '../../data'
import { useFormat } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { api } from '../../session'
import {
  Button,
  columnStyle,
  confirm,
  ErrorState,
  LoadingState,
  Plate,
  Screen,
  Stack,
  scrolling,
  useNow,
} from '../../ui'
import { AnotherVehicleButton } from '../newOrder/AnotherVehicleButton'
import { BrowserPushOffer } from '../notifications/BrowserPush'
import { nameOf, OrderExit, OrderSummary, useOffers } from '../orders'
import { NoOffersPrompt } from './NoOffersPrompt'
import { OfferRow } from './OfferRow'
import { WaitingSign } from './WaitingSign'

/** The one offer that beats all the others on a figure. */
function soleBest(offers: Offer[], figure: 'price' | 'etaMin'): string | undefined {
  const [best, second] = [...offers].sort((a, b) => a[figure] - b[figure])
  return best && second && best[figure] < second[figure] ? best.id : undefined
}

export function OffersScreen({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const now = useNow(TIMES.pingInterval)
  const { offers, error, refresh } = useOffers(order.id)
  // In the order of arrival: a list that re-sorted itself would move under the thumb.
  const pending = offers?.filter(({ status }) => status === 'pending') ?? []
  const cheapest = soleBest(pending, 'price')
  const nearest = order.isBooking ? undefined : soleBest(pending, 'etaMin')
  // New terms get their own half hour.
  const waited = now - Date.parse(order.editedAt ?? order.createdAt)
  const isOverdue = offers && pending.length === 0 && waited >= TIMES.noOfferPrompt

  const accept = useAction(async ({ id }: Offer) => {
    await api.acceptOffer({ params: { id } })
    // The buttons stay locked until the screen has moved on.
    await revalidate('order', order.id)
  })
  async function askToAccept(offer: Offer): Promise<void> {
    const confirmed = await confirm({
      title: format.price(offer.price, order),
      message: t('offers.confirm', { name: nameOf(offer.provider) }),
      confirmLabel: t('offers.confirmAccept'),
      cancelLabel: t('offers.keepLooking'),
    })
    if (confirmed) await accept.run(offer)
  }

  const header = (
    <>
      <WaitingSign order={order} offerCount={pending.length} />
      {isOverdue && <NoOffersPrompt order={order} />}
      {offers && pending.length === 0 && <BrowserPushOffer awaiting="offers" />}
      {!offers && (error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />)}
    </>
  )
  const footer = (
    <Stack pad gap="lg">
      <Plate>
        <OrderSummary order={order} />
      </Plate>
      <Stack gap="sm">
        <Button
          compact
          variant="secondary"
          icon={Pencil}
          label={t('offers.edit')}
          onPress={() => navigation.navigate('NewOrder', { editId: order.id })}
        />
        <AnotherVehicleButton order={order} variant="secondary" />
        {!isOverdue && <OrderExit order={order} />}
      </Stack>
    </Stack>
  )
  return (
    <Screen back scroll={false} title={t('offers.title')} subtitle={t(`vehicle.${order.vehicleKind}`)}>
      <FlatList
        {...scrolling}
        data={pending}
        contentContainerStyle={[columnStyle, { paddingBottom: useSafeAreaInsets().bottom }]}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item }) => (
          <OfferRow
            offer={item}
            order={order}
            now={now}
            isCheapest={item.id === cheapest}
            isNearest={item.id === nearest}
            disabled={accept.disabled || accept.busy}
            onAccept={() => askToAccept(item)}
          />
        )}
      />
    </Screen>
  )
}
