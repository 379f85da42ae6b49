import { type DocumentForm, LIMITS, missingDocuments, type ProviderDocument, type ProviderProfile } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { fileIdOf } from '../../records/files'
import { refreshModerationQueue } from '../../records/people/moderators'
import { type ProfileRow, updateProfile } from '../../records/people/profiles'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { attachFiles, releaseFiles } from '../../services/files/attachments'
import { loadDocuments, profileView } from './profileView'
import { lockOwnProfile } from './verification'

/** An application that loses a required document leaves the queue. */
async function noteChange(tx: Transaction, profile: ProfileRow, documents: ProviderDocument[]): Promise<ProfileRow> {
  if (profile.status === 'approved') throw new Refusal('profile_locked')
  const isPending = profile.status === 'pending'
  if (isPending) await refreshModerationQueue(tx)
  const status = isPending && missingDocuments(documents).length > 0 ? 'draft' : profile.status
  return updateProfile(tx, profile.userId, { status, revision: profile.revision + 1 })
}

export function addDocument(
  context: Context,
  caller: Caller,
  { type, fileUrl }: DocumentForm,
): Promise<ProviderDocument> {
  return transact(context, async (tx) => {
    const profile = await lockOwnProfile(tx, caller)
    await attachFiles(tx, caller, { field: 'fileUrl', urls: [fileUrl], allowPdf: type !== 'vehiclePhoto' })
    const added = await tx.db
      .insertInto('documents')
      .values({ id: uuid(), providerId: caller.id, type, fileId: fileIdOf(fileUrl), uploadedAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst()
    const documents = await loadDocuments(tx.db, [caller.id])
    if (documents.length > LIMITS.documents) throw new Refusal('limit_reached')
    if (added) await noteChange(tx, profile, documents)
    return found(documents.find((document) => document.type === type && document.fileUrl === fileUrl))
  })
}

export async function removeDocument(context: Context, caller: Caller, id: string): Promise<ProviderProfile> {
  const changed = await transact(context, async (tx) => {
    const profile = await lockOwnProfile(tx, caller)
    const document = await tx.db.selectFrom('documents').selectAll().where('id', '=', id).executeTakeFirst()
    // Already gone: this is a retry.
    if (!document) return profile
    if (document.providerId !== caller.id) throw new Refusal('not_found')
    await tx.db.deleteFrom('documents').where('id', '=', id).execute()
    await releaseFiles(tx, [document.fileId])
    return noteChange(tx, profile, await loadDocuments(tx.db, [caller.id]))
  })
  return profileView(context, changed, caller.id)
}
