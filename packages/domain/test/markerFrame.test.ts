import fc from 'fast-check'
import { expect, test } from 'vitest'
import { decodeMarkerFrame, LIMITS, MarkerFrameWriter, VEHICLE_KINDS } from '../src'

const scaled = (min, max, scale) => fc.integer({ min: min * scale, max: max * scale }).map((count) => count / scale)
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
const steps = fc.integer({ min: -127, max: 127 })
const change = fc.oneof(
  record({ type: fc.constant('shown'), marker }),
  record({ type: fc.constant('moved'), id, north: steps, east: steps }),
  record({ type: fc.constant('hidden'), id }),
)

function encodeMarkerFrame({ isSnapshot, changes }) {
  const writer = new MarkerFrameWriter(changes.length)
  writer.begin(isSnapshot)
  for (const { type, marker, id, north, east } of changes) {
    if (type === 'shown') writer.show(marker)
    else if (type === 'moved') writer.move(Number(id), north, east)
    else writer.hide(Number(id))
  }
  return writer.bytes.slice()
}

test('any frame reads back as it was written', () => {
  const readsBack = (frame) => void expect(decodeMarkerFrame(encodeMarkerFrame(frame).buffer)).toEqual(frame)
  fc.assert(fc.property(record({ isSnapshot: fc.boolean(), changes: fc.array(change) }), readsBack), { seed: 1 })
})

test('the bytes of a move stay as installed apps read them', () => {
  const bytes = encodeMarkerFrame({
    isSnapshot: false,
    changes: [{ type: 'moved', id: '258', north: 1, east: -1 }],
  })
  expect(Buffer.from(bytes).toString('hex')).toBe('00fe0000010201ff')
})
