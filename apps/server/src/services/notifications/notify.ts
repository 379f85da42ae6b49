import {
  DAY,
  isWanted,
  type Language,
  MINUTE,
  type Notification,
  type NotificationType,
  type Role,
  type TextValues,
  type VehicleKind,
} from '@cargo/domain'
import { translate } from '@cargo/domain/translate'
import { v7 as uuid } from 'uuid'
import { inBatches } from '../../infra/batches'
import { type PushRow, queuePushes } from '../../records/outbox'
import { loadAddressees, notificationSettingsOf } from '../../records/people/users'
import type { Transaction } from '../../records/transaction'

export interface Recipient {
  userId: string
  role: Role
}

export interface Notice {
  type: NotificationType
  orderId: string | null
  vehicleKind?: VehicleKind
  values?: (language: Language) => TextValues
  /** Its body is added to this one's, since a second alert would cover the first. */
  postscript?: Notice
}

export const asProviders = (userIds: string[]): Recipient[] => userIds.map((userId) => ({ userId, role: 'provider' }))
export const asModerators = (userIds: string[]): Recipient[] => userIds.map((userId) => ({ userId, role: 'moderator' }))

/** Keeps a push under Expo's 4,096 bytes in any script. */
const LONGEST_BODY = 500
const NEW_ORDER_LIFETIME = 30 * MINUTE

function wordsFor(notice: Notice, language: Language): Pick<Notification, 'title' | 'body'> {
  const { type, vehicleKind, values, postscript } = notice
  const all = { ...values?.(language), vehicle: vehicleKind ? translate(language, `vehicle.${vehicleKind}`) : '' }
  const own = translate(language, `notification.${type}.body`, all)
  const body = [...(postscript ? `${own.replace(/\.$/, '')}. ${wordsFor(postscript, language).body}` : own)]
  return {
    title: translate(language, `notification.${type}.title`, all),
    body: body.length > LONGEST_BODY ? `${body.slice(0, LONGEST_BODY - 1).join('')}…` : body.join(''),
  }
}

async function notifyBatch(tx: Transaction, recipients: Recipient[], notice: Notice): Promise<void> {
  const { type, orderId } = notice
  const ids = recipients.map(({ userId }) => userId)
  const people = await loadAddressees(tx.db, ids)
  const languages = new Map(
    people.filter((user) => isWanted(type, notificationSettingsOf(user))).map((user) => [user.id, user.language]),
  )
  const words = new Map([...new Set(languages.values())].map((language) => [language, wordsFor(notice, language)]))
  const devices = new Map<string, Pick<PushRow, 'sessionId' | 'forBrowser'>[]>()
  for (const { id, sessionId, isBrowser } of people) {
    if (sessionId) devices.set(id, [...(devices.get(id) ?? []), { sessionId, forBrowser: isBrowser }])
  }

  // New orders yield to news of running jobs, and go stale sooner.
  const [rank, lifetime] = type === 'newOrder' ? [1, NEW_ORDER_LIFETIME] : [0, DAY]
  const delivery = {
    orderId,
    type,
    rank,
    attempts: 0,
    ticketId: null,
    sentTo: null,
    dueAt: tx.now,
    expiresAt: tx.now + lifetime,
  }
  const pushes: PushRow[] = []
  const notified: { userId: string; notification: Notification }[] = []
  for (const { userId, role } of recipients) {
    const language = languages.get(userId)
    const text = language && words.get(language)
    if (!text) continue
    const notification: Notification = {
      title: text.title,
      body: text.body,
      data: { id: uuid(), type, orderId, userId, role, ...(notice.postscript && { hasPostscript: true }) },
    }
    notified.push({ userId, notification })
    for (const { sessionId, forBrowser } of devices.get(userId) ?? []) {
      pushes.push({ id: uuid(), sessionId, forBrowser, payload: notification, ...delivery })
    }
  }
  if (notified.length > 0) tx.publish({ type: 'notified', recipients: notified })
  await queuePushes(tx, pushes)
}

/** Alerts people in the given order, on their sockets and devices. The pushes commit with the change that caused them. */
export async function notify(tx: Transaction, recipients: Recipient[], notice: Notice): Promise<void> {
  for (const batch of inBatches(recipients)) await notifyBatch(tx, batch, notice)
}
