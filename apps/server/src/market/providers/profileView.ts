import { type ProviderDocument, type ProviderProfile, toIso, toIsoOrNull } from '@cargo/domain'
import type { Database } from '../../infra/database/tables'
import { found } from '../../infra/refusal'
import { fileUrlOf } from '../../records/files'
import { type ProfileRow, supplyOf } from '../../records/people/profiles'
import type { Context } from '../../services/context'

export async function loadDocuments(db: Database, providerIds: string[]): Promise<ProviderDocument[]> {
  const documents = await db
    .selectFrom('documents')
    .innerJoin('files', 'files.id', 'documents.fileId')
    .select(['documents.id', 'providerId', 'type', 'fileId', 'contentType', 'uploadedAt', 'sentFor'])
    .where('providerId', 'in', providerIds)
    .orderBy('documents.id')
    .execute()
  return documents.map(({ fileId, uploadedAt, ...document }) => ({
    ...document,
    fileUrl: fileUrlOf(fileId),
    uploadedAt: toIso(uploadedAt),
  }))
}

type Sources = Pick<Context, 'db' | 'geography' | 'presence'>

/** Shows profiles to their owner or to a moderator. Only the owner sees the position. */
export async function profileViews(
  sources: Sources,
  profiles: ProfileRow[],
  readerId: string,
): Promise<ProviderProfile[]> {
  const ids = profiles.map(({ userId }) => userId)
  if (ids.length === 0) return []
  const documents = await loadDocuments(sources.db, ids)
  const users = await sources.db
    .selectFrom('users')
    .select(['id', 'name', 'phone', 'language'])
    .where('id', 'in', [...ids, readerId])
    .execute()
  const language = users.find(({ id }) => id === readerId)?.language
  const ownFix = ids.includes(readerId) ? await sources.presence.fixOf(readerId) : null
  return profiles.map((profile) => {
    const supply = supplyOf(profile)
    const user = users.find(({ id }) => id === profile.userId)
    const { currency, city } = sources.geography.localityAt(supply.regionCenter, language)
    const fix = profile.userId === readerId ? ownFix : null
    const isRejected = profile.status === 'rejected'
    return {
      name: user?.name ?? '',
      phone: user?.phone ?? '',
      plate: profile.plate,
      shiftRate: profile.shiftRate,
      tripRateFrom: profile.tripRateFrom,
      currency,
      regionCity: city,
      status: profile.status,
      revision: profile.revision,
      rejectReason: isRejected ? profile.rejectReason : null,
      earlierRejectReason: isRejected ? null : profile.rejectReason,
      submittedAt: toIsoOrNull(profile.submittedAt),
      online: profile.online,
      lastLocation: fix && { lat: fix.lat, lng: fix.lng },
      lastLocationAt: toIsoOrNull(fix?.at ?? null),
      ratingAvg: profile.ratingAvg,
      ratingCount: profile.ratingCount,
      priceKept: { answers: profile.priceAnswers, yes: profile.priceKept },
      documents: documents.filter(({ providerId }) => providerId === profile.userId),
      ...supply,
    }
  })
}

export const profileView = async (sources: Sources, profile: ProfileRow, readerId: string): Promise<ProviderProfile> =>
  found((await profileViews(sources, [profile], readerId))[0])
