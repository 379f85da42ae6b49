import { act, render, screen } from '@testing-library/react-native'
import { fits } from 'react-native-maps'
import { version } from 'react-native-maps/package.json'
import { expo } from '../package.json'
import { MapFrame, MapView } from '../src/map'

const PICKUP = { lat: 51.12, lng: 71.43 }
const DROPOFF = { lat: 51.2, lng: 71.5 }

const mapOver = (bottom, point) => (
  <MapView label="Map" center={PICKUP} inset={{ bottom }} onUnavailable={() => {}}>
    <MapFrame id={String(point.lat)} points={[point]} />
  </MapView>
)

function settledFits() {
  act(() => jest.advanceTimersByTime(1000))
  return fits.splice(0).map(({ coordinates: [south, north], padding }) => ({
    lat: Number(((south.latitude + north.latitude) / 2).toFixed(3)),
    bottom: padding.bottom,
  }))
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('a frame is fitted once, after the padding that came with it', () => {
  render(mapOver(100, PICKUP))
  expect(settledFits()).toEqual([{ lat: PICKUP.lat, bottom: 100 }])

  screen.rerender(mapOver(200, DROPOFF))
  expect(settledFits()).toEqual([{ lat: DROPOFF.lat, bottom: 200 }])
})

test('a sheet that grows over several frames is followed by one fit', () => {
  render(mapOver(100, PICKUP))
  settledFits()
  for (const bottom of [150, 200, 250]) {
    screen.rerender(mapOver(bottom, PICKUP))
    act(() => jest.advanceTimersByTime(50))
  }
  expect(settledFits()).toEqual([{ lat: PICKUP.lat, bottom: 250 }])
})

test('Expo cannot put back a map library that loses markers on Android', () => {
  expect(version.localeCompare('1.28.2', 'en', { numeric: true })).toBeGreaterThanOrEqual(0)
  expect(expo.install.exclude).toContain('react-native-maps')
})
