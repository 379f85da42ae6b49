import type { Offer, OffersQuery, Page } from '@cargo/domain'
import { idCursor, toPage } from '../../infra/paging'
import { found } from '../../infra/refusal'
import { offersWithProviders, offerView } from '../../records/offers/offers'
import { loadViewer, standingOf } from '../../records/orders/access'
import { loadOrderRow } from '../../records/orders/orders'
import type { Caller, Context } from '../../services/context'

/** The client sees every offer. A provider sees their own, even after losing sight of the order. */
export async function listOffers(
  { db }: Context,
  caller: Caller,
  orderId: string,
  query: OffersQuery,
): Promise<Page<Offer>> {
  const order = found(await loadOrderRow(db, orderId))
  let offers = offersWithProviders(db).where('offers.orderId', '=', orderId)
  if (order.clientId !== caller.id) {
    offers = offers.where('offers.providerId', '=', caller.id)
    const isBidder = standingOf(order, await loadViewer(db, caller)) === 'bidder'
    if (!isBidder) found(await offers.limit(1).executeTakeFirst())
  }
  if (query.status) offers = offers.where('offers.status', '=', query.status)
  if (query.cursor) offers = offers.where('offers.id', '>', query.cursor)
  return toPage(
    await offers
      .orderBy('offers.id')
      .limit(query.limit + 1)
      .execute(),
    query.limit,
    idCursor,
    offerView,
  )
}
