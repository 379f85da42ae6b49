import type { Bus } from '../infra/bus'
import type { Clock } from '../infra/clock'
import type { Engine } from '../infra/database/engines'
import type { Database } from '../infra/database/tables'
import type { KeyedHash } from '../infra/secret'
import type { Settings } from '../infra/settings'
import type { MarketEvent } from './events'

/** The part of a server that reads and writes records. */
export interface RecordsContext {
  settings: Settings
  clock: Clock
  db: Database
  engine: Engine
  hash: KeyedHash
  bus: Bus<MarketEvent>
}

/** It holds no outside service, so that nothing waits for one while rows are locked. */
export interface Transaction extends Pick<RecordsContext, 'settings' | 'db' | 'engine' | 'hash'> {
  now: number
  /** Held back until the commit. */
  publish(event: MarketEvent): void
}

const ATTEMPTS = 5

/**
 * Runs a use case atomically. `work` may run again after a deadlock, so it awaits nothing but its own queries.
 * Rows are locked in one order: the caller, the order, the provider's profile.
 */
export async function transact<Result>(
  context: RecordsContext,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const { settings, engine, hash, clock, bus } = context
  for (let attempt = 1; ; attempt++) {
    const events: MarketEvent[] = []
    const publish = (event: MarketEvent): void => void events.push(event)
    let isCommitting = false
    try {
      const result = await context.db.transaction().execute(async (db) => {
        const outcome = await work({ db, settings, engine, hash, now: clock.now(), publish })
        isCommitting = true
        return outcome
      })
      if (events.length > 0) await bus.publish(events)
      return result
    } catch (error) {
      // A commit whose answer was lost may have gone through.
      if (isCommitting && events.length > 0 && settings.DATABASE_URL) await bus.publish([{ type: 'gap' }])
      if (attempt === ATTEMPTS || !engine.deservesRetry(error)) throw error
    }
  }
}
