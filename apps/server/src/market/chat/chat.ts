import { LIMITS, type Message, type Page, type PageQuery } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../../infra/caller'
import { idCursor, toPage } from '../../infra/paging'
import { found, Refusal } from '../../infra/refusal'
import { announceChange } from '../../records/events'
import { createOnce } from '../../records/idempotency'
import { lockOwnOrder, otherSide, sideOf } from '../../records/orders/access'
import { findMessages, insertMessage, type MessageRow, messageView } from '../../records/orders/messages'
import { loadOrder } from '../../records/orders/orderRecord'
import { isChatOpen } from '../../records/orders/orderView'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { notify } from '../../services/notifications/notify'

export async function listMessages(
  { db }: Context,
  caller: Caller,
  orderId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  const order = found(
    await db.selectFrom('orders').select(['clientId', 'providerId']).where('id', '=', orderId).executeTakeFirst(),
  )
  found(sideOf(order, caller.id))
  const { cursor, limit } = query
  const latest = await findMessages(db, (all) =>
    (cursor ? all.where('messages.id', '<', cursor) : all)
      .where('orderId', '=', orderId)
      .orderBy('messages.id', 'desc')
      .limit(limit + 1),
  )
  const page = toPage(latest, limit, idCursor, (message) => messageView(message, caller.id))
  return { ...page, items: page.items.reverse() }
}

export function sendMessage(
  context: Context,
  caller: Caller,
  { orderId, text, key }: { orderId: string; text: string; key: string | undefined },
): Promise<Message> {
  return transact(context, async (tx) => {
    const { side, user } = await lockOwnOrder(tx, caller, { id: orderId })
    const id = await createOnce(tx, { userId: caller.id, key, request: ['message', orderId, text] }, async () => {
      const order = found(await loadOrder(tx.db, orderId))
      if (!isChatOpen(order, tx.now)) throw new Refusal('chat_closed')
      if (order.messageCount >= LIMITS.messagesPerOrder) throw new Refusal('chat_full')
      const message: MessageRow = {
        id: uuid(),
        hidden: false,
        orderId,
        senderId: caller.id,
        text,
        key: key ?? null,
        sentAt: tx.now,
      }
      await insertMessage(tx, message)
      const unread = side === 'client' ? 'providerUnread' : 'clientUnread'
      await tx.db
        .updateTable('orders')
        .set({ [unread]: order[unread] + 1, messageCount: order.messageCount + 1, version: order.version + 1 })
        .where('id', '=', orderId)
        .execute()

      const readers = otherSide(order, side)
      announceChange(
        tx,
        readers.map(({ userId }) => userId),
        orderId,
      )
      await notify(tx, readers, {
        type: 'message',
        orderId,
        values: () => ({ name: user.name, text }),
      })
      return message.id
    })
    const [sent] = await findMessages(tx.db, (all) => all.where('messages.id', '=', id))
    return messageView(found(sent), caller.id)
  })
}

export function markMessagesRead(context: Context, caller: Caller, orderId: string): Promise<void> {
  return transact(context, async (tx) => {
    const { order, side } = await lockOwnOrder(tx, caller, { id: orderId })
    if (order[`${side}Unread`] === 0) return
    await tx.db
      .updateTable('orders')
      .set({ [`${side}Unread`]: 0, version: order.version + 1 })
      .where('id', '=', orderId)
      .execute()
    announceChange(tx, [caller.id], orderId)
  })
}
