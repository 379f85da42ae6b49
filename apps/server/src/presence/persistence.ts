import type { Context } from '../context'
import { inBatches } from '../infra/batches'
import { loadAvailabilities } from './availability'

/** Fills presence from the database, then keeps it in step with each commit. */
export async function restorePresence({ db, bus, presence }: Context): Promise<void> {
  const saved = await db.selectFrom('locationPings').selectAll().execute()
  const fixes = new Map(saved.map(({ providerId, lat, lng, at }) => [providerId, { lat, lng, at }]))
  for (const [providerId, availability] of await loadAvailabilities(db)) {
    presence.setAvailability(providerId, availability, fixes.get(providerId))
  }
  bus.subscribe((event) => {
    if (event.type === 'availability') presence.setAvailability(event.providerId, event.availability)
  })
}

/** Keeps each provider's latest position alone, so that a restart does not empty the map. */
export async function savePositions({ db, presence }: Context): Promise<void> {
  const { moved, gone } = presence.drainUnsaved()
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
