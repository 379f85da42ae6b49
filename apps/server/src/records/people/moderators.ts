import type { Settings } from '../../infra/settings'
import { announceChange } from '../events'
import type { Transaction } from '../transaction'

export const isModeratorPhone = (phone: string | null, settings: Settings): boolean =>
  phone !== null && settings.MODERATOR_PHONES.includes(phone)

export async function moderatorIds({ db, settings }: Transaction): Promise<string[]> {
  const phones = settings.MODERATOR_PHONES
  if (phones.length === 0) return []
  return (await db.selectFrom('users').select('id').where('phone', 'in', phones).execute()).map(({ id }) => id)
}

export const refreshModerationQueue = async (tx: Transaction): Promise<void> =>
  announceChange(tx, await moderatorIds(tx), null)
