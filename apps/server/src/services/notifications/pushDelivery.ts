import { SECOND } from '@cargo/domain'
import { sql } from 'kysely'
import type { OrderRow, PushRow } from '../../infra/database/tables'
import { PUSH_BATCH } from '../../infra/expoPush'
import { type Recurring, recurring } from '../../infra/recurring'
import type { Context } from '../context'
import { claimPushes, recordAttempts } from './outbox'
import { type Push, sendPushes } from './pushSending'

type DuePush = PushRow & { pushToken: string | null; webPushKeys: string | null; status: OrderRow['status'] | null }

const EXPO = 'expo'

const hostOf = ({ pushToken, webPushKeys }: Push): string => (webPushKeys ? new URL(pushToken).origin : EXPO)

const stillMatters = (push: DuePush, now: number): push is DuePush & Push =>
  push.pushToken !== null &&
  push.expiresAt > now &&
  (push.status === 'open' || !['newOrder', 'newOffer'].includes(push.type))

/** The most urgent first, and within that, in the order of queueing. */
function findDue({ db, clock }: Context, busyHosts: string[]): Promise<DuePush[]> {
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
        ? due.where('forBrowser', '=', sql.lit(1)).where('webPushKeys', 'is not', null)
        : due.where('pushToken', 'not like', `${host}/%`)
  }
  return due.orderBy('rank').orderBy('pushOutbox.id').limit(PUSH_BATCH).execute()
}

export interface PushDelivery extends Recurring {
  /** Starts on what is due, without waiting for the hosts. */
  wake(): void
}

/** Empties the outbox. Each host has one batch in flight at a time, so one that hangs holds up no other. */
export function startPushDelivery(context: Context): PushDelivery {
  const inFlight = new Map<string, Promise<void>>()
  const dispatcher = recurring('push delivery', 5 * SECOND, dispatch, context.log)
  // After the reply that queued them: on SQLite, claiming would hold it back for a second write to the disk.
  const wake = (): void => void setImmediate(dispatcher.run)

  function send(host: string, pushes: Push[]): void {
    const sent = sendPushes(context, pushes)
      .then((attempts) => recordAttempts(context, attempts))
      .catch((error: unknown) => context.log.error({ err: error }, 'could not record pushes; will send them again'))
      .finally(() => {
        inFlight.delete(host)
        wake()
      })
    inFlight.set(host, sent)
  }

  async function dispatch(): Promise<void> {
    for (;;) {
      const due = await findDue(context, [...inFlight.keys()])
      if (due.length === 0) return
      const claimed = await claimPushes(context, due)
      const now = context.clock.now()
      const pushes = claimed.filter((push) => stillMatters(push, now))
      for (const host of new Set(pushes.map(hostOf))) {
        const batch = pushes.filter((push) => hostOf(push) === host)
        send(host, batch)
      }
      const dropped = claimed.filter((push) => !stillMatters(push, now))
      await recordAttempts(
        context,
        dropped.map((push) => ({ push, pushToken: null, outcome: 'done' })),
      )
      if (due.length < PUSH_BATCH) return
    }
  }

  return {
    wake,
    async run() {
      for (await dispatcher.run(); inFlight.size > 0; await dispatcher.run()) await Promise.all(inFlight.values())
    },
    async stop() {
      await dispatcher.stop()
      await Promise.all(inFlight.values())
    },
  }
}
