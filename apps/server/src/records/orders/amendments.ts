import { type Amendment, toIso, toIsoOrNull } from '@cargo/domain'
import { sql } from 'kysely'
import type { AmendmentRow } from '../../infra/database/agreementTables'
import type { Database } from '../../infra/database/tables'
import type { Transaction } from '../transaction'
import { isSideDeleted, type OrderRecord } from './orderRecord'

export const amendmentsOf = (db: Database, orderId: string): Promise<AmendmentRow[]> =>
  db.selectFrom('amendments').selectAll().where('orderId', '=', orderId).orderBy('id').execute()

export const amendmentView = (amendment: AmendmentRow, order: OrderRecord): Amendment => ({
  id: amendment.id,
  orderId: amendment.orderId,
  proposedBy: amendment.proposedBy,
  price: amendment.price,
  scheduledAt: toIsoOrNull(amendment.scheduledAt),
  previousPrice: amendment.previousPrice,
  previousScheduledAt: toIso(amendment.previousScheduledAt),
  reason: isSideDeleted(order, amendment.proposedBy) ? '' : amendment.reason,
  status: amendment.status,
  createdAt: toIso(amendment.createdAt),
  decidedAt: toIsoOrNull(amendment.decidedAt),
})

/** Closes the order's waiting proposal, and says whether it did. With `newTime`, only if it proposes a new start. */
export async function lapseAmendments(
  { db, now }: Transaction,
  orderId: string,
  which: 'all' | 'newTime',
): Promise<boolean> {
  const pending = db
    .updateTable('amendments')
    .set({ status: 'lapsed', decidedAt: now })
    .where('orderId', '=', orderId)
    .where('status', '=', sql.lit('pending'))
  const lapsing = which === 'all' ? pending : pending.where('scheduledAt', 'is not', null)
  return (await lapsing.returning('id').execute()).length > 0
}
