import { MINUTE, type Notification, SECOND } from '@cargo/domain'
import type { ExpoPushMessage, ExpoPushTicket } from 'expo-server-sdk'
import type { Context } from '../context'
import type { PushRow } from '../infra/database/tables'
import { PUSH_BATCH } from '../infra/expoPush'
import { forgetDeadTokens, isDeadToken, RECEIPT_DELAY } from './pushReceipts'

type Push = PushRow & { pushToken: string }

const FIRST_RETRY = 5 * SECOND
const LONGEST_RETRY = 5 * MINUTE

const messageOf = (push: Push, now: number): ExpoPushMessage => ({
  ...(JSON.parse(push.payload) as Notification),
  to: push.pushToken,
  sound: 'default',
  priority: 'high',
  channelId: push.type === 'newOrder' ? 'orders' : 'default',
  ttl: Math.ceil((push.expiresAt - now) / SECOND),
})

/** A ticket for each push, or null where the service gave none. */
async function send(context: Context, pushes: Push[]): Promise<(ExpoPushTicket | null)[]> {
  try {
    return await context.push.send(pushes.map((push) => messageOf(push, context.clock.now())))
  } catch (error) {
    const { statusCode } = error as { statusCode?: number }
    // One token from another project has the whole batch refused. Halving keeps it from holding up the rest.
    if (statusCode === 400 && pushes.length > 1) {
      const half = Math.ceil(pushes.length / 2)
      return [...(await send(context, pushes.slice(0, half))), ...(await send(context, pushes.slice(half)))]
    }
    context.log.warn({ statusCode, count: pushes.length }, 'the push service failed; will retry')
    return pushes.map(() => null)
  }
}

async function postpone({ db, clock }: Context, pushes: Push[]): Promise<void> {
  for (const attempts of new Set(pushes.map((push) => push.attempts))) {
    const ids = pushes.filter((push) => push.attempts === attempts).map(({ id }) => id)
    const dueAt = clock.now() + Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** attempts)
    await db
      .updateTable('pushOutbox')
      .set({ attempts: attempts + 1, dueAt })
      .where('id', 'in', ids)
      .execute()
  }
}

async function discard({ db }: Context, pushes: { id: string }[]): Promise<void> {
  if (pushes.length > 0)
    await db
      .deleteFrom('pushOutbox')
      .where(
        'id',
        'in',
        pushes.map(({ id }) => id),
      )
      .execute()
}

async function deliver(context: Context, pushes: Push[]): Promise<void> {
  const tickets = await send(context, pushes)
  const sentAt = context.clock.now()
  const accepted = pushes.flatMap(({ sessionId, pushToken }, index) => {
    const ticket = tickets[index]
    return ticket?.status === 'ok' && ticket.id
      ? [{ id: ticket.id, sessionId, pushToken, sentAt, checkAt: sentAt + RECEIPT_DELAY }]
      : []
  })
  const dead = pushes.filter((_, index) => isDeadToken(tickets[index]))
  const failed = pushes.filter((push, index) => tickets[index]?.status !== 'ok' && !dead.includes(push))
  await discard(
    context,
    pushes.filter((push) => !failed.includes(push)),
  )
  await postpone(context, failed)
  await forgetDeadTokens(context, dead)
  if (accepted.length > 0) {
    await context.db
      .insertInto('pushTickets')
      .values(accepted)
      .onConflict((conflict) => conflict.doNothing())
      .execute()
  }
}

/** Sends what is due from the outbox: the most urgent first, and within that, in the order of queueing. */
export async function deliverPushes(context: Context): Promise<void> {
  for (;;) {
    const now = context.clock.now()
    const due = await context.db
      .selectFrom('pushOutbox')
      .innerJoin('sessions', 'sessions.id', 'pushOutbox.sessionId')
      .leftJoin('orders', 'orders.id', 'pushOutbox.orderId')
      .selectAll('pushOutbox')
      .select(['sessions.pushToken', 'orders.status'])
      .where('dueAt', '<=', now)
      .orderBy('rank')
      .orderBy('pushOutbox.id')
      .limit(PUSH_BATCH)
      .execute()
    if (due.length === 0) return
    const stillMatters = (push: (typeof due)[number]): push is typeof push & Push =>
      push.pushToken !== null &&
      push.expiresAt > now &&
      (push.status === 'open' || !['newOrder', 'newOffer'].includes(push.type))
    await discard(
      context,
      due.filter((push) => !stillMatters(push)),
    )
    const pushes = due.filter(stillMatters)
    if (pushes.length > 0) await deliver(context, pushes)
  }
}
