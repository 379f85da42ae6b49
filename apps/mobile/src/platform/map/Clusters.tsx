import { Fragment, type ReactElement, useContext } from 'react'
import { Text } from '../../ui'
import { CameraContext } from './camera'
import { boundsOf, crowds, type Located, middleOf } from './geometry'
import { MapMarker } from './MapMarker'
import { MarkerPlate } from './markers'

interface ClustersProps<Item> {
  items: Item[]
  label(count: number): string
  renderItem(item: Item): ReactElement
  /** Never hidden in a cluster. */
  selectedId?: string
}

/** From here in, zooming further would part nothing, so every marker is drawn. */
const CLOSEST_CLUSTER_ZOOM = 15
const OPENED_RADIUS_KM = 0.1

/** Draws markers that would overlap as one count, which zooms in on them when pressed. */
export function Clusters<Item extends Located>(props: ClustersProps<Item>): ReactElement {
  const { items, label, renderItem, selectedId } = props
  const { zoom, fit } = useContext(CameraContext)
  const standsAlone = (item: Item): boolean => zoom >= CLOSEST_CLUSTER_ZOOM || item.id === selectedId
  const groups = crowds(
    items.filter((item) => !standsAlone(item)),
    zoom,
  ).concat(items.filter(standsAlone).map((item) => [item]))
  return (
    <>
      {groups.map((group) =>
        group.length === 1 ? (
          <Fragment key={group[0].id}>{renderItem(group[0])}</Fragment>
        ) : (
          <MapMarker
            key={`crowd ${group[0].id}`}
            point={middleOf(group)}
            label={label(group.length)}
            look={String(group.length)}
            level={3}
            onPress={() => fit(boundsOf(group, OPENED_RADIUS_KM))}
          >
            <MarkerPlate tone="selected">
              <Text variant="label" color="signal">
                {group.length}
              </Text>
            </MarkerPlate>
          </MapMarker>
        ),
      )}
    </>
  )
}
