import X from 'lucide-react-native/icons/x'
import { type ReactElement, useEffect, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, IconButton, Stack, space } from '../../../ui'
import type { HomeParts } from './parts'
import { VehicleRow } from './VehicleRow'

/** The vehicle whose marker was pressed. It closes when that vehicle leaves the map. */
export function VehicleCard(props: HomeParts & { id: string; onClose(): void }): ReactElement | null {
  const { id, nearby, position, onOrder, onClose } = props
  const { t } = useTranslation()
  const marker = useSyncExternalStore(nearby.subscribe, () => nearby.get()?.find((vehicle) => vehicle.id === id))
  useEffect(() => {
    if (!marker) onClose()
  }, [marker, onClose])
  if (!marker) return null
  return (
    <Stack role="group" aria-label={t('home.card.label')}>
      <VehicleRow marker={marker} position={position} />
      <Stack row gap="sm" style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}>
        <Button
          compact
          grow
          variant="secondary"
          label={t('home.card.order')}
          onPress={() => onOrder(marker.vehicleKind)}
        />
        <IconButton icon={X} variant="plate" label={t('common.close')} onPress={onClose} />
      </Stack>
    </Stack>
  )
}
