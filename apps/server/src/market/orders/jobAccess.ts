import { recordView } from '../../crossCutting/moderation/audit'
import { found, Refusal } from '../../infra/refusal'
import { sideOf } from '../../records/orders/access'
import { loadOrder, type OrderRecord } from '../../records/orders/orders'
import type { Caller, Context } from '../../services/context'

/** What is recorded during a job is for its two sides, and for a moderator who has to settle it. */
export async function loadJob(
  context: Pick<Context, 'db' | 'clock'>,
  caller: Caller,
  id: string,
): Promise<OrderRecord> {
  const order = found(await loadOrder(context.db, id))
  if (sideOf(order, caller.id)) return order
  if (!caller.isModerator || !order.providerId) throw new Refusal('not_found')
  await recordView(context, caller, 'viewedOrder', { orderId: id })
  return order
}
