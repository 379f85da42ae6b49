import { withDatabase } from '../../database'
import type { ServerSettings } from '../../serverProcess'
import type { Cast } from '../cast'
import { bulkLoad } from './bulkLoad'
import { addHistory } from './history'
import { addOversight } from './oversight'
import { addPeople } from './people'
import type { Size } from './sizes'
import { addToday } from './today'

/** Grows a stopped server's database, which holds the cast, into a country. */
export function fillMarket(settings: ServerSettings, cast: Cast, size: Size): Promise<void> {
  const now = Date.now()
  return withDatabase(settings, (db) =>
    bulkLoad(db, settings.DATABASE_URL !== undefined, async (filler) => {
      for (const add of [addPeople, addHistory, addToday, addOversight]) await add(filler, cast, size, now)
    }),
  )
}
