import type { OfferVehicle, Page, PageQuery, PublicReview } from '@cargo/domain'
import type { Database } from '../../infra/database/tables'
import { idCursor, toPage } from '../../infra/paging'
import { found, Refusal } from '../../infra/refusal'
import { blockedWith } from '../../records/blocks'
import { loadOffer } from '../../records/offers/offers'
import { loadProfile, supplyOf } from '../../records/profiles'
import { reviewView } from '../../records/reviews'
import type { Caller, Context } from '../../services/context'

/** An offer that stands is what lets a client look its provider over. Gives the provider's id. */
async function bidderBehind(db: Database, caller: Caller, offerId: string): Promise<string> {
  const { clientId, providerId, status, deletionRequestedAt } = found(await loadOffer(db, offerId))
  const stands = (status === 'pending' || status === 'accepted') && deletionRequestedAt === null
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
    .where('status', '=', 'approved')
    .orderBy('id')

export async function getOfferVehicle({ db }: Context, caller: Caller, offerId: string): Promise<OfferVehicle> {
  const providerId = await bidderBehind(db, caller, offerId)
  const photos = await vehiclePhotos(db, providerId).execute()
  const { limits } = supplyOf(found(await loadProfile(db, providerId)))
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
  let reviews = db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.clientId')
    .selectAll('reviews')
    .select('deletionRequestedAt')
    .where('providerId', '=', await bidderBehind(db, caller, offerId))
    .where('hidden', '=', 0)
  if (query.cursor) reviews = reviews.where('reviews.id', '<', query.cursor)
  return toPage(
    await reviews
      .orderBy('reviews.id', 'desc')
      .limit(query.limit + 1)
      .execute(),
    query.limit,
    idCursor,
    (review) => {
      const { id, stars, text, paidAsAgreed, createdAt } = reviewView(review)
      return { id, stars, text: review.deletionRequestedAt === null ? text : '', paidAsAgreed, createdAt }
    },
  )
}
