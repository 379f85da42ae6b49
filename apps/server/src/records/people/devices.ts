import { codecOf, type Row } from '../codec'
import type { Transaction } from '../transaction'

export const sessions = codecOf<'sessions'>({ webPushKeys: 'json' })

export type SessionRow = Row<'sessions'>
export type Device = { pushToken: string } & Pick<SessionRow, 'webPushKeys'>

/** A device belongs to whoever signed in on it last. */
export async function assignDevice({ db, engine }: Transaction, sessionId: string, device: Device): Promise<void> {
  await engine.lockName(db, device.pushToken)
  await db.updateTable('sessions').set({ pushToken: null }).where('pushToken', '=', device.pushToken).execute()
  await db.updateTable('sessions').set(sessions.encode(device)).where('id', '=', sessionId).execute()
}
