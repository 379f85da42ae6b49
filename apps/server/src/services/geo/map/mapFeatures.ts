import type { Point } from '@cargo/domain'
import { boundsOf, type Position, toPosition } from '../bounds'
import type { OsmFeature } from '../import/osmFeature'
import type { Tags } from '../import/PbfFile'
import { columnAt, REGION_ZOOMS, rowAt } from './tileGrid'

export type MapLayer = 'coast' | 'landuse' | 'water' | 'waterway' | 'building' | 'road' | 'place' | 'label'

export type MapGeometry =
  | { type: 'Point'; coordinates: Position }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'MultiLineString' | 'Polygon'; coordinates: Position[][] }

export interface MapFeature {
  type: 'Feature'
  geometry: MapGeometry
  properties: { layer: MapLayer; minZoom: number; kind?: string; name?: string; level?: string }
}

type Kinds = Record<string, { kind: string; minZoom: number } | undefined>

/** Turns `{kind: [first zoom, 'tag values']}` into a look-up by tag value. */
function kinds(table: Record<string, [minZoom: number, values: string]>): Kinds {
  const byValue: Kinds = Object.create(null)
  for (const [kind, [minZoom, values]] of Object.entries(table)) {
    for (const value of values.split(' ')) byValue[value] = { kind, minZoom }
  }
  return byValue
}

const ROADS = kinds({
  motorway: [6, 'motorway trunk'],
  primary: [8, 'primary'],
  secondary: [9, 'secondary'],
  tertiary: [11, 'tertiary motorway_link trunk_link primary_link secondary_link tertiary_link'],
  street: [12, 'residential unclassified living_street road'],
  service: [14, 'service'],
  track: [14, 'track pedestrian'],
})
const WATERWAYS = kinds({ river: [8, 'river canal'], stream: [13, 'stream'] })
const LANDUSE = kinds({
  wood: [8, 'forest wood scrub'],
  green: [10, 'park garden grass meadow recreation_ground village_green cemetery allotments orchard pitch golf_course'],
  industrial: [10, 'industrial railway quarry construction garages landfill port aerodrome'],
  residential: [9, 'residential commercial retail'],
})
const PLACES = kinds({
  city: [6, 'city'],
  town: [7, 'town'],
  village: [10, 'village'],
  district: [11, 'suburb borough'],
  neighbourhood: [13, 'quarter neighbourhood hamlet'],
})
/** What a driver steers by, or delivers to. */
const LANDMARKS = new Set(
  `fuel hospital marketplace townhall university college school theatre bus_station station aerodrome mall supermarket
  doityourself hardware stadium park museum hotel works industrial construction warehouse`.split(/\s+/),
)

const DETAIL = REGION_ZOOMS.max
/** An area appears once it is this many pixels across. */
const MIN_AREA_PIXELS = 6
const TILE_PIXELS = 512

const lineKindOf = ({ highway = '', railway, service }: Tags): Kinds[string] =>
  ROADS[highway] ?? (railway === 'rail' ? { kind: 'rail', minZoom: service ? DETAIL : 10 } : undefined)

const landuseOf = ({ landuse = '', leisure = '', natural = '', aeroway = '' }: Tags): Kinds[string] =>
  LANDUSE[leisure] ?? LANDUSE[landuse] ?? LANDUSE[natural] ?? LANDUSE[aeroway]

const isWater = ({ natural, waterway, landuse }: Tags): boolean =>
  natural === 'water' || waterway === 'riverbank' || landuse === 'reservoir'

const isBuilding = ({ building }: Tags): boolean => building !== undefined && building !== 'no'

const isLandmark = ({ name, amenity, shop, tourism, leisure, railway, aeroway, man_made, landuse, building }: Tags) =>
  name !== undefined &&
  [amenity, shop, tourism, leisure, railway, aeroway, man_made, landuse, building].some((tag) =>
    LANDMARKS.has(tag ?? ''),
  )

export const isDrawn = (tags: Tags): boolean =>
  isBuilding(tags) ||
  isWater(tags) ||
  isLandmark(tags) ||
  tags.natural === 'coastline' ||
  Boolean(tags['addr:housenumber'] ?? lineKindOf(tags) ?? landuseOf(tags)) ||
  Boolean(WATERWAYS[tags.waterway ?? ''] ?? PLACES[tags.place ?? ''])

export const mapFeature = (geometry: MapGeometry, properties: MapFeature['properties']): MapFeature => ({
  type: 'Feature',
  geometry,
  properties,
})

export function toMapFeatures(feature: OsmFeature): MapFeature[] {
  if (feature.shape === 'line') return linesOf(feature)
  return feature.shape === 'area' ? [...areasOf(feature), ...labelsOf(feature)] : labelsOf(feature)
}

function linesOf({ tags, points }: OsmFeature): MapFeature[] {
  if (points.length < 2) return []
  const line: MapGeometry = { type: 'LineString', coordinates: points.map(toPosition) }
  const level = [tags.bridge && 'bridge', tags.tunnel && 'tunnel'].find((tag) => tag && tags[tag] !== 'no')
  const waterway = WATERWAYS[tags.waterway ?? '']
  if (waterway) return level === 'tunnel' ? [] : [mapFeature(line, { layer: 'waterway', ...waterway, name: tags.name })]
  const road = lineKindOf(tags)
  if (!road) return []
  const name = road.kind === 'rail' ? undefined : (tags.name ?? tags.ref)
  const drawn = mapFeature(line, { layer: 'road', ...road, name, level })
  const limit = [signOf(tags.maxheight, 'm'), signOf(tags.maxweight, 't')].filter(Boolean).join(' · ')
  if (!limit || road.minZoom === DETAIL) return [drawn]
  const halfway = points.slice((points.length - 1) >> 1, (points.length >> 1) + 1)
  return [drawn, mapFeature(middleOf(halfway), { layer: 'label', kind: 'limit', name: limit, minZoom: DETAIL })]
}

function signOf(limit: string | undefined, unit: string): string | undefined {
  if (!limit || !/^\d/.test(limit)) return undefined
  return /^[\d.,]+$/.test(limit) ? `${limit} ${unit}` : limit
}

function areasOf({ tags, points, polygons = [[points]] }: OsmFeature): MapFeature[] {
  const properties = areaPropertiesOf(tags)
  if (!properties || points.length < 4) return []
  return polygons.map((polygon) => {
    const coordinates = polygon.map((ring) => closed(ring.map(toPosition)))
    const minZoom =
      properties.minZoom === DETAIL ? DETAIL : Math.max(properties.minZoom, zoomToSee(coordinates[0] ?? []))
    return mapFeature({ type: 'Polygon', coordinates }, { ...properties, minZoom })
  })
}

function areaPropertiesOf(tags: Tags): MapFeature['properties'] | undefined {
  if (isBuilding(tags)) return { layer: 'building', minZoom: DETAIL }
  if (isWater(tags)) return { layer: 'water', minZoom: REGION_ZOOMS.min }
  const landuse = landuseOf(tags)
  return landuse && { layer: 'landuse', ...landuse }
}

function labelsOf({ tags, shape, points }: OsmFeature): MapFeature[] {
  const { name, 'addr:housenumber': houseNumber } = tags
  const place = PLACES[tags.place ?? '']
  // A town's outline has a node of the same name at its true centre; a district's often has none.
  if (name && place && (shape === 'point' || place.minZoom > 10)) {
    return [mapFeature(middleOf(points), { layer: 'place', ...place, name })]
  }
  const label = isLandmark(tags) ? { kind: 'landmark', name } : houseNumber && { kind: 'house', name: houseNumber }
  return label ? [mapFeature(middleOf(points), { layer: 'label', minZoom: DETAIL, ...label })] : []
}

function middleOf(points: Point[]): MapGeometry {
  const [west, south, east, north] = boundsOf(points.map(toPosition))
  return { type: 'Point', coordinates: [(west + east) / 2, (south + north) / 2] }
}

function closed(ring: Position[]): Position[] {
  const [first] = ring
  const last = ring.at(-1)
  return first && (first[0] !== last?.[0] || first[1] !== last[1]) ? [...ring, first] : ring
}

function zoomToSee(ring: Position[]): number {
  const [west, south, east, north] = boundsOf(ring)
  const shareOfWorld = Math.sqrt((columnAt(east, 0) - columnAt(west, 0)) * (rowAt(south, 0) - rowAt(north, 0)))
  return Math.min(DETAIL, Math.ceil(Math.log2(MIN_AREA_PIXELS / (shareOfWorld * TILE_PIXELS))))
}
