import {
  CHART_WEEKS,
  DAY,
  type Earning,
  type Page,
  type PageQuery,
  sumUnsettled,
  TIMES,
  toIso,
  type Unsettled,
  type WeekTotal,
  weekStartOf,
  weeksUpTo,
} from '@cargo/domain'
import { sql } from 'kysely'
import type { Caller } from '../../infra/caller'
import type { Database } from '../../infra/database/tables'
import { inPages, readTimeCursor, timeCursor, toPage } from '../../infra/paging'
import { Refusal } from '../../infra/refusal'
import { billOfJob } from '../../records/orders/bill'
import { loadOrders } from '../../records/orders/orderRecord'
import type { OrderRow } from '../../records/orders/orders'
import { sheetsOf } from '../../records/orders/shifts'
import { isDeleted, loadUser } from '../../records/people/users'
import type { Context } from '../../services/context'

const JOBS_PER_TURN = 250

type Completed = { endedAt: number; weekStart: string; agreedPrice: number; agreedTotal: number }

/** Whose earnings are read, with the hires whose overtime may still change. */
interface Ledger {
  db: Database
  providerId: string
  now: number
  openHires: (Unsettled & Pick<OrderRow, 'id' | 'weekStart' | 'currency'>)[]
}

async function openLedger({ db, clock }: Context, caller: Caller): Promise<Ledger> {
  const user = await loadUser(db, caller.id)
  if (!user?.isProvider) throw new Refusal('role_required')
  const now = clock.now()
  const recent = await db
    .selectFrom('orders')
    .select('id')
    .where('providerId', '=', caller.id)
    .where('status', '=', sql.lit('completed'))
    .where('endedAt', '>=', now - TIMES.sheetAfterEnd)
    .where('shiftCount', 'is not', null)
    .where('hourlyRate', 'is not', null)
    .execute()
  const openHires = (await loadOrders(db, recent)).map((job) => {
    const { toConfirm, disputed } = billOfJob(job, now)
    return { id: job.id, weekStart: job.weekStart, currency: job.currency, toConfirm, disputed }
  })
  return { db, providerId: caller.id, now, openHires }
}

async function weekTotals({ db, providerId, openHires }: Ledger, weeks: string[]): Promise<WeekTotal[]> {
  const totals = await db
    .selectFrom('orders')
    .select(({ fn }) => [
      'weekStart',
      'currency',
      fn.sum<number>('agreedTotal').as('total'),
      fn.countAll<number>().as('jobCount'),
    ])
    .where('providerId', '=', providerId)
    .where('weekStart', 'in', weeks)
    .groupBy(['weekStart', 'currency'])
    .orderBy('weekStart', 'desc')
    .orderBy('currency')
    .$narrowType<{ weekStart: string }>()
    .execute()
  return totals.map((week) => ({
    ...week,
    ...sumUnsettled(openHires.filter((hire) => hire.weekStart === week.weekStart && hire.currency === week.currency)),
  }))
}

export async function getRecentWeeks(context: Context, caller: Caller): Promise<Page<WeekTotal>> {
  const ledger = await openLedger(context, caller)
  // One extra week is loaded, since a week starts at a different moment in each time zone.
  const weeks = weeksUpTo(weekStartOf(context.clock.now() + DAY, 'utc'), CHART_WEEKS + 1)
  return { items: await weekTotals(ledger, weeks) }
}

/** Gives the newest first. `before` is the end time and the id of the last job on the previous page. */
async function loadEarnings(
  { db, providerId, now }: Ledger,
  limit: number,
  before?: [number, string],
): Promise<Earning[]> {
  let jobs = db
    .selectFrom('orders')
    .innerJoin('users as client', 'client.id', 'orders.clientId')
    .select(['orders.id', 'providerId', 'vehicleKind', 'pickupAddress', 'endedAt', 'timeZone', 'weekStart', 'currency'])
    .select(['agreedPrice', 'agreedTotal', 'shiftCount', 'hourlyRate', 'overtimeMinutes', 'client.phone'])
    .where('providerId', '=', providerId)
    .where('status', '=', sql.lit('completed'))
  if (before)
    jobs = jobs.where(({ eb, refTuple, tuple }) => eb(refTuple('endedAt', 'orders.id'), '<', tuple(...before)))
  const rows = await jobs
    .orderBy('endedAt', 'desc')
    .orderBy('orders.id', 'desc')
    .limit(limit)
    .$narrowType<Completed>()
    .execute()
  const shifts = await sheetsOf(db, rows)
  return rows.map((job) => {
    const sheet = shifts.filter(({ orderId }) => orderId === job.id)
    const { overtime, toConfirm, disputed, lapsed } = billOfJob({ status: 'completed', sheet, ...job }, now)
    return {
      orderId: job.id,
      vehicleKind: job.vehicleKind,
      address: isDeleted(job) ? '' : job.pickupAddress,
      completedAt: toIso(job.endedAt),
      timeZone: job.timeZone,
      weekStart: job.weekStart,
      price: job.agreedPrice,
      shiftCount: job.shiftCount,
      overtime,
      total: job.agreedTotal,
      toConfirm,
      disputed,
      lapsed,
      currency: job.currency,
    }
  })
}

const cursorOf = ({ completedAt, orderId }: Earning): [number, string] => [Date.parse(completedAt), orderId]

export async function getEarnings(
  context: Context,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<Earning> & { weeks: WeekTotal[] }> {
  const ledger = await openLedger(context, caller)
  const earnings = await loadEarnings(ledger, limit + 1, cursor ? readTimeCursor(cursor) : undefined)
  const page = toPage(earnings, limit, (earning) => timeCursor(...cursorOf(earning)))
  const weeks = [...new Set(page.items.map(({ weekStart }) => weekStart))]
  return { ...page, weeks: weeks.length > 0 ? await weekTotals(ledger, weeks) : [] }
}

export async function* allEarnings(context: Context, caller: Caller): AsyncGenerator<Earning[]> {
  const ledger = await openLedger(context, caller)
  yield* inPages<Earning>(JOBS_PER_TURN, (after, limit) => loadEarnings(ledger, limit, after && cursorOf(after)))
}
