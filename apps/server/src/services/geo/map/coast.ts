import { type Bounds, boundsOf, type Position } from '../bounds'
import { type MapFeature, mapFeature } from './mapFeatures'

/** Further out, the world outline shows the sea. */
const FIRST_ZOOM = 9
/** How far the sea runs on past the last road. */
const OFFSHORE_DEGREES = 0.03

/**
 * OpenStreetMap has no sea, only coastlines with the water on their right. This closes them along the region's edge.
 * Where they are too broken to tell sea from land, it draws only the shore rather than flood a town.
 */
export function coastFeatures(coastlines: Position[][], regionBounds: Bounds): MapFeature[] {
  const chains = joinChains(coastlines)
  const rings = chains.filter(isClosed)
  const shores = chains.filter((chain) => !isClosed(chain))
  const edges = boundsOf(shores.flat(), [...regionBounds])
  const box = edges.map((degrees, side) => degrees + (side < 2 ? -1 : 1) * OFFSHORE_DEGREES) as Bounds
  const seas = closeAlong(box, shores)
  const area = (kind: string) => (ring: Position[]) =>
    mapFeature({ type: 'Polygon', coordinates: [ring] }, { layer: 'coast', kind, minZoom: FIRST_ZOOM })
  return [
    ...[...seas, ...rings.filter(isClockwise)].map(area('sea')),
    ...rings.filter((ring) => !isClockwise(ring)).map(area('island')),
    ...(seas.length > 0 ? [] : shores).map((coordinates) =>
      mapFeature({ type: 'LineString', coordinates }, { layer: 'coast', kind: 'shore', minZoom: FIRST_ZOOM }),
    ),
  ]
}

const startOf = (line: Position[]): Position => line[0] as Position
const endOf = (line: Position[]): Position => line.at(-1) as Position
const isClosed = (line: Position[]): boolean => `${startOf(line)}` === `${endOf(line)}`

function isClockwise(ring: Position[]): boolean {
  let twiceArea = 0
  let previous = endOf(ring)
  for (const position of ring) {
    twiceArea += (position[0] - previous[0]) * (position[1] + previous[1])
    previous = position
  }
  return twiceArea > 0
}

function joinChains(lines: Position[][]): Position[][] {
  const byStart = new Map(lines.map((line) => [`${startOf(line)}`, line]))
  const ends = new Set(lines.map((line) => `${endOf(line)}`))
  const heads = [...byStart.keys()].filter((start) => !ends.has(start))
  const chains: Position[][] = []
  for (let start of [...heads, ...byStart.keys()]) {
    const parts: Position[][] = []
    for (let line = byStart.get(start); line; line = byStart.get(start)) {
      byStart.delete(start)
      parts.push(line)
      start = `${endOf(line)}`
    }
    if (parts.length > 0) chains.push(parts.flat())
  }
  return chains
}

/** A place on the box's edge: `turn` runs clockwise from 0 at the north-west corner to 4. */
interface EdgePoint {
  position: Position
  turn: number
}

function nearestEdgePoint([west, south, east, north]: Bounds, [lng, lat]: Position): EdgePoint {
  const across = (lng - west) / (east - west)
  const down = (north - lat) / (north - south)
  const sides: (EdgePoint & { gap: number })[] = [
    { position: [lng, north], turn: across, gap: down },
    { position: [east, lat], turn: 1 + down, gap: 1 - across },
    { position: [lng, south], turn: 3 - across, gap: 1 - down },
    { position: [west, lat], turn: 4 - down, gap: across },
  ]
  return sides.reduce((nearest, side) => (side.gap < nearest.gap ? side : nearest))
}

function closeAlong(box: Bounds, lines: Position[][]): Position[][] {
  const [west, south, east, north] = box
  const corners: Position[] = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ]
  const turnBetween = (from: EdgePoint, to: EdgePoint): number => (to.turn - from.turn + 4) % 4
  const shores = lines.map((line) => ({
    line,
    entry: nearestEdgePoint(box, startOf(line)),
    exit: nearestEdgePoint(box, endOf(line)),
  }))
  const following = new Map(
    shores.map((shore) => [
      shore,
      shores.reduce((a, b) => (turnBetween(shore.exit, b.entry) < turnBetween(shore.exit, a.entry) ? b : a)),
    ]),
  )
  if (new Set(following.values()).size < shores.length) return []

  const rings: Position[][] = []
  for (let [shore] of following) {
    const parts: Position[][] = []
    const start = shore.entry.position
    for (let next = following.get(shore); next; next = following.get(shore)) {
      following.delete(shore)
      const { entry, line, exit } = shore
      const passed = Math.floor(exit.turn + turnBetween(exit, next.entry)) - Math.floor(exit.turn)
      const firstCorner = (Math.floor(exit.turn) + 1) % 4
      parts.push(
        [entry.position],
        line,
        [exit.position],
        [...corners, ...corners].slice(firstCorner, firstCorner + passed),
      )
      shore = next
    }
    rings.push([...parts.flat(), start])
  }
  return rings
}
