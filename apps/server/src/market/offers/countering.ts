import { LIMITS, type NamedPrice, type Offer } from '@cargo/domain'
import { describePrice } from '@cargo/domain/translate'
import type { Caller } from '../../infra/caller'
import { fieldRefusal, found, inCurrency, Refusal } from '../../infra/refusal'
import type { Side } from '../../records/orders/access'
import { loadOffer, type OfferRecord, offerView, saveOffer } from '../../records/orders/offers'
import { isOpen, lockOrder, type OrderRow } from '../../records/orders/orders'
import { lockCaller } from '../../records/people/users'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { notify } from '../../services/notifications/notify'

// A counter-offer binds nobody. The provider takes it by making a new offer at that price, which the client then accepts.

async function lockPendingOffer(
  tx: Transaction,
  caller: Caller,
  id: string,
  side: Side,
): Promise<{ offer: OfferRecord; order: OrderRow }> {
  await lockCaller(tx, caller)
  const seen = found(await loadOffer(tx.db, id))
  if (seen[`${side}Id`] !== caller.id) throw new Refusal('not_found')
  const order = found(await lockOrder(tx, seen.orderId))
  const offer = found(await loadOffer(tx.db, id))
  if (!isOpen(order, tx.now)) throw new Refusal('order_closed')
  if (offer.status !== 'pending') throw new Refusal('offer_closed')
  return { offer, order }
}

export function counterOffer(context: Context, caller: Caller, id: string, typed: number | NamedPrice): Promise<Offer> {
  return transact(context, async (tx) => {
    const { offer, order } = await lockPendingOffer(tx, caller, id, 'client')
    const { price } = inCurrency(order.currency, { price: typed })
    if (offer.counterPrice === price) return offerView(offer)
    if (price >= offer.price) throw fieldRefusal('price', 'counterNotLower')
    if (offer.counterCount >= LIMITS.countersPerOffer) throw new Refusal('limit_reached')
    await notify(tx, [{ userId: offer.providerId, role: 'provider' }], {
      type: 'counter',
      orderId: order.id,
      values: (language) => ({ price: describePrice(price, order, language) }),
    })
    return offerView(
      await saveOffer(tx, offer, { counterPrice: price, counterDeclined: false, counterCount: offer.counterCount + 1 }),
    )
  })
}

export function declineCounter(context: Context, caller: Caller, id: string): Promise<Offer> {
  return transact(context, async (tx) => {
    const { offer, order } = await lockPendingOffer(tx, caller, id, 'provider')
    if (offer.counterPrice === null) throw new Refusal('wrong_status')
    if (offer.counterDeclined) return offerView(offer)
    await notify(tx, [{ userId: order.clientId, role: 'client' }], {
      type: 'counterDeclined',
      orderId: order.id,
      values: (language) => ({ price: describePrice(offer.price, order, language) }),
    })
    return offerView(await saveOffer(tx, offer, { counterDeclined: true }))
  })
}
