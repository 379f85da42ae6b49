import { distanceKm } from '@cargo/domain'
import { boundsOf, crowds, paddingFor, spreadOut } from '../src/map/geometry'

const vehicles = [
  { id: '1', lat: 51.12, lng: 71.43 },
  { id: '2', lat: 51.121, lng: 71.431 },
  { id: '3', lat: 51.16, lng: 71.5 },
]
const idsAt = (zoom, items = vehicles) => crowds(items, zoom).map((group) => group.map(({ id }) => id))

test('markers gather as the map zooms out, and part as it zooms in', () => {
  expect(idsAt(7)).toEqual([['1', '2', '3']])
  expect(idsAt(12)).toEqual([['1', '2'], ['3']])
  expect(idsAt(16)).toEqual([['1'], ['2'], ['3']])
})

test('a cluster keeps its identity when the list is sorted anew', () => {
  expect(idsAt(12, [...vehicles].reverse())).toEqual(idsAt(12))
})

test('a single point is framed with room around it', () => {
  const [point] = vehicles
  const { northEast } = boundsOf([point], 2)
  expect(distanceKm(point, { lat: northEast.lat, lng: point.lng })).toBeCloseTo(2, 1)
})

test('a sheet that covers the whole map still leaves the camera something to frame', () => {
  const { top, bottom } = paddingFor({ top: 64, bottom: 700 }, 700)
  expect(700 - top - bottom).toBeGreaterThan(100)
})

test.each([2, 3, 7, 20])('%i markers on one spot are spread until none covers another', (count) => {
  const yard = Array.from({ length: count }, (_, index) => ({ ...vehicles[0], id: `yard ${index}` }))
  const spread = spreadOut([...yard, vehicles[2]], 16)
  expect(crowds(spread, 16)).toHaveLength(count + 1)
  expect(spread).toContain(vehicles[2])
})
