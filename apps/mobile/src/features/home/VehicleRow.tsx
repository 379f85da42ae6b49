import { distanceKm, type Marker, type Point } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../i18n'
import { Rating, Row, Stack, Text, VehiclePlate } from '../../ui'

interface VehicleRowProps {
  marker: Marker
  center: Point
  currency: string | undefined
  onPress?(): void
}

export function VehicleRow({ marker, center, currency, onPress }: VehicleRowProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Row
      title={t(`vehicle.${marker.vehicleKind}`)}
      subtitle={t('home.away', { distance: format.distance(distanceKm(center, marker)) })}
      leading={<VehiclePlate kind={marker.vehicleKind} />}
      trailing={
        <Stack style={{ alignItems: 'flex-end' }}>
          <Text variant="figure">
            {currency ? format.money(marker.shiftRate, currency) : format.number(marker.shiftRate)}
          </Text>
          <Text variant="caption" color="inkMuted">
            {t('home.perShift')}
          </Text>
        </Stack>
      }
      onPress={onPress}
    >
      <Rating average={marker.ratingAvg} count={marker.ratingCount} />
    </Row>
  )
}
