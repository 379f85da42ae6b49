import { renderHook, waitFor } from '@testing-library/react-native'
import { useDemoDrive } from '../src/features/shared/location/demo/useDemoDrive'

const [PICKUP, STOP, DROPOFF] = [51.12, 51.13, 51.14].map((lat) => ({ lat, lng: 71.43 }))

const mockVehicle = { locate: async () => PICKUP, watch: () => () => {}, drive: jest.fn() }
jest.mock('../src/features/shared/location/demo/demoLocation', () => ({ demoLocation: () => mockVehicle }))
jest.mock('../src/session', () => ({ api: { getRoute: async () => ({ line: [] }) } }))

const delivery = (doneAt) => ({ status: 'inTransit', pickup: PICKUP, stops: [{ ...STOP, doneAt }], dropoff: DROPOFF })
const destination = () => mockVehicle.drive.mock.lastCall[0].at(-1)

test("the demo's van drives to its stop, and to the drop-off only when the stop is done", async () => {
  const { rerender } = await renderHook(useDemoDrive, { initialProps: delivery(null) })
  await waitFor(() => expect(destination()).toEqual(STOP))
  await rerender(delivery('2027-01-06T10:00:00Z'))
  await waitFor(() => expect(destination()).toEqual(DROPOFF))
})
