import { SECOND } from '@cargo/domain'
import { PUSH_BATCH } from '../../infra/expoPush'
import { type Recurring, recurring } from '../../infra/recurring'
import { type DuePush, EXPO, findDuePushes } from '../../records/outbox'
import type { Context } from '../context'
import { leasePushes, recordAttempts } from './outbox'
import { type Push, sendPushes } from './pushSending'

const hostOf = ({ pushToken, webPushKeys }: Push): string => (webPushKeys ? new URL(pushToken).origin : EXPO)

const stillMatters = (push: DuePush, now: number): push is DuePush & Push =>
  push.pushToken !== null &&
  push.expiresAt > now &&
  (push.status === 'open' || !['newOrder', 'newOffer'].includes(push.type))

export interface PushDelivery extends Recurring {
  /** Starts on what is due, without waiting for the hosts. */
  wake(): void
}

/** Empties the outbox. Each host has one batch in flight at a time, so one that hangs holds up no other. */
export function startPushDelivery(context: Context): PushDelivery {
  const inFlight = new Map<string, Promise<void>>()
  const dispatcher = recurring('push delivery', 5 * SECOND, dispatch, context.log)
  // After the reply that queued them: on SQLite, leasing would hold it back for a second write to the disk.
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
      const due = await findDuePushes(context, { busyHosts: [...inFlight.keys()], limit: PUSH_BATCH })
      if (due.length === 0) return
      const leased = await leasePushes(context, due)
      const now = context.clock.now()
      const pushes = leased.filter((push) => stillMatters(push, now))
      for (const host of new Set(pushes.map(hostOf))) {
        const batch = pushes.filter((push) => hostOf(push) === host)
        send(host, batch)
      }
      const dropped = leased.filter((push) => !stillMatters(push, now))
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
