import type { Point } from '@cargo/domain'

export const isRing = (nodeIds: number[]): boolean => nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1)

/** Joins ways end to end, in either direction. What does not close, as at the edge of an extract, is dropped. */
export function joinRings(ways: number[][]): number[][] {
  const unused = new Set(ways)
  const byEnd = new Map<number | undefined, number[][]>()
  for (const way of ways) for (const end of [way[0], way.at(-1)]) byEnd.set(end, [...(byEnd.get(end) ?? []), way])

  const rings: number[][] = []
  for (const first of unused) {
    unused.delete(first)
    const ring = [...first]
    while (!isRing(ring)) {
      const next = byEnd.get(ring.at(-1))?.find((way) => unused.has(way))
      if (!next) break
      unused.delete(next)
      for (const id of (next[0] === ring.at(-1) ? next : next.toReversed()).slice(1)) ring.push(id)
    }
    if (isRing(ring)) rings.push(ring)
  }
  return rings
}

/** Gives each hole to the outer ring around it. The longest outer ring comes first. */
export function nestRings(outers: Point[][], holes: Point[][]): Point[][][] {
  const polygons = outers.toSorted((a, b) => b.length - a.length).map((outer): [Point[], ...Point[][]] => [outer])
  for (const hole of holes) {
    const around = polygons.length === 1 ? polygons[0] : polygons.findLast(([outer]) => encloses(outer, hole))
    around?.push(hole)
  }
  return polygons
}

function encloses(ring: Point[], [point]: Point[]): boolean {
  let inside = false
  let previous = ring.at(-1)
  if (!point || !previous) return false
  for (const current of ring) {
    if (current.lat > point.lat !== previous.lat > point.lat) {
      const share = (point.lat - current.lat) / (previous.lat - current.lat)
      if (point.lng < current.lng + share * (previous.lng - current.lng)) inside = !inside
    }
    previous = current
  }
  return inside
}
