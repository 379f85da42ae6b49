import { DAY, type Figures, type FiguresQuery, type MarketFigures, PERIOD_DAYS, toIso } from '@cargo/domain'
import { findDailyOrders } from '../../../records/dailyOrders'
import { transact } from '../../../records/transaction'
import type { Context } from '../../../services/context'
import { countUntallied } from './tally'
import { medianSeconds, noWaits, sumWaits } from './waits'

const dateOf = (day: number): string => toIso(day * DAY).slice(0, 10)

export async function getMarketFigures(context: Context, query: FiguresQuery): Promise<MarketFigures> {
  const { db, clock } = context
  const { days, step } = PERIOD_DAYS[query.period]
  const last = Math.floor((query.today ? Date.parse(query.today) : clock.now()) / DAY)
  const first = last - days + 1
  const { stored, untallied } = await transact(context, async (tx) => {
    // The sweep's lock, so that no order moves into the totals between these two reads.
    await tx.engine.lockName(tx.db, 'oversight')
    return {
      stored: await findDailyOrders(tx.db, (all) =>
        all.where('kind', '=', query.kind ?? 'all').where((row) => row.between('day', first - days, last)),
      ),
      untallied: await countUntallied(tx.db, query.kind),
    }
  })
  const orders = new Map(stored.map((row) => [row.day, row]))
  const sent = await db
    .selectFrom('dailyTexts')
    .selectAll()
    .where((row) => row.between('day', first - days, last))
    .execute()
  const texts = new Map(sent.map((row) => [row.day, row.sent]))

  function figuresOf(start: number, length: number): Figures {
    const counts = { posted: 0, filled: 0, unfilled: 0, texts: 0 }
    let waits = noWaits()
    for (let day = start; day < start + length; day++) {
      counts.texts += texts.get(day) ?? 0
      counts.posted += untallied.get(day) ?? 0
      const row = orders.get(day)
      if (!row) continue
      counts.posted += row.filled + row.unfilled
      counts.filled += row.filled
      counts.unfilled += row.unfilled
      waits = sumWaits(waits, row.waits)
    }
    return { from: dateOf(start), to: dateOf(start + length - 1), ...counts, firstOfferSeconds: medianSeconds(waits) }
  }
  return {
    steps: Array.from({ length: days / step }, (_, index) => figuresOf(first + index * step, step)),
    total: figuresOf(first, days),
    previous: figuresOf(first - days, days),
  }
}
