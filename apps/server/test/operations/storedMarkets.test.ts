import { readdirSync, readFileSync } from 'node:fs'
import { rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { gunzipSync } from 'node:zlib'
import { sql } from 'kysely'
import { describe, expect } from 'vitest'
import { readSettings, startServer } from '../../src'
import { localData } from '../../src/crossCutting/operations/localData'
import { move } from '../../src/crossCutting/operations/move'
import { restore } from '../../src/crossCutting/operations/restore'
import { formatOf, withStore } from '../../src/crossCutting/operations/store'
import { MIGRATION_NAMES, migrate } from '../../src/infra/database/migrate'
import { test, times } from '../fixtures'
import { expectWhole, startOn } from './expectWhole'
import { newFolder, newPlace } from './places'

const STORED = fileURLToPath(new URL('stored', import.meta.url))

describe.for(readdirSync(STORED))('a market stored in the format %s', (format) => {
  const stored = (name) => join(STORED, format, name)
  const record = JSON.parse(readFileSync(stored('record.generated.json'), 'utf8'))

  test('is whole after its backup is restored', async () => {
    await expectWhole(await startOn(record, (settings) => restore(settings, stored('backup.tar.gz'))), record)
  })

  test('is whole when its own SQLite file is opened, or moved to PostgreSQL', async () => {
    const market = await startOn(record, async (settings) => {
      // The backup supplies the uploads.
      await restore({ ...settings, DATABASE_URL: undefined }, stored('backup.tar.gz'))
      const { rows } = localData(settings.DATA_DIR)
      for (const path of rows) await rm(path, { force: true })
      await writeFile(rows[0], gunzipSync(readFileSync(stored('cargo.sqlite.gz'))))
      if (settings.DATABASE_URL) await move(settings)
    })
    await expectWhole(market, record)
  })
})

test('a database from a newer release is refused, and left as it is', async () => {
  const settings = readSettings({ ...(await newPlace()), DATA_DIR: await newFolder() })
  await withStore(settings, async ({ db, engine }) => {
    await migrate(db, engine)
    await sql`insert into kysely_migration values ('9999-future', '2099-01-01')`.execute(db)
  })
  const refusal = /^(DATA_DIR|DATABASE_URL): the database is from a newer release.*"9999-future"/
  await expect(startServer(settings)).rejects.toThrow(refusal)
  await expect(formatOf(settings)).rejects.toThrow(refusal)
})

// A SQLite folder admits one server at a time.
test.runIf(process.env.DATABASE_URL)('servers that start together migrate once', async () => {
  const settings = readSettings(await newPlace())
  await times(6, () => withStore(settings, ({ db, engine }) => migrate(db, engine)))
  expect(await formatOf(settings)).toEqual(MIGRATION_NAMES)
})
