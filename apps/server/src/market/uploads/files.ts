import { randomUUID } from 'node:crypto'
import type { Readable } from 'node:stream'
import { type ModeratorView, TIMES, type Upload } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import type { FileRow } from '../../infra/database/tables'
import { found, Refusal } from '../../infra/refusal'
import { recordView, type Subject } from '../../records/audit'
import { fileUrlOf, isPhoto, thumbnailKey } from '../../records/files'
import { loadViewer, standingOf } from '../../records/orders/access'
import { loadOrders } from '../../records/orders/orderRecord'
import { isDeleted, lockCaller, type UserRow } from '../../records/people/users'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import type { PreparedUpload } from '../../services/files/prepareUpload'
import { requireRoom } from '../../services/files/storageLimits'

export async function storeFile(context: Context, caller: Caller, prepared: PreparedUpload): Promise<Upload> {
  const { contentType, bytes, thumbnail } = prepared
  const id = randomUUID()
  // The row comes first, so that no crash leaves bytes that erasure cannot find.
  await transact(context, async (tx) => {
    await lockCaller(tx, caller)
    await requireRoom(tx.db, caller.id, bytes.length)
    const file = { id, ownerId: caller.id, contentType, bytes: bytes.length, checkAt: tx.now + TIMES.unusedUpload }
    await tx.db.insertInto('files').values(file).execute()
  })
  await Promise.all([context.storage.put(id, bytes), thumbnail && context.storage.put(thumbnailKey(id), thumbnail)])
  return { url: fileUrlOf(id), contentType }
}

async function mayRead(
  { db, clock }: Context,
  caller: Caller,
  file: FileRow & Pick<UserRow, 'photoId' | 'phone'>,
): Promise<boolean> {
  const asModerator = async (view: ModeratorView, subject: Subject): Promise<true> => {
    await recordView({ db, clock }, caller, view, { userId: file.ownerId, fileId: file.id, ...subject })
    return true
  }
  const asEvidence = db.selectFrom('reportPhotos').select('fileId').where('fileId', '=', file.id)
  if (caller.isModerator && (await asEvidence.executeTakeFirst())) return asModerator('viewedEvidence', {})
  if (isDeleted(file)) return false
  // A profile photo's address is given only to people who deal with its owner, and cannot be guessed.
  if (file.ownerId === caller.id || file.photoId === file.id) return true
  const asDocument = db.selectFrom('documents').select('type as detail').where('fileId', '=', file.id)
  const document = caller.isModerator && (await asDocument.executeTakeFirst())
  if (document) return asModerator('viewedDocument', document)
  const showingIt = db
    .selectFrom('orderPhotos')
    .select('orderId as id')
    .where('fileId', '=', file.id)
    .union(db.selectFrom('proofs').select('orderId as id').where('fileId', '=', file.id))
  const orders = await loadOrders(db, await showingIt.execute())
  const viewer = await loadViewer(db, caller)
  const shown = orders.find((order) => !isDeleted(order.client) && standingOf(order, viewer) !== null)
  if (shown && standingOf(shown, viewer) === 'moderator') return asModerator('viewedEvidence', { orderId: shown.id })
  return shown !== undefined
}

export async function readFile(
  context: Context,
  caller: Caller,
  { id, wantsThumbnail }: { id: string; wantsThumbnail: boolean },
): Promise<{ contentType: string; stream: Readable }> {
  const file = found(
    await context.db
      .selectFrom('files')
      .innerJoin('users', 'users.id', 'files.ownerId')
      .selectAll('files')
      .select(['users.photoId', 'users.phone'])
      .where('files.id', '=', id)
      .executeTakeFirst(),
  )
  if (!(await mayRead(context, caller, file))) throw new Refusal('not_found')
  const key = wantsThumbnail && isPhoto(file) ? thumbnailKey(id) : id
  return { contentType: file.contentType, stream: await context.storage.get(key) }
}
