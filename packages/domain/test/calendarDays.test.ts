import { DateTime } from 'luxon'
import { expect, test } from 'vitest'
import { clashes, scheduleIssue, spansOf } from '../src'

const ZONE = 'Europe/Helsinki'
const at = (time, zone = ZONE) => DateTime.fromISO(`2027-${time}`, { zone }).toMillis()
const booking = (start, shiftCount = null, timeZone = ZONE) => ({
  status: 'assigned',
  isBooking: true,
  startsAt: at(start, timeZone),
  shiftCount,
  timeZone,
})

test.for([
  ['forward', ZONE, '03-27T09:00', ['09:00-17:00', '09:00-17:00']],
  ['back', ZONE, '10-30T09:00', ['09:00-17:00', '09:00-17:00']],
  ['past the start', ZONE, '03-27T03:30', ['03:30-11:30', '04:30-12:30', '03:30-11:30']],
  ['forward in a night shift', ZONE, '03-27T22:00', ['22:00-07:00', '22:00-06:00']],
  ['forward by half an hour', 'Australia/Lord_Howe', '10-02T09:00', ['09:00-17:00', '09:00-17:00']],
])('shifts keep their start and their 8 hours when clocks go %s', ([, zone, start, shifts]) => {
  const onClock = (time) => DateTime.fromMillis(time, { zone }).toFormat('HH:mm')
  expect(spansOf(booking(start, shifts.length, zone)).map((span) => span.map(onClock).join('-'))).toEqual(shifts)
})

test.for([
  ['03-27', '03-28'],
  ['10-30', '10-31'],
])('a hire from %s holds its vehicle until 17:00 on %s', ([first, last]) => {
  const hire = booking(`${first}T09:00`, 2)
  expect(['16:59', '17:00'].map((time) => clashes(booking(`${last}T${time}`), [hire], 0))).toEqual([true, false])
})

test('a booking can lie 30 calendar days ahead', () => {
  const isTaken = (time) => scheduleIssue(at(`11-09T${time}`), at('10-10T09:00'), ZONE) === null
  expect(['09:00', '09:01'].map(isTaken)).toEqual([true, false])
})

test('a phone that does not know the zone still gets every shift', () => {
  const spans = spansOf({ ...booking('06-01T09:00', 2), timeZone: 'Asia/Founded_Last_Year' })
  expect(spans[1][0]).toBe(at('06-02T09:00'))
})
