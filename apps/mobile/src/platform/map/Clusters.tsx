import type { Point } from '@cargo/domain'
import { Fragment, type ReactElement, useContext } from 'react'
import { Text } from '../../ui'
import { CameraContext } from './camera'
import { boundsOf, crowds, type Located, middleOf, spreadOut } from './geometry'
import { MapMarker } from './MapMarker'
import { MarkerPlate } from './markers'

interface ClustersProps<Item> {
  items: Item[]
  label(count: number): string
  /** Draw it at the position that it is given, which may lie beside its own. */
  renderItem(item: Item): ReactElement
  /** Never hidden in a cluster. */
  selectedId?: string
}

/** From here in, zooming further would part nothing, so every marker is drawn. */
const CLOSEST_CLUSTER_ZOOM = 15
/** Small enough to pass that zoom in the strip of map above a raised sheet. */
const OPENED_RADIUS_KM = 0.04

/** The same object where it stays put, so that a memoised marker is not drawn again. */
const movedTo = <Item extends Point>(item: Item, point: Point): Item =>
  item.lat === point.lat && item.lng === point.lng ? item : { ...item, ...point }

/** Draws markers that would overlap as one count, which zooms in on them when pressed. */
export function Clusters<Item extends Located>(props: ClustersProps<Item>): ReactElement {
  const { items, label, renderItem, selectedId } = props
  const { zoom, fit } = useContext(CameraContext)
  const standsAlone = (item: Item): boolean => zoom >= CLOSEST_CLUSTER_ZOOM || item.id === selectedId
  const groups = crowds(
    items.filter((item) => !standsAlone(item)),
    zoom,
  ).concat(items.filter(standsAlone).map((item) => [item]))
  const markers = groups.map((group) => ({ id: group[0].id, ...middleOf(group), group }))
  return (
    <>
      {spreadOut(markers, zoom).map(({ id, lat, lng, group }) =>
        group.length === 1 ? (
          <Fragment key={id}>{renderItem(movedTo(group[0], { lat, lng }))}</Fragment>
        ) : (
          <MapMarker
            key={`crowd ${id}`}
            point={{ lat, lng }}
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
