import { clashes, distanceKm, type FeedOrder, matches, type Page, type PageQuery, type Supply } from '@cargo/domain'
import type { Caller, Context } from '../context'
import type { Database } from '../infra/database/tables'
import { withinBox } from '../infra/database/withinBox'
import { idCursor, toPage } from '../infra/paging'
import { offersWithProviders, offerView } from '../offers/offerRecord'
import { demandOf, heldJobs, loadOrders, type OrderRecord, pickupOf, timingOfRow } from '../orders/orderRecord'
import { orderView } from '../orders/orderView'
import { blockedWith } from '../safety/blockedPairs'
import { loadProfile, supplyOf, working } from './profileRecord'

/** The database narrows orders to a box around the region; `matches` decides. */
async function findMatches(
  db: Database,
  supply: Supply,
  { cursor, limit }: PageQuery,
  now: number,
): Promise<OrderRecord[]> {
  const batchSize = 2 * (limit + 1)
  const blocked = await blockedWith(db, supply.userId)
  const matching: OrderRecord[] = []
  for (let before = cursor; ; ) {
    const batch = await loadOrders(db, (all) => {
      let open = all
        .where('orders.status', '=', 'open')
        .where('orders.vehicleKind', '=', supply.vehicleKind)
        .where('orders.expiresAt', '>', now)
        .where(withinBox('pickup', supply.regionCenter, supply.regionRadiusKm))
      if (before) open = open.where('orders.id', '<', before)
      return open.orderBy('orders.id', 'desc').limit(batchSize)
    })
    matching.push(...batch.filter((order) => !blocked.has(order.clientId) && matches(demandOf(order), supply)))
    if (matching.length > limit || batch.length < batchSize) return matching
    before = batch.at(-1)?.id
  }
}

export async function getFeed(
  { db, clock, presence }: Context,
  caller: Caller,
  query: PageQuery,
): Promise<Page<FeedOrder>> {
  const supply = supplyOf(working(await loadProfile(db, caller.id)))
  const orders = await findMatches(db, supply, query, clock.now())
  const pending = await offersWithProviders(db)
    .where('offers.providerId', '=', caller.id)
    .where('offers.status', '=', 'pending')
    .execute()
  const myOffers = new Map(pending.map((offer) => [offer.orderId, offerView(offer)]))
  const jobs = (await heldJobs(db, [caller.id])).map(timingOfRow)
  const position = (await presence.fixOf(caller.id)) ?? supply.regionCenter
  return toPage(orders, query.limit, idCursor, (order) => ({
    ...orderView(order, 'bidder', clock.now()),
    distanceKm: Math.round(distanceKm(position, pickupOf(order)) * 10) / 10,
    clashes: clashes(timingOfRow(order), jobs, clock.now()),
    myOffer: myOffers.get(order.id) ?? null,
  }))
}
