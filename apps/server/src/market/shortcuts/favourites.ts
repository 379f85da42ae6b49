import { type Favourite, LIMITS, type Page, type PageQuery } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import type { Database } from '../../infra/database/tables'
import { toPage } from '../../infra/paging'
import { found, Refusal } from '../../infra/refusal'
import { fileUrlOrNull } from '../../records/files'
import { offersBetween } from '../../records/people/acquaintance'
import { findBlocks } from '../../records/people/blocks'
import { isNotDeleted, lockCaller } from '../../records/people/users'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'

export async function favouritesOf(db: Database, userId: string): Promise<Favourite[]> {
  const favourites = await db
    .selectFrom('favourites')
    .innerJoin('users', 'users.id', 'favourites.providerId')
    .innerJoin('profiles', 'profiles.userId', 'favourites.providerId')
    .select(['providerId', 'name', 'photoId', 'vehicleKind', 'profiles.ratingAvg', 'profiles.ratingCount'])
    .where('favourites.userId', '=', userId)
    .where(isNotDeleted())
    .orderBy('providerId')
    .execute()
  return favourites.map(({ photoId, ...provider }) => ({ photoUrl: fileUrlOrNull(photoId), ...provider }))
}

const blockedBy = async (db: Database, userId: string): Promise<Set<string>> =>
  new Set((await findBlocks(db, userId)).map((block) => block.userId))

/** A favourite is left out while the caller blocks them. A block from the other side is never revealed. */
export async function listFavourites(
  { db }: Context,
  caller: Caller,
  { cursor = '', limit }: PageQuery,
): Promise<Page<Favourite>> {
  const blocked = await blockedBy(db, caller.id)
  const favourites = await favouritesOf(db, caller.id)
  const later = favourites.filter(({ providerId }) => providerId > cursor && !blocked.has(providerId))
  return toPage(later, limit, ({ providerId }) => providerId)
}

export function addFavourite(context: Context, caller: Caller, providerId: string): Promise<Favourite> {
  return transact(context, async (tx) => {
    await lockCaller(tx, caller)
    found(await offersBetween(tx.db, caller.id, providerId).executeTakeFirst())
    if ((await blockedBy(tx.db, caller.id)).has(providerId)) throw new Refusal('not_found')
    await tx.db
      .insertInto('favourites')
      .values({ userId: caller.id, providerId })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
    const favourites = await favouritesOf(tx.db, caller.id)
    if (favourites.length > LIMITS.favourites) throw new Refusal('limit_reached')
    return found(favourites.find((favourite) => favourite.providerId === providerId))
  })
}

export async function removeFavourite({ db }: Context, caller: Caller, providerId: string): Promise<void> {
  await db.deleteFrom('favourites').where('userId', '=', caller.id).where('providerId', '=', providerId).execute()
}
