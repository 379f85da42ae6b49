import fc from 'fast-check'
import { expect, test } from 'vitest'
import { billOf, billOnCompletion, HOUR, outstandingOn, toIso } from '../src'

const TRIP = { shiftCount: null, stops: [], amendmentFrom: null }
const HIRE = { ...TRIP, shiftCount: 5, agreedPrice: 90_000, hourlyRate: 12_000 }
const RUNNING = { day: 4, status: 'running', startedAt: toIso(0), breaks: [], endedAt: null, overtimeMinutes: 0 }
const SHEET = [
  { day: 1, status: 'confirmed', overtimeMinutes: 30 },
  { day: 2, status: 'disputed', overtimeMinutes: 120 },
  { day: 3, status: 'submitted', overtimeMinutes: 60 },
  RUNNING,
]

test('a plain trip and a hire that is all confirmed leave nothing outstanding', () => {
  expect(outstandingOn(TRIP, [], 0)).toEqual([])
  expect(outstandingOn({ ...HIRE, shiftCount: 1 }, SHEET.slice(0, 1), 0)).toEqual([])
})

test('everything that is open is listed, and the bill counts the shift that completion ends', () => {
  const job = { ...HIRE, amendmentFrom: 'client', stops: [{ doneAt: toIso(0) }, { doneAt: null }] }
  expect(outstandingOn(job, SHEET, 11 * HOUR)).toMatchObject([
    { kind: 'running', shift: { day: 4, workedMinutes: 660 } },
    { kind: 'change' },
    ...['unworked', 'toConfirm', 'disputed', 'stops'].map((kind) => ({ kind, count: 1 })),
  ])
  expect(billOnCompletion(job, SHEET, 11 * HOUR)).toMatchObject({ total: 456_000, toConfirm: 48_000, disputed: 24_000 })
})

test('a forgotten shift gets the usual length, or ends with its last break', () => {
  const endOf = (breaks) => outstandingOn(HIRE, [{ ...RUNNING, breaks }], 25 * HOUR)[0]
  expect(endOf([])).toMatchObject({ kind: 'forgotten', shift: { endedAt: toIso(8 * HOUR) } })
  expect(endOf([{ from: toIso(9 * HOUR), to: null }]).shift.endedAt).toBe(toIso(9 * HOUR))
})

test('the total and what is unsettled add up to the total once all is confirmed', () => {
  const minutes = fc.nat(2000)
  fc.assert(
    fc.property(fc.nat(50_000), minutes, minutes, minutes, (hourlyRate, overtimeMinutes, toConfirm, disputed) => {
      const terms = { price: 1000, shiftCount: 3, hourlyRate }
      const bill = billOf({ ...terms, overtimeMinutes, unsettledMinutes: { toConfirm, disputed } })
      const settled = billOf({ ...terms, overtimeMinutes: overtimeMinutes + toConfirm + disputed })
      expect(bill.total + bill.toConfirm + bill.disputed).toBe(settled.total)
    }),
  )
})
