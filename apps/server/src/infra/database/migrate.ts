import { type Migration, sql } from 'kysely'
import { SetupError } from '../settings'
import type { Engine } from './engines'
import { marketplace } from './migrations/0001-marketplace'
import { agreements } from './migrations/0002-agreements'
import { oversight } from './migrations/0003-oversight'
import { lookups } from './migrations/0004-lookups'
import { alertWaves } from './migrations/0005-alert-waves'
import { overdue } from './migrations/0006-overdue'
import { addPlannedEnds } from './migrations/0007/plannedEnds'
import { endRunningShifts } from './migrations/0007/runningShifts'
import { looseEnds } from './migrations/0007-loose-ends'
import type { Database } from './tables'

const fromSql =
  (statements: string | ((engine: Engine) => string), ...steps: Migration['up'][]) =>
  async (db: Database, engine: Engine): Promise<void> => {
    const text = typeof statements === 'string' ? statements : statements(engine)
    for (const statement of text.split(';')) await sql.raw(statement).execute(db)
    for (const step of steps) await step(db)
  }

/** A released migration never changes: add another. */
const MIGRATIONS = {
  '0001-marketplace': fromSql(marketplace),
  '0002-agreements': fromSql(agreements),
  '0003-oversight': fromSql(oversight),
  '0004-lookups': fromSql(lookups),
  '0005-alert-waves': fromSql(alertWaves),
  '0006-overdue': fromSql(overdue),
  '0007-loose-ends': fromSql(looseEnds, addPlannedEnds, endRunningShifts),
}

/** The formats that data has had, oldest first. */
export const MIGRATION_NAMES = Object.keys(MIGRATIONS)

export async function appliedMigrations(db: Database, engine: Engine): Promise<string[]> {
  if (!(await engine.hasTable(db, 'kysely_migration'))) return []
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db)
  return rows.map(({ name }) => name).sort()
}

/** This release would misread data of a later one, and could damage it. */
export function refuseNewerFormat(applied: string[], subject: string): void {
  const unknown = applied.find((name, index) => name !== MIGRATION_NAMES[index])
  if (unknown === undefined) return
  throw new SetupError(
    `${subject} is from a newer release: this one does not know its format, "${unknown}". Install the newer release.`,
  )
}

/** Works inside the caller's transaction, which Kysely's Migrator cannot, so that a restore is all or nothing. */
export async function applyMigrations(tx: Database, engine: Engine, wanted = MIGRATION_NAMES): Promise<void> {
  await engine.lockName(tx, 'migrations')
  const applied = await appliedMigrations(tx, engine)
  refuseNewerFormat(applied, `${engine.setting}: the database`)
  if (applied.length === 0) {
    await sql`create table if not exists kysely_migration (name text primary key, timestamp text not null)`.execute(tx)
  }
  for (const [name, migration] of Object.entries(MIGRATIONS).slice(applied.length, wanted.length)) {
    await migration(tx, engine)
    await sql`insert into kysely_migration (name, timestamp) values (${name}, ${new Date().toISOString()})`.execute(tx)
  }
}

/** Of servers that start together, one migrates and the rest wait for it. */
export const migrate = (db: Database, engine: Engine): Promise<void> =>
  db.transaction().execute((tx) => applyMigrations(tx, engine))
