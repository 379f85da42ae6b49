import { LIMITS } from '@cargo/domain'
import type { Database } from '../../infra/database/tables'
import { Refusal } from '../../infra/refusal'

/** A file is recent until the sweep has found it in use, a week after it was uploaded or attached. */
export async function requireRoom(db: Database, ownerId: string, bytes: number): Promise<void> {
  const { stored, recentBytes, recentFiles } = await db
    .selectFrom('files')
    .select(({ fn }) => [
      fn.sum<number | null>('bytes').as('stored'),
      fn.sum<number | null>('bytes').filterWhere('checkAt', 'is not', null).as('recentBytes'),
      fn.count<number>('checkAt').as('recentFiles'),
    ])
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow()
  if ((stored ?? 0) + bytes > LIMITS.storedBytesPerUser) throw new Refusal('storage_full')
  const { files: mostFiles, bytes: mostBytes } = LIMITS.recentUploads
  if (recentFiles >= mostFiles || (recentBytes ?? 0) + bytes > mostBytes) throw new Refusal('too_many_uploads')
}
