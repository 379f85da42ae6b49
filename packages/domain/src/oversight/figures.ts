import { z } from 'zod'
import { pointSchema } from '../geo/point'
import { VEHICLE_KINDS } from '../vehicles/kinds'

export const PERIODS = ['week', 'month', 'quarter', 'year'] as const
export type Period = (typeof PERIODS)[number]

/** Each period ends today, and is charted in steps of a day or a week. */
export const PERIOD_DAYS: Record<Period, { days: number; step: number }> = {
  week: { days: 7, step: 1 },
  month: { days: 30, step: 1 },
  quarter: { days: 91, step: 7 },
  year: { days: 364, step: 7 },
}

const figuresSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  posted: z.int(),
  filled: z.int().describe('The client accepted an offer.'),
  unfilled: z.int().describe('Expired or cancelled with no provider.'),
  firstOfferSeconds: z.int().nullable().describe('The median, to within 1.5%.'),
  texts: z.int().describe('SMS sent, by UTC day, whatever the vehicle kind.'),
})
export type Figures = z.infer<typeof figuresSchema>

export const marketFiguresSchema = z.object({
  steps: z.array(figuresSchema),
  total: figuresSchema,
  previous: figuresSchema.describe('The period before.'),
})
export type MarketFigures = z.infer<typeof marketFiguresSchema>

/** The share of orders that found a provider, from 0 to 1. Orders that are still open are left out. */
export const shareFilled = ({ filled, unfilled }: Figures): number | null =>
  filled + unfilled === 0 ? null : filled / (filled + unfilled)

/** A square about 2 km wide. The point is its centre. */
export const unmetAreaSchema = pointSchema.extend({
  count: z.int(),
  kinds: z.array(z.object({ vehicleKind: z.enum(VEHICLE_KINDS), count: z.int() })).describe('Most wanted first.'),
})
export type UnmetArea = z.infer<typeof unmetAreaSchema>
