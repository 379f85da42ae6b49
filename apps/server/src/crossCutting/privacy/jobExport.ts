import type { DataExport } from '@cargo/domain'
import type { Database } from '../../infra/database/tables'
import { found } from '../../infra/refusal'
import { amendmentView } from '../../records/orders/amendments'
import type { OrderRecord } from '../../records/orders/orderRecord'
import { proofsOf, proofView } from '../../records/orders/proofs'
import { shiftsOf, shiftView } from '../../records/orders/shifts'

/** What was recorded on these orders. */
export async function exportJobRecords(
  db: Database,
  orders: OrderRecord[],
): Promise<Pick<DataExport, 'amendments' | 'shifts' | 'proof'>> {
  const byId = new Map(orders.map((order) => [order.id, order]))
  const ids = [...byId.keys()]
  const views = <Row extends { orderId: string }, View>(
    rows: Row[],
    view: (row: Row, order: OrderRecord) => View,
  ): View[] => rows.map((row) => view(row, found(byId.get(row.orderId))))
  return {
    amendments: views(
      await db.selectFrom('amendments').selectAll().where('orderId', 'in', ids).orderBy('id').execute(),
      amendmentView,
    ),
    shifts: views(
      (await shiftsOf(db, ids)).sort((a, b) => a.startedAt - b.startedAt),
      shiftView,
    ),
    proof: views(await proofsOf(db, ids), proofView),
  }
}
