import type { WebPushSubscription } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { isPushToken } from '../../infra/expoPush'
import { fieldRefusal } from '../../infra/refusal'
import { isKnownPushHost, isPushKey } from '../../infra/webPush'
import { assignDevice } from '../../records/people/devices'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'

export async function registerDevice(context: Context, caller: Caller, pushToken: string): Promise<void> {
  if (!isPushToken(pushToken)) throw fieldRefusal('pushToken', 'invalid')
  await transact(context, (tx) => assignDevice(tx, caller.sessionId, { pushToken, webPushKeys: null }))
}

export async function registerBrowser(
  context: Context,
  caller: Caller,
  { endpoint, keys }: WebPushSubscription,
): Promise<void> {
  if (!isKnownPushHost(endpoint)) throw fieldRefusal('endpoint', 'unknownPushHost')
  if (!isPushKey(keys.p256dh)) throw fieldRefusal('keys.p256dh', 'invalid')
  await transact(context, (tx) => assignDevice(tx, caller.sessionId, { pushToken: endpoint, webPushKeys: keys }))
}
