import { isRemovedName, type User, type UserChanges } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { fieldRefusal, found, Refusal } from '../../infra/refusal'
import { announceChange } from '../../records/events'
import { noteNewName } from '../../records/people/profiles'
import { indexPeople } from '../../records/people/searchIndex'
import { loadUser, lockCaller, notificationSettingsOf, updateUser, userView } from '../../records/people/users'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { attachFiles, releaseFiles } from '../../services/files/attachments'

export async function getMe({ db, settings }: Context, caller: Caller): Promise<User> {
  return userView(found(await loadUser(db, caller.id)), settings)
}

export function updateMe(context: Context, caller: Caller, changes: UserChanges): Promise<User> {
  return transact(context, async (tx) => {
    const user = await lockCaller(tx, caller)
    const { photoUrl, notifications, ...plain } = changes
    if (changes.activeRole === 'moderator' && !caller.isModerator) throw new Refusal('role_required')
    if (changes.name && isRemovedName(changes.name, user.removedName)) throw fieldRefusal('name', 'nameRemoved')
    let { photoId } = user
    if (photoUrl !== undefined) {
      await releaseFiles(tx, photoId ? [photoId] : [])
      photoId = (await attachFiles(tx, caller, { field: 'photoUrl', urls: photoUrl ? [photoUrl] : [] }))[0] ?? null
    }
    const updated = await updateUser(tx, caller.id, {
      ...plain,
      photoId,
      isClient: user.isClient || changes.activeRole === 'client',
      isProvider: user.isProvider || changes.activeRole === 'provider',
      notifications: { ...notificationSettingsOf(user), ...notifications },
    })

    if (updated.name !== user.name) {
      await indexPeople(tx, [caller.id])
      await noteNewName(tx, caller.id)
    }
    announceChange(tx, [caller.id], null)
    return userView(updated, context.settings)
  })
}
