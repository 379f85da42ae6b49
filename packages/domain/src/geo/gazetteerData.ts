import { z } from 'zod'
import { LANGUAGES } from '../text/languages'
import { distanceKm, type Point, pointSchema } from './point'

const packedPoints = z
  .array(z.int())
  .describe('Latitude and longitude in turn, in 0.00001°. Each pair after the first is a step from the one before.')

const labels = z
  .partialRecord(z.enum(LANGUAGES), z.string())
  .optional()
  .describe("A town's name in the languages that write it differently.")

const entrySchema = z.object({
  kind: z.enum(['street', 'district', 'place', 'city']),
  names: z.array(z.string()).describe('The name to show, then others that find it.'),
  town: z.int().optional().describe('An index into `towns`.'),
  ...pointSchema.shape,
  labels,
  people: z.int().optional(),
  lines: z.array(packedPoints).optional(),
  houses: z.object({ numbers: z.array(z.string()), points: packedPoints }).optional(),
})
export type GazetteerEntry = z.infer<typeof entrySchema>

const townSchema = z.object({
  names: z.array(z.string()).describe('The name to show, then others that an address may give.'),
  labels,
  numberLast: z.boolean().optional().describe('House numbers follow the street name here.'),
})
export type GazetteerTown = z.infer<typeof townSchema>

export const gazetteerDataSchema = z.object({
  credit: z.string(),
  covers: pointSchema.extend({ radiusKm: z.number() }).optional().describe('Outside this circle, ask again.'),
  towns: z.array(townSchema),
  entries: z.array(entrySchema),
})
export type GazetteerData = z.infer<typeof gazetteerDataSchema>

/** Whether a downloaded gazetteer still serves someone at this point. */
export const gazetteerCovers = ({ covers }: GazetteerData, point: Point): boolean =>
  covers !== undefined && distanceKm(covers, point) <= covers.radiusKm

const UNITS_PER_DEGREE = 100_000

export function packPoints(points: Point[]): number[] {
  const units = points.flatMap(({ lat, lng }) => [lat, lng].map((degrees) => Math.round(degrees * UNITS_PER_DEGREE)))
  return units.map((value, index) => value - (units[index - 2] ?? 0))
}

export function unpackPoints(packed: number[]): Point[] {
  const points: Point[] = []
  for (let index = 0, lat = 0, lng = 0; index < packed.length; index += 2) {
    lat += packed[index] ?? 0
    lng += packed[index + 1] ?? 0
    points.push({ lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE })
  }
  return points
}

/** Roughly how far a settlement of this size reaches from its centre: 1 km for 7,000 people, 12 km for a million. */
export const settlementRadiusKm = (people = 0): number => 0.012 * Math.sqrt(Math.max(people, 500))
