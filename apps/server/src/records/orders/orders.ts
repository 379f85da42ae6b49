import {
  ACTIVE_STATUSES,
  type Demand,
  HELD_STATUSES,
  type JobDetails,
  type OrderStatus,
  type Place,
  type Stop,
  type Terms,
  TIMES,
  type Timing,
} from '@cargo/domain'
import { sql, type Updateable } from 'kysely'
import type { Database, OrderRow, Tables } from '../../infra/database/tables'
import { fileUrlOf } from '../files'
import type { Transaction } from '../transaction'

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
      sql<number>`(select count(*) from "shifts" where "orderId" = "orders"."id" and "status" = 'submitted')`.as(
        'shiftsToConfirm',
      ),
      sql<number>`(select count(*) from "shifts" where "orderId" = "orders"."id" and "status" = 'disputed')`.as(
        'shiftsToCorrect',
      ),
      sql<number>`(select count(*) from "questions" join "users" as "asker" on "asker"."id" = "questions"."providerId"
        where "orderId" = "orders"."id" and "answer" is null and "asker"."deletionRequestedAt" is null)`.as(
        'unansweredCount',
      ),
      'reviews.hidden as reviewHidden',
      sql<number>`(select count(*) from "blocks" where "blockerId" in ("orders"."clientId", "orders"."providerId")
        and "blockedId" in ("orders"."clientId", "orders"."providerId"))`.as('blockCount'),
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

/** An order with all that any view of it shows, from one query. A person with no phone has deleted their account. */
export type OrderRecord = Awaited<ReturnType<ReturnType<typeof ordersWithPeople>['executeTakeFirstOrThrow']>>

/** In the order given. Every list finds its ids first, so that they all share this one statement and its plan. */
export async function loadOrders(db: Database, wanted: { id: string }[]): Promise<OrderRecord[]> {
  if (wanted.length === 0) return []
  const ids = wanted.map(({ id }) => id)
  const orders = await ordersWithPeople(db).where('orders.id', 'in', ids).execute()
  const byId = new Map(orders.map((order) => [order.id, order]))
  return ids.flatMap((id) => byId.get(id) ?? [])
}

export const loadOrder = (db: Database, id: string): Promise<OrderRecord | undefined> =>
  ordersWithPeople(db).where('orders.id', '=', id).executeTakeFirst()

const orderRow = (db: Database, id: string) => db.selectFrom('orders').selectAll().where('id', '=', id)

/** Without the joins that a view needs. */
export const loadOrderRow = (db: Database, id: string): Promise<OrderRow | undefined> =>
  orderRow(db, id).executeTakeFirst()

export const lockOrder = ({ db, context }: Transaction, id: string): Promise<OrderRow | undefined> =>
  context.engine.lockRows(orderRow(db, id)).executeTakeFirst()

/** Tells everyone who follows the order how it now stands. */
export async function announceOrder(tx: Transaction, id: string): Promise<OrderRecord> {
  const order = await ordersWithPeople(tx.db).where('orders.id', '=', id).executeTakeFirstOrThrow()
  tx.publish({ type: 'order', order })
  return order
}

export async function saveOrder(
  tx: Transaction,
  order: OrderRow,
  changes: Updateable<Tables['orders']>,
): Promise<OrderRecord> {
  await tx.db
    .updateTable('orders')
    .set({ ...changes, version: order.version + 1 })
    .where('id', '=', order.id)
    .execute()
  return announceOrder(tx, order.id)
}

export const heldJobs = (db: Database, providerIds: string[]): Promise<OrderRow[]> =>
  db
    .selectFrom('orders')
    .selectAll()
    .where('providerId', 'in', providerIds)
    .where('status', 'in', HELD_STATUSES)
    .execute()

/** As client or as provider. */
export async function activeOrderIds(db: Database, userId: string): Promise<string[]> {
  const orders = await db
    .selectFrom('orders')
    .select('id')
    .where((order) => order('clientId', '=', userId).or('providerId', '=', userId))
    .where('status', 'in', ACTIVE_STATUSES)
    .execute()
  return orders.map(({ id }) => id)
}

/** An order past its time is closed, whether or not the sweep has reached it. */
export const isOpen = (order: OrderRow, now: number): boolean => order.status === 'open' && now < order.expiresAt

export const pickupOf = (order: Pick<OrderRow, 'pickupAddress' | 'pickupLat' | 'pickupLng'>): Place => ({
  address: order.pickupAddress,
  lat: order.pickupLat,
  lng: order.pickupLng,
})

export const dropoffOf = ({ dropoffAddress, dropoffLat, dropoffLng }: OrderRow): Place | null =>
  dropoffAddress === null ? null : { address: dropoffAddress, lat: dropoffLat ?? 0, lng: dropoffLng ?? 0 }

export const stopsOf = (order: OrderRow): Stop[] => JSON.parse(order.stops) as Stop[]
export const detailsOf = (order: Pick<OrderRow, 'details'>): JobDetails => JSON.parse(order.details) as JobDetails

export const hasDeletedSide = (order: OrderRecord): boolean =>
  order.clientPhone === null || (order.providerId !== null && order.providerPhone === null)

/** What `billOf` needs of a job. */
export const termsOf = ({
  agreedPrice,
  shiftCount,
  hourlyRate,
  overtimeMinutes,
}: Pick<OrderRow, 'agreedPrice' | 'shiftCount' | 'hourlyRate' | 'overtimeMinutes'>): Terms => ({
  price: agreedPrice ?? 0,
  shiftCount,
  hourlyRate,
  overtimeMinutes,
})

/** Null for a job that starts too soon to need one. */
export const reminderFor = (startsAt: number, now: number): number | null =>
  startsAt - TIMES.reminder > now ? startsAt - TIMES.reminder : null

export const photoIdsOf = ({ photoIds }: OrderRecord): string[] => photoIds?.split(' ') ?? []
export const photoUrlsOf = (order: OrderRecord): string[] => photoIdsOf(order).map(fileUrlOf)

export const DEMAND_COLUMNS = [
  'clientId',
  'vehicleKind',
  'pickupAddress',
  'pickupLat',
  'pickupLng',
  'weightKg',
  'details',
  'excludedProviderIds',
] as const

export const demandOf = (order: Pick<OrderRow, (typeof DEMAND_COLUMNS)[number]>): Demand => ({
  clientId: order.clientId,
  vehicleKind: order.vehicleKind,
  pickup: pickupOf(order),
  weightKg: order.weightKg,
  details: detailsOf(order),
  excludedProviderIds: JSON.parse(order.excludedProviderIds) as string[],
})

export const timingOfRow = (order: OrderRow): Timing & { status: OrderStatus } => ({
  status: order.status,
  isBooking: order.isBooking === 1,
  shiftCount: order.shiftCount,
  startsAt: order.isBooking ? order.scheduledAt : (order.acceptedAt ?? order.scheduledAt),
})
