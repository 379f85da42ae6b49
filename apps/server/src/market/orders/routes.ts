import { contract } from '@cargo/domain'
import type { Router } from '../../infra/http/router'
import { dailyLimit } from '../../records/dailyLimit'
import type { Context } from '../../services/context'
import { editOrder } from './editing'
import { cancelOrder, markOrderSeen } from './ending'
import { askForHelp } from './help'
import { shareLocation } from './positionSharing'
import { createOrder } from './posting'
import { setStatus } from './progress'
import { getOrder, getOrderLocation, listOrders } from './reading'

export function orderRoutes(route: Router, context: Context): void {
  const countOrder = dailyLimit(context, 'too_many_orders', context.settings.ORDERS_PER_DAY)
  route(contract.createOrder, async ({ caller, body, idempotencyKey }) => {
    await countOrder(caller, idempotencyKey)
    return createOrder(context, caller, body, idempotencyKey)
  })
  route(contract.listOrders, ({ caller, query }) => listOrders(context, caller, query))
  route(contract.getOrder, ({ caller, params }) => getOrder(context, caller, params.id))
  route(contract.editOrder, ({ caller, params, body }) => editOrder(context, caller, params.id, body))
  route(contract.setStatus, ({ caller, params, body }) => setStatus(context, caller, params.id, body))
  route(contract.cancelOrder, ({ caller, params, body }) =>
    cancelOrder(context, caller, params.id, body.reason || null),
  )
  route(contract.askForHelp, ({ caller, params, body }) => askForHelp(context, caller, params.id, body.reason || null))
  route(contract.getOrderLocation, async ({ caller, params }) => ({
    location: await getOrderLocation(context, caller, params.id),
  }))
  route(contract.shareLocation, ({ caller, params, body }) => shareLocation(context, caller, params.id, body.shared))
  route(contract.markOrderSeen, ({ caller, params }) => markOrderSeen(context, caller, params.id))
}
