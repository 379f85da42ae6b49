import { ApiError } from '@cargo/client'
import { DOCUMENT_TYPES, type DocumentType, LIMITS, type ProviderProfile, profileFormSchema } from '@cargo/domain'
import { api } from '../../../session'
import type { Application } from './application'

interface Attachment {
  type: DocumentType
  fileUrl: string
}

/** The server no longer takes an upload: one that waits in a draft for too long is cleared away. */
export class LostUpload extends Error {
  constructor(readonly attachment: Attachment) {
    super('The upload is gone')
  }
}

const isAmong = (list: Attachment[], { type, fileUrl }: Attachment): boolean =>
  list.some((other) => other.type === type && other.fileUrl === fileUrl)

async function attach(attachment: Attachment): Promise<void> {
  try {
    await api.addDocument({ body: attachment })
  } catch (error) {
    const isAboutFile = error instanceof ApiError && error.errors.some(({ field }) => field === 'fileUrl')
    throw isAboutFile ? new LostUpload(attachment) : error
  }
}

/** Works from what the server holds, so after a failure half way a second call does only what is left. */
export async function sendApplication(application: Application): Promise<ProviderProfile> {
  const saved = await api.saveProfile({ body: profileFormSchema.parse(application) })
  if (saved.status === 'approved') return saved
  const wanted = DOCUMENT_TYPES.flatMap((type) => application[type].map(({ url }) => ({ type, fileUrl: url })))
  const added = wanted.filter((attachment) => !isAmong(saved.documents, attachment))
  const dropped = saved.documents.filter((document) => !isAmong(wanted, document))
  // Adding comes first while there is room: an application that lacks a document loses its place in the queue.
  const room = LIMITS.documents - saved.documents.length
  for (const attachment of added.slice(0, room)) await attach(attachment)
  for (const { id } of dropped) await api.removeDocument({ params: { id } })
  for (const attachment of added.slice(room)) await attach(attachment)
  return api.submitProfile()
}
