import type { Review } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Stars, Text } from '../../ui'

export function ReviewContent({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation()
  if (review.hidden) return <Text color="inkMuted">{t('safety.hidden.review')}</Text>
  return (
    <>
      <Stars value={review.stars} />
      {review.text ? <Text>{review.text}</Text> : null}
    </>
  )
}
