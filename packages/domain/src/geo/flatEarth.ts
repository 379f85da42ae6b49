import { KM_PER_DEGREE, type Point } from './point'

// Plane geometry for inner loops: within a city it agrees with the great circle, at a fraction of the cost.

export const kmPerDegreeEast = (lat: number): number => KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180)

function degreesEast(from: Point, to: Point): number {
  const degrees = to.lng - from.lng
  return degrees > 180 ? degrees - 360 : degrees < -180 ? degrees + 360 : degrees
}

/** Gives a function that measures distances from this point, which is quicker for many points. */
export function rulerFrom(origin: Point): (to: Point) => number {
  const scale = kmPerDegreeEast(origin.lat)
  return (to) => Math.sqrt((degreesEast(origin, to) * scale) ** 2 + ((to.lat - origin.lat) * KM_PER_DEGREE) ** 2)
}

export const pointBetween = (from: Point, to: Point, share: number): Point => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: ((from.lng + degreesEast(from, to) * share + 540) % 360) - 180,
})

export interface SpotOnLine {
  point: Point
  /** How far the position is from the line. */
  km: number
  /** The index of the line's first point after the spot. */
  next: number
}

/** The nearest spot on a line of two or more points. If the line passes there twice, the first pass counts. */
export function nearestOnLine(line: Point[], position: Point): SpotOnLine | undefined {
  const scale = kmPerDegreeEast(position.lat)
  let nearest: SpotOnLine | undefined
  line.forEach((to, next) => {
    const from = line[next - 1]
    if (!from) return
    const [x, y] = [degreesEast(position, from) * scale, (from.lat - position.lat) * KM_PER_DEGREE]
    const [dx, dy] = [degreesEast(from, to) * scale, (to.lat - from.lat) * KM_PER_DEGREE]
    const share = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0))
    const km = Math.hypot(x + dx * share, y + dy * share)
    if (!nearest || km < nearest.km - 1e-6) nearest = { point: pointBetween(from, to, share), km, next }
  })
  return nearest
}

export const lineLengthKm = (line: Point[]): number =>
  line.reduce((km, point, index) => km + rulerFrom(line[index - 1] ?? point)(point), 0)
