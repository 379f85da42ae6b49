import { canEditReview, type Order, type Review } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { Banner, Button, Plate, Section, Stack, space, Text, useNow } from '../../../ui'
import { ChangeHistory } from '../amendments/ChangeHistory'
import { FavouriteOnJob } from '../favourites/FavouriteButton'
import { OrderSummary, otherSide, PartyCard } from '../orders'
import { ProofRecord } from '../proof/ProofRecord'
import { Questions } from '../questions/Questions'
import { ReceiptButton } from '../receipt/ReceiptButton'
import { RateClient } from '../review/RateClient'
import { ReviewContent } from '../review/ReviewContent'
import { MoreButton, personOn } from '../safety'
import { SuspensionNotice } from '../safety/SuspensionNotice'
import { ShiftSheetLink } from '../shifts/ShiftSheetLink'
import { useMarkSeen } from './seen'

function Outcome({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const ended = order.endedAt ? format.dateTime(order.endedAt, order.timeZone) : undefined
  if (order.status === 'completed')
    return (
      <Banner
        tone="go"
        title={t(order.completedByModerator ? 'history.completedByModerator' : 'history.completed')}
        message={ended}
      />
    )
  if (!order.cancelledByRole) {
    return <Banner tone="neutral" title={t('history.expired')} message={t('history.expiredWhy')} />
  }
  const who = order.cancelledByRole === order.viewer ? 'you' : order.cancelledByRole
  return <Banner tone="stop" title={t(`history.cancelledBy.${who}`)} message={order.cancelReason || ended} />
}

function ReviewPlate({ order, review }: { order: Order; review: Review }): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const editable = canEditReview(Date.parse(review.createdAt), useNow()) && !review.hidden
  const isAuthor = order.viewer === 'client'
  const author = isAuthor || review.hidden ? null : personOn(order)
  return (
    <Section title={t(isAuthor ? 'history.yourReview' : 'history.clientReview')}>
      <Plate>
        <Stack row style={{ alignItems: 'flex-start' }}>
          <Stack grow gap="md">
            <ReviewContent review={review} />
          </Stack>
          {author && (
            <Stack style={{ margin: -space.md, marginLeft: 0 }}>
              <MoreButton
                target={{ ...author, content: { subject: 'review', subjectId: review.id } }}
                label={t('safety.report.action.review')}
              />
            </Stack>
          )}
        </Stack>
        {isAuthor && editable && (
          <Button
            compact
            variant="secondary"
            label={t('history.editReview')}
            onPress={() => navigation.navigate('Review', { orderId: review.orderId })}
          />
        )}
      </Plate>
    </Section>
  )
}

/** The record of an order that is over. */
export function PastOrderDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  useMarkSeen(order)
  return (
    <>
      <Outcome order={order} />
      <SuspensionNotice order={order} />
      {order.bill && <ShiftSheetLink order={order} />}
      {order.providerId && order[otherSide(order)] ? (
        <Plate>
          <PartyCard order={order} contact />
          <FavouriteOnJob order={order} />
        </Plate>
      ) : null}
      <RateClient order={order} />
      <Plate>
        <OrderSummary order={order} />
      </Plate>
      {order.bill && <Questions order={order} />}
      {order.bill && <ChangeHistory order={order} />}
      {order.bill && <ProofRecord order={order} />}
      <ReceiptButton order={order} />
      {order.review && <ReviewPlate order={order} review={order.review} />}
      {order.status === 'completed' && (
        <Text variant="caption" color="inkMuted">
          {t('history.paidDirectly')}
        </Text>
      )}
    </>
  )
}
