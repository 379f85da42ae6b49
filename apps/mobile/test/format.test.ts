import { DAY, HOUR, MINUTE, SECOND } from '@cargo/domain'
import { IANAZone } from 'luxon'
import { formatFor } from '../src/i18n'
import '../src/shell/text/setUpText'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'en-GB' }] }))

const format = formatFor('en')
/** Shows where a line may not break. */
const tied = (text) => text.replaceAll('\u00a0', '_')
const NOW = Date.parse('2030-03-10T18:30:00Z')

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW))
afterEach(() => jest.restoreAllMocks())

test("days are named in the order's zone and written in the phone's variant of the language", () => {
  expect(format.dateTime(NOW + HOUR, 'Asia/Tashkent')).toMatch(/^Tomorrow, 0?0:30$/)
  expect(format.dateTime(NOW + HOUR, 'Europe/London')).toBe('Today, 19:30')
  expect(format.dateTime(NOW - DAY, 'Europe/London')).toBe('Yesterday, 18:30')
  expect(format.dateTime(NOW + 5 * DAY, 'Europe/London')).toMatch(/^Fri,? 15 Mar, 18:30$/)
  expect(format.date(NOW - 100 * DAY, 'Europe/London')).toBe('30 Nov 2029')
})

test('ages count down to "just now", also when the time lies ahead of a slow clock', () => {
  const ages = [-HOUR, 59 * SECOND, 4 * MINUTE, HOUR, 3 * DAY].map((age) => format.ago(NOW - age, NOW))
  expect(ages).toEqual(['just now', 'just now', '4 min ago', '1 hour ago', '3 days ago'])
})

test('a weight is never rounded', () => {
  expect([800, 1500, 1550, 25_000].map(format.weight).map(tied)).toEqual(['800_kg', '1.5_t', '1,550_kg', '25_t'])
})

test('distances and durations are as exact as a driver needs', () => {
  const distances = [0, 0.43, 0.99, 4.14, 23.6].map(format.distance)
  expect(distances.map(tied)).toEqual(['50_m', '450_m', '1_km', '4.1_km', '24_km'])
  expect([0, 59.7, 95].map(format.minutes).map(tied)).toEqual(['1_min', '1_h', '1_h 35_min'])
  expect([-5, 65 * SECOND, HOUR + SECOND].map(format.stopwatch)).toEqual(['0:00', '1:05', '1:00:01'])
})

test("a zone that the phone has never heard of gives way to the phone's own", () => {
  expect(format.dateTime(NOW, 'Asia/Founded_Last_Year')).toBe(format.dateTime(NOW))
})

test("a phone with Kazakhstan's old zone rules still shows the right hour", () => {
  jest.spyOn(IANAZone.prototype, 'offset').mockReturnValue(6 * 60)
  expect(format.time('2030-03-10T04:00:00Z', 'Asia/Almaty')).toMatch(/^0?9:00$/)
})
