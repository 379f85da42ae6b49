import { degreesAround, type Point } from '@cargo/domain'
import { type RawBuilder, type SqlBool, sql } from 'kysely'

/** Narrows rows to a box around a circle, by their `<prefix>Lat` and `<prefix>Lng`. The exact test is the caller's. */
export function withinBox(prefix: 'pickup' | 'region', center: Point, radiusKm: number): RawBuilder<SqlBool> {
  const reach = degreesAround(center, radiusKm)
  const around = (column: string, middle: number, span: number): RawBuilder<SqlBool> =>
    sql`${sql.ref(prefix + column)} between ${middle - span} and ${middle + span}`
  const band = around('Lat', center.lat, reach.lat)
  const crossesDateLine = Math.abs(center.lng) + reach.lng > 180
  return crossesDateLine ? band : sql`${band} and ${around('Lng', center.lng, reach.lng)}`
}
