import type { PublicReview } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Stars, Text } from '../../../ui'
import { PriceVerdict } from './PriceKept'

export function ReviewContent({ review }: { review: PublicReview & { hidden?: boolean } }): ReactElement {
  const { t } = useTranslation()
  if (review.hidden) return <Text color="inkMuted">{t('safety.hidden.review')}</Text>
  return (
    <>
      <Stars value={review.stars} />
      {review.text ? <Text>{review.text}</Text> : null}
      {review.paidAsAgreed !== null && (
        <PriceVerdict
          isKept={review.paidAsAgreed}
          text={t(review.paidAsAgreed ? 'review.paid.kept' : 'review.paid.broken')}
        />
      )}
    </>
  )
}
