import { distanceKm, LIMITS } from '@cargo/domain'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { areaOf, areasAround } from '../../src/services/presence/shared/areas'

const between = (min, max) => fc.double({ min, max, noNaN: true })

test('every marker in reach lies in a covered area, at the poles and the date line too', () => {
  const lat = fc.oneof(between(-90, 90), between(79.7, 80.4), between(-80.4, -79.7), between(89.5, 90))
  const lng = fc.oneof(between(-180, 180), between(179.5, 180), between(-180, -179.5))
  const covered = fc.property(lat, lng, between(-0.14, 0.14), between(-0.8, 0.8), (lat, lng, north, east) => {
    const marker = { lat: Math.max(-90, Math.min(90, lat + north)), lng: ((lng + east + 540) % 360) - 180 }
    fc.pre(distanceKm({ lat, lng }, marker) <= LIMITS.nearbyKm)
    expect(areasAround({ lat, lng })).toContain(areaOf(marker))
    expect(areasAround({ lat, lng }).size).toBeLessThanOrEqual(24)
  })
  fc.assert(covered, { seed: 7, numRuns: 3000 })
})
