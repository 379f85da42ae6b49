import { sql } from 'kysely'
import { inBatches } from '../../infra/batches'
import type { Transaction } from '../transaction'
import { announceOffers } from './offers'
import { type OrderRow, orders } from './orders'

/** Closes a locked order's pending offers, and gives their providers' ids. */
export async function closeOrderOffers(
  tx: Transaction,
  orderId: string,
  status: 'declined' | 'withdrawn',
): Promise<string[]> {
  const closed = await tx.db
    .updateTable('offers')
    .set({ status })
    .where('orderId', '=', orderId)
    .where('status', '=', sql.lit('pending'))
    .returning(['id', 'providerId'])
    .execute()
  await announceOffers(tx, closed)
  return closed.map(({ providerId }) => providerId)
}

/** Withdraws a provider's pending offers on the chosen orders, and gives those orders. Needs their profile locked. */
export async function withdrawProviderOffers(
  tx: Transaction,
  providerId: string,
  isAffected: (order: OrderRow) => boolean,
): Promise<OrderRow[]> {
  const pending = await tx.db
    .selectFrom('offers')
    .innerJoin('orders', 'orders.id', 'offers.orderId')
    .selectAll('orders')
    .select('offers.id as offerId')
    .where('offers.providerId', '=', providerId)
    .where('offers.status', '=', sql.lit('pending'))
    .execute()
  const affected = pending.map(orders.decode).filter(isAffected)
  for (const ids of inBatches(affected.map(({ offerId }) => offerId))) {
    const withdrawal = tx.db
      .updateTable('offers')
      .set({ status: 'withdrawn' })
      .where('id', 'in', ids)
      .where('status', '=', sql.lit('pending'))
    await announceOffers(tx, await withdrawal.returning('id').execute())
  }
  return affected
}
