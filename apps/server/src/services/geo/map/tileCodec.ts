import { gunzipSync, gzipSync } from 'node:zlib'
import { VectorTile } from '@mapbox/vector-tile'
import { type Feature, fromGeojsonVt, fromVectorTileJs, type VectorTileLike } from '@maplibre/vt-pbf'
import GeoJSONVT from 'geojson-vt'
import { PbfReader } from 'pbf'
import { REGION_ZOOMS, type Tile } from './tileGrid'

/** Fine enough that the last zoom still looks straight when enlarged sixteen times. */
const EXTENT = 8192
/** Below this zoom, only places are labelled, so other names would be dead weight. */
const FIRST_ZOOM_WITH_NAMES = 12

type Cuttable = GeoJSON.Feature<GeoJSON.Geometry, { layer: string; minZoom: number }>

/** Returns a function that cuts one gzipped vector tile, or nothing where there is nothing to draw. */
export function tileCutter(features: Cuttable[]): (tile: Tile) => Buffer | undefined {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: REGION_ZOOMS.max, indexMaxZoom: 0, extent: EXTENT, buffer: 128, tolerance: 6 },
  )
  return ({ z, x, y }) => {
    const layers = groupIntoLayers(index.getTile(z, x, y)?.features ?? [], z)
    if (Object.keys(layers).length === 0) return undefined
    return gzipSync(fromGeojsonVt(layers, { version: 2, extent: EXTENT }))
  }
}

/** Lines and areas that look alike become one feature, which makes a tile smaller and quicker to draw. */
function groupIntoLayers(features: Feature[], zoom: number): Record<string, { features: Feature[] }> {
  const layers: Record<string, { features: Feature[] }> = {}
  const alike = new Map<string, Feature['geometry'][number][]>()
  for (const feature of features) {
    const { layer, minZoom, kind, level, name: fullName } = feature.tags ?? {}
    if (zoom < minZoom) continue
    const name = feature.type === 1 || zoom >= FIRST_ZOOM_WITH_NAMES ? fullName : undefined
    const key = `${layer} ${kind} ${level} ${name}`
    const group = feature.type === 1 ? undefined : alike.get(key)
    if (group) {
      for (const part of feature.geometry) group.push(part)
      continue
    }
    alike.set(key, feature.geometry)
    layers[layer] ??= { features: [] }
    layers[layer].features.push({
      ...feature,
      tags: { ...(kind && { kind }), ...(level && { level }), ...(name && { name }) },
    })
  }
  return layers
}

/** One tile from those of several regions that meet or overlap in it. */
export function mergeTiles(tiles: Buffer[]): Buffer {
  const merged: VectorTileLike['layers'] = {}
  for (const tile of tiles) {
    for (const [name, layer] of Object.entries(new VectorTile(new PbfReader(gunzipSync(tile))).layers)) {
      const earlier = merged[name]
      const start = earlier?.length ?? 0
      const feature = (index: number) =>
        earlier && index < start ? earlier.feature(index) : layer.feature(index - start)
      merged[name] = { name, version: 2, extent: EXTENT, length: start + layer.length, feature }
    }
  }
  return gzipSync(fromVectorTileJs({ layers: merged }))
}
