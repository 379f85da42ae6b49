import { KM_PER_DEGREE, type Point } from '@cargo/domain'

// Cells are about 5.5 km square everywhere: a row has fewer of them the nearer it is to a pole.
const ROW_DEGREES = 0.05
const ROWS = 180 / ROW_DEGREES
const MOST_COLUMNS = 2 * ROWS

const cosine = (degrees: number): number => Math.cos((degrees * Math.PI) / 180)
const rowOf = (lat: number): number => Math.max(0, Math.min(ROWS - 1, Math.floor((lat + 90) / ROW_DEGREES)))
const middleOf = (row: number): number => (row + 0.5) * ROW_DEGREES - 90
const columnsIn = (row: number): number => Math.max(1, Math.floor(MOST_COLUMNS * cosine(middleOf(row))))

/** The shorter way round. */
function lngGap(a: number, b: number): number {
  const gap = Math.abs(a - b)
  return gap > 180 ? 360 - gap : gap
}

export function cellOf({ lat, lng }: Point): number {
  const row = rowOf(lat)
  const columns = columnsIn(row)
  return row * MOST_COLUMNS + (Math.floor(((lng + 180) / 360) * columns) % columns)
}

/** Measures from one point without trigonometry for each distance. Within a few metres over 15 km. */
export function rulerAt(center: Point): (lat: number, lng: number) => number {
  const narrowing = cosine(center.lat)
  const narrowingPerDegree = -cosine(90 - center.lat) * (Math.PI / 180)
  return (lat, lng) => {
    const north = lat - center.lat
    const east = lngGap(lng, center.lng) * (narrowing + (narrowingPerDegree * north) / 2)
    return KM_PER_DEGREE * Math.sqrt(north * north + east * east)
  }
}

/** The cells that a circle touches, with how near each one comes, nearest first. */
export function cellsAround(center: Point, radiusKm: number): { cell: number; km: number }[] {
  const measure = rulerAt(center)
  const reach = radiusKm / KM_PER_DEGREE
  const cells: { cell: number; km: number }[] = []
  for (let row = rowOf(center.lat - reach); row <= rowOf(center.lat + reach); row++) {
    const columns = columnsIn(row)
    const width = 360 / columns
    const lat = Math.max(middleOf(row) - ROW_DEGREES / 2, Math.min(middleOf(row) + ROW_DEGREES / 2, center.lat))
    const span = Math.ceil(reach / ROW_DEGREES) + 1
    const first = Math.floor((center.lng + 180) / width) - span
    for (let step = 0; step < Math.min(columns, 2 * span + 1); step++) {
      const column = (((first + step) % columns) + columns) % columns
      const gap = Math.max(0, lngGap((column + 0.5) * width - 180, center.lng) - width / 2)
      const km = measure(lat, center.lng + gap)
      if (km <= radiusKm) cells.push({ cell: row * MOST_COLUMNS + column, km })
    }
  }
  return cells.sort((a, b) => a.km - b.km)
}
