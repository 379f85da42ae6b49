import { type Fix, TIMES } from '@cargo/domain'
import type { Context } from '../context'
import { inBatches } from '../infra/batches'
import type { Database } from '../infra/database/tables'

export async function loadPositions(db: Database): Promise<Map<string, Fix>> {
  const saved = await db.selectFrom('locationPings').selectAll().execute()
  return new Map(saved.map(({ providerId, lat, lng, at }) => [providerId, { lat, lng, at }]))
}

/** Keeps each provider's latest position alone, so that a restart does not empty the map. */
export async function savePositions({ db, presence }: Context): Promise<void> {
  const { moved, gone } = await presence.drainUnsaved()
  for (const ids of inBatches(gone)) await db.deleteFrom('locationPings').where('providerId', 'in', ids).execute()
  for (const rows of inBatches(moved)) {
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

/** Going offline drops a position at once. This is for a phone that fell silent while online. */
export async function forgetOldPositions({ db, presence, clock }: Context): Promise<void> {
  const since = clock.now() - TIMES.positionLifetime
  const old = await db.selectFrom('locationPings').select('providerId').where('at', '<', since).execute()
  for (const ids of inBatches(old.map(({ providerId }) => providerId))) {
    await presence.forgetPositions(ids, since)
    await db.deleteFrom('locationPings').where('providerId', 'in', ids).where('at', '<', since).execute()
  }
}
