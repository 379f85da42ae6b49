import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { VectorTile } from '@mapbox/vector-tile'
import { PbfReader } from 'pbf'
import { onTestFinished } from 'vitest'
import { OsmPbfWriter } from '../../src/services/geo'
import { tileAt as tileAround } from '../../src/services/geo/map/tileGrid'
import { send } from '../support'

/** A spot in the empty steppe, `east` and `north` in thousandths of a degree. */
export const spot = (east, north) => ({ lat: 48.5 + north / 1000, lng: 66.5 + east / 1000 })

export const square = (east, north, side) => [
  [east, north],
  [east + side, north],
  [east + side, north + side],
  [east, north + side],
  [east, north],
]

/** An .osm.pbf. A way is `[tags, ...points]`; a point is `[east, north, tags?]`, or `null` for a missing node. */
export function extract(ways, relations = []) {
  const chunks = []
  const writer = new OsmPbfWriter((bytes) => chunks.push(bytes))
  const ids = new Map()
  const idOf = (point) => {
    if (!point) return 9_000_000_000
    const [east, north, tags] = point
    const key = `${east} ${north}`
    if (!ids.has(key)) writer.node(ids.set(key, ids.size + 1).size, spot(east, north), tags)
    return ids.get(key)
  }
  const refs = ways.map(([, ...points]) => points.map(idOf))
  for (const [index, [tags]] of ways.entries()) writer.way(index + 1, refs[index], tags)
  for (const [index, [tags, ...members]] of relations.entries()) {
    writer.relation(
      index + 1,
      members.map(({ type = 'way', id, role }) => ({ type, ref: id, role })),
      tags,
    )
  }
  writer.flush()
  return Buffer.concat(chunks)
}

export const street = (name, north = 0) => [{ highway: 'residential', name }, [0, north], [5, north], [10, north]]

export const village = (streetName, north) => extract([street(streetName, north)])

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'cargo-geo-'))
  onTestFinished(() => rm(folder, { recursive: true, force: true }))
  return folder
}

export async function fileOf(bytes, name = 'village.osm.pbf') {
  const path = join(await scratchFolder(), name)
  await writeFile(path, bytes)
  return path
}

/** A stand-in for a download site. Gives its address. */
export async function downloadSite(answer) {
  const server = createServer(answer)
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening))
  onTestFinished(() => {
    server.closeAllConnections()
    server.close()
  })
  return `http://127.0.0.1:${server.address().port}`
}

export function tilePath(point, z, source = 'tiles') {
  const { x, y } = tileAround(point, z)
  return `/geo/${source}/${z}/${x}/${y}.pbf`
}

/** The tile at a point, as GeoJSON features by layer. */
export async function tileAt(market, point, z, source) {
  const { body } = await send(market.url + tilePath(point, z, source))
  const { x, y } = tileAround(point, z)
  const layers = Object.entries(new VectorTile(new PbfReader(body)).layers)
  const featuresOf = (layer) =>
    Array.from({ length: layer.length }, (_, index) => layer.feature(index).toGeoJSON(x, y, z))
  return Object.fromEntries(layers.map(([name, layer]) => [name, featuresOf(layer)]))
}

export const namesOf = (features = []) => features.map(({ properties }) => properties.name)

export async function streetsFound(person, text) {
  const { items } = await person.api.suggestPlaces({ query: { text, ...spot(0, 0) } })
  return items.filter(({ kind }) => kind === 'street').map(({ formatted }) => formatted.split(',')[0])
}

export const routeFor = (person, from, to, vehicleKind) =>
  person.api.getRoute({ query: { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng, vehicleKind } })
