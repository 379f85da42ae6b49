import { LIMITS, type Message, type Page, type PageQuery, toIso } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { MessageRow } from '../../infra/database/tables'
import { idCursor, toPage } from '../../infra/paging'
import { found, Refusal } from '../../infra/refusal'
import { createOnce } from '../../records/idempotency'
import { lockOwnOrder, otherSide, sideOf } from '../../records/orders/access'
import { loadOrder } from '../../records/orders/orders'
import { isChatOpen } from '../../records/orders/orderView'
import { transact } from '../../records/transaction'
import type { Caller, Context } from '../../services/context'
import { announceChange, notify } from '../../services/notifications/notify'

export const messageView = (message: MessageRow, readerId: string): Message => ({
  id: message.id,
  orderId: message.orderId,
  senderId: message.senderId,
  text: message.hidden ? '' : message.text,
  hidden: message.hidden === 1,
  sentAt: toIso(message.sentAt),
  key: message.senderId === readerId ? message.key : null,
})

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
  let messages = db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .selectAll('messages')
    .where('orderId', '=', orderId)
    .where('users.deletionRequestedAt', 'is', null)
  if (query.cursor) messages = messages.where('messages.id', '<', query.cursor)
  const latest = await messages
    .orderBy('messages.id', 'desc')
    .limit(query.limit + 1)
    .execute()
  const page = toPage(latest, query.limit, idCursor, (message) => messageView(message, caller.id))
  return { ...page, items: page.items.reverse() }
}

export function sendMessage(
  context: Context,
  caller: Caller,
  { orderId, text, key }: { orderId: string; text: string; key: string | undefined },
): Promise<Message> {
  return transact(context, async (tx) => {
    const { side } = await lockOwnOrder(tx, caller, { id: orderId })
    const id = await createOnce(tx, { userId: caller.id, key, request: ['message', orderId, text] }, async () => {
      const order = found(await loadOrder(tx.db, orderId))
      if (!isChatOpen(order, tx.now)) throw new Refusal('chat_closed')
      if (order.messageCount >= LIMITS.messagesPerOrder) throw new Refusal('chat_full')
      const message: MessageRow = {
        id: uuid(),
        hidden: 0,
        orderId,
        senderId: caller.id,
        text,
        key: key ?? null,
        sentAt: tx.now,
      }
      await tx.db.insertInto('messages').values(message).execute()
      const unread = side === 'client' ? 'providerUnread' : 'clientUnread'
      await tx.db
        .updateTable('orders')
        .set({ [unread]: order[unread] + 1, messageCount: order.messageCount + 1, version: order.version + 1 })
        .where('id', '=', orderId)
        .execute()
      tx.publish({ type: 'message', message })
      const readers = otherSide(order, side)
      announceChange(
        tx,
        readers.map(({ userId }) => userId),
        orderId,
      )
      await notify(tx, readers, {
        type: 'message',
        orderId,
        values: () => ({ name: order[`${side}Name`] ?? '', text }),
      })
      return message.id
    })
    return messageView(
      await tx.db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
      caller.id,
    )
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
