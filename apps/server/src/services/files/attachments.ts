import { DAY, TIMES } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { fieldRefusal } from '../../infra/refusal'
import { fileIdOf, isPhoto, thumbnailKey } from '../../records/files'
import type { Transaction } from '../../records/transaction'
import type { Context } from '../context'

const FILES_PER_SWEEP = 1000

interface Attachment {
  field: string
  urls: string[]
  allowPdf?: boolean
}

/** Gives the ids of uploads that the caller may attach: only their own. */
export async function attachFiles(
  tx: Transaction,
  caller: Caller,
  { field, urls, allowPdf }: Attachment,
): Promise<string[]> {
  const ids = [...new Set(urls.map(fileIdOf))]
  if (ids.length === 0) return []
  const files = await tx.db
    .updateTable('files')
    .set({ checkAt: tx.now + TIMES.unusedUpload })
    .where('id', 'in', ids)
    .where('ownerId', '=', caller.id)
    .returning('contentType')
    .execute()
  if (files.length < ids.length) throw fieldRefusal(field, 'fileNotYours')
  if (!allowPdf && !files.every(isPhoto)) throw fieldRefusal(field, 'photoRequired')
  return ids
}

/** Has the sweep look at files that something stopped using. */
export async function releaseFiles({ db, now }: Transaction, ids: string[]): Promise<void> {
  if (ids.length > 0)
    await db
      .updateTable('files')
      .set({ checkAt: now + DAY })
      .where('id', 'in', ids)
      .execute()
}

export async function removeUnusedFiles({ db, clock, storage }: Context): Promise<void> {
  const now = clock.now()
  // The owner is cleared first, so that nobody can attach or read a file while it is being deleted.
  await db
    .updateTable('files')
    .set({ ownerId: null })
    .where('checkAt', '<=', now)
    .where(({ not, or, exists, selectFrom }) =>
      not(
        or([
          exists(selectFrom('users').select('photoId').whereRef('photoId', '=', 'files.id')),
          exists(selectFrom('documents').select('fileId').whereRef('fileId', '=', 'files.id')),
          exists(selectFrom('reportPhotos').select('fileId').whereRef('fileId', '=', 'files.id')),
          exists(selectFrom('proofs').select('fileId').whereRef('fileId', '=', 'files.id')),
          exists(selectFrom('orderPhotos').select('fileId').whereRef('fileId', '=', 'files.id')),
        ]),
      ),
    )
    .execute()
  await db
    .updateTable('files')
    .set({ checkAt: null })
    .where('checkAt', '<=', now)
    .where('ownerId', 'is not', null)
    .execute()
  for (;;) {
    const unused = await db
      .selectFrom('files')
      .select('id')
      .where('ownerId', 'is', null)
      .limit(FILES_PER_SWEEP)
      .execute()
    const ids = unused.map(({ id }) => id)
    if (ids.length === 0) return
    for (const id of ids) await Promise.all([storage.remove(id), storage.remove(thumbnailKey(id))])
    await db.deleteFrom('files').where('id', 'in', ids).execute()
  }
}
