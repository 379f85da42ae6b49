import { ApiError } from '@cargo/client'
import { DOCUMENT_TYPES, type DocumentType, type ProviderProfile, profileFormSchema } from '@cargo/domain'
import { api } from '../../session'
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
  for (const document of saved.documents) {
    if (!isAmong(wanted, document)) await api.removeDocument({ params: { id: document.id } })
  }
  for (const attachment of wanted) {
    if (!isAmong(saved.documents, attachment)) await attach(attachment)
  }
  return api.submitProfile()
}
