import { DAY, type Figures, type FiguresQuery, type MarketFigures, PERIOD_DAYS, toIso } from '@cargo/domain'
import { findDailyOrders } from '../../../records/dailyOrders'
import type { Context } from '../../../services/context'
import { medianSeconds, noWaits, sumWaits } from './waits'

const dateOf = (day: number): string => toIso(day * DAY).slice(0, 10)

export async function getMarketFigures({ db, clock }: Context, query: FiguresQuery): Promise<MarketFigures> {
  const { days, step } = PERIOD_DAYS[query.period]
  const last = Math.floor((query.today ? Date.parse(query.today) : clock.now()) / DAY)
  const first = last - days + 1
  const stored = await findDailyOrders(db, (all) =>
    all.where('kind', '=', query.kind ?? 'all').where((row) => row.between('day', first - days, last)),
  )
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
      const row = orders.get(day)
      if (!row) continue
      for (const name of ['posted', 'filled', 'unfilled'] as const) counts[name] += row[name]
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
