import { installSpringfield, SPRINGFIELD_CENTRE, springfieldAddresses } from '@cargo/demo/springfield'
import { distanceKm, estimateRoute, nearestOnLine, VEHICLE_KINDS } from '@cargo/domain'
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest'
import { fromHub } from '../../../../demo/src/springfield/districts'
import { bend, toPoint } from '../../../../demo/src/springfield/geometry'
import { importRegion, readRegion, servedFolders } from '../../src/services/geo'
import { drivingMinutes } from '../../src/services/geo/roads/drivingMinutes'
import { RoadGraph } from '../../src/services/geo/roads/RoadGraph'
import { inTurn } from '../fixtures'
import { Market } from '../support'
import { extract, fileOf, routeFor, spot, street } from './extracts'

let market
let client
let noRoutesBecause

beforeAll(async () => {
  market = await Market.start()
  await installSpringfield(market.dataDir)
  client = await market.client()
  noRoutesBecause = readRegion(servedFolders(market.dataDir)[0]).noRoutesBecause
  if (noRoutesBecause) console.warn(`Road routes cannot be tested here: ${noRoutesBecause}.`)
})
afterAll(() => market.stop())
// Valhalla is optional on a developer's machine, but CI must have it.
beforeEach(({ skip }) => skip(Boolean(noRoutesBecause) && !process.env.CI, noRoutesBecause))

const onAvenue = (degrees, metres) => toPoint(bend(fromHub(degrees, metres)))
const passes = (route, point) => nearestOnLine(route.line, point).km < 0.02

test.for([
  { name: 'under the low bridge', avenue: 68, bridgeAt: 1590, detour: ['crane', 'excavator', 'loader'] },
  { name: 'over the weak bridge', avenue: 215, bridgeAt: 1520, detour: ['crane', 'excavator', 'loader'] },
])('a van drives $name, and a crane goes round', async ({ avenue, bridgeAt, detour }) => {
  const [from, bridge, to] = [-250, 0, 250].map((metres) => onAvenue(avenue, bridgeAt + metres))
  for (const kind of VEHICLE_KINDS) {
    const route = await routeFor(client, from, to, kind)
    expect({ kind, source: route.source, passes: passes(route, bridge), isLong: route.distanceKm > 1 }).toEqual({
      kind,
      source: 'road',
      passes: !detour.includes(kind),
      isLong: detour.includes(kind),
    })
  }
})

test('addresses all over town are reached by road, door to door, at town speeds', async () => {
  const addresses = springfieldAddresses().filter((_, index) => index % 100 === 99)
  const routes = await inTurn(addresses.length, (index) =>
    routeFor(client, SPRINGFIELD_CENTRE, addresses[index], VEHICLE_KINDS[index % 7]),
  )
  for (const [index, { source, line, etaMin, distanceKm: km }] of routes.entries()) {
    const { lat, lng } = addresses[index]
    expect({ source, ends: [line[0], line.at(-1)] }).toEqual({
      source: 'road',
      ends: [
        { lat: 51.12, lng: 71.43 },
        { lat, lng },
      ],
    })
    expect(km + 0.05).toBeGreaterThan(distanceKm(SPRINGFIELD_CENTRE, { lat, lng }))
    expect(etaMin).toBeGreaterThanOrEqual(Math.floor((km / 35) * 60))
    expect(etaMin).toBeLessThanOrEqual(Math.ceil((km / 25) * 60) + 1)
  }
})

test('a trip to the same spot takes a minute', async () => {
  expect(await routeFor(client, SPRINGFIELD_CENTRE, SPRINGFIELD_CENTRE)).toMatchObject({ etaMin: 1 })
})

test('far from any road, or outside the region, the answer is the estimate', async () => {
  for (const to of [onAvenue(95, 8000), { lat: 43.24, lng: 76.89 }]) {
    expect(await routeFor(client, SPRINGFIELD_CENTRE, to, 'van')).toEqual(estimateRoute(SPRINGFIELD_CENTRE, to))
  }
})

test('a lorry ban sends a van round, but does not keep it from a job inside', async () => {
  const banned = [{ highway: 'residential', hgv: 'no' }, [10, 0], [15, 0], [20, 0]]
  const bypass = [{ highway: 'residential' }, [10, 0], [10, 8], [20, 8], [20, 0]]
  const beyond = [{ highway: 'residential' }, [20, 0], [30, 0]]
  await importRegion({
    dataDir: market.dataDir,
    source: await fileOf(extract([street('High Street'), banned, bypass, beyond])),
  })
  expect(passes(await routeFor(client, spot(1, 0), spot(29, 0), 'lightVan'), spot(15, 0))).toBe(true)
  expect(passes(await routeFor(client, spot(1, 0), spot(29, 0), 'van'), spot(15, 8))).toBe(true)
  expect(passes(await routeFor(client, spot(1, 0), spot(16, 0), 'van'), spot(13, 0))).toBe(true)
})

test('the same trip is worked out once', async () => {
  const asked = vi.spyOn(RoadGraph.prototype, 'route')
  const trip = () => routeFor(client, onAvenue(10, 500), onAvenue(125, 900), 'crane')
  const [first, second] = await Promise.all([trip(), trip()])
  expect([second, await trip()]).toEqual([first, first])
  expect(asked).toHaveBeenCalledTimes(1)
})

test('a long trip leaves town speed after 25 km', () => {
  expect([drivingMinutes(10, 20), drivingMinutes(10, 60), drivingMinutes(10, 90)]).toEqual([24, 20, 17])
  expect(drivingMinutes(205, 80)).toBe(193)
})

test('a route crosses a country whose highways end at each town', async () => {
  const [towns, gap, across] = [55, 120, 20]
  const ways = Array.from({ length: towns ** 2 }).flatMap((_, index) => {
    const [x, y] = [(index % towns) * gap + 10_000, Math.floor(index / towns) * gap]
    return [
      [{ highway: 'secondary' }, [x + across, y], [x, y], [x, y + across]],
      [{ highway: 'primary' }, [x + across, y], [x + gap, y]],
      [{ highway: 'primary' }, [x, y + across], [x, y + gap]],
    ]
  })
  await importRegion({ dataDir: market.dataDir, source: await fileOf(extract(ways), 'country.osm.pbf') })
  const side = (towns - 1) * gap
  expect(await routeFor(client, spot(10_000 + side, 0), spot(10_000, side), 'crane')).toMatchObject({ source: 'road' })
})
