import type { Context } from '../context'
import type { BusEvent } from './bus'
import type { Database } from './database/tables'

export interface Transaction {
  db: Database
  now: number
  /** Without the database: a query outside this transaction would wait for it for ever on SQLite. */
  context: Omit<Context, 'db' | 'bus'>
  /** Held back until the commit. */
  publish(event: BusEvent): void
}

const ATTEMPTS = 5

/**
 * Runs a use case atomically. `work` may run again after a deadlock, so it awaits nothing but its own queries.
 * Rows are locked in one order: the caller, the order, the provider's profile.
 */
export async function transact<Result>(context: Context, work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const events: BusEvent[] = []
    try {
      const result = await context.db
        .transaction()
        .execute((db) => work({ db, context, now: context.clock.now(), publish: (event) => void events.push(event) }))
      for (const event of events) context.bus.publish(event)
      return result
    } catch (error) {
      if (attempt === ATTEMPTS || !context.engine.isDeadlock(error)) throw error
    }
  }
}
