import {
  clashes,
  distanceKm,
  type FeedOrder,
  type FeedQuery,
  type Page,
  type PageQuery,
  type Supply,
} from '@cargo/domain'
import { sql } from 'kysely'
import type { Caller } from '../../infra/caller'
import type { Database } from '../../infra/database/tables'
import { idCursor, inPages, toPage } from '../../infra/paging'
import { suits } from '../../records/orders/access'
import { findOffers, offerView } from '../../records/orders/offers'
import { loadOrders } from '../../records/orders/orderRecord'
import { findOpenOrdersNear, heldJobs, type OpenOrder, pickupOf, timingOfRow } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import { blockedWith } from '../../records/people/blocks'
import { loadProfile, supplyOf, working } from '../../records/people/profiles'
import type { Context } from '../../services/context'
import { isFresh } from '../../services/presence/presence'

const CANDIDATES_PER_QUERY = 250

/** Up to `limit + 1` orders. The database narrows them to a box around the region; `matches` decides. */
async function findMatches(
  db: Database,
  supply: Supply,
  { cursor, limit, orderId }: FeedQuery,
  now: number,
): Promise<OpenOrder[]> {
  const blocked = await blockedWith(db, supply.userId)
  const batches = inPages<OpenOrder>(CANDIDATES_PER_QUERY, (after, size) =>
    findOpenOrdersNear(db, supply, { before: after?.id ?? cursor, onlyId: orderId, limit: size }),
  )
  const matching: OpenOrder[] = []
  for await (const batch of batches) {
    // Expiry is checked here: in the query, it would draw PostgreSQL to the index of all open orders.
    matching.push(...batch.filter(({ expiresAt, demand }) => expiresAt > now && suits(demand, { supply, blocked })))
    if (matching.length > limit) break
  }
  return matching
}

/** These orders as one of their bidders sees them. */
async function feedRows(
  { db, clock, presence }: Context,
  caller: Caller,
  wanted: { id: string }[],
): Promise<FeedOrder[]> {
  if (wanted.length === 0) return []
  const orders = await loadOrders(db, wanted)
  const pending = await findOffers(db, (all) =>
    all.where('offers.providerId', '=', caller.id).where('offers.status', '=', sql.lit('pending')),
  )
  const myOffers = new Map(pending.map((offer) => [offer.orderId, offerView(offer)]))
  const jobs = (await heldJobs(db, [caller.id])).map(timingOfRow)
  const fix = await presence.fixOf(caller.id)
  const now = clock.now()
  // An order that was taken between the two queries must not be shown to a bidder.
  return orders
    .filter(({ status }) => status === 'open')
    .map((order) => ({
      distanceKm: isFresh(fix, now) ? Math.round(distanceKm(fix, pickupOf(order)) * 10) / 10 : null,
      clashes: clashes(timingOfRow(order), jobs, now),
      myOffer: myOffers.get(order.id) ?? null,
      ...orderView(order, 'bidder', now),
    }))
}

export async function getFeed(context: Context, caller: Caller, query: FeedQuery): Promise<Page<FeedOrder>> {
  const { db, clock } = context
  const supply = supplyOf(working(await loadProfile(db, caller.id)))
  const page = toPage(await findMatches(db, supply, query, clock.now()), query.limit, idCursor)
  return { ...page, items: await feedRows(context, caller, page.items) }
}

export async function listStandingOffers(
  context: Context,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<FeedOrder>> {
  const standing = await context.db
    .selectFrom('offers')
    .select('orderId as id')
    .where('providerId', '=', caller.id)
    .where('status', '=', sql.lit('pending'))
    .execute()
  // These few are sorted here: in the query, it would draw the database to the index of all the provider's offers.
  const later = standing.filter(({ id }) => !cursor || id < cursor).sort((a, b) => (a.id < b.id ? 1 : -1))
  const page = toPage(later, limit, idCursor)
  return { ...page, items: await feedRows(context, caller, page.items) }
}
