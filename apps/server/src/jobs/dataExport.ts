import type { DataExport } from '@cargo/domain'
import type { Database } from '../infra/database/tables'
import type { OrderRecord } from '../orders/orderRecord'
import { amendmentView } from './amendmentRecord'
import { proofView } from './proof'
import { shiftView } from './shiftRecord'

/** What was recorded on a user's `orders`. */
export async function exportJobRecords(
  db: Database,
  userId: string,
  orders: OrderRecord[],
): Promise<Pick<DataExport, 'amendments' | 'shifts' | 'proof'>> {
  const byId = new Map(orders.map((order) => [order.id, order]))
  const own = db
    .selectFrom('orders')
    .select('id')
    .where((order) => order('clientId', '=', userId).or('providerId', '=', userId))
  const views = <Row extends { orderId: string }, View>(
    rows: Row[],
    view: (row: Row, order: OrderRecord) => View,
  ): View[] =>
    rows.flatMap((row) => {
      const order = byId.get(row.orderId)
      return order ? [view(row, order)] : []
    })
  return {
    amendments: views(
      await db.selectFrom('amendments').selectAll().where('orderId', 'in', own).orderBy('id').execute(),
      amendmentView,
    ),
    shifts: views(
      await db.selectFrom('shifts').selectAll().where('orderId', 'in', own).orderBy('startedAt').execute(),
      shiftView,
    ),
    proof: views(
      await db.selectFrom('proofs').selectAll().where('orderId', 'in', own).orderBy('id').execute(),
      proofView,
    ),
  }
}
