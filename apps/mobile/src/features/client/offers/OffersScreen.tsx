import { type Offer, type OfferOrder, type Order, type Question, soleBest, TIMES } from '@cargo/domain'
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark'
import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAppNavigation } from '../../../navigation/routes'
import { Button, columnStyle, ErrorState, LoadingState, Plate, Screen, Stack, scrolling, useNow } from '../../../ui'
import { BrowserPushOffer } from '../../account/notifications/BrowserPush'
import { useFavouriteIds } from '../../job/favourites/useFavourites'
import { ExitButton, ExitDialog, OrderSummary, useOffers } from '../../job/orders'
import { AnswerDialog } from '../../job/questions/AnswerDialog'
import { Questions } from '../../job/questions/Questions'
import { useQuestions } from '../../job/questions/useQuestions'
import { AnotherVehicleButton } from '../newOrder/AnotherVehicleButton'
import { NoOffersPrompt, RaiseDialog } from './NoOffersPrompt'
import { OfferRow } from './OfferRow'
import { SortBar } from './SortBar'
import { useAccepting } from './useAccepting'
import { useArrangement } from './useArrangement'
import { WaitingSign } from './WaitingSign'

export function OffersScreen({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const now = useNow(TIMES.pingInterval)
  const { offers, error, refresh } = useOffers(order.id)
  const { pending, sortedBy, round, sort } = useArrangement(offers ?? [])
  const list = useRef<FlatList<Offer>>(null)
  const cheapest = soleBest(pending, 'price')
  const nearest = order.isBooking ? undefined : soleBest(pending, 'arrival')
  // The half hour of waiting starts again when the order's terms change.
  const waited = now - Date.parse(order.editedAt ?? order.createdAt)
  const isOverdue = offers && pending.length === 0 && waited >= TIMES.noOfferPrompt

  const accepting = useAccepting(order)
  const favourites = useFavouriteIds()
  const unanswered = useQuestions(order).questions.filter(({ answer }) => answer === null)
  const [answering, setAnswering] = useState<Question | null>(null)
  const [nextQuestion] = unanswered
  const [isRaising, setRaising] = useState(false)
  const [isCancelling, setCancelling] = useState(false)

  function sortBy(by: OfferOrder): void {
    sort(by)
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }

  // These come and go on the bottom edge, since above the list they would push its rows.
  const tools = (nextQuestion || pending.length > 1) && (
    <>
      {nextQuestion && (
        <Button
          compact
          variant={pending.length === 0 ? 'primary' : 'secondary'}
          icon={MessageCircleQuestion}
          label={t('questions.unanswered', { count: unanswered.length })}
          onPress={() => setAnswering(nextQuestion)}
        />
      )}
      {pending.length > 1 && <SortBar order={order} value={sortedBy} onChange={sortBy} />}
    </>
  )
  const header = (
    <>
      <WaitingSign order={order} offerCount={pending.length} />
      {isOverdue && (
        <NoOffersPrompt order={order} onRaise={() => setRaising(true)} onCancel={() => setCancelling(true)} />
      )}
      {offers && pending.length === 0 && <BrowserPushOffer awaiting="offers" />}
      {!offers && (error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />)}
    </>
  )
  const footer = (
    <Stack pad gap="lg">
      <Questions order={order} onAnswer={setAnswering} />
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
        {!isOverdue && <ExitButton order={order} onPress={() => setCancelling(true)} />}
      </Stack>
    </Stack>
  )
  return (
    <Screen back scroll={false} title={t('offers.title')} subtitle={t(`vehicle.${order.vehicleKind}`)} footer={tools}>
      <FlatList
        {...scrolling}
        ref={list}
        data={pending}
        keyExtractor={({ providerId }) => `${round} ${providerId}`}
        contentContainerStyle={[columnStyle, { paddingBottom: useSafeAreaInsets().bottom }]}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item, index }) => (
          <OfferRow
            offer={item}
            order={order}
            now={now}
            isCheapest={item === cheapest}
            isNearest={item === nearest}
            isFavourite={favourites.has(item.providerId)}
            position={index}
            accepting={accepting}
          />
        )}
      />
      {answering && <AnswerDialog order={order} question={answering} onClose={() => setAnswering(null)} />}
      {isRaising && <RaiseDialog order={order} onClose={() => setRaising(false)} />}
      {isCancelling && <ExitDialog order={order} onClose={() => setCancelling(false)} />}
    </Screen>
  )
}
