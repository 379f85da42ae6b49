import type { WebPushSubscription } from '@cargo/domain'
import { isPushToken } from '../../infra/expoPush'
import { fieldRefusal } from '../../infra/refusal'
import { isKnownPushHost, isPushKey } from '../../infra/webPush'
import { transact } from '../../records/transaction'
import type { Caller, Context } from '../../services/context'

/** A device belongs to whoever signed in on it last. */
function claimDevice(context: Context, caller: Caller, pushToken: string, webPushKeys: string | null): Promise<void> {
  return transact(context, async ({ db }) => {
    await context.engine.lockName(db, pushToken)
    await db.updateTable('sessions').set({ pushToken: null }).where('pushToken', '=', pushToken).execute()
    await db.updateTable('sessions').set({ pushToken, webPushKeys }).where('id', '=', caller.sessionId).execute()
  })
}

export async function registerDevice(context: Context, caller: Caller, pushToken: string): Promise<void> {
  if (!isPushToken(pushToken)) throw fieldRefusal('pushToken', 'invalid')
  await claimDevice(context, caller, pushToken, null)
}

export async function registerBrowser(
  context: Context,
  caller: Caller,
  { endpoint, keys }: WebPushSubscription,
): Promise<void> {
  if (!isKnownPushHost(endpoint)) throw fieldRefusal('endpoint', 'unknownPushHost')
  if (!isPushKey(keys.p256dh)) throw fieldRefusal('keys.p256dh', 'invalid')
  await claimDevice(context, caller, endpoint, JSON.stringify(keys))
}
