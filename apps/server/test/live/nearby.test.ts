import { blur, distanceKm, VEHICLE_KINDS } from '@cargo/domain'
import fc from 'fast-check'
import { expect } from 'vitest'
import { test } from '../fixtures'
import { TOWN } from '../support'

/** The index measures by a shortcut, which may differ from the great circle by this much. */
const SLACK_KM = 0.02
const wrap = (lng) => ((lng + 540) % 360) - 180

const CENTERS = [
  TOWN,
  { lat: -16.8, lng: 180 },
  { lat: 64.7, lng: -179.98 },
  { lat: 0, lng: 0.01 },
  { lat: 78.2, lng: 15.6 },
]

test('the nearest 200 agree with measuring to everyone, across the date line too', async ({ market }) => {
  const client = await market.client()
  const { presence } = market.server.context
  const offset = fc.noBias(fc.integer({ min: -2000, max: 2000 })).map((steps) => steps / 10_000)
  const sizes = []
  for (const [seed, center] of CENTERS.entries()) {
    const stretch = 1 / Math.cos((center.lat * Math.PI) / 180)
    const point = fc
      .tuple(offset, offset)
      .map(([north, east]) => ({ lat: center.lat + north, lng: wrap(center.lng + east * stretch) }))
    // Signing a thousand people in would take too long, so they are put straight on the map. The rate names them.
    const crowd = fc.sample(point, { seed, numRuns: 1000 }).map((position, shiftRate) => {
      const listing = { vehicleKind: VEHICLE_KINDS[shiftRate % 7], ratingAvg: 0, ratingCount: 0, shiftRate }
      presence.markers.put({ id: String(seed * 1000 + shiftRate), ...listing, ...blur(position) })
      return { ...listing, ...blur(position) }
    })
    for (const from of [center, ...fc.sample(point, { seed: seed + 100, numRuns: 5 })]) {
      for (const kind of ['all', 'crane']) {
        const kms = crowd
          .filter(({ vehicleKind }) => kind === 'all' || vehicleKind === kind)
          .map((marker) => distanceKm(from, marker))
          .sort((a, b) => a - b)
        const countWithin = (km) => Math.min(200, kms.filter((other) => other <= km).length)
        const found = await client.nearby(from, kind)
        expect(new Set(found.map(({ shiftRate }) => shiftRate)).size).toBe(found.length)
        expect(found.length).toBeGreaterThanOrEqual(countWithin(15 - SLACK_KM))
        expect(found.length).toBeLessThanOrEqual(countWithin(15 + SLACK_KM))
        expect(found.filter((marker, rank) => Math.abs(distanceKm(from, marker) - kms[rank]) > SLACK_KM)).toEqual([])
        sizes.push(found.length)
      }
    }
  }
  expect([Math.min(...sizes) < 100, Math.max(...sizes)]).toEqual([true, 200])
})
