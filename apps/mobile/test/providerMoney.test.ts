import { suggestedPrices } from '../src/features/provider/bidder/suggestedPrices'
import { ledgerOf } from '../src/features/provider/earnings/ledger'

describe('suggested prices', () => {
  const rates = { shiftRate: 87_500, tripRateFrom: null, currency: 'KZT' }
  const trip = { clientPrice: null, pricingMode: 'trip', currency: 'KZT' }

  test('are round steps above the client’s price', () => {
    expect(suggestedPrices({ ...trip, clientPrice: 20_000 }, rates)).toEqual([22_000, 25_000, 30_000])
    expect(suggestedPrices({ ...trip, clientPrice: 17_350 }, rates)).toEqual([19_000, 22_000, 26_000])
  })

  test('start at the provider’s own rate when the client named none', () => {
    expect(suggestedPrices({ ...trip, pricingMode: 'shift' }, rates)).toEqual([87_500, 110_000, 130_000])
  })

  test('are left out where there is nothing to go by', () => {
    expect(suggestedPrices(trip, rates)).toEqual([])
    expect(suggestedPrices({ ...trip, pricingMode: 'shift', currency: 'KGS' }, rates)).toEqual([])
  })

  test('never repeat the client’s price or pass the cap', () => {
    expect(suggestedPrices({ ...trip, clientPrice: 1 }, rates)).toEqual([2])
    expect(suggestedPrices({ ...trip, clientPrice: 9_000_000 }, rates)).toEqual([9_900_000])
  })
})

describe('the earnings ledger', () => {
  const job = (orderId, weekStart) => ({ orderId, weekStart })
  const week = (weekStart, currency, total) => ({ weekStart, currency, total })

  test('heads a week once, with a total for each currency, though it spans pages', () => {
    const totals = [week('2030-01-07', 'KZT', 50_000), week('2030-01-07', 'KGS', 9000)]
    const pages = [
      { items: [job('a', '2030-01-07')], weeks: totals },
      { items: [job('b', '2030-01-07')], weeks: totals },
    ]
    expect(ledgerOf(pages)).toEqual([{ weekStart: '2030-01-07', totals }, ...pages.flatMap(({ items }) => items)])
  })

  test('keeps each job under its own week when time zones interleave them', () => {
    const items = [job('a', '2029-12-31'), job('b', '2030-01-07'), job('c', '2029-12-31')]
    const lines = ledgerOf([{ items, weeks: [] }])
    expect(lines.map((line) => line.orderId ?? line.weekStart)).toEqual(['2030-01-07', 'b', '2029-12-31', 'a', 'c'])
  })
})
