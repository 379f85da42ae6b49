import { scheduleIssue } from '@cargo/domain'
import {
  bookableDays,
  dayOf,
  keepClockTime,
  moveToDay,
  slotsOn,
  tomorrowMorning,
} from '../src/features/job/startTime/startTime'

const ZONE = 'Asia/Tashkent'
const at = (iso) => Date.parse(iso)

test('"Later" starts at nine tomorrow on the clock of the pickup, whose day may already have turned', () => {
  expect(tomorrowMorning(ZONE, at('2030-03-01T20:00Z'))).toBe('2030-03-03T09:00:00.000+05:00')
})

test.each(['00:00', '00:10', '09:00', '23:29', '23:30', '23:45'])(
  'at %s, every day on offer has a time, and the server takes every time on offer',
  (time) => {
    const now = at(`2030-03-01T${time}+05:00`)
    const days = bookableDays(ZONE, now).map((day) => slotsOn(day, ZONE, now))
    expect(days.length).toBeGreaterThanOrEqual(30)
    expect(days.filter((slots) => slots.length === 0)).toEqual([])
    expect(days.flat().filter((slot) => at(slot) <= now || scheduleIssue(at(slot), now, ZONE))).toEqual([])
  },
)

test('the day on which clocks go forward has no half past two', () => {
  const slots = slotsOn(dayOf('2030-03-31T12:00Z', 'Europe/Berlin'), 'Europe/Berlin', at('2030-03-20T12:00Z'))
  expect(slots).toHaveLength(46)
  expect(slots.filter((slot) => slot.includes('T02:'))).toEqual([])
})

test('another day keeps the time, or takes the next one that has not passed', () => {
  const now = at('2030-03-01T14:10+05:00')
  const [today, , third] = bookableDays(ZONE, now)
  const start = tomorrowMorning(ZONE, now)
  expect(moveToDay(start, third, ZONE, now)).toBe('2030-03-03T09:00:00.000+05:00')
  expect(moveToDay(start, today, ZONE, now)).toBe('2030-03-01T14:30:00.000+05:00')
})

test('nine o’clock stays nine o’clock when the pickup moves to another zone', () => {
  expect(keepClockTime('2030-03-02T09:00:00.000+05:00', 'Europe/Berlin')).toBe('2030-03-02T09:00:00.000+01:00')
})
