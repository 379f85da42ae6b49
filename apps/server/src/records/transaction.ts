import type { BusEvent } from '../infra/bus'
import type { Database } from '../infra/database/tables'
import type { Context } from '../services/context'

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
    const publish = (event: BusEvent): void => void events.push(event)
    let isCommitting = false
    try {
      const result = await context.db.transaction().execute(async (db) => {
        const outcome = await work({ db, context, now: context.clock.now(), publish })
        isCommitting = true
        return outcome
      })
      if (events.length > 0) await context.bus.publish(events)
      return result
    } catch (error) {
      // A commit whose answer was lost may have gone through.
      if (isCommitting && events.length > 0 && context.settings.DATABASE_URL)
        await context.bus.publish([{ type: 'gap' }])
      if (attempt === ATTEMPTS || !context.engine.deservesRetry(error)) throw error
    }
  }
}
