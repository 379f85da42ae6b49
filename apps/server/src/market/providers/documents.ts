import { type DocumentForm, LIMITS, missingDocuments, type ProviderDocument, type ProviderProfile } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../../infra/caller'
import { type FieldIssue, found, Refusal } from '../../infra/refusal'
import { announceChange } from '../../records/events'
import { fileIdOf } from '../../records/files'
import { type ProfileRow, reviseProfile } from '../../records/people/profiles'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { attachFiles, releaseFiles } from '../../services/files/attachments'
import { loadDocuments, profileView } from './profileView'
import { lockOwnProfile, markDocumentsSent } from './verification'

const sameAs =
  ({ type, fileUrl }: DocumentForm) =>
  (other: DocumentForm): boolean =>
    other.type === type && other.fileUrl === fileUrl

/** Names every upload that cannot be used, so that one more try is enough. */
export async function attachDocuments(
  tx: Transaction,
  caller: Caller,
  documents: DocumentForm[],
  fieldAt: (index: number) => string,
): Promise<void> {
  const issues: FieldIssue[] = []
  for (const [index, { type, fileUrl }] of documents.entries()) {
    try {
      await attachFiles(tx, caller, { field: fieldAt(index), urls: [fileUrl], allowPdf: type !== 'vehiclePhoto' })
    } catch (error) {
      if (!(error instanceof Refusal && error.details.issues)) throw error
      issues.push(...error.details.issues)
    }
  }
  if (issues.length > 0) throw new Refusal('invalid_input', { issues })
}

/** Makes these the provider's documents, and says whether that changed anything. */
export async function replaceDocuments(tx: Transaction, providerId: string, wanted: DocumentForm[]): Promise<boolean> {
  const held = await loadDocuments(tx.db, [providerId])
  const dropped = held.filter((document) => !wanted.some(sameAs(document)))
  const added = wanted.filter((document) => !held.some(sameAs(document)))
  if (held.length - dropped.length + added.length > LIMITS.documents) throw new Refusal('limit_reached')
  for (const { id, fileUrl } of dropped) {
    await tx.db.deleteFrom('documents').where('id', '=', id).execute()
    await releaseFiles(tx, [fileIdOf(fileUrl)])
  }
  for (const { type, fileUrl } of added) {
    await tx.db
      .insertInto('documents')
      .values({ id: uuid(), providerId, type, fileId: fileIdOf(fileUrl), uploadedAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
  }
  return dropped.length + added.length > 0
}

/** An application that loses a required document leaves the queue. */
export async function noteNewDocuments(
  tx: Transaction,
  profile: ProfileRow,
  documents: DocumentForm[],
): Promise<ProfileRow> {
  if (profile.status === 'approved') throw new Refusal('profile_locked')
  if (profile.status !== 'pending') return reviseProfile(tx, profile)
  await markDocumentsSent(tx, profile)
  announceChange(tx, [profile.userId], null)
  return reviseProfile(tx, profile, { status: missingDocuments(documents).length > 0 ? 'draft' : 'pending' })
}

export function addDocument(context: Context, caller: Caller, added: DocumentForm): Promise<ProviderDocument> {
  return transact(context, async (tx) => {
    const profile = await lockOwnProfile(tx, caller)
    await attachDocuments(tx, caller, [added], () => 'fileUrl')
    const wanted = [...(await loadDocuments(tx.db, [caller.id])), added]
    if (await replaceDocuments(tx, caller.id, wanted)) await noteNewDocuments(tx, profile, wanted)
    return found((await loadDocuments(tx.db, [caller.id])).find(sameAs(added)))
  })
}

export async function removeDocument(context: Context, caller: Caller, id: string): Promise<ProviderProfile> {
  const changed = await transact(context, async (tx) => {
    const profile = await lockOwnProfile(tx, caller)
    const document = await tx.db.selectFrom('documents').select('providerId').where('id', '=', id).executeTakeFirst()
    // Already gone: this is a retry.
    if (!document) return profile
    if (document.providerId !== caller.id) throw new Refusal('not_found')
    const wanted = (await loadDocuments(tx.db, [caller.id])).filter((other) => other.id !== id)
    await replaceDocuments(tx, caller.id, wanted)
    return noteNewDocuments(tx, profile, wanted)
  })
  return profileView(context, changed, caller.id)
}
