import { degreesAround, type Point } from '@cargo/domain'
import type { Bounds, MapInset } from './types'

export const DEFAULT_ZOOM = 13
/** Whole seconds, because Apple's map rounds the duration down to one. */
export const GLIDE_MS = 1000
/** Room around framed points, for the markers that stand on them. */
export const FRAME_MARGIN = 52

const WORLD_DP_AT_ZOOM_0 = 512
const SMALLEST_VIEW_DP = 180
const CROWDED_DP = 46
/** Room for a price tag, the widest marker. */
const CELL_DP = { width: 96, height: 50 }

/** The box around the points, grown to reach at least `radiusKm` from its middle. */
export function boundsOf(points: Point[], radiusKm: number): Bounds {
  const lats = points.map(({ lat }) => lat)
  const lngs = points.map(({ lng }) => lng)
  const [south, north, west, east] = [Math.min(...lats), Math.max(...lats), Math.min(...lngs), Math.max(...lngs)]
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 }
  const least = degreesAround(middle, radiusKm)
  return {
    southWest: {
      lat: Math.max(-85, Math.min(south, middle.lat - least.lat)),
      lng: Math.min(west, middle.lng - least.lng),
    },
    northEast: {
      lat: Math.min(85, Math.max(north, middle.lat + least.lat)),
      lng: Math.max(east, middle.lng + least.lng),
    },
  }
}

/** A sheet that is pulled right up must not squeeze the camera's view to nothing. */
export function paddingFor({ top = 0, bottom = 0, left = 0 }: MapInset, height: number): Required<MapInset> {
  return { top, left, bottom: Math.max(0, Math.min(bottom, height - top - SMALLEST_VIEW_DP)) }
}

export const degreesAcross = (widthDp: number, zoom: number): number =>
  (360 * widthDp) / (WORLD_DP_AT_ZOOM_0 * 2 ** zoom)

export const zoomShowing = (degrees: number, widthDp: number): number => Math.log2(degreesAcross(widthDp, 0) / degrees)

export type Located = Point & { id: string }

/** Groups the items whose markers would overlap at this zoom. The result does not depend on their order. */
export function crowds<Item extends Located>(items: Item[], zoom: number): [Item, ...Item[]][] {
  const reach = degreesAcross(CROWDED_DP, zoom)
  const groups: [Item, ...Item[]][] = []
  for (const item of [...items].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const stretch = 1 / Math.cos((item.lat * Math.PI) / 180)
    const group = groups.find(([first]) => Math.hypot(first.lng - item.lng, (first.lat - item.lat) * stretch) < reach)
    if (group) group.push(item)
    else groups.push([item])
  }
  return groups
}

export const middleOf = (points: Point[]): Point => ({
  lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
  lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
})

/** Moves markers that would cover each other into a grid around their middle, so that each can be tapped. */
export function spreadOut<Item extends Located>(items: Item[], zoom: number): Item[] {
  return crowds(items, zoom).flatMap((crowd) => {
    if (crowd.length === 1) return crowd
    const middle = middleOf(crowd)
    const rows = Math.min(crowd.length, Math.ceil(Math.sqrt(2 * crowd.length)))
    const columns = Math.ceil(crowd.length / rows)
    const across = degreesAcross(CELL_DP.width, zoom)
    const down = degreesAcross(CELL_DP.height, zoom) * Math.cos((middle.lat * Math.PI) / 180)
    return crowd.map((item, index) => ({
      ...item,
      lat: middle.lat - ((index % rows) - (rows - 1) / 2) * down,
      lng: middle.lng + (Math.floor(index / rows) - (columns - 1) / 2) * across,
    }))
  })
}
