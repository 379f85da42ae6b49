import { z } from 'zod'
import type { Language } from '../text/languages'
import type { VehicleKind } from '../vehicles/kinds'
import { type Point, pointSchema } from './point'

export const foundPlaceSchema = z.object({
  formatted: z.string(),
  ...pointSchema.shape,
  kind: z.enum(['house', 'street', 'district', 'place', 'city', 'pin']),
  approximate: z.boolean().describe('The point is only near what was asked for, so ask for the exact spot.'),
})
export type FoundPlace = z.infer<typeof foundPlaceSchema>

/** A route between two Russian addresses makes a link of over 1,000 characters. */
export const LONGEST_SEARCH = 2000

export const unreadSchema = z
  .enum(['link', 'coordinates'])
  .describe('The part of the text that should have given a place and did not, such as a short link.')
export type Unread = z.infer<typeof unreadSchema>

export const routeSchema = z.object({
  etaMin: z.int(),
  distanceKm: z.number(),
  source: z.enum(['road', 'estimate']),
  line: z.array(pointSchema),
  noRoadFits: z
    .boolean()
    .optional()
    .describe('Roads join the points, but each is too low, narrow or weak for this kind of vehicle.'),
})
export type Route = z.infer<typeof routeSchema>

export const localitySchema = z.object({
  city: z.string().describe('The nearest city.'),
  currency: z.string(),
  timeZone: z.string(),
})
export type Locality = z.infer<typeof localitySchema>

export interface Geocoder {
  suggest(text: string, near?: Point, language?: Language): Promise<FoundPlace[]>
  reverse(lat: number, lng: number, language?: Language): Promise<FoundPlace>
  eta(from: Point, to: Point, vehicleKind?: VehicleKind): Promise<Route>
}
