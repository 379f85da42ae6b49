import { clashes } from '@cargo/domain'
import { inBatches } from '../../infra/batches'
import type { OrderRow } from '../../infra/database/tables'
import { heldJobs, timingOfRow } from '../orders/orders'
import type { Transaction } from '../transaction'
import { announceOffers } from './offers'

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
    .where('status', '=', 'pending')
    .returning(['id', 'providerId'])
    .execute()
  await announceOffers(tx, closed)
  return closed.map(({ providerId }) => providerId)
}

/** Withdraws a provider's pending offers on the chosen orders. Needs their profile locked, as acceptance does. */
export async function withdrawProviderOffers(
  tx: Transaction,
  providerId: string,
  isAffected: (order: OrderRow) => boolean,
): Promise<void> {
  const orders = await tx.db
    .selectFrom('offers')
    .innerJoin('orders', 'orders.id', 'offers.orderId')
    .selectAll('orders')
    .select('offers.id as offerId')
    .where('offers.providerId', '=', providerId)
    .where('offers.status', '=', 'pending')
    .execute()
  for (const ids of inBatches(orders.filter(isAffected).map(({ offerId }) => offerId))) {
    const withdrawal = tx.db
      .updateTable('offers')
      .set({ status: 'withdrawn' })
      .where('id', 'in', ids)
      .where('status', '=', 'pending')
    await announceOffers(tx, await withdrawal.returning('id').execute())
  }
}

export async function withdrawClashingOffers(tx: Transaction, providerId: string): Promise<void> {
  const jobs = (await heldJobs(tx.db, [providerId])).map(timingOfRow)
  await withdrawProviderOffers(tx, providerId, (order) => clashes(timingOfRow(order), jobs, tx.now))
}
