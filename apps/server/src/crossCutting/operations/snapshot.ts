import { randomUUID } from 'node:crypto'
import { type FileHandle, open, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { version } from '../../../../../package.json'
import { appliedMigrations } from '../../infra/database/migrate'
import type { FileRow } from '../../infra/database/tables'
import { S3Error } from '../../infra/s3Storage'
import type { Storage } from '../../infra/storage'
import { isPhoto, thumbnailKey } from '../../records/files'
import { regionNameOf, servedFolders } from '../../services/geo/regions/regionStore'
import { readLegalTexts } from './legalTexts'
import type { Part } from './parts'
import type { Store } from './store'
import { pagesOf, tablesAfter } from './tables'

export const FILES_AT_ONCE = 8

export interface Source extends Store {
  dataDir: string
  /** Without a storage, the snapshot holds no files. */
  storage?: Storage
  /** Hears of a file that the rows name and the storage lacks. `wasErased` if its owner left after they were read. */
  onMissing(wasErased: boolean): void
}

/** The rows as they stood at one moment. It lists the uploads in `fileList`, so that they need not hold that moment open. */
async function* rowParts({ db, engine, dataDir }: Source, fileList: FileHandle): AsyncGenerator<Part> {
  const tx = await db.startTransaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute()
  try {
    const migrations = await appliedMigrations(tx, engine)
    const legalTexts = await readLegalTexts(dataDir)
    const regions = servedFolders(dataDir).map(regionNameOf)
    const takenAt = new Date().toISOString()
    yield { kind: 'header', header: { release: version, takenAt, migrations, legalTexts, regions } }
    for (const table of await tablesAfter(migrations)) {
      for await (const rows of pagesOf(tx, table)) {
        if (table.name === 'files') await fileList.appendFile(rows.map((row) => `${JSON.stringify(row)}\n`).join(''))
        yield { kind: 'rows', table: table.name, rows }
      }
    }
  } finally {
    await tx.rollback().execute()
  }
}

const isAbsent = (error: unknown): boolean =>
  error instanceof S3Error ? error.status === 404 : (error as NodeJS.ErrnoException).code === 'ENOENT'

/** A file never changes, and one that falls out of use is kept for a day, so it can be read after its row. */
async function fileParts({ db, onMissing }: Source, storage: Storage, file: FileRow): Promise<Part[]> {
  const parts: Part[] = []
  if (file.ownerId === null) return parts
  for (const key of isPhoto(file) ? [file.id, thumbnailKey(file.id)] : [file.id]) {
    try {
      parts.push({ kind: 'file', key, bytes: await buffer(await storage.get(key)) })
    } catch (error) {
      if (!isAbsent(error)) throw error
      const now = await db.selectFrom('files').select('ownerId').where('id', '=', file.id).executeTakeFirst()
      const wasAbandoned = file.checkAt !== null && file.checkAt <= Date.now()
      if (now?.ownerId || !wasAbandoned) onMissing(!now?.ownerId)
    }
  }
  return parts
}

/** Reads a market that may be serving. */
export async function* snapshot(source: Source): AsyncGenerator<Part> {
  const { storage } = source
  const path = join(tmpdir(), `cargo-booking-${randomUUID()}`)
  const fileList = await open(path, 'wx+', 0o600)
  try {
    await rm(path)
    yield* rowParts(source, fileList)
    if (!storage) return
    const read = (line: string): Promise<Part[]> => fileParts(source, storage, JSON.parse(line))
    const files = Readable.from(linesOf(fileList)).map(read, { concurrency: FILES_AT_ONCE })
    for await (const parts of files) yield* parts
  } finally {
    await fileList.close()
  }
}

/** Readline drops the lines that come before anyone listens, so the file is opened only when the first is wanted. */
async function* linesOf(file: FileHandle): AsyncGenerator<string> {
  yield* file.readLines({ start: 0, autoClose: false })
}
