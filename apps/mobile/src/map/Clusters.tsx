import type { Point } from '@cargo/domain'
import { memo, type ReactElement, useContext } from 'react'
import { Text } from '../ui'
import { CameraContext } from './camera'
import { boundsOf, crowds, type Located, middleOf, spreadOut } from './geometry'
import { MapMarker } from './MapMarker'
import { MarkerPlate } from './markers'

interface ClustersProps<Item> {
  items: Item[]
  label(count: number): string
  /** Draw it at the position that it is given, which may lie beside its own. A new function draws every item again. */
  renderItem(item: Item): ReactElement
  /** Never hidden in a cluster. */
  selectedId?: string
  /** How many each counts for. One unless given. */
  weightOf?(item: Item): number
}

/** From this zoom on, zooming in separates no more markers, so all are drawn. */
const CLOSEST_CLUSTER_ZOOM = 15
/** Framing this radius exceeds that zoom, even in the strip of map above a raised sheet. */
const OPENED_RADIUS_KM = 0.04

interface LoneProps<Item> extends Point {
  item: Item
  renderItem(item: Item): ReactElement
}

const drawLone = <Item extends Point>({ item, lat, lng, renderItem }: LoneProps<Item>): ReactElement =>
  renderItem(item.lat === lat && item.lng === lng ? item : { ...item, lat, lng })

const Lone = memo(drawLone) as typeof drawLone

interface CrowdProps extends Point {
  group: Point[]
  count: number
  label: string
}

const isSameCrowd = (a: CrowdProps, b: CrowdProps): boolean =>
  a.lat === b.lat &&
  a.lng === b.lng &&
  a.label === b.label &&
  a.group.length === b.group.length &&
  a.group.every((item, index) => item === b.group[index])

const Crowd = memo(function Crowd({ lat, lng, group, count, label }: CrowdProps): ReactElement {
  const { fit } = useContext(CameraContext)
  return (
    <MapMarker
      point={{ lat, lng }}
      label={label}
      look={String(count)}
      level={3}
      onPress={() => fit(boundsOf(group, OPENED_RADIUS_KM))}
    >
      <MarkerPlate tone="selected">
        <Text variant="label" color="signal">
          {count}
        </Text>
      </MarkerPlate>
    </MapMarker>
  )
}, isSameCrowd)

/** Draws markers that would overlap as one count, which zooms in on them when pressed. */
export function Clusters<Item extends Located>(props: ClustersProps<Item>): ReactElement {
  const { items, label, renderItem, selectedId, weightOf = () => 1 } = props
  const countOf = (group: Item[]): number => group.reduce((sum, item) => sum + weightOf(item), 0)
  const { zoom } = useContext(CameraContext)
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
          <Lone key={id} item={group[0]} lat={lat} lng={lng} renderItem={renderItem} />
        ) : (
          <Crowd
            key={`crowd ${id}`}
            group={group}
            count={countOf(group)}
            lat={lat}
            lng={lng}
            label={label(countOf(group))}
          />
        ),
      )}
    </>
  )
}
