import { clashes, type Demand, matches, rulerFrom, type Supply } from '@cargo/domain'
import { inBatches } from '../../infra/batches'
import { announceChange } from '../../records/events'
import { demandOf, heldJobs, type OrderRow, pickupOf, timingOfRow } from '../../records/orders/orders'
import { blockedWith } from '../../records/people/blocks'
import { findCandidates } from '../../records/people/profiles'
import type { Transaction } from '../../records/transaction'
import type { Context } from '../../services/context'
import type { Locator } from '../../services/presence/presence'

/** The online providers whose feed holds the order. The database narrows them down; `matches` decides. */
async function matchingSupply({ db }: Transaction, order: OrderRow): Promise<Supply[]> {
  const demand = demandOf(order)
  const candidates = await findCandidates(db, demand)
  const blocked = await blockedWith(db, order.clientId)
  return candidates.filter((supply) => !blocked.has(supply.userId) && matches(demand, supply))
}

/** The ids of the online providers whose feed holds the order. */
export const matchingProviders = async (tx: Transaction, order: OrderRow): Promise<string[]> =>
  (await matchingSupply(tx, order)).map(({ userId }) => userId)

/** Reads where the providers are whom an order may alert. It can wait for Valkey, so it comes before the transaction. */
export const locateCandidates = (
  { db, presence }: Context,
  findDemand: () => Promise<Pick<Demand, 'vehicleKind' | 'pickup'> | undefined>,
): Promise<Locator> =>
  presence.locate(async () => {
    const demand = await findDemand()
    return demand ? (await findCandidates(db, demand)).map(({ userId }) => userId) : []
  })

/** `matchingProviders`, in the order in which to alert them. One with no known position counts from their region's centre. */
export async function matchingNearestFirst(tx: Transaction, order: OrderRow, fixOf: Locator): Promise<string[]> {
  const matching = await matchingSupply(tx, order)
  const kmTo = rulerFrom(pickupOf(order))
  return matching
    .map(({ userId, regionCenter }) => ({ userId, km: kmTo(fixOf(userId) ?? regionCenter) }))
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

/** Has providers' apps drop an order that is no longer open. */
export const removeFromFeeds = async (tx: Transaction, order: OrderRow): Promise<void> =>
  refreshFeeds(tx, order, await matchingProviders(tx, order))
