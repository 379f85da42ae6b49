import { DAY, MINUTE } from '@cargo/domain'
import type { ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk'
import type { Context } from '../context'
import { RECEIPT_BATCH } from '../infra/expoPush'

/** Expo advises this wait, and keeps a receipt for a day. */
export const RECEIPT_DELAY = 15 * MINUTE

export const isDeadToken = (answer: ExpoPushTicket | ExpoPushReceipt | null | undefined): boolean =>
  answer?.status === 'error' && answer.details?.error === 'DeviceNotRegistered'

/** Only on the session that the answer was about: the device may have signed in again since. */
export async function forgetDeadTokens(
  { db }: Context,
  dead: { sessionId: string; pushToken: string }[],
): Promise<void> {
  if (dead.length === 0) return
  await db
    .updateTable('sessions')
    .set({ pushToken: null })
    .where((session) => session.or(dead.map(({ sessionId, pushToken }) => session.and({ id: sessionId, pushToken }))))
    .execute()
}

/** A ticket only says that Expo took the push. The receipt says what Apple or Google made of the token. */
export async function checkPushReceipts(context: Context): Promise<void> {
  const { db, clock, push, log } = context
  await db
    .deleteFrom('pushTickets')
    .where('checkAt', '<=', clock.now())
    .where('sentAt', '<', clock.now() - DAY)
    .execute()
  for (;;) {
    const due = await db
      .selectFrom('pushTickets')
      .selectAll()
      .where('checkAt', '<=', clock.now())
      .limit(RECEIPT_BATCH)
      .execute()
    if (due.length === 0) return
    const ids = due.map(({ id }) => id)
    await db
      .updateTable('pushTickets')
      .set({ checkAt: clock.now() + RECEIPT_DELAY })
      .where('id', 'in', ids)
      .execute()
    const receipts = await push.receipts(ids)
    await forgetDeadTokens(
      context,
      due.filter(({ id }) => isDeadToken(receipts[id])),
    )
    const reasons = Object.values(receipts).flatMap((receipt) =>
      receipt.status === 'error' && !isDeadToken(receipt) ? [receipt.details?.error] : [],
    )
    if (reasons.length > 0)
      log.warn({ reasons: [...new Set(reasons)], count: reasons.length }, 'pushes were not delivered')
    const answered = ids.filter((id) => receipts[id])
    if (answered.length > 0) await db.deleteFrom('pushTickets').where('id', 'in', answered).execute()
  }
}
