import {
  billOf,
  CHART_WEEKS,
  DAY,
  type Earning,
  type Page,
  type PageQuery,
  toIso,
  type WeekTotal,
  weekStartOf,
  weeksUpTo,
} from '@cargo/domain'
import { sql } from 'kysely'
import type { Caller } from '../../infra/caller'
import type { Database } from '../../infra/database/tables'
import { inPages, readTimeCursor, timeCursor, toPage } from '../../infra/paging'
import { Refusal } from '../../infra/refusal'
import { termsOf } from '../../records/orders/orders'
import { isDeleted, loadUser } from '../../records/people/users'
import type { Context } from '../../services/context'

const JOBS_PER_TURN = 250

type Completed = { endedAt: number; weekStart: string; agreedPrice: number; agreedTotal: number }

function weekTotals(db: Database, providerId: string, weeks: string[]): Promise<WeekTotal[]> {
  return db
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
}

async function requireProvider(db: Database, caller: Caller): Promise<void> {
  const user = await loadUser(db, caller.id)
  if (!user?.isProvider) throw new Refusal('role_required')
}

export async function getRecentWeeks({ db, clock }: Context, caller: Caller): Promise<Page<WeekTotal>> {
  await requireProvider(db, caller)
  // One extra week is loaded, since a week starts at a different moment in each time zone.
  const weeks = weeksUpTo(weekStartOf(clock.now() + DAY, 'utc'), CHART_WEEKS + 1)
  return { items: await weekTotals(db, caller.id, weeks) }
}

/** Gives the newest first. `before` is the end time and the id of the last job on the previous page. */
async function loadEarnings(
  db: Database,
  providerId: string,
  limit: number,
  before?: [number, string],
): Promise<Earning[]> {
  let jobs = db
    .selectFrom('orders')
    .innerJoin('users as client', 'client.id', 'orders.clientId')
    .select(['orders.id', 'vehicleKind', 'pickupAddress', 'endedAt', 'timeZone', 'weekStart', 'currency'])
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
  return rows.map((job) => ({
    orderId: job.id,
    vehicleKind: job.vehicleKind,
    address: isDeleted(job) ? '' : job.pickupAddress,
    completedAt: toIso(job.endedAt),
    timeZone: job.timeZone,
    weekStart: job.weekStart,
    price: job.agreedPrice,
    shiftCount: job.shiftCount,
    overtime: billOf(termsOf(job)).overtime,
    total: job.agreedTotal,
    currency: job.currency,
  }))
}

const cursorOf = ({ completedAt, orderId }: Earning): [number, string] => [Date.parse(completedAt), orderId]

export async function getEarnings(
  { db }: Context,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<Earning> & { weeks: WeekTotal[] }> {
  await requireProvider(db, caller)
  const earnings = await loadEarnings(db, caller.id, limit + 1, cursor ? readTimeCursor(cursor) : undefined)
  const page = toPage(earnings, limit, (earning) => timeCursor(...cursorOf(earning)))
  const weeks = [...new Set(page.items.map(({ weekStart }) => weekStart))]
  return { ...page, weeks: weeks.length > 0 ? await weekTotals(db, caller.id, weeks) : [] }
}

export async function* allEarnings({ db }: Context, caller: Caller): AsyncGenerator<Earning[]> {
  await requireProvider(db, caller)
  yield* inPages<Earning>(JOBS_PER_TURN, (after, limit) => loadEarnings(db, caller.id, limit, after && cursorOf(after)))
}
