import { type Message, toIso } from '@cargo/domain'
import type { Database } from '../../infra/database/tables'
import { codecOf, type Row } from '../codec'
import { isNotDeleted } from '../people/users'
import type { Transaction } from '../transaction'

const messages = codecOf<'messages'>({ hidden: 'flag' })

export type MessageRow = Row<'messages'>

export const messageView = (message: MessageRow, readerId: string): Message => ({
  id: message.id,
  orderId: message.orderId,
  senderId: message.senderId,
  text: message.hidden ? '' : message.text,
  hidden: message.hidden,
  sentAt: toIso(message.sentAt),
  key: message.senderId === readerId ? message.key : null,
})

/** Leaves out messages whose sender has deleted their account. */
const visibleMessages = (db: Database) =>
  db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .selectAll('messages')
    .where(isNotDeleted())
type MessageQuery = ReturnType<typeof visibleMessages>

export const findMessages = async (db: Database, narrow: (all: MessageQuery) => MessageQuery): Promise<MessageRow[]> =>
  (await narrow(visibleMessages(db)).execute()).map(messages.decode)

export async function insertMessage(tx: Transaction, message: MessageRow): Promise<void> {
  await tx.db.insertInto('messages').values(messages.encode(message)).execute()
  tx.publish({ type: 'message', message })
}

export const hideMessage = ({ db }: Transaction, id: string): Promise<Pick<MessageRow, 'orderId'> | undefined> =>
  db.updateTable('messages').set({ hidden: 1 }).where('id', '=', id).returning('orderId').executeTakeFirst()
