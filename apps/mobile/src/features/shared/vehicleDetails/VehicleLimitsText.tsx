import type { VehicleLimits } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Stack, Text } from '../../../ui'
import { describeLimits } from './wording'

export function VehicleLimitsText({ limits }: { limits: VehicleLimits }): ReactElement | null {
  const { t } = useTranslation()
  const lines = describeLimits(t, limits)
  if (lines.length === 0) return null
  return (
    <Stack>
      <Text variant="label" color="inkMuted">
        {t('vehicleDetails.limit.title')}
      </Text>
      <Text selectable>{lines.join('\n')}</Text>
    </Stack>
  )
}
