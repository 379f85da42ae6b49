import { type NotificationSettings, type Role, toIso, type User } from '@cargo/domain'
import { type RawBuilder, type SqlBool, sql } from 'kysely'
import type { Caller } from '../../infra/caller'
import type { Database } from '../../infra/database/tables'
import { Refusal } from '../../infra/refusal'
import type { Settings } from '../../infra/settings'
import { codecOf, type NewRow, type Row } from '../codec'
import { fileUrlOrNull } from '../files'
import type { Transaction } from '../transaction'
import { isModeratorPhone } from './moderators'

const users = codecOf<'users'>({ isClient: 'flag', isProvider: 'flag', notifications: 'json', searchable: 'flag' })

export type UserRow = Row<'users'>

/** The name that the API gives a deleted user. The app uses the `deleted` field, and translates the words. */
export const DELETED_USER = 'Deleted user'

/** A deleted account loses its number at once. From then on no view shows what it wrote, though erasure comes later. */
export const isDeleted = ({ phone }: { phone: string | null }): boolean => phone === null

/** The opposite of `isDeleted`, for a query that has joined the users under this name. */
export const isNotDeleted = (alias = 'users'): RawBuilder<SqlBool> => sql`${sql.ref(`${alias}.phone`)} is not null`

const ALL_ON: NotificationSettings = { newOrders: true, offers: true, statuses: true, chat: true }

export const notificationSettingsOf = (user: Pick<UserRow, 'notifications'>): NotificationSettings => ({
  ...ALL_ON,
  ...user.notifications,
})

const userWith = (db: Database, column: 'id' | 'phone', value: string) =>
  db.selectFrom('users').selectAll().where(column, '=', value)

export async function loadUser(db: Database, id: string): Promise<UserRow | undefined> {
  const user = await userWith(db, 'id', id).executeTakeFirst()
  return user && users.decode(user)
}

export async function lockUser(tx: Transaction, column: 'id' | 'phone', value: string): Promise<UserRow | undefined> {
  const user = await tx.engine.lockRows(userWith(tx.db, column, value)).executeTakeFirst()
  return user && users.decode(user)
}

/** Starts each write. One person's writes then run one after another, and none follows their deletion or suspension. */
export async function lockCaller(tx: Transaction, caller: Caller, role?: 'client' | 'provider'): Promise<UserRow> {
  const user = await lockUser(tx, 'id', caller.id)
  if (!user || isDeleted(user)) throw new Refusal('not_signed_in')
  // A query of its own, so that it sees a suspension that committed while this write waited for the lock.
  const suspension = tx.db.selectFrom('suspensions').select('userId').where('phoneHash', '=', user.phoneHash)
  if (await suspension.executeTakeFirst()) throw new Refusal('not_signed_in')
  if (role && !(role === 'client' ? user.isClient : user.isProvider)) throw new Refusal('role_required')
  return user
}

export const insertUser = async ({ db }: Transaction, user: NewRow<'users'>): Promise<UserRow> =>
  users.decode(await db.insertInto('users').values(users.encode(user)).returningAll().executeTakeFirstOrThrow())

export async function updateUser({ db }: Transaction, id: string, changes: Partial<UserRow>): Promise<UserRow> {
  const update = db.updateTable('users').set(users.encode(changes)).where('id', '=', id)
  return users.decode(await update.returningAll().executeTakeFirstOrThrow())
}

/** A person as a notification needs them: once for each device that takes pushes, or once with a null session. */
export interface Addressee extends Pick<UserRow, 'id' | 'language' | 'notifications'> {
  sessionId: string | null
  isBrowser: boolean
}

export async function loadAddressees(db: Database, ids: string[]): Promise<Addressee[]> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('sessions', (join) => join.onRef('sessions.userId', '=', 'users.id').on('pushToken', 'is not', null))
    .select(['users.id', 'language', 'notifications', 'sessions.id as sessionId', 'webPushKeys'])
    .where('users.id', 'in', ids)
    .execute()
  return rows.map(({ webPushKeys, ...user }) => ({ isBrowser: webPushKeys !== null, ...users.decode(user) }))
}

export function userView(user: UserRow, settings: Settings): User {
  const roles: Role[] = []
  if (user.isClient) roles.push('client')
  if (user.isProvider) roles.push('provider')
  if (isModeratorPhone(user.phone, settings)) roles.push('moderator')
  return {
    id: user.id,
    phone: user.phone ?? '',
    name: user.name,
    removedName: user.removedName,
    photoUrl: fileUrlOrNull(user.photoId),
    roles,
    activeRole: roles.find((role) => role === user.activeRole) ?? roles[0] ?? null,
    city: user.city,
    language: user.language,
    notifications: notificationSettingsOf(user),
    createdAt: toIso(user.createdAt),
  }
}
