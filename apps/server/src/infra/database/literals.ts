import { type RawBuilder, sql } from 'kysely'

/**
 * Writes constants into a query's text, as `sql.lit` does for one. Statuses are written so because a partial index,
 * such as that of open orders, serves a prepared statement only if its condition is a literal.
 */
export const literals = <const Value extends string>(values: readonly Value[]): RawBuilder<Value>[] =>
  values.map((value) => sql.lit(value))
