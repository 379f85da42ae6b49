import { adjust, FITTED, follow, gripOf, LARGEST_SCALE } from '../src/features/shared/uploads/zoom'

const frame = { width: 300, height: 600 }
const fingers = (...xs) => gripOf(xs.map((pageX) => ({ pageX, pageY: 300 })))

test('spreading two fingers to twice the distance doubles the size', () => {
  expect(follow(FITTED, frame, [fingers(100, 200), fingers(50, 250)])).toEqual({ scale: 2, x: 0, y: 0 })
})

test('a drag stops at the edge of the picture', () => {
  expect(follow({ scale: 2, x: 0, y: 0 }, frame, [fingers(0), fingers(1000)]).x).toBe(150)
})

test('a second finger that lands moves nothing', () => {
  const zoom = { scale: 2, x: 10, y: 10 }
  expect(follow(zoom, frame, [fingers(100), fingers(100, 280)])).toEqual(zoom)
})

test('zooming stays between the fitted size and the largest', () => {
  expect(adjust(FITTED, frame, { by: 100 }).scale).toBe(LARGEST_SCALE)
  expect(adjust({ scale: 4, x: 200, y: 300 }, frame, { by: 0.01 })).toEqual(FITTED)
})
