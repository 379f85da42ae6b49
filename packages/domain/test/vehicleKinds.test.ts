import { expect, test } from 'vitest'
import {
  detailsFor,
  hasQuestions,
  jobDetailsSchema,
  limitsFor,
  MarkerFrameWriter,
  needsDropoff,
  orderFormSchema,
  VEHICLE_KINDS,
  vehicleLimitsSchema,
} from '../src'

const RELEASED_KINDS = ['lightVan', 'van', 'crane', 'excavator', 'loader', 'tractor', 'towTruck']

function tagOf(vehicleKind) {
  const writer = new MarkerFrameWriter(1)
  writer.begin(true)
  writer.show({ id: '1', vehicleKind, lat: 0, lng: 0, ratingAvg: 0, ratingCount: 0, shiftRate: 1 })
  return writer.bytes[1]
}

test('released kinds keep the numbers by which installed apps read them in a map frame', () => {
  expect(RELEASED_KINDS.map(tagOf)).toEqual([0, 1, 2, 3, 4, 5, 6])
})

test('each kind keeps only the details and the limits that it asks for', () => {
  const everyField = (schema) => Object.fromEntries(Object.keys(schema.shape).map((name) => [name, 1]))
  const keptBy = (kind) => [
    Object.keys(detailsFor(kind, everyField(jobDetailsSchema))),
    Object.keys(limitsFor(kind, everyField(vehicleLimitsSchema))),
  ]
  const van = [
    ['volumeM3', 'loaders', 'pickupFloor', 'pickupLift', 'dropoffFloor', 'dropoffLift'],
    ['volumeM3', 'loaders'],
  ]
  expect(Object.fromEntries(RELEASED_KINDS.map((kind) => [kind, keptBy(kind)]))).toEqual({
    lightVan: van,
    van,
    crane: [
      ['heightM', 'reachM'],
      ['heightM', 'reachM'],
    ],
    excavator: [
      ['depthM', 'attachment'],
      ['depthM', 'attachments'],
    ],
    loader: [[], []],
    tractor: [[], []],
    towTruck: [
      ['towedVehicle', 'towedModel', 'wheelsRoll'],
      ['towedVehicles', 'hasWinch'],
    ],
  })
})

test('only vans need a drop-off, as the message `field.dropoffRequired` says', () => {
  expect(VEHICLE_KINDS.filter(needsDropoff)).toEqual(['lightVan', 'van'])
})

test.each([undefined, null, 'spaceship', 'constructor', { toString: 1 }])(
  'the order form refuses the kind %j without throwing',
  (vehicleKind) => {
    const { issues } = orderFormSchema.safeParse({ vehicleKind }).error
    expect(issues.map(({ path }) => path[0])).toContain('vehicleKind')
    expect(hasQuestions(vehicleKind)).toBe(false)
  },
)
