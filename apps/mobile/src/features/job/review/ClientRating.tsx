import type { Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Rating, Stack, Text } from '../../../ui'

/** What other providers think of an order's client, once one has said. */
export function ClientRating({ order: { clientRating } }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  if (clientRating.ratingCount === 0) return null
  return (
    <Stack row wrap gap="sm">
      <Text variant="caption">{t('common.role.client')}</Text>
      <Rating average={clientRating.ratingAvg} count={clientRating.ratingCount} />
    </Stack>
  )
}
