import { KM_PER_DEGREE, kmPerDegreeEast, type Point } from '@cargo/domain'

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>()
  for (const item of items) {
    const key = keyOf(item)
    if (!groups.get(key)?.push(item)) groups.set(key, [item])
  }
  return groups
}

const ROW = 1_000_000
const NEIGHBOURS = [-ROW - 1, -ROW, -ROW + 1, -1, 0, 1, ROW - 1, ROW, ROW + 1]

/** Groups things whose points fall in touching squares, in linear time. Things within `squareKm` always do. */
export function clusters<Item extends { points: Point[] }>(items: Item[], squareKm: number): Item[][] {
  const first = items[0]?.points[0]
  if (!first || items.length === 1) return [items]
  const kmEast = kmPerDegreeEast(first.lat)
  const squareOf = ({ lat, lng }: Point): number =>
    Math.floor((lat * KM_PER_DEGREE) / squareKm) * ROW + Math.floor((lng * kmEast) / squareKm)
  const parents = items.map((_, index) => index)
  const rootOf = (index: number): number => {
    while (parents[index] !== index) {
      parents[index] = parents[parents[index] as number] as number
      index = parents[index] as number
    }
    return index
  }
  const owners = new Map<number, number>()
  items.forEach((item, index) => {
    for (const square of item.points.map(squareOf)) {
      for (const step of owners.has(square) ? [0] : NEIGHBOURS) {
        const other = owners.get(square + step)
        if (other !== undefined) parents[rootOf(index)] = rootOf(other)
      }
      owners.set(square, index)
    }
  })
  return [...groupBy(items.keys(), rootOf).values()].map((indexes) => indexes.map((index) => items[index] as Item))
}
