import { setImmediate } from 'node:timers/promises'
import { type Kysely, sql } from 'kysely'
import { sqliteEngine } from '../../infra/database/engines'
import { applyMigrations } from '../../infra/database/migrate'
import type { Database } from '../../infra/database/tables'
import { type Store, withEngine } from './store'

export type Row = Record<string, string | number | null>

export interface Table {
  name: string
  columns: string[]
  key: string[]
  references: string[]
}

/** Values in one statement: well under both databases' limits, and a few megabytes at most. */
const VALUES_PER_PAGE = 5000

/** For tables that are known only at run time, and may be of an older format. */
export const untyped = (db: Database): Kysely<Record<string, Row>> => db as unknown as Kysely<Record<string, Row>>

async function describe(db: Database, name: string): Promise<Table> {
  const names = async (query: ReturnType<typeof sql<{ name: string }>>): Promise<string[]> =>
    (await query.execute(db)).rows.map((row) => row.name)
  const key = await names(sql`select name from pragma_table_info(${name}) where pk > 0 order by pk`)
  if (key.length === 0) throw new Error(`The table ${name} needs a primary key, by which a backup pages through it`)
  return {
    name,
    key,
    columns: await names(sql`select name from pragma_table_info(${name}) order by cid`),
    references: await names(sql`select "table" as name from pragma_foreign_key_list(${name})`),
  }
}

function parentsFirst(tables: Table[]): Table[] {
  if (tables.length === 0) return []
  const waits = (table: Table): boolean => tables.some(({ name }) => table.references.includes(name))
  if (tables.every(waits)) throw new Error('Foreign keys form a circle, so no order of loading satisfies them')
  return [...tables.filter((table) => !waits(table)), ...parentsFirst(tables.filter(waits))]
}

/**
 * The tables that these migrations make, in an order in which they can be filled. They are read from a scratch
 * database, so the answer is the same for SQLite and PostgreSQL and leaves out an operator's own tables.
 */
export const tablesAfter = (migrations: string[]): Promise<Table[]> =>
  withEngine(sqliteEngine(':memory:'), async ({ db, engine }: Store) => {
    await applyMigrations(db, engine, migrations)
    const found = await db.introspection.getTables()
    return parentsFirst(await Promise.all(found.filter(({ isView }) => !isView).map(({ name }) => describe(db, name))))
  })

/** Every row, a page at a time. */
export async function* pagesOf(db: Database, { name, columns, key }: Table): AsyncGenerator<Row[]> {
  const size = Math.floor(VALUES_PER_PAGE / columns.length)
  const keyColumns = sql.join(key.map((column) => sql.ref(column)))
  const page = untyped(db).selectFrom(name).select(columns).orderBy(keyColumns).limit(size)
  for (let rows = await page.execute(); rows.length > 0; ) {
    yield rows
    // SQLite answers without leaving the event loop's turn, and its driver frees memory only between turns.
    await setImmediate()
    const last = key.map((column) => rows.at(-1)?.[column])
    rows = await page.where(sql<boolean>`(${keyColumns}) > (${sql.join(last)})`).execute()
  }
}
