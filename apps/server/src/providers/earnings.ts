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
import type { Caller, Context } from '../context'
import type { Database } from '../infra/database/tables'
import { readTimeCursor, timeCursor, toPage } from '../infra/paging'
import { Refusal } from '../infra/refusal'
import { termsOf } from '../orders/orderRecord'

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
  const user = await db.selectFrom('users').select('isProvider').where('id', '=', caller.id).executeTakeFirst()
  if (!user?.isProvider) throw new Refusal('role_required')
}

export async function getRecentWeeks({ db, clock }: Context, caller: Caller): Promise<Page<WeekTotal>> {
  await requireProvider(db, caller)
  // One more, since the week turns at another moment in each zone.
  const weeks = weeksUpTo(weekStartOf(clock.now() + DAY, 'utc'), CHART_WEEKS + 1)
  return { items: await weekTotals(db, caller.id, weeks) }
}

export async function getEarnings(
  { db }: Context,
  caller: Caller,
  query: PageQuery,
): Promise<Page<Earning> & { weeks: WeekTotal[] }> {
  await requireProvider(db, caller)
  let jobs = db
    .selectFrom('orders')
    .innerJoin('users as client', 'client.id', 'orders.clientId')
    .selectAll('orders')
    .select('client.deletionRequestedAt')
    .where('providerId', '=', caller.id)
    .where('status', '=', 'completed')
  if (query.cursor) {
    const [time, id] = readTimeCursor(query.cursor)
    jobs = jobs.where(({ eb, refTuple, tuple }) => eb(refTuple('endedAt', 'orders.id'), '<', tuple(time, id)))
  }
  const rows = await jobs
    .orderBy('endedAt', 'desc')
    .orderBy('orders.id', 'desc')
    .limit(query.limit + 1)
    .$narrowType<Completed>()
    .execute()
  const page = toPage(
    rows,
    query.limit,
    (job) => timeCursor(job.endedAt, job.id),
    (job) => ({
      orderId: job.id,
      vehicleKind: job.vehicleKind,
      address: job.deletionRequestedAt === null ? job.pickupAddress : '',
      completedAt: toIso(job.endedAt),
      timeZone: job.timeZone,
      weekStart: job.weekStart,
      price: job.agreedPrice,
      shiftCount: job.shiftCount,
      overtime: billOf(termsOf(job)).overtime,
      total: job.agreedTotal,
      currency: job.currency,
    }),
  )
  const weeks = [...new Set(page.items.map(({ weekStart }) => weekStart))]
  return { ...page, weeks: weeks.length > 0 ? await weekTotals(db, caller.id, weeks) : [] }
}
