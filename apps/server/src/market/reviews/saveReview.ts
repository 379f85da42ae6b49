import { canEditReview, type Review, type ReviewForm } from '@cargo/domain'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'
import { flag } from '../../infra/database/tables'
import { Refusal } from '../../infra/refusal'
import { announceAvailability } from '../../records/availability'
import { lockOwnOrder } from '../../records/orders/access'
import { saveOrder } from '../../records/orders/orders'
import { lockProfile } from '../../records/profiles'
import { reviewView } from '../../records/reviews'
import { type Transaction, transact } from '../../records/transaction'
import type { Caller, Context } from '../../services/context'

export async function recomputeRating(tx: Transaction, providerId: string): Promise<void> {
  await lockProfile(tx, providerId)
  const rating = await tx.db
    .selectFrom('reviews')
    .select(({ fn }) => [
      fn.coalesce(fn.avg<number>('stars'), sql.lit(0)).as('ratingAvg'),
      fn.countAll<number>().as('ratingCount'),
      fn.count<number>('paidAsAgreed').as('priceAnswers'),
      fn.coalesce(fn.sum<number>('paidAsAgreed'), sql.lit(0)).as('priceKept'),
    ])
    .where('providerId', '=', providerId)
    .where('hidden', '=', 0)
    .executeTakeFirstOrThrow()
  await tx.db.updateTable('profiles').set(rating).where('userId', '=', providerId).execute()
  await announceAvailability(tx, providerId)
}

export function saveReview(context: Context, caller: Caller, orderId: string, form: ReviewForm): Promise<Review> {
  return transact(context, async (tx) => {
    const { order } = await lockOwnOrder(tx, caller, { id: orderId, only: 'client' })
    const { providerId } = order
    if (order.status !== 'completed' || providerId === null) throw new Refusal('wrong_status')
    const paidAsAgreed = typeof form.paidAsAgreed === 'boolean' ? flag(form.paidAsAgreed) : null
    const content = { stars: form.stars, text: form.text ?? '', paidAsAgreed }
    const earlier = await tx.db.selectFrom('reviews').selectAll().where('orderId', '=', orderId).executeTakeFirst()
    if (earlier?.stars === content.stars && earlier.text === content.text && earlier.paidAsAgreed === paidAsAgreed)
      return reviewView(earlier)
    if (earlier && !canEditReview(earlier.createdAt, tx.now)) throw new Refusal('review_closed')
    const review = await tx.db
      .insertInto('reviews')
      .values({ ...content, id: uuid(), hidden: 0, orderId, clientId: caller.id, providerId, createdAt: tx.now })
      .onConflict((conflict) => conflict.column('orderId').doUpdateSet({ ...content, editedAt: tx.now }))
      .returningAll()
      .executeTakeFirstOrThrow()
    await recomputeRating(tx, providerId)
    await saveOrder(tx, order, {})
    return reviewView(review)
  })
}
