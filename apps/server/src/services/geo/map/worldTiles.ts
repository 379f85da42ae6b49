import { createRequire } from 'node:module'
import type { Point } from '@cargo/domain'
import { feature, mesh } from 'topojson-client'
import type { GeometryCollection, Topology } from 'topojson-specification'
import { isNear, toPosition } from '../bounds'
import { worldTowns } from '../search/worldTowns'
import { mapFeature } from './mapFeatures'
import { mergeTiles, tileCutter } from './tileCodec'
import { boundsOfTiles, REGION_ZOOMS, type Tile, tilesUnder } from './tileGrid'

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
const cutOutline = tileCutter([
  {
    type: 'Feature',
    geometry: { type: 'MultiPolygon', coordinates: land.map((polygon) => polygon.map(unwrap)) },
    properties: { layer: 'land', minZoom: 0 },
  },
  { type: 'Feature', geometry: borders, properties: { layer: 'border', minZoom: 0 } },
])

/** The fewest people that earn a town its label, by zoom. */
const PEOPLE_FOR_LABEL = [Infinity, 10_000_000, 5_000_000, 2_000_000, 700_000, 250_000, 80_000, 0]
const PEOPLE_IN_A_CITY = 100_000

/** The outline, and the towns outside the imported regions, which label their own. */
export function cutWorldTile(tile: Tile, isImported: (point: Point) => boolean): Buffer | undefined {
  const bounds = boundsOfTiles(tilesUnder(tile, tile.z), 0)
  const labels = worldTowns()
    .towns.all.filter((town) => town.people >= (PEOPLE_FOR_LABEL[tile.z] ?? 0) && isNear(bounds, town, 0))
    .filter((town) => tile.z < REGION_ZOOMS.min || !isImported(town))
    .map((town) =>
      mapFeature(
        { type: 'Point', coordinates: toPosition(town) },
        { layer: 'place', minZoom: 0, kind: town.people >= PEOPLE_IN_A_CITY ? 'city' : 'town', name: town.names[0] },
      ),
    )
  const parts = [cutOutline(tile), tileCutter(labels)(tile)].filter((part) => part !== undefined)
  return parts.length > 1 ? mergeTiles(parts) : parts[0]
}
