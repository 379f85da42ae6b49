import { type Fix, TIMES } from '@cargo/domain'
import { inBatches, inTurns } from '../../infra/batches'
import type { Database } from '../../infra/database/tables'
import type { Context } from '../context'
import type { UnsavedPositions } from './presence'

/** A few milliseconds of work. */
const ROWS_PER_TURN = 500

export async function loadPositions(db: Database): Promise<Map<string, Fix>> {
  const saved = await db.selectFrom('locationPings').selectAll().execute()
  return new Map(saved.map(({ providerId, lat, lng, at }) => [providerId, { lat, lng, at }]))
}

async function write(db: Database, { moved, gone }: UnsavedPositions): Promise<void> {
  for (const ids of inBatches(gone)) await db.deleteFrom('locationPings').where('providerId', 'in', ids).execute()
  for await (const rows of inTurns(moved, ROWS_PER_TURN)) {
    await db
      .insertInto('locationPings')
      .values(rows)
      .onConflict((conflict) =>
        conflict.column('providerId').doUpdateSet(({ ref }) => ({
          orderId: ref('excluded.orderId'),
          lat: ref('excluded.lat'),
          lng: ref('excluded.lng'),
          at: ref('excluded.at'),
        })),
      )
      .execute()
  }
}

/** Keeps each provider's latest position alone, so that a restart does not empty the map. */
export async function savePositions({ db, presence }: Context, isLastChance = false): Promise<void> {
  const unsaved = await presence.drainUnsaved(isLastChance)
  try {
    await write(db, unsaved)
  } catch (error) {
    await presence.markUnsaved([...unsaved.gone, ...unsaved.moved.map(({ providerId }) => providerId)])
    throw error
  }
}

/** Going offline drops a position at once. This is for a phone that fell silent while online. */
export async function forgetOldPositions({ db, presence, clock }: Context): Promise<void> {
  const since = clock.now() - TIMES.positionLifetime
  const old = await db.selectFrom('locationPings').select('providerId').where('at', '<', since).execute()
  for (const ids of inBatches(old.map(({ providerId }) => providerId))) {
    await presence.forgetPositions(ids, since)
    await db.deleteFrom('locationPings').where('providerId', 'in', ids).where('at', '<', since).execute()
  }
}
