import { randomBytes } from 'node:crypto'
import { isHeld, type Order } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { Refusal } from '../../infra/refusal'
import { lockOwnOrder, otherSide } from '../../records/orders/access'
import { saveOrder } from '../../records/orders/orderRecord'
import { orderView } from '../../records/orders/orderView'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { notify } from '../../services/notifications/notify'

/** Sharing again gives the same link. After revoking, it gives another. */
export function setSharing(context: Context, caller: Caller, id: string, isShared: boolean): Promise<Order> {
  return transact(context, async (tx) => {
    const { order } = await lockOwnOrder(tx, caller, { id, only: 'client' })
    if (isShared && !isHeld(order.status)) throw new Refusal('wrong_status')
    const shareToken = isShared ? (order.shareToken ?? randomBytes(16).toString('base64url')) : null
    if (isShared && !order.shareToken)
      await notify(tx, otherSide(order, 'client'), { type: 'linkMade', orderId: id, vehicleKind: order.vehicleKind })
    return orderView(await saveOrder(tx, order, { shareToken }), 'client', tx.now)
  })
}
