import type { Offer, OffersQuery, Page } from '@cargo/domain'
import { sql } from 'kysely'
import type { Caller } from '../../infra/caller'
import { idCursor, toPage } from '../../infra/paging'
import { found } from '../../infra/refusal'
import { loadViewer, standingOf } from '../../records/orders/access'
import { findOffers, offersBy, offerView } from '../../records/orders/offers'
import { loadOrderRow } from '../../records/orders/orders'
import type { Context } from '../../services/context'

/** The client sees every offer. A provider sees their own, even after losing sight of the order. */
export async function listOffers(
  { db }: Context,
  caller: Caller,
  orderId: string,
  query: OffersQuery,
): Promise<Page<Offer>> {
  const order = found(await loadOrderRow(db, orderId))
  const isClient = order.clientId === caller.id
  if (!isClient && standingOf(order, await loadViewer(db, caller)) !== 'bidder') {
    found((await offersBy(db, caller.id, orderId))[0])
  }
  const offers = await findOffers(db, (all) => {
    let listed = all.where('offers.orderId', '=', orderId)
    if (!isClient) listed = listed.where('offers.providerId', '=', caller.id)
    if (query.status) listed = listed.where('offers.status', '=', sql.lit(query.status))
    if (query.cursor) listed = listed.where('offers.id', '>', query.cursor)
    return listed.orderBy('offers.id').limit(query.limit + 1)
  })
  return toPage(offers, query.limit, idCursor, offerView)
}
