import type { Earning, WeekTotal } from '@cargo/domain'

export interface Week {
  weekStart: string
  /** One for each currency. */
  totals: WeekTotal[]
}

export type LedgerLine = Week | Earning

export const isEarning = (line: LedgerLine): line is Earning => 'orderId' in line

/** Each week, latest first, followed by its jobs. A week that spans pages comes with each of them, and counts once. */
export function ledgerOf(pages: { items: Earning[]; weeks: WeekTotal[] }[]): LedgerLine[] {
  const earnings = pages.flatMap(({ items }) => items)
  const totals = new Map(
    pages.flatMap(({ weeks }) => weeks).map((total) => [`${total.weekStart} ${total.currency}`, total]),
  )
  const weekStarts = [...new Set(earnings.map(({ weekStart }) => weekStart))].sort().reverse()
  return weekStarts.flatMap((weekStart) => [
    { weekStart, totals: [...totals.values()].filter((total) => total.weekStart === weekStart) },
    ...earnings.filter((earning) => earning.weekStart === weekStart),
  ])
}
