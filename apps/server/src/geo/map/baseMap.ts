import { createHash } from 'node:crypto'
import { basename } from 'node:path'
import { LRUCache } from 'lru-cache'
import type { OpenRegion } from '../regions/LiveRegions'
import type { Tile } from './tileGrid'

const MERGED_TILE_BYTES = 16 * 1024 * 1024

/** Tiles are gzipped; `undefined` means that there is nothing to draw. */
export interface BaseMap {
  /** Changes whenever a region is imported, replaced or removed. */
  version(): string
  regionTile(tile: Tile): Promise<Buffer | undefined>
  worldTile(tile: Tile): Promise<Buffer | undefined>
}

export function createBaseMap(regions: () => OpenRegion[]): BaseMap {
  const merged = new LRUCache<string, Buffer>({ maxSize: MERGED_TILE_BYTES, sizeCalculation: (tile) => tile.length })
  const version = (): string => {
    const folders = regions().map(({ folder }) => basename(folder))
    return createHash('sha256').update(folders.sort().join()).digest('hex').slice(0, 12)
  }
  return {
    version,
    async regionTile(tile) {
      const found = regions().flatMap(({ tiles }) => tiles.get(tile) ?? [])
      if (found.length <= 1) return found[0]
      const key = [version(), tile.z, tile.x, tile.y].join()
      const data = merged.get(key) ?? (await import('./tileCodec')).mergeTiles(found)
      merged.set(key, data)
      return data
    },
    worldTile: async (tile) => (await import('./worldTiles')).cutWorldTile(tile),
  }
}
