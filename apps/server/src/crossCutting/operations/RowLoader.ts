import { hash } from 'node:crypto'
import type { Engine } from '../../infra/database/engines'
import { appliedMigrations, applyMigrations } from '../../infra/database/migrate'
import { SetupError } from '../../infra/settings'
import type { Store } from './store'
import { pagesOf, type Row, type Table, tablesAfter, untyped } from './tables'

/** A sum of the rows' hashes, since the two databases give rows in different orders. */
function checksum({ columns }: Table, rows: Row[]): bigint {
  const hashOf = (row: Row): bigint => BigInt(`0x${hash('sha256', JSON.stringify(columns.map((name) => row[name])))}`)
  return rows.reduce((sum, row) => sum + hashOf(row), 0n)
}

export function occupied(setting: Engine['setting']): SetupError {
  const place = setting === 'DATA_DIR' ? 'folder' : 'database'
  return new SetupError(
    `${setting}: this ${place} already holds a market, which will not be overwritten. Name an empty one.`,
  )
}

/** Fills an empty database. `store.db` is a transaction, so a failure leaves not even a table. */
export class RowLoader {
  private readonly expected = new Map<string, { table: Table; sum: bigint }>()

  private constructor(private readonly store: Store) {}

  static async open(store: Store): Promise<RowLoader> {
    if ((await appliedMigrations(store.db, store.engine)).length > 0) throw occupied(store.engine.setting)
    return new RowLoader(store)
  }

  /** Makes the tables as they were when the rows were read. */
  async makeTables(migrations: string[]): Promise<void> {
    const { db, engine } = this.store
    await applyMigrations(db, engine, migrations)
    for (const table of await tablesAfter(migrations)) {
      // Rows that a migration inserts are in the backup too, so they are removed first.
      await untyped(db).deleteFrom(table.name).execute()
      this.expected.set(table.name, { table, sum: 0n })
    }
  }

  async add(name: string, rows: Row[]): Promise<void> {
    const expected = this.expected.get(name)
    if (!expected) throw new SetupError(`There are rows for "${name}", which is not a table of their format.`)
    expected.sum += checksum(expected.table, rows)
    try {
      await untyped(this.store.db).insertInto(name).values(rows).execute()
    } catch (error) {
      throw new SetupError(`${this.store.engine.setting}: cannot store the rows of "${name}" (${String(error)})`)
    }
  }

  /** Reads every row back, and then brings the format up to this release's. */
  async finish(): Promise<void> {
    const { db, engine } = this.store
    for (const { table, sum } of this.expected.values()) {
      let stored = 0n
      for await (const rows of pagesOf(db, table)) stored += checksum(table, rows)
      if (stored !== sum) throw new SetupError(`${engine.setting}: the rows of "${table.name}" read back differently.`)
    }
    await applyMigrations(db, engine)
  }
}
