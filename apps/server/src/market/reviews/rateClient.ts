import { canEditReview, type Order } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { Refusal } from '../../infra/refusal'
import { lockOwnOrder } from '../../records/orders/access'
import { saveOrder } from '../../records/orders/orderRecord'
import { orderView } from '../../records/orders/orderView'
import { isNotDeleted, lockCaller } from '../../records/people/users'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'

export function rateClient(context: Context, caller: Caller, id: string, stars: number): Promise<Order> {
  return transact(context, async (tx) => {
    // The client's row comes before the order, as in their own writes, or this would deadlock with their review.
    const clientId = tx.db
      .selectFrom('orders')
      .select('clientId')
      .where('id', '=', id)
      .where('providerId', '=', caller.id)
    await lockCaller(tx, caller)
    await tx.engine.lockRows(tx.db.selectFrom('users').select('id').where('id', 'in', clientId)).execute()
    const { order } = await lockOwnOrder(tx, caller, { id, only: 'provider' })
    if (order.status !== 'completed') throw new Refusal('wrong_status')
    const clientRatedAt = order.clientRatedAt ?? tx.now
    if (order.clientStars !== stars && !canEditReview(clientRatedAt, tx.now)) throw new Refusal('review_closed')
    // A sum and a count move by this rating alone, so two providers rating at once cannot undo each other.
    await tx.db
      .updateTable('users')
      .set((user) => ({
        clientStarSum: user('clientStarSum', '+', stars - (order.clientStars ?? 0)),
        clientRatingCount: user('clientRatingCount', '+', order.clientStars === null ? 1 : 0),
      }))
      .where('id', '=', order.clientId)
      .where(isNotDeleted())
      .execute()
    return orderView(await saveOrder(tx, order, { clientStars: stars, clientRatedAt }), 'provider', tx.now)
  })
}
