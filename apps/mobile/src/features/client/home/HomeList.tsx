import MapIcon from 'lucide-react-native/icons/map'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { useStore } from '../../../state/store'
import { Banner, Column, columnStyle, IconButton, Screen, Stack, space } from '../../../ui'
import { UnseenEndings } from '../../job/history/UnseenEndings'
import { StillOnDuty } from '../../provider/positionReporting/StillOnDuty'
import { NearbyCount } from './NearbyCount'
import { OwnOrders } from './OwnOrders'
import type { HomeParts } from './parts'
import { VehicleRow } from './VehicleRow'

function Vehicles({ header, nearby, position, onOrder }: HomeParts & { header: ReactElement }): ReactElement {
  const markers = useStore(nearby)
  return (
    <FlatList
      data={markers}
      contentContainerStyle={columnStyle}
      ListHeaderComponent={header}
      renderItem={({ item }) => <VehicleRow marker={item} position={position} onOrder={onOrder} />}
    />
  )
}

/** Home where the map cannot load, or by choice. Without `onShowMap`, it says why there is no map. */
export function HomeList({ onShowMap, ...parts }: HomeParts & { onShowMap?(): void }): ReactElement {
  const { t } = useTranslation()
  const header = (
    <>
      {!onShowMap && (
        <Stack pad>
          <Banner tone="neutral" message={t('home.noMap')} />
        </Stack>
      )}
      <StillOnDuty />
      <UnseenEndings side="client" />
      <OwnOrders />
      {parts.locationHelp}
      <Column row style={{ paddingHorizontal: space.lg, paddingTop: space.lg }}>
        <NearbyCount nearby={parts.nearby} center={parts.center} />
      </Column>
      {parts.chips}
    </>
  )
  return (
    <Screen
      title={t('home.listTitle')}
      scroll={false}
      footer={parts.mainButton}
      actions={onShowMap && <IconButton icon={MapIcon} variant="bar" label={t('home.showMap')} onPress={onShowMap} />}
    >
      <Vehicles {...parts} header={header} />
    </Screen>
  )
}
