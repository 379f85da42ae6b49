import { SECOND } from '@cargo/domain'

// Medians cannot be added up across days, but histograms can. Each band is a quarter wider than the last.
const GROWTH = 1.25
const BANDS = 58

export type Waits = number[]

export const noWaits = (): Waits => Array<number>(BANDS).fill(0)

export function addWait(waits: Waits, ms: number): void {
  const band = Math.min(BANDS - 1, Math.round(Math.log(Math.max(1, ms / SECOND)) / Math.log(GROWTH)))
  waits[band] = (waits[band] ?? 0) + 1
}

export const sumWaits = (a: Waits, b: Waits): Waits => a.map((count, band) => count + (b[band] ?? 0))

export function medianSeconds(waits: Waits): number | null {
  let left = waits.reduce((sum, count) => sum + count, 0) / 2
  if (left === 0) return null
  const band = waits.findIndex((count) => {
    left -= count
    return left <= 0
  })
  return Math.round(GROWTH ** band)
}
