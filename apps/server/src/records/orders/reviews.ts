import { type Page, type PageQuery, type Review, toIso, toIsoOrNull } from '@cargo/domain'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'
import type { Database } from '../../infra/database/tables'
import { idCursor, toPage } from '../../infra/paging'
import { codecOf, FALSE, type Row } from '../codec'
import type { ProfileRow } from '../people/profiles'
import { isDeleted, type UserRow } from '../people/users'
import type { Transaction } from '../transaction'

export const reviews = codecOf<'reviews'>({ paidAsAgreed: 'flag', hidden: 'flag' })

export type ReviewRow = Row<'reviews'>
export type ReviewContent = Pick<ReviewRow, 'stars' | 'text' | 'paidAsAgreed'>

export const reviewView = (review: ReviewRow, author: Pick<UserRow, 'phone'>): Review => ({
  id: review.id,
  orderId: review.orderId,
  clientId: review.clientId,
  providerId: review.providerId,
  stars: review.stars,
  text: review.hidden || isDeleted(author) ? '' : review.text,
  paidAsAgreed: review.paidAsAgreed,
  hidden: review.hidden,
  createdAt: toIso(review.createdAt),
  editedAt: toIsoOrNull(review.editedAt),
})

export async function loadReview(
  db: Database,
  column: 'id' | 'orderId',
  value: string,
): Promise<ReviewRow | undefined> {
  const review = await db.selectFrom('reviews').selectAll().where(column, '=', value).executeTakeFirst()
  return review && reviews.decode(review)
}

/** Lists the reviews that no moderator has hidden, newest first. */
export async function listReviewsOf(
  db: Database,
  providerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Review>> {
  let shown = db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.clientId')
    .selectAll('reviews')
    .select('phone')
    .where('providerId', '=', providerId)
    .where('hidden', '=', FALSE)
  if (cursor) shown = shown.where('reviews.id', '<', cursor)
  const rows = await shown
    .orderBy('reviews.id', 'desc')
    .limit(limit + 1)
    .execute()
  return toPage(rows, limit, idCursor, (row) => reviewView(reviews.decode(row), row))
}

/** Writes the job's review, or edits the one that it has. */
export async function upsertReview(
  { db, now }: Transaction,
  job: Pick<ReviewRow, 'orderId' | 'clientId' | 'providerId'>,
  content: ReviewContent,
): Promise<void> {
  await db
    .insertInto('reviews')
    .values(reviews.encode({ ...job, ...content, id: uuid(), hidden: false, createdAt: now }))
    .onConflict((conflict) => conflict.column('orderId').doUpdateSet(reviews.encode({ ...content, editedAt: now })))
    .execute()
}

export const hideReview = (
  { db }: Transaction,
  id: string,
): Promise<Pick<ReviewRow, 'orderId' | 'providerId'> | undefined> =>
  db
    .updateTable('reviews')
    .set({ hidden: 1 })
    .where('id', '=', id)
    .returning(['orderId', 'providerId'])
    .executeTakeFirst()

export const computeRating = (
  db: Database,
  providerId: string,
): Promise<Pick<ProfileRow, 'ratingAvg' | 'ratingCount' | 'priceAnswers' | 'priceKept'>> =>
  db
    .selectFrom('reviews')
    .select(({ fn }) => [
      fn.coalesce(fn.avg<number>('stars'), sql.lit(0)).as('ratingAvg'),
      fn.countAll<number>().as('ratingCount'),
      fn.count<number>('paidAsAgreed').as('priceAnswers'),
      fn.coalesce(fn.sum<number>('paidAsAgreed'), sql.lit(0)).as('priceKept'),
    ])
    .where('providerId', '=', providerId)
    .where('hidden', '=', FALSE)
    .executeTakeFirstOrThrow()
