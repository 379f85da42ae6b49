import type { PostgresPool, PostgresPoolClient } from 'kysely'
import pg from 'pg'

/** Each holds a plan in the database's memory. Any more run unprepared, until the connection is replaced. */
const MOST_STATEMENTS = 400
/** Only an insert of many rows has more, and its text changes with their number. */
const MOST_PARAMETERS = 60

/** A migration has added a column to a prepared `select *`. It can come from a newer server, while this one runs. */
export const isStalePlan = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery'

function preparing(client: pg.PoolClient): PostgresPoolClient {
  const names = new Map<string, string>()
  let prepared = 0
  async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    if (!names.has(text) && names.size < MOST_STATEMENTS && values.length > 0 && values.length <= MOST_PARAMETERS)
      names.set(text, `s${prepared++}`)
    const isInTransaction = client.getTransactionStatus() !== 'I'
    try {
      return await client.query({ name: names.get(text), text, values })
    } catch (error) {
      if (!isStalePlan(error)) throw error
      names.clear()
      // A transaction is lost by now, and `transact` runs it again.
      if (isInTransaction) throw error
      return client.query(text, values)
    }
  }
  // The pool gives a client a new `release` each time that it lends it. Kysely's cursors are not used.
  return { query, release: (destroy?: boolean) => client.release(destroy) } as unknown as PostgresPoolClient
}

/** Prepares each statement once on each connection. Planning the order view costs more than running it. */
export function preparingPool(pool: pg.Pool): PostgresPool {
  const wrapped = new WeakMap<pg.PoolClient, PostgresPoolClient>()
  return {
    async connect() {
      const client = await pool.connect()
      const wrapper = wrapped.get(client) ?? preparing(client)
      wrapped.set(client, wrapper)
      return wrapper
    },
    end: () => pool.end(),
  }
}
