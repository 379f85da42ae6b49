import { type Migration, Migrator } from 'kysely'
import * as marketplace from './migrations/0001-marketplace'
import type { Database } from './tables'

/** A released migration never changes: add another. */
const MIGRATIONS: Record<string, Migration> = { '0001-marketplace': marketplace }

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } })
  const { error } = await migrator.migrateToLatest()
  if (error) throw error
}
