import { type DemandQuery, PERIOD_DAYS, PERIODS, type Point, type UnmetArea } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import { inBatches } from '../../../infra/batches'
import type { UnmetPlace } from '../../../infra/database/oversightTables'
import type { Database } from '../../../infra/database/tables'
import { startOfDay } from '../../../infra/zoneOffset'
import type { OrderRow } from '../../../records/orders/orders'
import type { Transaction } from '../../../records/transaction'
import type { Context } from '../../../services/context'

// Each period has a running total for each square, so reading the map costs the same however many orders there were.
// An order joins the totals when it ends unfilled, and leaves each when its day falls out of that period.

const CELLS_PER_DEGREE = 50
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE + 1
const MOST_AREAS = 50
const EXPIRIES_PER_BATCH = 200

export const cellOf = (lat: number, lng: number): number =>
  Math.round((lat + 90) * CELLS_PER_DEGREE) * CELLS_PER_ROW + Math.round((lng + 180) * CELLS_PER_DEGREE)

const middleOf = (cell: number): Point => ({
  lat: (Math.floor(cell / CELLS_PER_ROW) - 90 * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
  lng: ((cell % CELLS_PER_ROW) - 180 * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
})

async function changeTotals(db: Database, places: UnmetPlace[], change: 1 | -1): Promise<void> {
  const totals = new Map<string, UnmetPlace & { count: number }>()
  for (const { period, cell, kind: own } of places) {
    for (const kind of [own, 'all'] as const) {
      const key = `${period} ${cell} ${kind}`
      totals.set(key, { period, cell, kind, count: (totals.get(key)?.count ?? 0) + change })
    }
  }
  for (const batch of inBatches([...totals.values()])) {
    await db
      .insertInto('unmetAreas')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(['period', 'cell', 'kind'])
          .doUpdateSet((eb) => ({ count: eb('unmetAreas.count', '+', eb.ref('excluded.count')) })),
      )
      .execute()
  }
}

type UnmetOrder = Pick<OrderRow, 'vehicleKind' | 'pickupLat' | 'pickupLng' | 'timeZone'> & { day: number }

export async function addUnmetOrders({ db, now }: Transaction, orders: UnmetOrder[]): Promise<void> {
  const expiries = orders
    .flatMap(({ vehicleKind: kind, pickupLat, pickupLng, timeZone, day }) =>
      PERIODS.map((period) => ({
        period,
        kind,
        cell: cellOf(pickupLat, pickupLng),
        leavesAt: startOfDay(timeZone, day + PERIOD_DAYS[period].days),
      })),
    )
    .filter(({ leavesAt }) => leavesAt > now)
    .map((expiry) => ({ ...expiry, id: uuid() }))
  for (const batch of inBatches(expiries)) await db.insertInto('unmetExpiries').values(batch).execute()
  await changeTotals(db, expiries, 1)
}

/** Does one batch, and gives true if more may be waiting. */
export async function dropOldDemand({ db, now }: Transaction): Promise<boolean> {
  const due = db.selectFrom('unmetExpiries').select('id').where('leavesAt', '<=', now).limit(EXPIRIES_PER_BATCH)
  const expired = await db.deleteFrom('unmetExpiries').where('id', 'in', due).returningAll().execute()
  if (expired.length === 0) return false
  await changeTotals(db, expired, -1)
  await db
    .deleteFrom('unmetAreas')
    .where('period', 'in', PERIODS)
    .where('cell', 'in', [...new Set(expired.map(({ cell }) => cell))])
    .where('count', '=', 0)
    .execute()
  return expired.length === EXPIRIES_PER_BATCH
}

export async function listUnmetDemand({ db }: Context, { period, kind }: DemandQuery): Promise<UnmetArea[]> {
  const inPeriod = db.selectFrom('unmetAreas').select(['cell', 'kind', 'count']).where('period', '=', period)
  const areas = await inPeriod
    .where('kind', '=', kind ?? 'all')
    .orderBy('count', 'desc')
    .orderBy('cell', 'desc')
    .limit(MOST_AREAS)
    .execute()
  const cells = areas.map(({ cell }) => cell)
  const parts = kind || cells.length === 0 ? areas : await inPeriod.where('cell', 'in', cells).execute()
  parts.sort((a, b) => b.count - a.count)
  return areas.map(({ cell, count }) => ({
    ...middleOf(cell),
    count,
    kinds: parts.flatMap((part) =>
      part.cell === cell && part.kind !== 'all' ? [{ vehicleKind: part.kind, count: part.count }] : [],
    ),
  }))
}
