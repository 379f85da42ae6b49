import { OsmPbfWriter, type Tags } from '@cargo/server/geo'
import { borderOf, DISTRICTS, type District, HUB, middleOf } from './districts'
import { bend, between, segmentsOf, toPoint, type Xy } from './geometry'
import {
  beside,
  COUNTRYSIDE,
  gapTo,
  isKeptOpen,
  OPEN_SPACES,
  outlineOf,
  RIVER_PARK_HALF_WIDTH,
  railY,
  riverHalfWidth,
  riverY,
} from './landscape'
import { LOW_BRIDGE, type Street, WEAK_BRIDGE } from './streetPlan'
import { TOWN_NAME, town } from './town'

const SPEED_LIMITS: Tags = { primary: '60', secondary: '50', tertiary: '50', residential: '30' }

/** The fictional sample town as the bytes of an .osm.pbf file, the same every time. */
export function springfieldPbf(): Buffer {
  const chunks: Uint8Array[] = []
  const writer = new OsmPbfWriter((bytes) => chunks.push(bytes))
  const nodeIds = new Map<Xy, number>()
  const ways: { refs: number[]; tags: Tags }[] = []

  function node(spot: Xy, place = bend, tags: Tags = {}): number {
    const known = nodeIds.get(spot)
    if (known) return known
    nodeIds.set(spot, nodeIds.size + 1)
    writer.node(nodeIds.size, toPoint(place(spot)), tags)
    return nodeIds.size
  }
  const way = (line: Xy[], tags: Tags, place = bend): number =>
    ways.push({ refs: line.map((spot) => node(spot, place)), tags })
  const area = (ring: Xy[], tags: Tags, place = bend): number => way([...ring, ...ring.slice(0, 1)], tags, place)

  node(HUB, bend, { place: 'town', name: TOWN_NAME, note: 'A fictional sample town' })
  for (const district of DISTRICTS) {
    node(labelSpotOf(district), bend, { place: 'suburb', name: district.name })
    area(borderOf(district), { landuse: district.character === 'works' ? 'industrial' : 'residential' })
  }
  for (const space of [...OPEN_SPACES, ...COUNTRYSIDE]) area(outlineOf(space), space.tags)
  area(
    riverStrip(() => RIVER_PARK_HALF_WIDTH),
    { landuse: 'grass' },
  )
  area(riverStrip(riverHalfWidth), { natural: 'water', water: 'river' })
  way(beside(riverY, 0), { waterway: 'river', name: 'Sample River' })
  way(beside(railY, 0), { railway: 'rail' })

  const { streets, buildings } = town()
  for (const { line, tags } of streets.flatMap(waysOf)) way(line, tags)
  for (const { outline, street, number, tags } of buildings) {
    const address = { 'addr:housenumber': String(number), 'addr:street': street, 'addr:city': TOWN_NAME }
    area(outline, { ...tags, ...address }, (alreadyBent) => alreadyBent)
  }

  for (const [index, { refs, tags }] of ways.entries()) writer.way(index + 1, refs, tags)
  writer.flush()
  return Buffer.concat(chunks)
}

/** The district's middle, or near it where that is water or a park. */
function labelSpotOf(district: District): Xy {
  const middle = middleOf(district)
  return (
    [0, 320, -320, 480].map((north): Xy => [middle[0], middle[1] + north]).find((spot) => !isKeptOpen(spot)) ?? middle
  )
}

function riverStrip(halfWidth: (x: number) => number): Xy[] {
  const bank = (side: number): Xy[] => beside(riverY, 0).map(([x, y]) => [x, y + side * halfWidth(x)])
  return [...bank(1), ...bank(-1).reverse()]
}

function crossingTags(name: string, spot: Xy): Tags | undefined {
  if (gapTo(riverY, spot) < riverHalfWidth(spot[0]) + 15) {
    return { bridge: 'yes', layer: '1', ...(name === WEAK_BRIDGE.street && { maxweight: WEAK_BRIDGE.maxweight }) }
  }
  if (gapTo(railY, spot) > 18) return undefined
  return name === LOW_BRIDGE.street ? { layer: '-1', maxheight: LOW_BRIDGE.maxheight } : { bridge: 'yes', layer: '1' }
}

/** Splits a street where it crosses the river or the railway. */
function waysOf({ name, highway, line }: Street): { line: Xy[]; tags: Tags }[] {
  const ways: { line: Xy[]; tags: Tags; crosses: boolean }[] = []
  for (const [from, to] of segmentsOf(line)) {
    const crossing = crossingTags(name, between(from, to, 0.5))
    const last = ways.at(-1)
    const crosses = crossing !== undefined
    if (last?.crosses === crosses) last.line.push(to)
    else
      ways.push({
        line: [from, to],
        tags: { highway, name, maxspeed: SPEED_LIMITS[highway] ?? '', ...crossing },
        crosses,
      })
  }
  return ways
}
