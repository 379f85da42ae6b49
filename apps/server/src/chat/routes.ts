import { contract } from '@cargo/domain'
import type { Context } from '../context'
import { DONE, type Router } from '../http/router'
import { listMessages, markMessagesRead, sendMessage } from './chat'

export function chatRoutes(route: Router, context: Context): void {
  route(contract.listMessages, ({ caller, params, query }) => listMessages(context, caller, params.id, query))
  route(contract.sendMessage, ({ caller, params, body, idempotencyKey }) =>
    sendMessage(context, caller, { orderId: params.id, text: body.text, key: idempotencyKey }),
  )
  route(contract.markMessagesRead, ({ caller, params }) => markMessagesRead(context, caller, params.id).then(DONE))
}
