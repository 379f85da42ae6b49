import { KM_PER_DEGREE, type Place, type Point } from '@cargo/domain'

export const SPRINGFIELD_CENTRE: Place = { address: '12 Industrial Street, Springfield', lat: 51.12, lng: 71.43 }

/** Metres east and north of the centre, on a plan of straight lines and circles that is bent only when it is drawn. */
export type Xy = [x: number, y: number]

export const radians = (degrees: number): number => (degrees * Math.PI) / 180
export const distance = (a: Xy, b: Xy): number => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2)
export const between = (a: Xy, b: Xy, share: number): Xy => [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share]
export const headingOf = (from: Xy, to: Xy): number => Math.atan2(to[1] - from[1], to[0] - from[0])

/** Goes `ahead` along the heading, then `left` across it. */
export const step = ([x, y]: Xy, heading: number, ahead: number, left = 0): Xy => [
  x + Math.cos(heading) * ahead - Math.sin(heading) * left,
  y + Math.sin(heading) * ahead + Math.cos(heading) * left,
]

/** Evenly spaced values, both ends included. */
export function spaced(from: number, to: number, gap: number): number[] {
  const count = Math.max(1, Math.round(Math.abs(to - from) / gap))
  return Array.from({ length: count + 1 }, (_, index) => from + ((to - from) * index) / count)
}

export const segmentsOf = (line: Xy[]): [Xy, Xy][] => line.slice(1).map((end, index) => [line[index] as Xy, end])

export const lengthOf = (line: Xy[]): number => segmentsOf(line).reduce((sum, [a, b]) => sum + distance(a, b), 0)

/** The spot so many metres along a line, with the line's heading there. */
export function along(line: Xy[], metres: number): { at: Xy; heading: number } | undefined {
  let left = metres
  for (const [a, b] of segmentsOf(line)) {
    const length = distance(a, b)
    if (left <= length) return { at: between(a, b, left / length), heading: headingOf(a, b) }
    left -= length
  }
  return undefined
}

/** A fixed number from 0 to 1 for each spot, which stands in for chance. */
export function noise([x, y]: Xy, salt = 0): number {
  let hash = Math.imul(Math.round(x), 0x27d4eb2d) ^ Math.imul(Math.round(y) + salt * 7919, 0x165667b1)
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b)
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32
}

/** Gives the plan the curves of a town that grew. It leaves the centre where it is. */
export const bend = ([x, y]: Xy): Xy => [
  x + 170 * Math.sin(y / 1050) + 38 * Math.sin((x + y) / 370),
  y + 150 * Math.sin(x / 1250) - 34 * Math.sin((x - y) / 410),
]

/** Takes a spot that is already bent. */
export function toPoint([x, y]: Xy): Point {
  const metresPerDegree = KM_PER_DEGREE * 1000
  const { lat, lng } = SPRINGFIELD_CENTRE
  const round = (degrees: number): number => Math.round(degrees * 1e6) / 1e6
  return { lat: round(lat + y / metresPerDegree), lng: round(lng + x / (metresPerDegree * Math.cos(radians(lat)))) }
}
