import { join } from 'node:path'
import { type Bounds, type Position, toPosition } from '../bounds'
import type { RegionPartBuilder } from '../import/osmFeature'
import type { ReportProgress } from '../import/progress'
import { coastFeatures } from './coast'
import { FeatureBuckets } from './FeatureBuckets'
import { type MapFeature, toMapFeatures } from './mapFeatures'
import { writeTileArchive } from './TileArchive'
import { tileCutter } from './tileCodec'
import { REGION_ZOOMS, type Tile, tilesIn, tilesUnder } from './tileGrid'

/** Each band of zooms is cut from squares of one size: the more detail, the smaller the square. */
const BANDS = [
  { bucketZoom: REGION_ZOOMS.min, first: REGION_ZOOMS.min, last: 9 },
  { bucketZoom: 9, first: 10, last: 12 },
  { bucketZoom: 12, first: 13, last: REGION_ZOOMS.max },
]

/** Cuts every tile during the import, so that serving one is a single look-up. `bounds` is read only at the end. */
export function createMapBuilder(
  folder: string,
  bounds: Bounds,
  report: ReportProgress,
): RegionPartBuilder<{ buildings: number; tiles: number }> {
  const bands = BANDS.map((band) => ({
    ...band,
    buckets: new FeatureBuckets(join(folder, `features-${band.first}.tmp`), band.bucketZoom),
  }))
  const coastlines: Position[][] = []
  let buildings = 0

  function draw(feature: MapFeature, backdrop = false): void {
    if (feature.properties.layer === 'building') buildings++
    for (const { last, buckets } of bands) if (feature.properties.minZoom <= last) buckets.add(feature, { backdrop })
  }

  async function* cutTiles(): AsyncGenerator<[Tile, Buffer]> {
    const total = bands.reduce((sum, { buckets }) => sum + buckets.size, 0)
    let done = 0
    for (const { first, last, buckets } of bands) {
      for await (const bucket of buckets.drain()) {
        report('map', done++ / total)
        const cut = tileCutter(bucket.features)
        for (let z = first; z <= last; z++) {
          for (const tile of tilesIn(tilesUnder(bucket.tile, z))) {
            const data = cut(tile)
            if (data) yield [tile, data]
          }
        }
      }
    }
  }

  return {
    add(feature) {
      const { tags, shape, points } = feature
      if (tags.natural === 'coastline' && shape === 'line' && points.length > 1) coastlines.push(points.map(toPosition))
      for (const drawn of toMapFeatures(feature)) draw(drawn)
    },
    async finish() {
      for (const feature of coastFeatures(coastlines, bounds)) draw(feature, feature.properties.kind === 'sea')
      return { tiles: await writeTileArchive(folder, cutTiles()), buildings }
    },
  }
}
