import { type Insertable, Kysely } from 'kysely'
import { pino } from 'pino'
import { openEngine } from '../apps/server/src/infra/database/engines'
import { migrate } from '../apps/server/src/infra/database/migrate'
import type { Database, Tables } from '../apps/server/src/infra/database/tables'
import { readSettings } from '../apps/server/src/infra/settings'
import type { ServerSettings } from './serverProcess'

const ROWS_PER_INSERT = 500

/** Opens the server's database directly, to fill it before the server starts. */
export async function withDatabase<Result>(
  settings: ServerSettings,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const engine = openEngine(readSettings(settings), pino())
  const db = new Kysely<Tables>({ dialect: engine.dialect })
  try {
    await migrate(db, engine)
    return await work(db)
  } finally {
    await db.destroy()
  }
}

export async function insertRows<Name extends keyof Tables, Item>(
  db: Database,
  table: Name,
  items: readonly Item[],
  rowOf: (item: Item, index: number) => Insertable<Tables[Name]>,
): Promise<void> {
  await db.transaction().execute(async (tx) => {
    for (let start = 0; start < items.length; start += ROWS_PER_INSERT) {
      const rows = items.slice(start, start + ROWS_PER_INSERT).map((item, offset) => rowOf(item, start + offset))
      await tx.insertInto(table).values(rows).execute()
    }
  })
}
