import { DAY, MINUTE, type VehicleKind } from '@cargo/domain'
import { sql } from 'kysely'
import type { Database } from '../../../infra/database/tables'
import { offsetOf } from '../../../infra/zoneOffset'
import { FALSE, TRUE } from '../../../records/codec'
import { addDailyOrders, type DailyOrdersRow, findDailyOrders } from '../../../records/dailyOrders'
import type { Transaction } from '../../../records/transaction'
import { addUnmetOrders } from './unmetDemand'
import { addWait, noWaits, sumWaits } from './waits'

// Counting happens in a sweep, so that posting an order never waits for a shared row.
// An open order can still change its kind, so it joins the totals only when it stops being open.

const ROWS_PER_BATCH = 200

/** Every zone's day starts on a quarter of an hour. */
const QUARTER_HOUR = 15 * MINUTE

const localDayOf = (time: number, zone: string): number => Math.floor((time + offsetOf(zone, time)) / DAY)

async function ordersToTally(db: Database) {
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'status', 'providerId', 'vehicleKind', 'pickupLat', 'pickupLng', 'createdAt', 'timeZone'])
    .select(
      sql<number | null>`(select "createdAt" from "offers" where "orderId" = "orders"."id" order by "id" limit 1)`.as(
        'firstOfferAt',
      ),
    )
    .where('tallied', '=', FALSE)
    .where('status', '!=', sql.lit('open'))
    .orderBy('createdAt')
    .limit(ROWS_PER_BATCH)
    .execute()
  return orders.map((order) => ({ ...order, day: localDayOf(order.createdAt, order.timeZone) }))
}

type Counted = Awaited<ReturnType<typeof ordersToTally>>[number]
function countByDay(orders: Counted[]): DailyOrdersRow[] {
  const days = new Map<string, DailyOrdersRow>()
  for (const order of orders) {
    for (const kind of [order.vehicleKind, 'all'] as const) {
      const key = `${kind} ${order.day}`
      const day = days.get(key) ?? { kind, day: order.day, filled: 0, unfilled: 0, waits: noWaits() }
      days.set(key, day)
      day[order.providerId === null ? 'unfilled' : 'filled']++
      if (order.firstOfferAt !== null) addWait(day.waits, order.firstOfferAt - order.createdAt)
    }
  }
  return [...days.values()]
}

async function addToDays(db: Database, days: DailyOrdersRow[]): Promise<void> {
  const stored = await findDailyOrders(db, (all) =>
    all
      .where('kind', 'in', [...new Set(days.map(({ kind }) => kind))])
      .where('day', 'in', [...new Set(days.map(({ day }) => day))]),
  )
  const rows = days.map((added) => {
    const before = stored.find(({ kind, day }) => kind === added.kind && day === added.day)
    return { ...added, waits: sumWaits(added.waits, before?.waits ?? []) }
  })
  await addDailyOrders(db, rows)
}

/** Does one batch, and gives true if more may be waiting. */
export async function tallyOrders(tx: Transaction): Promise<boolean> {
  const orders = await ordersToTally(tx.db)
  if (orders.length === 0) return false
  await addToDays(tx.db, countByDay(orders))
  await addUnmetOrders(
    tx,
    orders.filter(({ providerId }) => providerId === null),
  )
  const ids = orders.map(({ id }) => id)
  await tx.db.updateTable('orders').set({ tallied: TRUE }).where('id', 'in', ids).execute()
  return orders.length === ROWS_PER_BATCH
}

/** The orders that the totals do not hold yet, by the day of posting. */
export async function countUntallied(db: Database, kind: VehicleKind | undefined): Promise<Map<number, number>> {
  const untallied = db.selectFrom('orders').where('tallied', '=', FALSE)
  const groups = await (kind ? untallied.where('vehicleKind', '=', kind) : untallied)
    .select(['timeZone', sql<number>`"createdAt" / ${sql.lit(QUARTER_HOUR)}`.as('quarter')])
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .groupBy(['timeZone', 'quarter'])
    .execute()
  const days = new Map<number, number>()
  for (const { timeZone, quarter, count } of groups) {
    const day = localDayOf(quarter * QUARTER_HOUR, timeZone)
    days.set(day, (days.get(day) ?? 0) + count)
  }
  return days
}

/** Does one batch, and gives true if more may be waiting. */
export async function tallyTexts({ db }: Transaction): Promise<boolean> {
  const waiting = db.selectFrom('signInEvents').select('id').where('tallied', '=', FALSE).orderBy('id')
  const events = await db
    .updateTable('signInEvents')
    .set({ tallied: TRUE })
    .where('id', 'in', waiting.limit(ROWS_PER_BATCH))
    .returning(['kind', 'phoneHash', 'at'])
    .execute()
  // When the relay refuses a text, its event's `phoneHash` is cleared, so it is not counted.
  const days = events
    .filter(({ kind, phoneHash }) => kind === 'code' && phoneHash)
    .map(({ at }) => Math.floor(at / DAY))
  for (const day of new Set(days)) {
    const sent = days.filter((other) => other === day).length
    await db
      .insertInto('dailyTexts')
      .values({ day, sent })
      .onConflict((conflict) =>
        conflict.column('day').doUpdateSet((eb) => ({ sent: eb('dailyTexts.sent', '+', sent) })),
      )
      .execute()
  }
  return events.length === ROWS_PER_BATCH
}
