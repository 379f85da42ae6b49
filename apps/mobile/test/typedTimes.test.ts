import { readTimes, writeTimes } from '../src/features/job/shifts/typedTimes'

test('a night shift ends on the next day of the site’s clock, and reads back as it was typed', () => {
  const typed = { date: '2030-01-07', startedAt: '22:00', breaks: [{ from: '23:45', to: '00:15' }], endedAt: '06:30' }
  const times = readTimes(typed, 'Asia/Tashkent')
  expect(times).toEqual({
    startedAt: '2030-01-07T17:00:00.000Z',
    breaks: [{ from: '2030-01-07T18:45:00.000Z', to: '2030-01-07T19:15:00.000Z' }],
    endedAt: '2030-01-08T01:30:00.000Z',
  })
  expect(writeTimes(times, 'Asia/Tashkent', 0)).toEqual(typed)
})
