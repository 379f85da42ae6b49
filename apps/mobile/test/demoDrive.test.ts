import { applyPings, distanceKm, EMPTY_TRACK, MINUTE, SECOND, toIso } from '@cargo/domain'
import { createSimulatedLocation } from '../src/features/shared/location/demo/simulatedLocation'

const TOWN = { lat: 51.12, lng: 71.43 }
const CORNER = { lat: 51.13, lng: 71.43 }
const SITE = { lat: 51.13, lng: 71.45 }

function vehicleOnItsWay() {
  const clock = { now: 0 }
  const vehicle = createSimulatedLocation(TOWN, () => clock.now)
  vehicle.drive([TOWN, CORNER, SITE])
  return { clock, vehicle }
}

test('the simulated vehicle keeps to the route, at a pace that the server believes, and parks at its end', async () => {
  const { clock, vehicle } = vehicleOnItsWay()
  let track = EMPTY_TRACK
  for (; clock.now <= 2 * MINUTE; clock.now += 10 * SECOND) {
    const { lat, lng } = await vehicle.locate()
    expect(Math.min(Math.abs(lng - TOWN.lng), Math.abs(lat - SITE.lat))).toBeLessThan(1e-9)
    const at = toIso(clock.now)
    track = applyPings(track, { pings: [{ lat, lng, at }], sentAt: at }, clock.now)
    expect(track.fix).toMatchObject({ lat, lng })
  }
  expect(track.fix).toMatchObject(SITE)
})

test('a drive that is called off leaves the vehicle where it got to', async () => {
  const { clock, vehicle } = vehicleOnItsWay()
  clock.now += 20 * SECOND
  vehicle.drive([])
  clock.now += MINUTE
  expect(distanceKm(TOWN, await vehicle.locate())).toBeCloseTo(1, 2)
})
