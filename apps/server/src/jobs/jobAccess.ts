import type { Caller } from '../context'
import type { Database } from '../infra/database/tables'
import { found, Refusal } from '../infra/refusal'
import { sideOf } from '../orders/access'
import { loadOrder, type OrderRecord } from '../orders/orderRecord'

/** What is recorded during a job is for its two sides, and for a moderator who has to settle it. */
export async function loadJob(db: Database, caller: Caller, id: string): Promise<OrderRecord> {
  const order = found(await loadOrder(db, id))
  if (!sideOf(order, caller.id) && !(caller.isModerator && order.providerId)) throw new Refusal('not_found')
  return order
}
