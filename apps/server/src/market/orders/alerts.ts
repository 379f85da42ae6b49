import { clashes, matches, rulerFrom, type Supply } from '@cargo/domain'
import { inBatches } from '../../infra/batches'
import type { OrderRow } from '../../infra/database/tables'
import { regionMayHold } from '../../infra/database/withinBox'
import { blockedWith } from '../../records/blocks'
import { demandOf, heldJobs, pickupOf, timingOfRow } from '../../records/orders/orders'
import { supplyOf } from '../../records/profiles'
import type { Transaction } from '../../records/transaction'
import { announceChange } from '../../services/notifications/notify'

/** The online providers whose feed holds the order. The database narrows them down; `matches` decides. */
async function matchingSupply({ db }: Transaction, order: OrderRow): Promise<Supply[]> {
  const demand = demandOf(order)
  const candidates = await db
    .selectFrom('profiles')
    .select(['userId', 'vehicleKind', 'capacityKg', 'limits', 'regionLat', 'regionLng', 'regionRadiusKm'])
    .where('online', '=', 1)
    .where('vehicleKind', '=', order.vehicleKind)
    .where(regionMayHold(demand.pickup))
    .execute()
  const blocked = await blockedWith(db, order.clientId)
  return candidates.map(supplyOf).filter((supply) => !blocked.has(supply.userId) && matches(demand, supply))
}

/** The ids of the online providers whose feed holds the order. */
export const matchingProviders = async (tx: Transaction, order: OrderRow): Promise<string[]> =>
  (await matchingSupply(tx, order)).map(({ userId }) => userId)

/** The same, in the order in which to alert them. */
export async function matchingNearestFirst(tx: Transaction, order: OrderRow): Promise<string[]> {
  const matching = await matchingSupply(tx, order)
  const fixes = await tx.context.presence.fixesOf(matching.map(({ userId }) => userId))
  const kmTo = rulerFrom(pickupOf(order))
  return matching
    .map(({ userId, regionCenter }, index) => ({ userId, km: kmTo(fixes[index] ?? regionCenter) }))
    .sort((a, b) => a.km - b.km)
    .map(({ userId }) => userId)
}

/** Leaves out providers who could not take the order, so that nobody is disturbed at work for nothing. */
export async function freeFor({ db, now }: Transaction, order: OrderRow, providerIds: string[]): Promise<string[]> {
  const busy = new Set<string | null>()
  for (const batch of inBatches(providerIds)) {
    for (const job of await heldJobs(db, batch)) {
      if (clashes(timingOfRow(order), [timingOfRow(job)], now)) busy.add(job.providerId)
    }
  }
  return providerIds.filter((id) => !busy.has(id))
}

export const refreshFeeds = (tx: Transaction, order: OrderRow, providerIds: string[]): void =>
  announceChange(tx, providerIds, order.id, true)

/** For an order that is no longer open. */
export const removeFromFeeds = async (tx: Transaction, order: OrderRow): Promise<void> =>
  refreshFeeds(tx, order, await matchingProviders(tx, order))
