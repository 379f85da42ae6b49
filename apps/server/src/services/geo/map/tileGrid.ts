import type { Point } from '@cargo/domain'
import type { Bounds } from '../bounds'

export interface Tile {
  z: number
  x: number
  y: number
}

export const REGION_ZOOMS = { min: 6, max: 14 }
export const WORLD_MAX_ZOOM = 7
/** The side of a tile that is drawn as a picture. */
export const SKETCH_PIXELS = 512

const MAX_LAT = 85.0511

/** Fractional, in Web Mercator. */
export const columnAt = (lng: number, z: number): number => ((lng + 180) / 360) * 2 ** z

export function rowAt(lat: number, z: number): number {
  const radians = (Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * Math.PI) / 180
  return ((1 - Math.asinh(Math.tan(radians)) / Math.PI) / 2) * 2 ** z
}

export const tileAt = ({ lat, lng }: Point, z: number): Tile => ({
  z,
  x: Math.floor(columnAt(lng, z)),
  y: Math.floor(rowAt(lat, z)),
})

const lngAt = (column: number, z: number): number => (column / 2 ** z) * 360 - 180
const latAt = (row: number, z: number): number =>
  (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI

/** A block of tiles at one zoom, both ends included. */
export interface TileRange {
  z: number
  left: number
  top: number
  right: number
  bottom: number
}

/** `margin` is in tiles. */
export function tilesTouching([west, south, east, north]: Bounds, z: number, margin: number): TileRange {
  const whole = (value: number): number => Math.max(0, Math.min(2 ** z - 1, Math.floor(value)))
  return {
    z,
    left: whole(columnAt(west, z) - margin),
    top: whole(rowAt(north, z) - margin),
    right: whole(columnAt(east, z) + margin),
    bottom: whole(rowAt(south, z) + margin),
  }
}

export const boundsOfTiles = ({ z, left, top, right, bottom }: TileRange, margin: number): Bounds => [
  lngAt(left - margin, z),
  latAt(bottom + 1 + margin, z),
  lngAt(right + 1 + margin, z),
  latAt(top - margin, z),
]

export function* tilesIn({ z, left, top, right, bottom }: TileRange): Generator<Tile> {
  for (let x = left; x <= right; x++) for (let y = top; y <= bottom; y++) yield { z, x, y }
}

export function tilesUnder({ z: parentZoom, x, y }: Tile, z: number): TileRange {
  const side = 2 ** (z - parentZoom)
  return { z, left: x * side, top: y * side, right: (x + 1) * side - 1, bottom: (y + 1) * side - 1 }
}
