import { z } from 'zod'
import { distanceKm, type Point } from '../geo/point'

export const priceGuideSchema = z.object({
  low: z.int(),
  high: z.int(),
  currency: z.string(),
  source: z.enum(['orders', 'rates']).describe("Completed orders, or else providers' posted rates."),
})
export type PriceGuide = z.infer<typeof priceGuideSchema>

type Range = Pick<PriceGuide, 'low' | 'high'>

const FEWEST_DEALS = 5
const FEWEST_PEOPLE = 3
const TRIP_BANDS_KM = [5, 15, 50, 150, 500]

const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length
const twoDigits = (value: number): number => Math.max(1, Math.round(Number(value.toPrecision(2))))

const STEPS = [10, 12, 14, 16, 18, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100]

/** The round prices at or below a value, and above it. They lie 11 to 25% apart. */
function stepsAround(value: number): Range {
  const unit = 10 ** (String(Math.floor(value)).length - 2)
  const steps = STEPS.map((step) => Math.round(step * unit))
  return {
    low: Math.max(...steps.filter((step) => step <= value)),
    high: Math.min(...steps.filter((step) => step > value)),
  }
}

/** Each end is the mean of two or more prices. Extremes are left out. */
function usualRange(prices: number[]): Range {
  const outliers = prices.length < FEWEST_DEALS ? 0 : Math.ceil(prices.length / 10)
  const usual = [...prices].sort((a, b) => a - b).slice(outliers, prices.length - outliers)
  const half = Math.ceil(usual.length / 2)
  return { low: mean(usual.slice(0, half)), high: mean(usual.slice(-half)) }
}

/** Counts each pair of people once, at their latest price, so that nobody can move the range by repeating a deal. */
export function rangeOfDeals(latestFirst: { price: number; clientId: string; providerId: string }[]): Range | null {
  const deals = [...new Map([...latestFirst].reverse().map((deal) => [deal.clientId + deal.providerId, deal])).values()]
  const distinct = (side: 'clientId' | 'providerId'): number => new Set(deals.map((deal) => deal[side])).size
  const isEnough =
    deals.length >= FEWEST_DEALS && Math.min(distinct('clientId'), distinct('providerId')) >= FEWEST_PEOPLE
  if (!isEnough) return null
  // The ends are rounded, since from an exact mean a party to one deal could work out another deal's price.
  const { low, high } = usualRange(deals.map(({ price }) => price))
  return { low: stepsAround(low).low, high: stepsAround(high).high }
}

export function rangeOfRates(rates: number[]): Range | null {
  if (rates.length < FEWEST_PEOPLE) return null
  const { low, high } = usualRange(rates)
  return { low: twoDigits(low), high: twoDigits(high) }
}

/** The straight-line length of a trip through these places. */
export const tripKmOf = (places: Point[]): number =>
  places.reduce((km, place, index) => km + distanceKm(places[index - 1] ?? place, place), 0)

/** The price guide compares trips in the same band of distance. */
export const tripBand = (km: number): number => TRIP_BANDS_KM.filter((limit) => km > limit).length
