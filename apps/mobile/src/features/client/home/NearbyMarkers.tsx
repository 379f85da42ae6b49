import { distanceKm, type Marker, type Point } from '@cargo/domain'
import { memo, type ReactElement, useCallback, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Clusters, MapFrame, VehicleMarker } from '../../../map'
import { useStore } from '../../../state/store'
import type { Nearby } from './useNearby'

interface FreeVehicleProps {
  marker: Marker
  selected: boolean
  onSelect(id: string): void
}

const FreeVehicle = memo(function FreeVehicle({ marker, selected, onSelect }: FreeVehicleProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const words = { vehicle: t(`vehicle.${marker.vehicleKind}`), rating: format.rating(marker.ratingAvg) }
  return (
    <VehicleMarker
      point={marker}
      kind={marker.vehicleKind}
      label={t(marker.ratingCount > 0 ? 'home.marker.rated' : 'home.marker.unrated', words)}
      selected={selected}
      onPress={() => onSelect(marker.id)}
    />
  )
})

interface NearbyMarkersProps {
  nearby: Nearby
  selectedId: string | undefined
  onSelect(id: string): void
}

export function NearbyMarkers({ nearby, selectedId, onSelect }: NearbyMarkersProps): ReactElement {
  const { t } = useTranslation()
  const renderItem = useCallback(
    (marker: Marker) => <FreeVehicle marker={marker} selected={marker.id === selectedId} onSelect={onSelect} />,
    [selectedId, onSelect],
  )
  return (
    <Clusters
      items={useStore(nearby) ?? []}
      selectedId={selectedId}
      label={(count) => t('home.marker.crowd', { count })}
      renderItem={renderItem}
    />
  )
}

const VEHICLES_IN_VIEW = 8
const LEAST_RADIUS_KM = 1

/** Centres on the user, far enough out to show the nearest few vehicles. */
export function NearbyFrame(props: { nearby: Nearby; center: Point; attempt: number }): ReactElement {
  const { nearby, center, attempt } = props
  // The set of kinds in view changes with the filter, but hardly ever with a move.
  const kinds = useSyncExternalStore(nearby.subscribe, () => {
    const seen = new Set(nearby.get()?.map(({ vehicleKind }) => vehicleKind))
    return seen.size > 1 ? 'several' : [...seen].join()
  })
  const farthest = nearby.get()?.slice(0, VEHICLES_IN_VIEW).at(-1)
  return (
    <MapFrame
      id={`${center.lat} ${center.lng} ${kinds} ${attempt}`}
      points={[center]}
      radiusKm={Math.max(LEAST_RADIUS_KM, farthest ? distanceKm(center, farthest) : 0)}
    />
  )
}
