import { clashes } from '@cargo/domain'
import { sql } from 'kysely'
import { inBatches } from '../../infra/batches'
import type { Transaction } from '../transaction'
import { announceOffers } from './offers'
import { heldJobs, type OrderRow, orders, timingOfRow } from './orders'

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

/** Withdraws a provider's pending offers on the chosen orders. Needs their profile locked, as acceptance does. */
export async function withdrawProviderOffers(
  tx: Transaction,
  providerId: string,
  isAffected: (order: OrderRow) => boolean,
): Promise<void> {
  const pending = await tx.db
    .selectFrom('offers')
    .innerJoin('orders', 'orders.id', 'offers.orderId')
    .selectAll('orders')
    .select('offers.id as offerId')
    .where('offers.providerId', '=', providerId)
    .where('offers.status', '=', sql.lit('pending'))
    .execute()
  for (const ids of inBatches(
    pending
      .map(orders.decode)
      .filter(isAffected)
      .map(({ offerId }) => offerId),
  )) {
    const withdrawal = tx.db
      .updateTable('offers')
      .set({ status: 'withdrawn' })
      .where('id', 'in', ids)
      .where('status', '=', sql.lit('pending'))
    await announceOffers(tx, await withdrawal.returning('id').execute())
  }
}

export async function withdrawClashingOffers(tx: Transaction, providerId: string): Promise<void> {
  const jobs = (await heldJobs(tx.db, [providerId])).map(timingOfRow)
  await withdrawProviderOffers(tx, providerId, (order) => clashes(timingOfRow(order), jobs, tx.now))
}
