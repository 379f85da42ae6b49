import { contract } from '@cargo/domain'
import type { Context } from '../context'
import { DONE, type Router } from '../http/router'
import { dailyLimit } from '../infra/dailyLimit'
import { listMessages, markMessagesRead, sendMessage } from './chat'

export function chatRoutes(route: Router, context: Context): void {
  const countMessage = dailyLimit(context, 'too_many_messages', context.settings.MESSAGES_PER_DAY)
  route(contract.listMessages, ({ caller, params, query }) => listMessages(context, caller, params.id, query))
  route(contract.sendMessage, async ({ caller, params, body, idempotencyKey }) => {
    await countMessage(caller)
    return sendMessage(context, caller, { orderId: params.id, text: body.text, key: idempotencyKey })
  })
  route(contract.markMessagesRead, ({ caller, params }) => markMessagesRead(context, caller, params.id).then(DONE))
}
