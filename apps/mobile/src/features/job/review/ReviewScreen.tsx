import { canEditReview } from '@cargo/domain'
import MessageSquareOff from 'lucide-react-native/icons/message-square-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScreenProps } from '../../../navigation/routes'
import { Banner, EmptyState, ErrorState, LoadingState, Plate, Screen, useNow } from '../../../ui'
import { ClosedOrderScreen, useOrder } from '../orders'
import { ReviewContent } from './ReviewContent'
import { ReviewFormPage } from './ReviewFormPage'

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation()
  const now = useNow()
  const { order, isGone, error, refresh } = useOrder(route.params.orderId)
  if (isGone) return <ClosedOrderScreen orderId={route.params.orderId} />
  const isReviewable = order?.status === 'completed' && order.viewer === 'client'
  const review = order?.review
  if (isReviewable && (!review || (!review.hidden && canEditReview(Date.parse(review.createdAt), now)))) {
    return <ReviewFormPage order={order} />
  }

  function content(): ReactElement {
    if (!order) return error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />
    if (!review)
      return <EmptyState icon={MessageSquareOff} title={t('review.notYet')} message={t('review.notYetHint')} />
    return (
      <>
        <Plate>
          <ReviewContent review={review} />
        </Plate>
        {!review.hidden && <Banner tone="neutral" message={t('problem.review_closed')} />}
      </>
    )
  }
  return (
    <Screen back title={t('review.title')}>
      {content()}
    </Screen>
  )
}
