import { appendFileSync } from 'node:fs'
import { open, rm } from 'node:fs/promises'
import { bboxClip } from '@turf/bbox-clip'
import { boundsOf, type Position } from '../bounds'
import type { MapFeature, MapGeometry } from './mapFeatures'
import { boundsOfTiles, type Tile, type TileRange, tilesIn, tilesTouching } from './tileGrid'

/** A share of a bucket's width. It is wider than the buffer of any tile that is cut from the bucket. */
const MARGIN = 1 / 32
const MAX_PENDING_CHARACTERS = 16_000_000

interface Bucket {
  tile: Tile
  pending: string[]
  spilled: { offset: number; size: number }[]
}

/** Sorts features into squares of the map, on disk, so that tiles can be cut with one square in memory at a time. */
export class FeatureBuckets {
  private readonly buckets = new Map<number, Bucket>()
  private pendingCharacters = 0
  private fileSize = 0

  constructor(
    private readonly file: string,
    private readonly zoom: number,
  ) {}

  get size(): number {
    return this.buckets.size
  }

  /** A `backdrop`, such as the sea, goes only where there is something else to see. */
  add(feature: MapFeature, { backdrop = false } = {}): void {
    const positions = positionsOf(feature.geometry)
    if (positions.length > 0) this.spread(feature, tilesTouching(boundsOf(positions), this.zoom, MARGIN), backdrop)
  }

  /** Yields each bucket once, then deletes the file. */
  async *drain(): AsyncGenerator<{ tile: Tile; features: MapFeature[] }> {
    this.spill()
    const handle = await open(this.file, 'a+')
    try {
      for (const { tile, spilled } of this.buckets.values()) {
        const parts: MapFeature[][] = []
        for (const { offset, size } of spilled) {
          const { buffer } = await handle.read(Buffer.alloc(size), 0, size, offset)
          parts.push(JSON.parse(buffer.toString()))
        }
        yield { tile, features: parts.flat() }
      }
    } finally {
      await handle.close()
      await rm(this.file)
    }
  }

  /** Halves a large feature until it is small, so that a lake is not copied whole into each of its buckets. */
  private spread(feature: MapFeature, range: TileRange, backdrop: boolean): void {
    const { left, top, right, bottom } = range
    if (right - left <= 1 && bottom - top <= 1) {
      const json = JSON.stringify(feature)
      for (const tile of tilesIn(range)) this.append(tile, json, backdrop)
      return
    }
    const [x, y] = [(left + right) >> 1, (top + bottom) >> 1]
    const halves = right - left > bottom - top ? [{ right: x }, { left: x + 1 }] : [{ bottom: y }, { top: y + 1 }]
    for (const edge of halves) {
      const half = { ...range, ...edge }
      const clipped = bboxClip(feature as Parameters<typeof bboxClip>[0], boundsOfTiles(half, MARGIN)) as MapFeature
      if (clipped.geometry.coordinates.length > 0) this.spread(clipped, half, backdrop)
    }
  }

  private append(tile: Tile, json: string, backdrop: boolean): void {
    const key = tile.x * 2 ** this.zoom + tile.y
    if (!backdrop && !this.buckets.has(key)) this.buckets.set(key, { tile, pending: [], spilled: [] })
    if (!this.buckets.get(key)?.pending.push(json)) return
    this.pendingCharacters += json.length
    if (this.pendingCharacters > MAX_PENDING_CHARACTERS) this.spill()
  }

  private spill(): void {
    const chunks: Buffer[] = []
    for (const bucket of this.buckets.values()) {
      if (bucket.pending.length === 0) continue
      const chunk = Buffer.from(`[${bucket.pending.join()}]`)
      chunks.push(chunk)
      bucket.spilled.push({ offset: this.fileSize, size: chunk.length })
      bucket.pending = []
      this.fileSize += chunk.length
    }
    appendFileSync(this.file, Buffer.concat(chunks))
    this.pendingCharacters = 0
  }
}

function positionsOf(geometry: MapGeometry): Position[] {
  if (geometry.type === 'Point') return [geometry.coordinates]
  if (geometry.type === 'LineString') return geometry.coordinates
  return geometry.type === 'Polygon' ? (geometry.coordinates[0] ?? []) : geometry.coordinates.flat()
}
