import { clashes, type Offer } from '@cargo/domain'
import { describePrice } from '@cargo/domain/translate'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { announceAvailability } from '../../records/availability'
import { closeOrderOffers } from '../../records/orders/offerClosing'
import { loadOffer, offerView, saveOffer } from '../../records/orders/offers'
import { saveOrder } from '../../records/orders/orderRecord'
import { heldJobs, isOpen, lockOrder, reminderFor, timingOfRow } from '../../records/orders/orders'
import { lockProfile } from '../../records/people/profiles'
import { lockCaller } from '../../records/people/users'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { asProviders, notify } from '../../services/notifications/notify'
import { removeFromFeeds } from '../orders/alerts'
import { withdrawClashingOffers } from '../orders/clashingOffers'

export function acceptOffer(context: Context, caller: Caller, id: string): Promise<Offer> {
  return transact(context, async (tx) => {
    await lockCaller(tx, caller)
    const { orderId, providerId, clientId } = found(await loadOffer(tx.db, id))
    if (clientId !== caller.id) throw new Refusal('not_found')
    // The order's lock settles a race with cancelling; the profile's, one with withdrawing or with another client.
    const order = found(await lockOrder(tx, orderId))
    const profile = await lockProfile(tx, providerId)
    const offer = found(await loadOffer(tx.db, id))
    if (offer.status === 'accepted' && order.status !== 'cancelled') return offerView(offer)
    if (!isOpen(order, tx.now)) throw new Refusal('order_closed')
    if (offer.status !== 'pending' || profile?.status !== 'approved') throw new Refusal('offer_closed')
    const jobs = (await heldJobs(tx.db, [providerId])).map(timingOfRow)
    if (clashes(timingOfRow(order), jobs, tx.now)) throw new Refusal('provider_busy')

    const accepted = await saveOffer(tx, offer, { status: 'accepted' })
    const losers = await closeOrderOffers(tx, orderId, 'declined')
    const job = await saveOrder(tx, order, {
      status: 'assigned',
      acceptedOfferId: id,
      providerId,
      plate: profile.plate,
      agreedPrice: offer.price,
      agreedTotal: offer.total,
      includes: offer.includes,
      hourlyRate: offer.hourlyRate,
      acceptedAt: tx.now,
      remindAt: reminderFor(order.scheduledAt, tx.now),
    })
    await announceAvailability(tx, providerId)
    await removeFromFeeds(tx, order)
    await withdrawClashingOffers(tx, job, {
      type: 'offerAccepted',
      orderId,
      vehicleKind: order.vehicleKind,
      values: (language) => ({ price: describePrice(offer.price, order, language) }),
    })
    await notify(tx, asProviders(losers), { type: 'offerDeclined', orderId })
    return offerView(accepted)
  })
}
