import { createRequire } from 'node:module'
import { feature, mesh } from 'topojson-client'
import type { GeometryCollection, Topology } from 'topojson-specification'
import { tileCutter } from './tileCodec'

type World = Topology<{ land: GeometryCollection; countries: GeometryCollection }>

const world: World = createRequire(import.meta.url)('world-atlas/countries-110m.json')

/** The atlas jumps from 180° to -180° inside a ring, which a flat map would draw as a line across the world. */
function unwrap(line: GeoJSON.Position[]): GeoJSON.Position[] {
  let previous = line[0]?.[0] ?? 0
  const unwrapped = line.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360)
    return [previous, lat]
  })
  const start = line[0]?.[0] ?? 0
  // Antarctica's shore goes right round, so it closes through the pole.
  return Math.abs(previous - start) > 359 ? [...unwrapped, [previous, -90], [start, -90], line[0] ?? []] : unwrapped
}

const land = feature(world, world.objects.land).features.flatMap(
  ({ geometry }) => (geometry as GeoJSON.MultiPolygon).coordinates,
)
const borders = mesh(world, world.objects.countries, (one, other) => one !== other)

/** Land and borders from Natural Earth. */
export const cutWorldTile = tileCutter([
  {
    type: 'Feature',
    geometry: { type: 'MultiPolygon', coordinates: land.map((polygon) => polygon.map(unwrap)) },
    properties: { layer: 'land', minZoom: 0 },
  },
  { type: 'Feature', geometry: borders, properties: { layer: 'border', minZoom: 0 } },
])
