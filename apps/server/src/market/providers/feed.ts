import { clashes, distanceKm, type FeedOrder, type FeedQuery, matches, type Page, type Supply } from '@cargo/domain'
import type { Database, OrderRow } from '../../infra/database/tables'
import { withinBox } from '../../infra/database/withinBox'
import { idCursor, inPages, toPage } from '../../infra/paging'
import { blockedWith } from '../../records/blocks'
import { offersWithProviders, offerView } from '../../records/offers/offers'
import { DEMAND_COLUMNS, demandOf, heldJobs, loadOrders, pickupOf, timingOfRow } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import { loadProfile, supplyOf, working } from '../../records/profiles'
import type { Caller, Context } from '../../services/context'

type Candidate = Pick<OrderRow, 'id' | 'expiresAt' | (typeof DEMAND_COLUMNS)[number]>

const CANDIDATES_PER_QUERY = 250

/** Up to `limit + 1` orders. The database narrows them to a box around the region; `matches` decides. */
async function findMatches(
  db: Database,
  supply: Supply,
  { cursor, limit, orderId }: FeedQuery,
  now: number,
): Promise<Candidate[]> {
  const blocked = await blockedWith(db, supply.userId)
  let open = db
    .selectFrom('orders')
    .select(['id', 'expiresAt', ...DEMAND_COLUMNS])
    .where('status', '=', 'open')
    .where('vehicleKind', '=', supply.vehicleKind)
    .where(withinBox('pickup', supply.regionCenter, supply.regionRadiusKm))
    .orderBy('id', 'desc')
  if (orderId) open = open.where('id', '=', orderId)
  const batches = inPages<Candidate>(CANDIDATES_PER_QUERY, (after, size) => {
    const before = after?.id ?? cursor
    return (before ? open.where('id', '<', before) : open).limit(size).execute()
  })
  const matching: Candidate[] = []
  for await (const batch of batches) {
    // Expiry is checked here: in the query, it would draw PostgreSQL to the index of all open orders.
    const offered = batch.filter((order) => order.expiresAt > now && !blocked.has(order.clientId))
    matching.push(...offered.filter((order) => matches(demandOf(order), supply)))
    if (matching.length > limit) break
  }
  return matching
}

export async function getFeed(
  { db, clock, presence }: Context,
  caller: Caller,
  query: FeedQuery,
): Promise<Page<FeedOrder>> {
  const supply = supplyOf(working(await loadProfile(db, caller.id)))
  const found = toPage(await findMatches(db, supply, query, clock.now()), query.limit, idCursor, (order) => order)
  if (found.items.length === 0) return { items: [] }
  const orders = await loadOrders(db, found.items)
  const pending = await offersWithProviders(db)
    .where('offers.providerId', '=', caller.id)
    .where('offers.status', '=', 'pending')
    .execute()
  const myOffers = new Map(pending.map((offer) => [offer.orderId, offerView(offer)]))
  const jobs = (await heldJobs(db, [caller.id])).map(timingOfRow)
  const position = (await presence.fixOf(caller.id)) ?? supply.regionCenter
  // One that was taken since it was found is no longer for a bidder to see.
  const items = orders
    .filter(({ status }) => status === 'open')
    .map((order) => ({
      distanceKm: Math.round(distanceKm(position, pickupOf(order)) * 10) / 10,
      clashes: clashes(timingOfRow(order), jobs, clock.now()),
      myOffer: myOffers.get(order.id) ?? null,
      ...orderView(order, 'bidder', clock.now()),
    }))
  return { ...found, items }
}
