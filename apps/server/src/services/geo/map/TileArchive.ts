import { join } from 'node:path'
import Database from 'libsql'
import type { Tile } from './tileGrid'

const fileIn = (regionFolder: string): string => join(regionFolder, 'map.mbtiles')

/** MBTiles counts rows from the south. */
const addressOf = ({ z, x, y }: Tile): number[] => [z, x, 2 ** z - 1 - y]

/** A region's gzipped vector tiles, in an MBTiles file. */
export class TileArchive {
  private readonly database: Database.Database
  private readonly select: Database.Statement<unknown[]>

  constructor(regionFolder: string) {
    this.database = new Database(fileIn(regionFolder))
    this.select = this.database.prepare(
      'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
    )
  }

  get(tile: Tile): Buffer | undefined {
    const row = this.select.get(addressOf(tile)) as { tile_data: ArrayBuffer } | undefined
    return row && Buffer.from(row.tile_data)
  }

  close(): void {
    this.database.close()
  }
}

/** Returns the number of tiles written. */
export async function writeTileArchive(regionFolder: string, tiles: AsyncIterable<[Tile, Buffer]>): Promise<number> {
  const database = new Database(fileIn(regionFolder))
  try {
    // An unfinished archive is thrown away whole, so it needs no journal.
    database.exec(`
      PRAGMA journal_mode = OFF;
      BEGIN;
      CREATE TABLE metadata (name TEXT, value TEXT);
      INSERT INTO metadata VALUES ('name', 'map'), ('format', 'pbf'), ('attribution', '© OpenStreetMap contributors');
      CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
      CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);
    `)
    const insert = database.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)')
    let count = 0
    for await (const [tile, data] of tiles) count += insert.run([...addressOf(tile), data]).changes
    database.exec('COMMIT')
    return count
  } finally {
    database.close()
  }
}
