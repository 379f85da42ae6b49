import { distance } from '@turf/distance'
import { z } from 'zod'
import { issue, requiredOrInvalid } from '../input/issue'
import { text } from '../input/text'

const degrees = (limit: number) => {
  const error = issue('outOfRange', { min: -limit, max: limit })
  return z.number({ error: requiredOrInvalid }).min(-limit, { error }).max(limit, { error })
}
const degreesInQuery = (limit: number) =>
  z.union([z.number(), z.string().trim().min(1).transform(Number)], { error: requiredOrInvalid }).pipe(degrees(limit))

export const latInQuery = degreesInQuery(90)
export const lngInQuery = degreesInQuery(180)

export const pointSchema = z.object({ lat: degrees(90), lng: degrees(180) }, { error: issue('placeRequired') })
export type Point = z.infer<typeof pointSchema>

export const placeSchema = z.object(
  { address: text({ min: 1, max: 200 }), ...pointSchema.shape },
  { error: issue('placeRequired') },
)
export type Place = z.infer<typeof placeSchema>

/** The flat, entrance or gate. It is kept apart from the address, which every bidder sees. */
export const placeNote = text({ max: 200 }).default('')
export const notedPlaceSchema = placeSchema.extend({ note: placeNote })
export type NotedPlace = z.input<typeof notedPlaceSchema>

export const KM_PER_DEGREE = 111.195

export const distanceKm = (from: Point, to: Point): number => distance([from.lng, from.lat], [to.lng, to.lat])

const SAME_SPOT_KM = 0.02
/** How far apart the gates and entrances of one address can be. */
export const SAME_ADDRESS_KM = 0.15

export const isSamePlace = (a: Place, b: Place): boolean =>
  distanceKm(a, b) < (a.address.toLowerCase() === b.address.toLowerCase() ? SAME_ADDRESS_KM : SAME_SPOT_KM)

/** Rounds a position to about 100 m. Only a job's client may see a provider's position more exactly. */
export const blur = ({ lat, lng }: Point): Point => ({
  lat: Math.round(lat * 1000) / 1000,
  lng: Math.round(lng * 1000) / 1000,
})

/** Half the height and width, in degrees, of a box that holds the circle. */
export function degreesAround({ lat }: Point, radiusKm: number): Point {
  const latSpan = radiusKm / KM_PER_DEGREE
  const narrowest = Math.cos((Math.min(90, Math.abs(lat) + latSpan) * Math.PI) / 180)
  return { lat: latSpan, lng: Math.min(180, latSpan / narrowest) }
}
