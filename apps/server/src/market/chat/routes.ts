import { contract } from '@cargo/domain'
import { DONE, type Router } from '../../infra/http/router'
import { dailyLimit } from '../../records/dailyLimit'
import type { Context } from '../../services/context'
import { listMessages, markMessagesRead, sendMessage } from './chat'

export function chatRoutes(route: Router, context: Context): void {
  const countMessage = dailyLimit(context, 'too_many_messages', context.settings.MESSAGES_PER_DAY)
  route(contract.listMessages, ({ caller, params, query }) => listMessages(context, caller, params.id, query))
  route(contract.sendMessage, async ({ caller, params, body, idempotencyKey }) => {
    await countMessage(caller, idempotencyKey)
    return sendMessage(context, caller, { orderId: params.id, text: body.text, key: idempotencyKey })
  })
  route(contract.markMessagesRead, ({ caller, params }) => markMessagesRead(context, caller, params.id).then(DONE))
}
