import List from 'lucide-react-native/icons/list'
import { type ReactElement, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MapView, RecentreButton } from '../../../map'
import { IconButton, Sheet, type SheetCover, Stack, space, TARGET } from '../../../ui'
import { UnseenEndings } from '../../job/history/UnseenEndings'
import { StillOnDuty } from '../../provider/positionReporting/StillOnDuty'
import { OwnMarker } from '../../shared/location/OwnMarker'
import { NearbyCount } from './NearbyCount'
import { NearbyFrame, NearbyMarkers } from './NearbyMarkers'
import { OwnOrders } from './OwnOrders'
import type { HomeParts } from './parts'
import { VehicleCard } from './VehicleCard'

/** Where the map rests until it knows a position or a city. */
const WORLD = { center: { lat: 35, lng: 45 }, zoom: 1 }
const CHIPS_HEIGHT = TARGET + space.lg

export function HomeMap(props: HomeParts & { onUnavailable(): void; onShowList(): void }): ReactElement {
  const { center, nearby } = props
  const { t } = useTranslation()
  const { top } = useSafeAreaInsets()
  const [cover, setCover] = useState<SheetCover>({ bottom: 0, left: 0 })
  const [selectedId, setSelectedId] = useState<string>()
  const [recentrings, setRecentrings] = useState(0)
  const deselect = useCallback(() => setSelectedId(undefined), [])

  const summary = (
    <Stack row gap="sm" style={styles.summary}>
      <NearbyCount nearby={nearby} center={center} />
      {center && <IconButton icon={List} variant="plate" label={t('home.showList')} onPress={props.onShowList} />}
    </Stack>
  )
  return (
    <View style={styles.screen}>
      <MapView
        label={t('home.map')}
        {...(center ? { center } : WORLD)}
        inset={{ ...cover, top: top + CHIPS_HEIGHT }}
        onUnavailable={props.onUnavailable}
        onPress={deselect}
      >
        {center && <NearbyFrame nearby={nearby} center={center} attempt={recentrings} />}
        <OwnMarker />
        <NearbyMarkers nearby={nearby} selectedId={selectedId} onSelect={setSelectedId} />
      </MapView>
      <View style={[styles.chips, { top, left: cover.left }]}>{props.chips}</View>
      {center && <RecentreButton above={cover.bottom} onPress={() => setRecentrings(recentrings + 1)} />}
      <Sheet
        onCover={setCover}
        header={selectedId ? <VehicleCard {...props} id={selectedId} onClose={deselect} /> : summary}
        footer={props.mainButton}
      >
        <View style={selectedId ? styles.hidden : null}>
          <StillOnDuty />
          <UnseenEndings side="client" />
          <OwnOrders />
          {props.locationHelp}
        </View>
      </Sheet>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
  chips: { position: 'absolute', right: 0, pointerEvents: 'box-none' },
  summary: { paddingHorizontal: space.lg, paddingBottom: space.md },
})
