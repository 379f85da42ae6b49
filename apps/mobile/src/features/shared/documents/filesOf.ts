import type { DocumentType, ProviderProfile, Upload } from '@cargo/domain'

export const filesOf = (profile: ProviderProfile | null, wanted: DocumentType): Upload[] =>
  (profile?.documents ?? [])
    .filter(({ type }) => type === wanted)
    .map(({ fileUrl, contentType }) => ({ url: fileUrl, contentType }))
