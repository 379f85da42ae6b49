import { canEditReview, type Review, type ReviewForm } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { announceAvailability } from '../../records/availability'
import { alreadyHolds } from '../../records/codec'
import { lockOwnOrder } from '../../records/orders/access'
import { touchOrder } from '../../records/orders/orderRecord'
import { computeRating, loadReview, reviewView, upsertReview } from '../../records/orders/reviews'
import { lockProfile, updateProfile } from '../../records/people/profiles'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'

export async function recomputeRating(tx: Transaction, providerId: string): Promise<void> {
  // An erased provider has no profile, but their client can still write or edit the review.
  if (!(await lockProfile(tx, providerId))) return
  await updateProfile(tx, providerId, await computeRating(tx.db, providerId))
  await announceAvailability(tx, providerId)
}

export function saveReview(context: Context, caller: Caller, orderId: string, form: ReviewForm): Promise<Review> {
  return transact(context, async (tx) => {
    const { order, user } = await lockOwnOrder(tx, caller, { id: orderId, only: 'client' })
    const { providerId } = order
    if (order.status !== 'completed' || providerId === null) throw new Refusal('wrong_status')
    const content = { stars: form.stars, text: form.text ?? '', paidAsAgreed: form.paidAsAgreed ?? null }
    const earlier = await loadReview(tx.db, 'orderId', orderId)
    if (earlier && alreadyHolds(earlier, content)) return reviewView(earlier, user)
    if (earlier && !canEditReview(earlier.createdAt, tx.now)) throw new Refusal('review_closed')
    await upsertReview(tx, { orderId, clientId: caller.id, providerId }, content)
    await recomputeRating(tx, providerId)
    return reviewView(found((await touchOrder(tx, order)).review), user)
  })
}
