import fc from 'fast-check'
import { expect, test } from 'vitest'
import { decodeMarkerFrame, encodeMarkerFrame, LIMITS, VEHICLE_KINDS } from '../src'

const scaled = (min, max, scale) => fc.integer({ min: min * scale, max: max * scale }).map((steps) => steps / scale)
const record = (model) => fc.record(model, { noNullPrototype: true })
const id = fc.integer({ min: 0, max: 2 ** 32 - 1 }).map(String)
const position = { id, lat: scaled(-90, 90, 1000), lng: scaled(-180, 180, 1000) }
const marker = record({
  ...position,
  vehicleKind: fc.constantFrom(...VEHICLE_KINDS),
  ratingAvg: scaled(0, 5, 100),
  ratingCount: fc.nat(),
  shiftRate: fc.nat(LIMITS.price),
})
const change = fc.oneof(
  record({ type: fc.constant('shown'), marker }),
  record({ type: fc.constant('moved'), ...position }),
  record({ type: fc.constant('hidden'), id }),
)

test('any frame reads back as it was written', () => {
  const readsBack = (frame) => void expect(decodeMarkerFrame(encodeMarkerFrame(frame).buffer)).toEqual(frame)
  fc.assert(fc.property(record({ isSnapshot: fc.boolean(), changes: fc.array(change) }), readsBack), { seed: 1 })
})

test('the bytes of a move stay as installed apps read them', () => {
  const bytes = encodeMarkerFrame({
    isSnapshot: false,
    changes: [{ type: 'moved', id: '258', lat: 0.001, lng: -0.001 }],
  })
  expect(Buffer.from(bytes).toString('hex')).toBe('00fe0000010200000001ffffffff')
})
