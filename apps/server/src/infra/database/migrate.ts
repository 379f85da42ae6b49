import { type Migration, Migrator, sql } from 'kysely'
import { marketplace } from './migrations/0001-marketplace'
import { agreements } from './migrations/0002-agreements'
import type { Database } from './tables'

const fromSql = (statements: string): Migration => ({
  async up(db) {
    for (const statement of statements.split(';')) await sql.raw(statement).execute(db)
  },
})

/** A released migration never changes: add another. */
const MIGRATIONS = { '0001-marketplace': fromSql(marketplace), '0002-agreements': fromSql(agreements) }

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } })
  const { error } = await migrator.migrateToLatest()
  if (error) throw error
}
