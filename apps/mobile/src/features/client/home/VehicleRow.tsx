import { distanceKm, type Marker, type Point, type VehicleKind } from '@cargo/domain'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Rating, Row, Stack, Text, VehiclePlate } from '../../../ui'

interface VehicleRowProps {
  marker: Marker
  position: Point | null
  onOrder?(kind: VehicleKind): void
}

export const VehicleRow = memo(function VehicleRow(props: VehicleRowProps): ReactElement {
  const { marker, position, onOrder } = props
  const { shiftRate, currency } = marker
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Row
      title={t(`vehicle.${marker.vehicleKind}`)}
      subtitle={position ? t('home.away', { distance: format.distance(distanceKm(position, marker)) }) : undefined}
      leading={<VehiclePlate kind={marker.vehicleKind} />}
      trailing={
        <Stack style={{ alignItems: 'flex-end' }}>
          <Text variant="figure">{currency ? format.money(shiftRate, currency) : format.number(shiftRate)}</Text>
          <Text variant="caption" color="inkMuted">
            {t('home.perShift')}
          </Text>
        </Stack>
      }
      onPress={onOrder && (() => onOrder(marker.vehicleKind))}
    >
      <Rating average={marker.ratingAvg} count={marker.ratingCount} />
    </Row>
  )
})
