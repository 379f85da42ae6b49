import { DAY, MINUTE, PERIOD_DAYS } from '@cargo/domain'
import { addWait, noWaits } from '../../../apps/server/src/crossCutting/moderation/figures/waits'
import type { Cast } from '../cast'
import { type Filler, quoted } from './Filler'
import type { Size } from './sizes'

/** The totals that the sweeps would have kept over the history, and the moderators' log. */
export async function addOversight(filler: Filler, _cast: Cast, _size: Size, now: number): Promise<void> {
  const waits = noWaits()
  addWait(waits, MINUTE)
  const count = (condition: string): string => `count(case when ${condition} then 1 end)`
  for (const table of ['dailyOrders', 'unmetAreas']) await filler.run(`delete from "${table}"`)
  for (const kind of ['kind', "cast('all' as text)"]) {
    await filler.insert('dailyOrders', 'past group by 1, 2', {
      kind,
      day: `at / ${DAY}`,
      filled: count("outcome = 'completed'"),
      unfilled: count("outcome != 'completed'"),
      waits: quoted(JSON.stringify(waits)),
    })
  }
  for (const [name, { days }] of Object.entries(PERIOD_DAYS)) {
    const unmet = `past where outcome != 'completed' and at > ${now - (days - 1) * DAY}`
    const period = quoted(name)
    await filler.insert('unmetExpiries', unmet, {
      id: `${period} || id`,
      leavesAt: `at + ${days * DAY}`,
      period,
      cell: 'cell',
      kind: 'kind',
    })
    for (const kind of ['kind', "cast('all' as text)"])
      await filler.insert('unmetAreas', `${unmet} group by 1, 2`, { kind, cell: 'cell', period, count: 'count(*)' })
  }
  const copyEntry = await filler.copierOf('auditLog')
  await copyEntry('past where n % 19 = 1', { id: 'id', at: 'at', userId: 'provider' })
}
