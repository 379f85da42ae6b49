import {
  ACTIVE_STATUSES,
  type Demand,
  HELD_STATUSES,
  type OrderStatus,
  type Place,
  type Supply,
  type Terms,
  TIMES,
  type Timing,
} from '@cargo/domain'
import { sql } from 'kysely'
import { literals } from '../../infra/database/literals'
import type { Database } from '../../infra/database/tables'
import { withinBox } from '../../infra/database/withinBox'
import { codecOf, type NewRow, type Row } from '../codec'
import type { Transaction } from '../transaction'

export const orders = codecOf<'orders'>({
  isBooking: 'flag',
  delayed: 'flag',
  clientUnseen: 'flag',
  providerUnseen: 'flag',
  details: 'json',
  stops: 'json',
  pickupDirections: 'json',
  dropoffDirections: 'json',
  includes: 'json',
  wrongCodes: 'json',
  excludedProviderIds: 'json',
  tallied: 'flag',
})

/** An order that a provider has won is called a job. It stays the same row. */
export type OrderRow = Row<'orders'>

export const allOrders = (db: Database) => db.selectFrom('orders').selectAll()
export type OrderQuery = ReturnType<typeof allOrders>

export const findOrders = async (db: Database, narrow: (all: OrderQuery) => OrderQuery): Promise<OrderRow[]> =>
  (await narrow(allOrders(db)).execute()).map(orders.decode)

/** Loads the row alone. `loadOrder` adds the joins that a view needs. */
export const loadOrderRow = async (db: Database, id: string): Promise<OrderRow | undefined> =>
  (await findOrders(db, (all) => all.where('id', '=', id)))[0]

export const lockOrder = async ({ db, engine }: Transaction, id: string): Promise<OrderRow | undefined> =>
  (await findOrders(db, (all) => engine.lockRows(all.where('id', '=', id))))[0]

export const insertOrder = async ({ db }: Transaction, order: NewRow<'orders'>): Promise<OrderRow> =>
  orders.decode(await db.insertInto('orders').values(orders.encode(order)).returningAll().executeTakeFirstOrThrow())

export const heldJobs = (db: Database, providerIds: string[]): Promise<OrderRow[]> =>
  findOrders(db, (all) => all.where('providerId', 'in', providerIds).where('status', 'in', literals(HELD_STATUSES)))

/** The user's open orders and unfinished jobs, as client or as provider. */
export async function activeOrderIds(db: Database, userId: string): Promise<string[]> {
  const active = await db
    .selectFrom('orders')
    .select('id')
    .where((order) => order('clientId', '=', userId).or('providerId', '=', userId))
    .where('status', 'in', literals(ACTIVE_STATUSES))
    .execute()
  return active.map(({ id }) => id)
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

/** What the rules for sharing a position need of a job. */
export const withPlaces = (order: OrderRow): OrderRow & { places: Place[] } => ({
  ...order,
  places: [pickupOf(order), ...order.stops, dropoffOf(order)].filter((place) => place !== null),
})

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

/** When to remind both sides of a job, or null if it starts too soon for that. */
export const reminderFor = (startsAt: number, now: number): number | null =>
  startsAt - TIMES.reminder > now ? startsAt - TIMES.reminder : null

const DEMAND_COLUMNS = [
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
  details: order.details,
  excludedProviderIds: order.excludedProviderIds,
})

export const timingOfRow = (order: OrderRow): Timing & { status: OrderStatus } => ({
  status: order.status,
  isBooking: order.isBooking,
  shiftCount: order.shiftCount,
  timeZone: order.timeZone,
  startsAt: order.isBooking ? order.scheduledAt : (order.acceptedAt ?? order.scheduledAt),
})

export interface OpenOrder {
  id: string
  expiresAt: number
  demand: Demand
}

/** Open orders of a provider's kind in a box around their region, newest first. `matches` makes the exact test. */
export async function findOpenOrdersNear(
  db: Database,
  supply: Supply,
  { before, onlyId, limit }: { before?: string; onlyId?: string; limit: number },
): Promise<OpenOrder[]> {
  let open = db
    .selectFrom('orders')
    .select(['id', 'expiresAt', ...DEMAND_COLUMNS])
    .where('status', '=', sql.lit('open'))
    .where('vehicleKind', '=', supply.vehicleKind)
    .where(withinBox('pickup', supply.regionCenter, supply.regionRadiusKm))
  if (onlyId) open = open.where('id', '=', onlyId)
  if (before) open = open.where('id', '<', before)
  const rows = await open.orderBy('id', 'desc').limit(limit).execute()
  return rows.map((row) => ({ id: row.id, expiresAt: row.expiresAt, demand: demandOf(orders.decode(row)) }))
}

/** The domain's `overdueAt` in SQL, so that the database can sort and count jobs by it. */
export const overdueAtSql = sql<number>`(
  case when "status" = 'assigned'
    then case when "isBooking" = 1 then "scheduledAt" else "acceptedAt" end + ${sql.lit(TIMES.lateStart)}
    else "plannedEndAt" + ${sql.lit(TIMES.lateEnd)} end
)`
