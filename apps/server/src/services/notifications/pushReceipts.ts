import { DAY } from '@cargo/domain'
import type { ExpoPushReceipt } from 'expo-server-sdk'
import { RECEIPT_BATCH } from '../../infra/expoPush'
import type { Context } from '../context'
import { isDeadToken, type Outcome, recordAttempts } from './outbox'

function outcomeOf({ log }: Context, receipt: ExpoPushReceipt): Outcome {
  if (receipt.status === 'ok') return 'done'
  if (isDeadToken(receipt)) return 'deadToken'
  log.warn({ reason: receipt.details?.error }, 'a push was not delivered; will retry')
  return 'retry'
}

/** A ticket only says that Expo took the push. The receipt says what Apple or Google made of it. */
export async function checkPushReceipts(context: Context): Promise<void> {
  const { db, clock, push: service, log } = context
  // Expo keeps a receipt for a day.
  await db
    .deleteFrom('pushOutbox')
    .where('ticketId', 'is not', null)
    .where('dueAt', '<=', clock.now())
    .where('expiresAt', '<', clock.now() - DAY)
    .execute()
  for (;;) {
    const due = await db
      .selectFrom('pushOutbox')
      .select(['id', 'sessionId', 'attempts', 'ticketId', 'sentTo'])
      .where('ticketId', 'is not', null)
      .where('dueAt', '<=', clock.now())
      .limit(RECEIPT_BATCH)
      .$narrowType<{ ticketId: string }>()
      .execute()
    if (due.length === 0) return
    const receipts = await service.receipts(due.map(({ ticketId }) => ticketId)).catch(() => null)
    if (!receipts) return log.warn('could not fetch push receipts; will retry')
    const attempts = due.map((push) => {
      const receipt = receipts[push.ticketId]
      return {
        push,
        pushToken: push.sentTo,
        outcome: receipt ? outcomeOf(context, receipt) : { ticketId: push.ticketId },
      }
    })
    await recordAttempts(context, attempts)
  }
}
