import { SECOND } from '@cargo/domain'

// Medians cannot be added up across days, but histograms can. Each band is 2.8% wider than the last.
const GROWTH = 1.25 ** (1 / 8)
const BANDS = 457

export type Waits = number[]

export const noWaits = (): Waits => Array<number>(BANDS).fill(0)

export function addWait(waits: Waits, ms: number): void {
  const band = Math.min(BANDS - 1, Math.round(Math.log(Math.max(1, ms / SECOND)) / Math.log(GROWTH)))
  waits[band] = (waits[band] ?? 0) + 1
}

export const sumWaits = (a: Waits, b: Waits): Waits => a.map((count, band) => count + (b[band] ?? 0))

/** The wait that stands at this place, from 1, when they are in order. */
function secondsAt(waits: Waits, place: number): number {
  let passed = 0
  const band = waits.findIndex((count) => {
    passed += count
    return passed >= place
  })
  return GROWTH ** band
}

export function medianSeconds(waits: Waits): number | null {
  const total = waits.reduce((sum, count) => sum + count, 0)
  if (total === 0) return null
  const middle = (total + 1) / 2
  return Math.round((secondsAt(waits, Math.floor(middle)) + secondsAt(waits, Math.ceil(middle))) / 2)
}
