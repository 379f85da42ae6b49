import type { OfferVehicle, Page, PageQuery, PublicReview } from '@cargo/domain'
import { sql } from 'kysely'
import type { Caller } from '../../infra/caller'
import type { Database } from '../../infra/database/tables'
import { found, Refusal } from '../../infra/refusal'
import { loadOffer } from '../../records/orders/offers'
import { listReviewsOf } from '../../records/orders/reviews'
import { blockedWith } from '../../records/people/blocks'
import { loadProfile } from '../../records/people/profiles'
import { isDeleted } from '../../records/people/users'
import type { Context } from '../../services/context'

/** A client may see a provider's details only through a pending or accepted offer. Gives the provider's id. */
async function bidderBehind(db: Database, caller: Caller, offerId: string): Promise<string> {
  const offer = found(await loadOffer(db, offerId))
  const { clientId, providerId, status } = offer
  const stands = (status === 'pending' || status === 'accepted') && !isDeleted(offer)
  const mayLook =
    providerId === caller.id || (clientId === caller.id && !(await blockedWith(db, caller.id)).has(providerId))
  if (!stands || !mayLook) throw new Refusal('not_found')
  return providerId
}

/** Documents cannot change while approved, so a moderator has passed these. The provider's other documents stay private. */
const vehiclePhotos = (db: Database, providerId: string) =>
  db
    .selectFrom('documents')
    .innerJoin('profiles', 'profiles.userId', 'documents.providerId')
    .select(['id', 'fileId'])
    .where('providerId', '=', providerId)
    .where('type', '=', 'vehiclePhoto')
    .where('status', '=', sql.lit('approved'))
    .orderBy('id')

export async function getOfferVehicle({ db }: Context, caller: Caller, offerId: string): Promise<OfferVehicle> {
  const providerId = await bidderBehind(db, caller, offerId)
  const photos = await vehiclePhotos(db, providerId).execute()
  const { limits } = found(await loadProfile(db, providerId))
  return { photoUrls: photos.map(({ id }) => `/offers/${offerId}/photos/${id}`), limits }
}

/** Gives the id of the photo's file. */
export async function findVehiclePhoto(
  { db }: Context,
  caller: Caller,
  { id, photoId }: { id: string; photoId: string },
): Promise<string> {
  return found(
    await vehiclePhotos(db, await bidderBehind(db, caller, id))
      .where('id', '=', photoId)
      .executeTakeFirst(),
  ).fileId
}

export async function listOfferReviews(
  { db }: Context,
  caller: Caller,
  offerId: string,
  query: PageQuery,
): Promise<Page<PublicReview>> {
  const page = await listReviewsOf(db, await bidderBehind(db, caller, offerId), query)
  const items = page.items.map(({ id, stars, text, paidAsAgreed, createdAt }) => ({
    id,
    stars,
    text,
    paidAsAgreed,
    createdAt,
  }))
  return { ...page, items }
}
