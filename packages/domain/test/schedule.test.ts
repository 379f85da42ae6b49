import fc from 'fast-check'
import { expect, test } from 'vitest'
import { clashes, HOUR, weekStartOf } from '../src'

const booking = (hour, shiftCount = null, status = 'assigned') => ({
  isBooking: true,
  startsAt: hour * HOUR,
  shiftCount,
  timeZone: 'UTC',
  status,
})
const forNow = (hour, status = 'assigned') => ({ ...booking(hour, null, status), isBooking: false })

test.for([
  ['a trip that starts as another ends', booking(13), booking(10), false],
  ['a trip that starts a minute sooner', booking(13 - 1 / 60), booking(10), true],
  ['a trip between two shifts', booking(20), booking(10, 2), true],
  ['a trip during the second shift', booking(40), booking(10, 2), true],
  ['a trip during a finished job', booking(10), booking(10, null, 'completed'), false],
  ['an order for now, with an old job for now', forNow(0), forNow(-50), true],
  ['an order for now, with a booking under way early', forNow(0), booking(50, null, 'enRoute'), true],
  ['an order for now, with a booking in two hours', forNow(0), booking(2), true],
  ['an order for now posted long ago, with a booking in two hours', forNow(-20), booking(2), true],
  ['an order for now, with a booking tomorrow', forNow(0), booking(24), false],
  ['a booking tomorrow, with a job under way', booking(24), forNow(0, 'loading'), false],
])('%s', ([, order, job, expected]) => {
  expect(clashes(order, [job], 0)).toBe(expected)
})

test('two bookings clash exactly when they share an hour', () => {
  const any = fc
    .tuple(fc.nat(120), fc.option(fc.integer({ min: 1, max: 10 })))
    .map(([hour, shifts]) => booking(hour, shifts))
  const holdsAt = ({ startsAt, shiftCount }, hour) => {
    const since = hour - startsAt / HOUR
    return since >= 0 && (shiftCount ? since < (shiftCount - 1) * 24 + 8 : since < 3)
  }
  const hours = [...Array(400).keys()]
  fc.assert(
    fc.property(any, any, (a, b) => clashes(a, [b], 0) === hours.some((hour) => holdsAt(a, hour) && holdsAt(b, hour))),
    { seed: 1, numRuns: 500 },
  )
})

test("a week starts on the zone's own Monday, across the new year", () => {
  const sundayEvening = Date.parse('2027-01-03T19:30:00Z')
  expect([weekStartOf(sundayEvening, 'Asia/Tashkent'), weekStartOf(sundayEvening, 'America/Chicago')]).toEqual([
    '2027-01-04',
    '2026-12-28',
  ])
})
