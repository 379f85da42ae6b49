import { clashes, describePrice, type Offer } from '@cargo/domain'
import { lockCaller } from '../accounts/users'
import type { Caller, Context } from '../context'
import { found, Refusal } from '../infra/refusal'
import { transact } from '../infra/transaction'
import { asProviders, notify } from '../notifications/notify'
import { removeFromFeeds } from '../orders/alerts'
import { heldJobs, isOpen, lockOrder, reminderFor, saveOrder, timingOfRow } from '../orders/orderRecord'
import { announceAvailability } from '../presence/availability'
import { lockProfile } from '../providers/profileRecord'
import { closeOrderOffers, withdrawClashingOffers } from './closing'
import { announceOffers, loadOffer, offerView } from './offerRecord'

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

    await tx.db.updateTable('offers').set({ status: 'accepted' }).where('id', '=', id).execute()
    await announceOffers(tx, [offer])
    const losers = await closeOrderOffers(tx, orderId, 'declined')
    await saveOrder(tx, order, {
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
    await withdrawClashingOffers(tx, providerId)
    await announceAvailability(tx, providerId)
    await removeFromFeeds(tx, order)
    await notify(tx, asProviders([providerId]), {
      type: 'offerAccepted',
      orderId,
      vehicleKind: order.vehicleKind,
      values: (language) => ({ price: describePrice(offer.price, order, language) }),
    })
    await notify(tx, asProviders(losers), { type: 'offerDeclined', orderId })
    return offerView({ ...offer, status: 'accepted' })
  })
}
