import type { Database } from '../infra/database/tables'
import { codecOf, type Row } from './codec'

const dailyOrders = codecOf<'dailyOrders'>({ waits: 'json' })

export type DailyOrdersRow = Row<'dailyOrders'>

const allDays = (db: Database) => db.selectFrom('dailyOrders').selectAll()
type DaysQuery = ReturnType<typeof allDays>

export const findDailyOrders = async (db: Database, narrow: (all: DaysQuery) => DaysQuery): Promise<DailyOrdersRow[]> =>
  (await narrow(allDays(db)).execute()).map(dailyOrders.decode)

/** Adds the counts to those that each day has, and replaces its histogram. */
export async function addDailyOrders(db: Database, days: DailyOrdersRow[]): Promise<void> {
  await db
    .insertInto('dailyOrders')
    .values(days.map(dailyOrders.encode))
    .onConflict((conflict) =>
      conflict.columns(['kind', 'day']).doUpdateSet((eb) => ({
        filled: eb('dailyOrders.filled', '+', eb.ref('excluded.filled')),
        unfilled: eb('dailyOrders.unfilled', '+', eb.ref('excluded.unfilled')),
        waits: eb.ref('excluded.waits'),
      })),
    )
    .execute()
}
