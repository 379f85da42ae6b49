import type { Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from '../../../ui'
import { describeDetails } from './wording'

/** What makes a job harder than its two addresses suggest, for a row of a list. */
export function DetailsLine({ order: { stops, details } }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  const stopCount = stops.length > 0 ? [t('vehicleDetails.stops', { count: stops.length })] : []
  const parts = [...stopCount, ...describeDetails(t, details)]
  if (parts.length === 0) return null
  return (
    <Text variant="caption" numberOfLines={2} style={{ fontWeight: '600' }}>
      {parts.join(' · ')}
    </Text>
  )
}
