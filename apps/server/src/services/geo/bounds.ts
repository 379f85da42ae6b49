import type { Point } from '@cargo/domain'

export type Position = [lng: number, lat: number]
export type Bounds = [west: number, south: number, east: number, north: number]

export const toPosition = ({ lat, lng }: Point): Position => [lng, lat]

export const emptyBounds = (): Bounds => [180, 90, -180, -90]

/** Grows `bounds` in place. */
export function boundsOf(positions: Position[], bounds = emptyBounds()): Bounds {
  for (const [lng, lat] of positions) {
    if (lng < bounds[0]) bounds[0] = lng
    if (lat < bounds[1]) bounds[1] = lat
    if (lng > bounds[2]) bounds[2] = lng
    if (lat > bounds[3]) bounds[3] = lat
  }
  return bounds
}

export const isNear = ([west, south, east, north]: Bounds, { lat, lng }: Point, degrees: number): boolean =>
  lng >= west - degrees && lng <= east + degrees && lat >= south - degrees && lat <= north + degrees
