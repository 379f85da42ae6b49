import type { KindFilter, Point, VehicleKind } from '@cargo/domain'
import Plus from 'lucide-react-native/icons/plus'
import { memo, type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useMapAvailability } from '../../../map'
import { useAppNavigation } from '../../../navigation/routes'
import { Button } from '../../../ui'
import { useOfflineSearch, useWhereabouts } from '../../shared/places'
import { KindChips } from '../../shared/vehicleDetails/KindChips'
import { HomeList } from './HomeList'
import { HomeMap } from './HomeMap'
import { LocationHelp } from './LocationHelp'
import type { HomeParts } from './parts'
import { useNearby } from './useNearby'

interface HomeProps {
  center: Point | null
  cityName: string | null
  needsLocation: boolean
}

const Home = memo(function Home({ center, cityName, needsLocation }: HomeProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const map = useMapAvailability()
  const [kind, setKind] = useState<KindFilter>('all')
  const [prefersList, setPrefersList] = useState(false)
  const nearby = useNearby(center, kind)
  useOfflineSearch(center)

  const order = (vehicleKind?: VehicleKind): void => navigation.navigate('NewOrder', { vehicleKind })
  const parts: HomeParts = {
    center,
    position: cityName === null ? center : null,
    nearby,
    onOrder: order,
    chips: <KindChips value={kind} onChange={setKind} />,
    locationHelp: needsLocation ? <LocationHelp cityName={cityName} /> : null,
    mainButton: (
      <Button icon={Plus} label={t('home.newOrder')} onPress={() => order(kind === 'all' ? undefined : kind)} />
    ),
  }
  if (map.available && !prefersList) {
    return <HomeMap {...parts} onUnavailable={map.onUnavailable} onShowList={() => setPrefersList(true)} />
  }
  return <HomeList {...parts} onShowMap={map.available ? () => setPrefersList(false) : undefined} />
})

/** Takes each fix of the phone's position, and passes on only the moves that matter. */
export function HomeScreen(): ReactElement {
  const { center, cityName, hasPosition, isLocating } = useWhereabouts()
  return <Home center={center} cityName={cityName} needsLocation={!hasPosition && !isLocating} />
}
