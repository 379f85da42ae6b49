import { expect, test } from 'vitest'
import { estimateRoute, remainingRoute } from '../../src'

const [start, corner, end] = [
  { lat: 0, lng: 10 },
  { lat: 0, lng: 10.05 },
  { lat: 0.05, lng: 10.05 },
]
const route = { etaMin: 20, distanceKm: 11.2, source: 'road', line: [start, corner, corner, end] }

test('counts down along the line, from the spot on the road beside the vehicle', () => {
  expect(remainingRoute(route, start)).toMatchObject({ etaMin: 20, distanceKm: 11.2 })
  expect(remainingRoute(route, { lat: 0.025, lng: 10.0503 })).toEqual({
    etaMin: 5,
    distanceKm: 2.8,
    source: 'road',
    line: [{ lat: expect.closeTo(0.025, 6), lng: expect.closeTo(10.05, 6) }, end],
  })
  expect(remainingRoute(route, end)).toMatchObject({ etaMin: 1, distanceKm: 0 })
})

test('is null off the road, and without a line', () => {
  expect(remainingRoute(route, { lat: 0.002, lng: 10.02 })).toBeNull()
  expect(remainingRoute({ ...route, line: [] }, start)).toBeNull()
})

test('on a road that is driven there and back, takes the way out', () => {
  expect(remainingRoute({ ...route, line: [start, corner, start] }, { lat: 0, lng: 10.025 })?.etaMin).toBe(15)
})

test('an estimate has no road to leave, so it is made afresh', () => {
  expect(remainingRoute(estimateRoute(start, end), corner)).toEqual(estimateRoute(corner, end))
})
