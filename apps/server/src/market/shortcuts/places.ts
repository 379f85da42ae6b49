import { LIMITS, type Page, type PageQuery, type SavedPlace, type SavedPlaceForm } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../../infra/caller'
import type { Database } from '../../infra/database/tables'
import { idCursor, toPage } from '../../infra/paging'
import { Refusal } from '../../infra/refusal'
import { lockCaller } from '../../records/people/users'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'

export const placesOf = (db: Database, userId: string) =>
  db
    .selectFrom('places')
    .select(['id', 'label', 'address', 'lat', 'lng', 'note'])
    .where('userId', '=', userId)
    .orderBy('id')

export async function listPlaces(
  { db }: Context,
  caller: Caller,
  { cursor = '', limit }: PageQuery,
): Promise<Page<SavedPlace>> {
  return toPage(
    await placesOf(db, caller.id)
      .where('id', '>', cursor)
      .limit(limit + 1)
      .execute(),
    limit,
    idCursor,
  )
}

export function savePlace(
  context: Context,
  caller: Caller,
  { replaces, ...form }: SavedPlaceForm,
): Promise<SavedPlace> {
  return transact(context, async (tx) => {
    await lockCaller(tx, caller)
    const saved = await placesOf(tx.db, caller.id).execute()
    const namesake = saved.find(({ label }) => label.toLowerCase() === form.label.toLowerCase())
    const earlier = saved.find(({ id }) => id === replaces) ?? namesake
    if (namesake && namesake !== earlier) await tx.db.deleteFrom('places').where('id', '=', namesake.id).execute()
    if (!earlier && saved.length >= LIMITS.savedPlaces) throw new Refusal('limit_reached')
    const place = { ...form, id: earlier?.id ?? uuid() }
    await tx.db
      .insertInto('places')
      .values({ ...place, userId: caller.id })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(form))
      .execute()
    return place
  })
}

export async function removePlace({ db }: Context, caller: Caller, id: string): Promise<void> {
  await db.deleteFrom('places').where('id', '=', id).where('userId', '=', caller.id).execute()
}
