import { sql } from 'kysely'
import { inBatches } from '../../../apps/server/src/infra/batches'
import type { Database, Tables } from '../../../apps/server/src/infra/database/tables'

/** SQL for each column that differs from the original's. */
type Changes<Name extends keyof Tables> = Partial<Record<keyof Tables[Name], string | number>>

const PEOPLE = { provider: 1, client: 2, applicant: 3, suspended: 4 }
export type Kind = keyof typeof PEOPLE

export const personId = (kind: Kind, n: number): string => `${10_000_000 + n}-0000-7000-8000-00000000000${PEOPLE[kind]}`

/** `personId` in SQL. */
export const person = (kind: Kind, n: string): string => `((10000000 + ${n}) || '${personId(kind, 0).slice(8)}')`

/** SQL for the id of a row that belongs to the row with the id `parent`, and is as old. `tag` is below 900. */
export const childId = (parent: string, tag: string | number): string =>
  `(substr(${parent}, 1, 15) || (100 + ${tag}) || substr(${parent}, 19))`

export const quoted = (value: unknown): string =>
  typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value)

/** SQL for one of `values`, in turn. */
export const oneOf = (n: string, values: readonly unknown[]): string =>
  `case (${n}) % ${values.length} ${values.map((value, index) => `when ${index} then ${quoted(value)}`).join(' ')} end`

/** Makes rows inside the database, as copies of rows that the API made, so that a new column needs no change here. */
export class Filler {
  constructor(
    readonly db: Database,
    readonly isPostgres: boolean,
  ) {}

  async run<Row>(statement: string): Promise<Row[]> {
    return (await sql.raw<Row>(statement).execute(this.db)).rows
  }

  /** A table to select from, with `n` from 0 to `count - 1`. */
  numbers(count: number, name = 'numbers'): string {
    return `(with recursive up(n) as (select cast(0 as bigint) union all select n + 1 from up where n + 1 < ${count})
      select n from up) as ${name}`
  }

  /** SQL for a UUIDv7 of the time `at`. */
  idAt(at: string, n: string): string {
    const hex = (value: string, width: number): string =>
      this.isPostgres ? `lpad(to_hex(${value}), ${width}, '0')` : `printf('%0${width}x', ${value})`
    return `(${hex(`(${at}) / 65536`, 8)} || '-' || ${hex(`(${at}) % 65536`, 4)} || '-7000-8000-' || ${hex(n, 12)})`
  }

  /** A temporary table of these rows, each with its position as `n`. */
  async lookUp(name: string, columns: string, rows: unknown[][]): Promise<void> {
    await this.run(`create temporary table ${name} (n bigint primary key, ${columns})`)
    for (const batch of inBatches(rows.map((row, n) => `(${[n, ...row].map(quoted)})`)))
      await this.run(`insert into ${name} values ${batch}`)
  }

  /** Returns a function that adds one copy of the row that `where` finds for each row of `source`. */
  async copierOf<Name extends keyof Tables>(
    table: Name,
    where = 'true',
  ): Promise<(source: string, changes: Changes<Name>) => Promise<void>> {
    const [original] = await this.run<object>(`select * from "${table}" where ${where} limit 1`)
    if (!original) throw new Error(`There is no row of ${table} to copy`)
    const kept = Object.fromEntries(Object.entries(original).map(([name, value]) => [name, quoted(value)]))
    return (source, changes) => this.insert(table, source, { ...kept, ...changes })
  }

  async insert<Name extends keyof Tables>(table: Name, source: string, row: Changes<Name>): Promise<void> {
    const columns = Object.keys(row).map((name) => `"${name}"`)
    await this.run(`insert into "${table}" (${columns}) select ${Object.values(row)} from ${source}`)
  }
}
