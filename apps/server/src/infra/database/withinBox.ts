import { degreesAround, KM_PER_DEGREE, LIMITS, type Point } from '@cargo/domain'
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

/** Narrows profiles to those whose own radius may reach a point. It never overstates a distance. */
export function regionMayHold(point: Point): RawBuilder<SqlBool> {
  const reach = degreesAround(point, LIMITS.regionRadiusKm.max)
  const kmPerDegreeEast = Math.abs(point.lng) + reach.lng >= 180 ? 0 : LIMITS.regionRadiusKm.max / reach.lng
  const north = sql`(("regionLat" - ${point.lat}) * ${KM_PER_DEGREE})`
  const east = sql`(("regionLng" - ${point.lng}) * ${kmPerDegreeEast})`
  return sql`${withinBox('region', point, LIMITS.regionRadiusKm.max)}
    and 0.999 * (${north} * ${north} + ${east} * ${east}) <= "regionRadiusKm" * "regionRadiusKm"`
}
