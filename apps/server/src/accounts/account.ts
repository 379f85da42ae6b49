import type { User, UserChanges } from '@cargo/domain'
import type { Caller, Context } from '../context'
import { claimFiles, releaseFiles } from '../files/attachments'
import { flag } from '../infra/database/tables'
import { isPushToken } from '../infra/expoPush'
import { fieldRefusal, Refusal } from '../infra/refusal'
import { transact } from '../infra/transaction'
import { announceChange } from '../notifications/notify'
import { lockCaller, notificationSettingsOf, userView } from './users'

export async function getMe({ db, settings }: Context, caller: Caller): Promise<User> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', caller.id).executeTakeFirstOrThrow()
  return userView(user, settings)
}

export function updateMe(context: Context, caller: Caller, changes: UserChanges): Promise<User> {
  return transact(context, async (tx) => {
    const user = await lockCaller(tx, caller)
    const { photoUrl, notifications, ...plain } = changes
    if (changes.activeRole === 'moderator' && !caller.isModerator) throw new Refusal('role_required')
    let { photoId } = user
    if (photoUrl !== undefined) {
      await releaseFiles(tx, photoId ? [photoId] : [])
      photoId = (await claimFiles(tx, caller, { field: 'photoUrl', urls: photoUrl ? [photoUrl] : [] }))[0] ?? null
    }
    const updated = await tx.db
      .updateTable('users')
      .set({
        ...plain,
        photoId,
        isClient: user.isClient || flag(changes.activeRole === 'client'),
        isProvider: user.isProvider || flag(changes.activeRole === 'provider'),
        notifications: JSON.stringify({ ...notificationSettingsOf(user), ...notifications }),
      })
      .where('id', '=', caller.id)
      .returningAll()
      .executeTakeFirstOrThrow()
    announceChange(tx, [caller.id], null)
    return userView(updated, context.settings)
  })
}

/** A device belongs to whoever signed in on it last. */
export async function registerDevice(context: Context, caller: Caller, pushToken: string): Promise<void> {
  if (!isPushToken(pushToken)) throw fieldRefusal('pushToken', 'invalid')
  await transact(context, async ({ db }) => {
    await context.engine.lockName(db, pushToken)
    await db.updateTable('sessions').set({ pushToken: null }).where('pushToken', '=', pushToken).execute()
    await db.updateTable('sessions').set({ pushToken }).where('id', '=', caller.sessionId).execute()
  })
}
