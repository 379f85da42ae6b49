import { agendaOf } from '../src/features/provider/calendar/agenda'

const hire = (scheduledAt, shiftCount) => ({ isBooking: true, timeZone: 'Asia/Tashkent', scheduledAt, shiftCount })
const daysOf = (job, now) => agendaOf([job], Date.parse(now)).map(({ day, shift }) => `${day} shift ${shift}`)

test('a night shift marks the day on which it ends too', () => {
  expect(daysOf(hire('2030-01-10T22:00+05:00', 2), '2030-01-09T12:00Z')).toEqual([
    '2030-01-10 shift 1',
    '2030-01-11 shift 1',
    '2030-01-11 shift 2',
    '2030-01-12 shift 2',
  ])
})

test('a shift that ends at midnight leaves the next day free, and earlier days drop out', () => {
  expect(daysOf(hire('2030-01-10T16:00+05:00', 2), '2030-01-11T05:00Z')).toEqual(['2030-01-11 shift 2'])
})
