import fc from 'fast-check'
import { expect, test } from 'vitest'
import { localityAt } from '../../src/services/geo/search'

test.each([
  [51.12, 71.43, 'Astana', 'KZT', 'Asia/Almaty'],
  [43.2, 76.82, 'Almaty', 'KZT', 'Asia/Almaty'],
  [51.23, 51.37, 'Oral', 'KZT', 'Asia/Oral'],
  // Across a border from a much larger city.
  [43.04, 74.71, 'Korday', 'KZT', 'Asia/Almaty'],
  [42.87, 74.6, 'Bishkek', 'KGS', 'Asia/Bishkek'],
  [47.59, 7.62, 'Weil am Rhein', 'EUR', 'Europe/Berlin'],
  [47.56, 7.59, 'Basel', 'CHF', 'Europe/Zurich'],
])('%d, %d is in %s', (lat, lng, city, currency, timeZone) => {
  expect(localityAt({ lat, lng })).toEqual({ city, currency, timeZone })
})

test('every point on Earth has a city, a currency and a time zone that Intl accepts', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 100, max: limit * 100 }).map((hundredths) => hundredths / 100)
  const check = fc.property(degrees(90), degrees(180), (lat, lng) => {
    const { city, currency, timeZone } = localityAt({ lat, lng })
    expect(city).not.toBe('')
    expect(currency).toMatch(/^[A-Z]{3}$/)
    expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow()
  })
  fc.assert(check, {
    seed: 1,
    numRuns: 500,
    examples: [
      [90, 180],
      [-90, -180],
      [Number.NaN, 999],
    ],
  })
})
