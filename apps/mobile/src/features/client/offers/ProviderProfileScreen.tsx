import type { Offer, Order, PublicReview } from '@cargo/domain'
import CircleOff from 'lucide-react-native/icons/circle-off'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useCached, usePaged } from '../../../data'
import { useFormat } from '../../../i18n'
import type { ScreenProps } from '../../../navigation/routes'
import {
  EmptyState,
  ErrorState,
  LoadingState,
  PagedList,
  Plate,
  Rating,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../ui'
import { FavouriteButton } from '../../job/favourites/FavouriteButton'
import { nameOf, PersonAvatar, useOffers, useOrder } from '../../job/orders'
import { ReviewContent } from '../../job/review/ReviewContent'
import { MoreButton } from '../../job/safety'
import { FileStrip } from '../../shared/uploads/FileStrip'
import { VehicleLimitsText } from '../../shared/vehicleDetails/VehicleLimitsText'
import { OfferButtons, OfferPrice } from './OfferDeal'
import { offerReviewsResource, offerVehicleResource } from './resources'
import { useAccepting } from './useAccepting'

interface ProfileProps {
  offer: Offer
  order: Order
}

function Vehicle({ offer, order }: ProfileProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { data, error, mutate } = useCached(offerVehicleResource(offer))
  return (
    <Section title={t(`vehicle.${order.vehicleKind}`)}>
      {data && <FileStrip files={data.photoUrls.map((url) => ({ url }))} label={t('offers.provider.photo')} />}
      <Text>{t('offers.provider.capacity', { capacity: format.weight(offer.provider.capacityKg) })}</Text>
      {data && <VehicleLimitsText limits={data.limits} />}
      {!data && (error ? <ErrorState error={error} onRetry={() => mutate()} /> : <LoadingState />)}
    </Section>
  )
}

function ReviewRow({ review }: { review: PublicReview }): ReactElement {
  return (
    <Row subtitle={useFormat().date(review.createdAt)}>
      <ReviewContent review={review} />
    </Row>
  )
}

function Profile({ offer, order }: ProfileProps): ReactElement {
  const { t } = useTranslation()
  const accepting = useAccepting(order)
  const reviews = usePaged(offerReviewsResource(offer))
  const { provider, providerId } = offer
  const name = nameOf(provider)
  const header = (
    <>
      <Stack pad gap="lg">
        <Stack row gap="md">
          <PersonAvatar person={provider} size={64} />
          <Stack grow>
            <Text variant="strong">{name}</Text>
            <Rating average={provider.ratingAvg} count={provider.ratingCount} />
          </Stack>
        </Stack>
        <Plate>
          <OfferPrice offer={offer} order={order} />
        </Plate>
        <Vehicle offer={offer} order={order} />
        <FavouriteButton providerId={providerId} />
      </Stack>
      <Section rows title={t('offers.provider.reviews')} />
    </>
  )
  return (
    <Screen
      back
      scroll={false}
      title={t('common.role.provider')}
      actions={<MoreButton inHeader target={{ userId: providerId, name, orderId: order.id }} />}
      footer={<OfferButtons offer={offer} order={order} accepting={accepting} />}
    >
      <PagedList
        list={reviews}
        header={header}
        renderItem={(review) => <ReviewRow review={review} />}
        empty={<Row subtitle={t('offers.provider.noReviews')} />}
      />
    </Screen>
  )
}

/** The provider behind an offer. It follows the provider, so a changed price keeps the page open. */
export function ProviderProfileScreen({ route, navigation }: ScreenProps<'ProviderProfile'>): ReactElement {
  const { t } = useTranslation()
  const { orderId, providerId } = route.params
  const { order, isGone, error: orderError } = useOrder(orderId)
  const { offers, error: offersError, refresh } = useOffers(orderId)
  const offer = offers?.find((made) => made.providerId === providerId && made.status === 'pending')
  const isOver = isGone || (order !== undefined && (order.status !== 'open' || order.viewer !== 'client'))
  useEffect(() => {
    if (isOver) navigation.popTo('Order', { orderId })
  }, [isOver, navigation, orderId])
  if (order && offer && !isOver) return <Profile offer={offer} order={order} />

  const error = orderError ?? offersError
  const isWithdrawn = order && offers && !isOver && !offers.some(({ status }) => status === 'accepted')
  const action = { label: t('offers.provider.gone.action'), onPress: () => navigation.popTo('Order', { orderId }) }
  return (
    <Screen back title={t('common.role.provider')}>
      {isWithdrawn ? (
        <EmptyState icon={CircleOff} title={t('offers.provider.gone.title')} action={action} />
      ) : error ? (
        <ErrorState error={error} onRetry={refresh} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  )
}
