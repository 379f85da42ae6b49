import type { Settings } from '../../infra/settings'
import { FileLoader } from './FileLoader'
import type { Part } from './parts'
import { RowLoader } from './RowLoader'
import { withStore } from './store'

async function receive(parts: AsyncIterable<Part>, rows?: RowLoader, files?: FileLoader): Promise<void> {
  try {
    for await (const part of parts) {
      if (part.kind === 'header') await rows?.makeTables(part.header.migrations)
      else if (part.kind === 'rows') await rows?.add(part.table, part.rows)
      else await files?.add(part.key, part.bytes)
    }
    await files?.finish()
    await rows?.finish()
  } catch (error) {
    // The first failure is the one to report. Files that cannot be removed make the next attempt say so.
    await files?.undo().catch(() => {})
    throw error
  }
}

/** Puts a market where the settings point, checks it there, and leaves nothing if any step fails. */
export async function load(
  parts: AsyncIterable<Part>,
  settings: Settings,
  wanted = { rows: true, files: true },
): Promise<void> {
  const openFiles = async (): Promise<FileLoader | undefined> => (wanted.files ? FileLoader.open(settings) : undefined)
  if (!wanted.rows) return receive(parts, undefined, await openFiles())
  await withStore(settings, async ({ db, engine }) => {
    await db
      .transaction()
      .execute(async (tx) => receive(parts, await RowLoader.open({ db: tx, engine }), await openFiles()))
    await engine.scrub(db)
  })
}
