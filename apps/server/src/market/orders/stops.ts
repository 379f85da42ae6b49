import { nextStopIndex, type Order, toIso } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { lockOwnOrder, otherSide } from '../../records/orders/access'
import { loadOrder, saveOrder } from '../../records/orders/orderRecord'
import { orderView } from '../../records/orders/orderView'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { notify } from '../../services/notifications/notify'

export function finishStop(
  context: Context,
  caller: Caller,
  { id, number }: { id: string; number: number },
): Promise<Order> {
  return transact(context, async (tx) => {
    const { order } = await lockOwnOrder(tx, caller, { id, only: 'provider' })
    const { stops } = order
    const stop = found(stops[number - 1])
    if (stop.doneAt) return orderView(found(await loadOrder(tx.db, id)), 'provider', tx.now)
    if (order.status !== 'inTransit') throw new Refusal('wrong_status')
    if (nextStopIndex(stops) !== number - 1) throw new Refusal('stops_remaining')
    const saved = await saveOrder(tx, order, {
      stops: stops.with(number - 1, { ...stop, doneAt: toIso(tx.now) }),
    })
    await notify(tx, otherSide(order, 'provider'), {
      type: 'stop',
      orderId: id,
      values: () => ({ number, address: stop.address }),
    })
    return orderView(saved, 'provider', tx.now)
  })
}
