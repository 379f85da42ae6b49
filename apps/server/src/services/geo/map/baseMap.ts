import { createHash } from 'node:crypto'
import { basename } from 'node:path'
import type { Point } from '@cargo/domain'
import { LRUCache } from 'lru-cache'
import type { OpenRegion } from '../regions/LiveRegions'
import { type Tile, tileAt } from './tileGrid'

const CACHED_BYTES = 16 * 1024 * 1024
/** A town that has a tile at this zoom lies inside a region, not merely beside it. */
const STREET_ZOOM = 12

/** Tiles are gzipped; `undefined` means that there is nothing to draw. */
export interface BaseMap {
  /** Changes whenever a region is imported, replaced or removed. */
  version(): string
  regionTile(tile: Tile): Promise<Buffer | undefined>
  worldTile(tile: Tile): Promise<Buffer | undefined>
  /** A region's tile as an SVG picture, for a page with no map library. */
  sketchTile(tile: Tile): Promise<Buffer | undefined>
}

export function createBaseMap(regions: () => OpenRegion[]): BaseMap {
  const madeOnRequest = new LRUCache<string, Buffer>({ maxSize: CACHED_BYTES, sizeCalculation: (tile) => tile.length })
  const version = (): string => {
    const folders = regions().map(({ folder }) => basename(folder))
    return createHash('sha256').update(folders.sort().join()).digest('hex').slice(0, 12)
  }
  async function cached(
    source: string,
    { z, x, y }: Tile,
    make: () => Promise<Buffer | undefined>,
  ): Promise<Buffer | undefined> {
    const key = [version(), source, z, x, y].join()
    const data = madeOnRequest.get(key) ?? (await make())
    madeOnRequest.set(key, data)
    return data
  }
  async function regionTile(tile: Tile): Promise<Buffer | undefined> {
    const found = regions().flatMap(({ tiles }) => tiles.get(tile) ?? [])
    if (found.length <= 1) return found[0]
    return cached('regions', tile, async () => (await import('./tileCodec')).mergeTiles(found))
  }
  return {
    version,
    regionTile,
    sketchTile: (tile) =>
      cached('sketch', tile, async () => {
        const vector = await regionTile(tile)
        return vector && (await import('./sketch')).sketchOf(vector)
      }),
    worldTile(tile) {
      const current = regions()
      const isImported = (point: Point): boolean => current.some(({ tiles }) => tiles.get(tileAt(point, STREET_ZOOM)))
      return cached('world', tile, async () => (await import('./worldTiles')).cutWorldTile(tile, isImported))
    },
  }
}
