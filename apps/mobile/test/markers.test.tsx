/** @withServer */
import { SECOND } from '@cargo/domain'
import { asRecorded, fleetAround, movedOn, recordRenders } from '../../../testkit/app/renders'

jest.mock('../src/map/support.native', () => ({ canDrawMap: () => true }))

recordRenders()
const library = require('@testing-library/react-native')
const { allowLocation, market, openApp, TOWN, until } = require('./support/app')
const { realtime } = require('../src/session')
const { default: NativeMap, Marker } = require('react-native-maps')

/** A phone's marker takes its new coordinate when its glide has ended, and stops tracking its view once it is drawn. */
function areSettledAt(points) {
  const markers = library.screen.UNSAFE_queryAllByType(Marker).map(({ props }) => props)
  const shown = asRecorded(markers.map(({ coordinate }) => ({ lat: coordinate.latitude, lng: coordinate.longitude })))
  return asRecorded(points).every((point) => shown.includes(point)) && !markers.some((one) => one.tracksViewChanges)
}

const untilSettledAt = (points) =>
  until(() => areSettledAt(points), 'markers at rest', { everyMs: 500, withinMs: 60_000 })

test('among 200 vehicles a move draws the markers that moved, and no part of a screen', async () => {
  const points = fleetAround(TOWN)
  const fleet = await host.crowdOfProviders(market, points)
  allowLocation()
  await openApp(await market.client())
  const map = await until(() => library.screen.UNSAFE_queryByType(NativeMap), 'the map', { withinMs: 60_000 })
  map.props.onRegionChangeComplete({
    latitude: TOWN.lat,
    longitude: TOWN.lng,
    latitudeDelta: 0.05,
    longitudeDelta: 0.05,
  })
  await untilSettledAt(points)
  await until(() => realtime.connected)
  await new Promise((resolve) => setTimeout(resolve, 2 * SECOND))
  expect(takeRenders().screenParts).toContain('HomeMap')

  async function move(from, to) {
    const moved = points.slice(from, to).map(movedOn)
    market.moveClock(10 * SECOND)
    await Promise.all(moved.map((point, index) => fleet[from + index].ping(point)))
    await untilSettledAt(moved)
    return { markers: asRecorded(moved), screenParts: [] }
  }
  for (const range of [
    [0, 3],
    [3, 196],
  ]) {
    const expected = await move(...range)
    expect(takeRenders()).toEqual(expected)
  }
})
