// Both databases store a boolean as 0 or 1, and a list or an object as JSON. Only this floor sees them that way.

import { type Insertable, type RawBuilder, type Selectable, sql } from 'kysely'
import type { Flag, Tables } from '../infra/database/tables'

type DecodedValue<Value> = Value extends Flag
  ? boolean
  : Value extends string
    ? 'parsed' extends keyof Value
      ? NonNullable<Value['parsed']>
      : Value
    : Value

export type Decoded<Stored> = { [Column in keyof Stored]: DecodedValue<Stored[Column]> }

type Stored<Table extends keyof Tables> = Selectable<Tables[Table]>

/** A table's row, as use cases see it. */
export type Row<Table extends keyof Tables> = Decoded<Stored<Table>>

/** What an insert needs: a row without the columns that have a default. */
export type NewRow<Table extends keyof Tables> = Decoded<Insertable<Tables[Table]>>

type EncodingOf<Value> = Value extends Flag ? 'flag' : 'parsed' extends keyof Value ? 'json' : never

type Encodings<Stored> = {
  [Column in keyof Stored as [EncodingOf<Stored[Column]>] extends [never] ? never : Column]: EncodingOf<Stored[Column]>
}

export interface Codec<Table extends keyof Tables> {
  /** Takes any selection of the table's columns. A joined table's columns must need no decoding. */
  decode<Selected extends Partial<Stored<Table>>>(row: Selected): Decoded<Selected>
  encode<Values extends Partial<Row<Table>>>(values: Values): Pick<Stored<Table>, keyof Values & keyof Stored<Table>>
}

type Converters = Record<'flag' | 'json', (value: unknown) => unknown>

const DECODERS: Converters = { flag: (value) => value === 1, json: (value) => JSON.parse(value as string) }
const ENCODERS: Converters = { flag: (value) => (value ? 1 : 0), json: (value) => JSON.stringify(value) }

/** The compiler requires each flag and JSON column of the table to be listed. */
export function codecOf<Table extends keyof Tables>(encodings: Encodings<Stored<Table>>): Codec<Table> {
  const columns = Object.entries(encodings) as [string, keyof Converters][]
  const converter = (converters: Converters) => (values: object) => {
    const row: Record<string, unknown> = { ...values }
    for (const [name, encoding] of columns) {
      if (row[name] !== undefined && row[name] !== null) row[name] = converters[encoding](row[name])
    }
    return row
  }
  return { decode: converter(DECODERS), encode: converter(ENCODERS) } as Codec<Table>
}

/** Whether saving these values would leave the row as it is. */
export const alreadyHolds = <Row extends object>(row: Row, values: Partial<Row>): boolean =>
  Object.entries(values).every(([name, value]) => JSON.stringify(row[name as keyof Row]) === JSON.stringify(value))

// For a flag column in a query that no codec takes part in.
export const TRUE: RawBuilder<Flag> = sql.lit(1)
export const FALSE: RawBuilder<Flag> = sql.lit(0)
