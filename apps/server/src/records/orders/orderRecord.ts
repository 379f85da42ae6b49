import { plannedEnd, UNDER_WAY_STATUSES } from '@cargo/domain'
import { type RawBuilder, sql } from 'kysely'
import { literals } from '../../infra/database/literals'
import type { Database } from '../../infra/database/tables'
import type { ProfileRow } from '../people/profiles'
import { isDeleted, isNotDeleted, type UserRow } from '../people/users'
import type { Transaction } from '../transaction'
import { type OrderRow, orders, timingOfRow } from './orders'
import { type ReviewRow, reviews } from './reviews'
import { type ShiftRow, sheetsOf } from './shifts'

/** A suspension that came after the order's end is no business of the other side's. */
const suspensionCount = (side: 'client' | 'provider'): RawBuilder<number> =>
  sql.raw(`(select count(*) from "suspensions" where "phoneHash" = "${side}"."phoneHash"
    and ("orders"."endedAt" is null or "suspendedAt" <= "orders"."endedAt"))`)

const ordersWithPeople = (db: Database) =>
  db
    .selectFrom('orders')
    .innerJoin('users as client', 'client.id', 'orders.clientId')
    .leftJoin('users as provider', 'provider.id', 'orders.providerId')
    .leftJoin('profiles', 'profiles.userId', 'orders.providerId')
    .leftJoin('reviews', 'reviews.orderId', 'orders.id')
    .selectAll('orders')
    .select([
      'client.name as clientName',
      'client.photoId as clientPhotoId',
      'client.phone as clientPhone',
      'client.clientStarSum',
      'client.clientRatingCount',
      'provider.name as providerName',
      'provider.photoId as providerPhotoId',
      'provider.phone as providerPhone',
      suspensionCount('client').as('clientSuspensions'),
      suspensionCount('provider').as('providerSuspensions'),
      'profiles.ratingAvg',
      'profiles.ratingCount',
      'reviews.id as reviewId',
      'reviews.stars as reviewStars',
      'reviews.text as reviewText',
      'reviews.paidAsAgreed',
      sql<
        'client' | 'provider' | null
      >`(select "proposedBy" from "amendments" where "orderId" = "orders"."id" and "status" = 'pending')`.as(
        'amendmentFrom',
      ),
      sql<number>`(select count(*) from "questions" join "users" as "asker" on "asker"."id" = "questions"."providerId"
        where "orderId" = "orders"."id" and "answer" is null and ${isNotDeleted('asker')})`.as('unansweredCount'),
      'reviews.hidden as reviewHidden',
      sql<number>`(select count(*) from "blocks" where "blockerId" in ("orders"."clientId", "orders"."providerId")
        and "blockedId" in ("orders"."clientId", "orders"."providerId"))`.as('blockCount'),
      sql<number>`case when "orders"."delayed" = 0 then 0 else (select count(*) from "orders" as "other"
        where "other"."providerId" = "orders"."providerId" and "other"."status" in (${sql.join(literals(UNDER_WAY_STATUSES))})) end`.as(
        'delayingCount',
      ),
      'reviews.createdAt as reviewCreatedAt',
      'reviews.editedAt as reviewEditedAt',
      sql<number>`(select count(*) from "offers" where "orderId" = "orders"."id" and "status" = 'pending')`.as(
        'offerCount',
      ),
      sql<
        string | null
      >`(select string_agg("fileId", ' ' order by "position") from "orderPhotos" where "orderId" = "orders"."id")`.as(
        'photoIds',
      ),
    ])

type StoredRecord = Awaited<ReturnType<ReturnType<typeof ordersWithPeople>['executeTakeFirstOrThrow']>>

export interface Person {
  name: string
  photoId: string | null
  phone: string | null
  suspended: boolean
}

/** An order with all that any view of it shows, from one query and a second for the shifts of a hire. */
export interface OrderRecord extends OrderRow {
  client: Person & Pick<UserRow, 'clientStarSum' | 'clientRatingCount'>
  provider: (Person & Pick<ProfileRow, 'ratingAvg' | 'ratingCount'>) | null
  review: ReviewRow | null
  photoIds: string[]
  /** Who proposed the change that is waiting for an answer. */
  amendmentFrom: 'client' | 'provider' | null
  sheet: ShiftRow[]
  unansweredCount: number
  offerCount: number
  blockCount: number
  /** For a job that was delayed: how many of its provider's jobs are still under way. */
  delayingCount: number
}

function reviewOf(row: StoredRecord): ReviewRow | null {
  const { id: orderId, clientId, providerId, reviewId: id, reviewStars: stars, reviewCreatedAt: createdAt } = row
  if (id === null || providerId === null || stars === null || createdAt === null) return null
  const { reviewText, reviewHidden, reviewEditedAt: editedAt, paidAsAgreed } = row
  const text = reviewText ?? ''
  const hidden = reviewHidden ?? 0
  return reviews.decode({ id, orderId, clientId, providerId, stars, text, hidden, paidAsAgreed, createdAt, editedAt })
}

function decodeRecord(row: StoredRecord, shifts: ShiftRow[]): OrderRecord {
  const { clientStarSum, clientRatingCount } = row
  return Object.assign(orders.decode(row), {
    client: {
      name: row.clientName,
      photoId: row.clientPhotoId,
      phone: row.clientPhone,
      suspended: row.clientSuspensions > 0,
      clientStarSum,
      clientRatingCount,
    },
    provider:
      row.providerId === null
        ? null
        : {
            name: row.providerName ?? '',
            photoId: row.providerPhotoId,
            phone: row.providerPhone,
            suspended: row.providerSuspensions > 0,
            ratingAvg: row.ratingAvg ?? 0,
            ratingCount: row.ratingCount ?? 0,
          },
    review: reviewOf(row),
    sheet: shifts.filter(({ orderId }) => orderId === row.id),
    photoIds: row.photoIds?.split(' ') ?? [],
  })
}

/** In the order given. Every list finds its ids first, so that they all share this one statement and its plan. */
export async function loadOrders(db: Database, wanted: { id: string }[]): Promise<OrderRecord[]> {
  if (wanted.length === 0) return []
  const ids = wanted.map(({ id }) => id)
  const rows = await ordersWithPeople(db).where('orders.id', 'in', ids).execute()
  const shifts = await sheetsOf(db, rows)
  const byId = new Map(rows.map((row) => [row.id, decodeRecord(row, shifts)]))
  return ids.flatMap((id) => byId.get(id) ?? [])
}

export async function loadOrder(db: Database, id: string): Promise<OrderRecord | undefined> {
  const row = await ordersWithPeople(db).where('orders.id', '=', id).executeTakeFirst()
  return row && decodeRecord(row, await sheetsOf(db, [row]))
}

/** Tells everyone who follows the order how it now stands. */
export async function announceOrder(tx: Transaction, id: string): Promise<OrderRecord> {
  const row = await ordersWithPeople(tx.db).where('orders.id', '=', id).executeTakeFirstOrThrow()
  const order = decodeRecord(row, await sheetsOf(tx.db, [row]))
  tx.publish({ type: 'order', order })
  return order
}

/** Changes a locked order, gives it its next version and announces it. */
export async function saveOrder(tx: Transaction, order: OrderRow, changes: Partial<OrderRow>): Promise<OrderRecord> {
  const plannedEndAt = plannedEnd(timingOfRow({ ...order, ...changes }))
  await tx.db
    .updateTable('orders')
    .set(orders.encode({ ...changes, plannedEndAt, version: order.version + 1 }))
    .where('id', '=', order.id)
    .execute()
  return announceOrder(tx, order.id)
}

/** For a change to something that belongs to a locked order, such as a question or a shift. Apps then read it again. */
export const touchOrder = (tx: Transaction, order: OrderRow): Promise<OrderRecord> => saveOrder(tx, order, {})

export function isSideDeleted(order: OrderRecord, side: 'client' | 'provider'): boolean {
  const person = order[side]
  return person !== null && isDeleted(person)
}

export const hasDeletedSide = (order: OrderRecord): boolean =>
  isSideDeleted(order, 'client') || isSideDeleted(order, 'provider')
