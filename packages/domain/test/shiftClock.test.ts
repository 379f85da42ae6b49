import { expect, test } from 'vitest'
import { headingOf, MINUTE, openDay, parseClockTime, punch, shiftIssue, toIso, workedMinutes } from '../src'

const EIGHT = Date.parse('2030-01-07T08:00:00Z')
const after = (minutes) => EIGHT + minutes * MINUTE

test.each([
  ['8', 8, 0],
  ['17', 17, 0],
  ['830', 8, 30],
  ['1730', 17, 30],
  [' 08:05 ', 8, 5],
  ['8.30', 8, 30],
  ['5:30 PM', 17, 30],
  ['12am', 0, 0],
  ['24:00', 0, 0],
])('%j is read as a time', (typed, hour, minute) => expect(parseClockTime(typed)).toEqual({ hour, minute }))

test.each(['', '25', '8:60', '8:5', '2430', '13 pm', '12345', 'noon'])('%j is not a time', (typed) =>
  expect(parseClockTime(typed)).toBeNull(),
)

test('a day that ends during a break closes the break, in whole minutes', () => {
  const started = punch(undefined, 'start', after(0.9))
  const ended = punch(punch(started, 'break', after(240.1)), 'end', after(300.5))
  expect(ended.breaks).toEqual([{ from: toIso(after(240)), to: toIso(after(300)) }])
  expect(workedMinutes(ended, 0)).toBe(240)
  expect([openDay([], 2), openDay([started], 2), openDay([ended], 2), openDay([ended], 1)]).toEqual([1, 1, 2, null])
})

test('a press never goes before a start that was typed ahead of the clock', () => {
  const ended = punch(punch(undefined, 'start', after(3)), 'end', after(1))
  expect(shiftIssue(ended, { earliest: EIGHT, latest: after(5) })).toBeNull()
})

test('a job heads for the pickup, each stop in turn, then the drop-off', () => {
  const [done, waiting] = [{ doneAt: toIso(EIGHT) }, { doneAt: null }]
  const heading = (status, stops) => headingOf({ status, stops, pickup: 'A', dropoff: 'B' })
  expect(heading('enRoute', [waiting])).toEqual({ kind: 'pickup', place: 'A' })
  expect(heading('loading', [waiting])).toBeNull()
  expect(heading('inTransit', [done, waiting])).toEqual({ kind: 'stop', place: waiting, number: 2 })
  expect(heading('inTransit', [done, done])).toEqual({ kind: 'dropoff', place: 'B' })
  expect(heading('completed', [done])).toBeNull()
})
