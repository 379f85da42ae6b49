import { distanceKm, type FoundPlace, type Point } from '@cargo/domain'
import Building from 'lucide-react-native/icons/building'
import House from 'lucide-react-native/icons/house'
import LandPlot from 'lucide-react-native/icons/land-plot'
import MapPin from 'lucide-react-native/icons/map-pin'
import Signpost from 'lucide-react-native/icons/signpost'
import Warehouse from 'lucide-react-native/icons/warehouse'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Icon, Row, Text } from '../../../ui'

const ICONS = { house: House, street: Signpost, district: LandPlot, place: Warehouse, city: Building, pin: MapPin }

function kindOf({ kind, approximate }: FoundPlace): FoundPlace['kind'] | 'area' | 'similar' {
  if (approximate && kind === 'pin') return 'area'
  return approximate && kind === 'house' ? 'similar' : kind
}

interface SuggestionRowProps {
  place: FoundPlace
  near?: Point | null
  onPress(): void
}

export function SuggestionRow({ place, near, onPress }: SuggestionRowProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const kind = kindOf(place)
  return (
    <Row
      title={place.formatted}
      subtitle={kind === 'city' ? undefined : t(`places.kind.${kind}`)}
      leading={<Icon as={ICONS[place.kind]} />}
      trailing={
        near && (
          <Text variant="caption" color="inkMuted">
            {format.distance(distanceKm(near, place))}
          </Text>
        )
      }
      onPress={onPress}
    />
  )
}
