import { existsSync } from 'node:fs'
import { Kysely } from 'kysely'
import { pino } from 'pino'
import { type Engine, sqliteFileIn } from '../../infra/database/engines'
import { appliedMigrations, refuseNewerFormat } from '../../infra/database/migrate'
import type { Database, Tables } from '../../infra/database/tables'
import { openUsableEngine, unusableDatabase } from '../../infra/database/unusableDatabase'
import type { Settings } from '../../infra/settings'

/** A database that a command has opened, with no server around it. */
export interface Store {
  db: Database
  engine: Engine
}

/** A command's faults reach the operator as its own errors. */
export const silentLog = pino({ level: 'silent' })

export async function withEngine<Result>(engine: Engine, work: (store: Store) => Promise<Result>): Promise<Result> {
  const db = new Kysely<Tables>({ dialect: engine.dialect })
  try {
    return await work({ db, engine })
  } finally {
    await db.destroy()
  }
}

export const withStore = <Result>(settings: Settings, work: (store: Store) => Promise<Result>): Promise<Result> =>
  withEngine(openUsableEngine(settings, silentLog), work)

/** The migrations that the settings' database has had: none if no market is there. It creates nothing. */
export async function formatOf(settings: Settings): Promise<string[]> {
  if (!settings.DATABASE_URL && !existsSync(sqliteFileIn(settings.DATA_DIR))) return []
  return withStore(settings, async ({ db, engine }) => {
    const applied = await appliedMigrations(db, engine).catch((error: unknown) => {
      throw unusableDatabase(settings, error)
    })
    refuseNewerFormat(applied, `${engine.setting}: the database`)
    return applied
  })
}
