import { clashes, describePrice, distanceKm, LIMITS, matches } from '@cargo/domain'
import { inBatches } from '../infra/batches'
import type { OrderRow } from '../infra/database/tables'
import { withinBox } from '../infra/database/withinBox'
import type { Transaction } from '../infra/transaction'
import { announceChange, asProviders, notify } from '../notifications/notify'
import { supplyOf } from '../providers/profileRecord'
import { blockedWith } from '../safety/blockedPairs'
import { demandOf, heldJobs, timingOfRow } from './orderRecord'

/** The ids of the online providers whose feed holds the order, nearest first. */
export async function matchingProviders({ db, context }: Transaction, order: OrderRow): Promise<string[]> {
  const demand = demandOf(order)
  const candidates = await db
    .selectFrom('profiles')
    .select(['userId', 'vehicleKind', 'capacityKg', 'limits', 'regionLat', 'regionLng', 'regionRadiusKm'])
    .where('online', '=', 1)
    .where('vehicleKind', '=', order.vehicleKind)
    .where(withinBox('region', demand.pickup, LIMITS.regionRadiusKm.max))
    .execute()
  const blocked = await blockedWith(db, order.clientId)
  return candidates
    .map(supplyOf)
    .filter((supply) => !blocked.has(supply.userId) && matches(demand, supply))
    .map(({ userId, regionCenter }) => ({
      userId,
      km: distanceKm(demand.pickup, context.presence.fixOf(userId) ?? regionCenter),
    }))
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

export const alertProviders = (tx: Transaction, order: OrderRow, providerIds: string[]): Promise<void> =>
  notify(tx, asProviders(providerIds), {
    type: 'newOrder',
    orderId: order.id,
    vehicleKind: order.vehicleKind,
    values: (language) => ({
      summary: [order.clientPrice && describePrice(order.clientPrice, order, language), order.description]
        .filter(Boolean)
        .join(' · '),
    }),
  })

export const refreshFeeds = (tx: Transaction, order: OrderRow, providerIds: string[]): void =>
  announceChange(tx, providerIds, order.id)

/** For an order that is no longer open. */
export const removeFromFeeds = async (tx: Transaction, order: OrderRow): Promise<void> =>
  refreshFeeds(tx, order, await matchingProviders(tx, order))
