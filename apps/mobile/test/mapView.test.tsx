import { act, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import NativeMap from 'react-native-maps'
import { MapView } from '../src/map'

test('a double tap that shifts the map moves the pin, and coming to rest does not', () => {
  const onMoveEnd = jest.fn()
  render(<MapView label="Map" center={{ lat: 51.12, lng: 71.43 }} onUnavailable={() => {}} onMoveEnd={onMoveEnd} />)
  const restAt = (latitude, isGesture) =>
    act(() =>
      screen.UNSAFE_getByType(NativeMap).props.onRegionChangeComplete(
        { latitude, longitude: 71.43, latitudeDelta: 0.004, longitudeDelta: 0.004 },
        // Apple's map never reports a gesture.
        { isGesture: isGesture && Platform.OS === 'android' },
      ),
    )
  restAt(51.120001, false)
  restAt(51.121, true)
  expect(onMoveEnd.mock.calls.map(([, byUser]) => byUser)).toEqual([false, true])
})
