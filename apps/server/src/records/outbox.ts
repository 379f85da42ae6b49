import { inBatches } from '../infra/batches'
import { codecOf, type Row, TRUE } from './codec'
import type { OrderRow } from './orders/orders'
import { type SessionRow, sessions } from './people/devices'
import type { RecordsContext, Transaction } from './transaction'

const pushOutbox = codecOf<'pushOutbox'>({ payload: 'json', forBrowser: 'flag' })

export type PushRow = Row<'pushOutbox'>

/** A push with the device that it is for, and the status that its order has now. */
export type DuePush = PushRow & Pick<SessionRow, 'pushToken' | 'webPushKeys'> & { status: OrderRow['status'] | null }

/** The host of every push to a phone. A browser's host is the origin of its endpoint. */
export const EXPO = 'expo'

export async function queuePushes(tx: Transaction, pushes: PushRow[]): Promise<void> {
  for (const rows of inBatches(pushes))
    await tx.db.insertInto('pushOutbox').values(rows.map(pushOutbox.encode)).execute()
  if (pushes.length > 0) tx.publish({ type: 'pushQueued' })
}

/** The most urgent first, and within that, in the order of queueing. */
export async function findDuePushes(
  { db, clock }: Pick<RecordsContext, 'db' | 'clock'>,
  { busyHosts, limit }: { busyHosts: string[]; limit: number },
): Promise<DuePush[]> {
  let due = db
    .selectFrom('pushOutbox')
    .innerJoin('sessions', 'sessions.id', 'pushOutbox.sessionId')
    .leftJoin('orders', 'orders.id', 'pushOutbox.orderId')
    .selectAll('pushOutbox')
    .select(['sessions.pushToken', 'sessions.webPushKeys', 'orders.status'])
    .where('ticketId', 'is', null)
    .where('dueAt', '<=', clock.now())
  for (const host of busyHosts) {
    due =
      host === EXPO
        ? due.where('forBrowser', '=', TRUE).where('webPushKeys', 'is not', null)
        : due.where('pushToken', 'not like', `${host}/%`)
  }
  const rows = await due.orderBy('rank').orderBy('pushOutbox.id').limit(limit).execute()
  return rows.map(({ webPushKeys, ...push }) => ({ ...pushOutbox.decode(push), ...sessions.decode({ webPushKeys }) }))
}
