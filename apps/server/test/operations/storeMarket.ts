// Stores a small market in today's format, for every later release to open. Run it once for each release that
// adds a migration: `npx tsx apps/server/test/operations/storeMarket.ts`. What it has stored never changes.
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { gzipSync } from 'node:zlib'
import { sql } from 'kysely'
import { readSettings } from '../../src'
import { backup } from '../../src/crossCutting/operations/backup'
import { MIGRATION_NAMES } from '../../src/infra/database/migrate'
import { Market } from '../support'
import { fillAndRecord } from './smallMarket'

if (process.env.DATABASE_URL) throw new Error('A market is stored from SQLite. Unset DATABASE_URL.')
const folder = fileURLToPath(new URL(`stored/${MIGRATION_NAMES.at(-1)}`, import.meta.url))
const market = await Market.start()
try {
  const record = await fillAndRecord(market)
  await mkdir(folder)
  const copy = join(market.dataDir, 'copy.sqlite')
  await sql`vacuum into ${copy}`.execute(market.db)
  await writeFile(join(folder, 'cargo.sqlite.gz'), gzipSync(await readFile(copy), { level: 9 }))
  await backup(readSettings(market.settings), join(folder, 'backup.tar.gz'))
  await writeFile(join(folder, 'record.generated.json'), `${JSON.stringify(record)}\n`)
  console.log(`Stored ${folder}`)
} finally {
  await market.stop()
}
