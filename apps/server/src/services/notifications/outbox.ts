import { MINUTE, SECOND } from '@cargo/domain'
import type { ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk'
import { sql } from 'kysely'
import type { PushRow } from '../../records/outbox'
import type { Context } from '../context'

/** What becomes of a push. With a ticket, its row stays until the receipt is in. */
export type Outcome = 'done' | 'retry' | 'deadToken' | { ticketId: string }

export interface Attempt {
  push: Pick<PushRow, 'id' | 'sessionId' | 'attempts'>
  /** The token that it was sent to. */
  pushToken: string | null
  outcome: Outcome
}

/** Expo advises this wait before asking for a receipt. */
const RECEIPT_DELAY = 15 * MINUTE
const FIRST_RETRY = 5 * SECOND
const LONGEST_RETRY = 5 * MINUTE
/** Longer than a push host may take to answer. */
const LEASE = 15 * SECOND

export const isDeadToken = (answer: ExpoPushTicket | ExpoPushReceipt): boolean =>
  answer.status === 'error' && answer.details?.error === 'DeviceNotRegistered'

/** Gives the pushes that no other server leased first. If this server dies, they fall due when the lease ends. */
export async function leasePushes<Row extends Pick<PushRow, 'id'>>(
  { db, clock }: Context,
  pushes: Row[],
): Promise<Row[]> {
  const now = clock.now()
  const ids = pushes.map(({ id }) => id)
  const lease = db
    .updateTable('pushOutbox')
    .set({ dueAt: now + LEASE })
    .where('id', 'in', ids)
    .where('dueAt', '<=', now)
  const leased = new Set((await lease.returning('id').execute()).map(({ id }) => id))
  return pushes.filter(({ id }) => leased.has(id))
}

async function retryLater({ db, clock }: Context, pushes: Attempt['push'][]): Promise<void> {
  for (const attempts of new Set(pushes.map((push) => push.attempts))) {
    const ids = pushes.filter((push) => push.attempts === attempts).map(({ id }) => id)
    const dueAt = clock.now() + Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** attempts)
    await db
      .updateTable('pushOutbox')
      .set({ attempts: attempts + 1, dueAt, ticketId: null })
      .where('id', 'in', ids)
      .execute()
  }
}

async function awaitReceipts({ db, clock }: Context, attempts: Attempt[]): Promise<void> {
  const ticketed = attempts.flatMap(({ push, pushToken, outcome }) =>
    typeof outcome === 'string' ? [] : [{ id: push.id, pushToken, ...outcome }],
  )
  if (ticketed.length === 0) return
  const byId = (column: 'ticketId' | 'pushToken') =>
    sql<string>`case "id" ${sql.join(
      ticketed.map((row) => sql`when ${row.id} then ${row[column]}`),
      sql` `,
    )} end`
  await db
    .updateTable('pushOutbox')
    .set({ ticketId: byId('ticketId'), sentTo: byId('pushToken'), dueAt: clock.now() + RECEIPT_DELAY })
    .where(
      'id',
      'in',
      ticketed.map(({ id }) => id),
    )
    .execute()
}

export async function recordAttempts(context: Context, attempts: Attempt[]): Promise<void> {
  const { db } = context
  const those = (...outcomes: Outcome[]): Attempt[] => attempts.filter(({ outcome }) => outcomes.includes(outcome))
  await awaitReceipts(context, attempts)
  await retryLater(
    context,
    those('retry').map(({ push }) => push),
  )
  // Only where the session still holds that token: the device may have registered a new one since.
  const dead = those('deadToken').map(({ push, pushToken }) => ({ id: push.sessionId, pushToken }))
  if (dead.length > 0) {
    await db
      .updateTable('sessions')
      .set({ pushToken: null })
      .where((session) => session.or(dead.map((device) => session.and(device))))
      .execute()
  }
  const finished = those('done', 'deadToken').map(({ push }) => push.id)
  if (finished.length > 0) await db.deleteFrom('pushOutbox').where('id', 'in', finished).execute()
}
