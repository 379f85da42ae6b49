import { degreesAround, LIMITS, type Point } from '@cargo/domain'

// An area is about 28 km from north to south, so the circle that a client watches touches a handful.
const DEGREES = 0.25
const COLUMNS = 360 / DEGREES
/** Nearer a pole than this, a row is one area. */
const POLAR_LAT = 80

const rowOf = (lat: number): number => Math.floor(lat / DEGREES)
const columnOf = (lng: number): number => Math.floor((lng + 180) / DEGREES)
const nameOf = (row: number, column: number): string =>
  Math.abs(row) * DEGREES > POLAR_LAT ? `${row}` : `${row}:${(column + COLUMNS) % COLUMNS}`

export const areaOf = ({ lat, lng }: Point): string => nameOf(rowOf(lat), columnOf(lng))

/** Every area that can hold a marker near this point. */
export function areasAround(center: Point): Set<string> {
  const reach = degreesAround(center, LIMITS.nearbyKm)
  const areas = new Set<string>()
  for (let row = rowOf(center.lat - reach.lat); row <= rowOf(center.lat + reach.lat); row++) {
    for (let column = columnOf(center.lng - reach.lng); column <= columnOf(center.lng + reach.lng); column++) {
      areas.add(nameOf(row, column))
    }
  }
  return areas
}
