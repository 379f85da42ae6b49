import { expect, test } from 'vitest'
import { weeklySeries } from '../src'

const week = (weekStart, currency, total) => ({ weekStart, currency, total, jobCount: 1 })
const barsOf = (totals, thisWeek) =>
  Object.fromEntries(
    weeklySeries(totals, thisWeek).map(({ currency, weeks }) => [currency, weeks.map(({ total }) => total)]),
  )

test('each currency gets eight weeks, empty ones included, across a new year', () => {
  const totals = [
    week('2027-01-04', 'KZT', 5),
    week('2026-12-21', 'KGS', 7),
    week('2026-11-16', 'KZT', 9),
    week('2026-11-09', 'UZS', 1),
  ]
  expect(barsOf(totals, '2027-01-04')).toEqual({ KZT: [9, 0, 0, 0, 0, 0, 0, 5], KGS: [0, 0, 0, 0, 0, 7, 0, 0] })
})

test('a job in a zone where next week has begun is not lost', () => {
  expect(barsOf([week('2027-01-11', 'KZT', 5)], '2027-01-04').KZT.at(-1)).toBe(5)
})
