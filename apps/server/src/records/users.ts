import { type NotificationSettings, type Role, toIso, type User } from '@cargo/domain'
import type { UserRow } from '../infra/database/tables'
import { Refusal } from '../infra/refusal'
import type { Settings } from '../infra/settings'
import type { Caller } from '../services/context'
import { fileUrlOrNull } from './files'
import type { Transaction } from './transaction'

/** For programs that show names as they come. The app words it from `deleted`. */
export const DELETED_USER = 'Deleted user'

const ALL_ON: NotificationSettings = { newOrders: true, offers: true, statuses: true, chat: true }

export const notificationSettingsOf = (user: Pick<UserRow, 'notifications'>): NotificationSettings => ({
  ...ALL_ON,
  ...(JSON.parse(user.notifications) as Partial<NotificationSettings>),
})

export const isModeratorPhone = (phone: string | null, settings: Settings): boolean =>
  phone !== null && settings.MODERATOR_PHONES.includes(phone)

export function userView(user: UserRow, settings: Settings): User {
  const roles: Role[] = []
  if (user.isClient) roles.push('client')
  if (user.isProvider) roles.push('provider')
  if (isModeratorPhone(user.phone, settings)) roles.push('moderator')
  return {
    id: user.id,
    phone: user.phone ?? '',
    name: user.name,
    photoUrl: fileUrlOrNull(user.photoId),
    roles,
    activeRole: roles.find((role) => role === user.activeRole) ?? roles[0] ?? null,
    city: user.city,
    language: user.language,
    notifications: notificationSettingsOf(user),
    createdAt: toIso(user.createdAt),
  }
}

/** Starts each write. One person's writes then run one after another, and none follows their deletion or suspension. */
export async function lockCaller(tx: Transaction, caller: Caller, role?: 'client' | 'provider'): Promise<UserRow> {
  const query = tx.db.selectFrom('users').selectAll().where('id', '=', caller.id)
  const user = await tx.context.engine.lockRows(query).executeTakeFirst()
  if (!user || user.deletionRequestedAt !== null) throw new Refusal('not_signed_in')
  // A query of its own, so that it sees a suspension that committed while this write waited for the lock.
  const suspension = tx.db.selectFrom('suspensions').select('userId').where('phoneHash', '=', user.phoneHash)
  if (await suspension.executeTakeFirst()) throw new Refusal('not_signed_in')
  if (role && !(role === 'client' ? user.isClient : user.isProvider)) throw new Refusal('role_required')
  return user
}

export async function moderatorIds({ db, context }: Transaction): Promise<string[]> {
  const phones = context.settings.MODERATOR_PHONES
  if (phones.length === 0) return []
  return (await db.selectFrom('users').select('id').where('phone', 'in', phones).execute()).map(({ id }) => id)
}
