import type { User, UserChanges } from '@cargo/domain'
import { flag } from '../../infra/database/tables'
import { Refusal } from '../../infra/refusal'
import { indexPeople } from '../../records/search/indexing'
import { transact } from '../../records/transaction'
import { lockCaller, notificationSettingsOf, userView } from '../../records/users'
import type { Caller, Context } from '../../services/context'
import { claimFiles, releaseFiles } from '../../services/files/attachments'
import { announceChange } from '../../services/notifications/notify'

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
    if (updated.name !== user.name) await indexPeople(tx, [caller.id])
    announceChange(tx, [caller.id], null)
    return userView(updated, context.settings)
  })
}
