import type { JobQuestion, VehicleLimits } from './details'
import type { Inclusion } from './inclusions'

/** A typical loaded vehicle, for which routes are found. */
export interface RoutingSize {
  heightM: number
  widthM: number
  lengthM: number
  weightT: number
  axles: number
  /** How far its load can be carried, when the street at the door is closed to it. */
  carryM?: number
  topKmh: number
}

export interface VehicleSpec {
  needsDropoff: boolean
  /** What the order form asks the client, in this order. */
  questions: readonly JobQuestion[]
  /** The order form suggests no load size above this. */
  largestLoadM3?: number
  /** What a provider can state about their vehicle. An order that goes beyond one does not match them. */
  limits: readonly (keyof VehicleLimits)[]
  /** What a provider can mark as included in an offer's price. */
  inclusions: readonly Inclusion[]
  routing: RoutingSize
}

const VAN = {
  needsDropoff: true,
  questions: ['loadSize', 'loaders', 'floors'],
  limits: ['volumeM3', 'loaders'],
  inclusions: ['fuel', 'loaders', 'packing', 'waiting'],
} as const

const MACHINE = { needsDropoff: false, questions: [], limits: [], inclusions: ['fuel', 'travel', 'waiting'] } as const

// The map's binary frame sends a kind as its position here, and installed apps read it so. Add rows only at the end.
const TABLE = {
  lightVan: {
    ...VAN,
    largestLoadM3: 8,
    routing: { heightM: 2.4, widthM: 2.0, lengthM: 5.5, weightT: 3.5, axles: 2, topKmh: 100, carryM: 50 },
  },
  van: { ...VAN, routing: { heightM: 3.0, widthM: 2.3, lengthM: 7, weightT: 7.5, axles: 2, topKmh: 90, carryM: 50 } },
  crane: {
    ...MACHINE,
    questions: ['heaviestLoad', 'height', 'reach'],
    limits: ['heightM', 'reachM'],
    inclusions: [...MACHINE.inclusions, 'rigger'],
    routing: { heightM: 3.9, widthM: 2.5, lengthM: 10, weightT: 26, axles: 3, topKmh: 70 },
  },
  excavator: {
    ...MACHINE,
    questions: ['depth', 'attachment'],
    limits: ['depthM', 'attachments'],
    // It travels on a low-loader.
    routing: { heightM: 4.0, widthM: 2.5, lengthM: 16.5, weightT: 38, axles: 5, topKmh: 70 },
  },
  loader: { ...MACHINE, routing: { heightM: 3.5, widthM: 2.5, lengthM: 7.5, weightT: 14, axles: 2, topKmh: 35 } },
  tractor: { ...MACHINE, routing: { heightM: 2.9, widthM: 2.3, lengthM: 5, weightT: 7, axles: 2, topKmh: 35 } },
  towTruck: {
    ...MACHINE,
    questions: ['towedVehicle', 'towedModel', 'wheelsRoll'],
    limits: ['towedVehicles', 'hasWinch'],
    routing: { heightM: 3.1, widthM: 2.4, lengthM: 8, weightT: 10, axles: 2, topKmh: 90 },
  },
} as const satisfies Record<string, VehicleSpec>

export type VehicleKind = keyof typeof TABLE

/** All that differs by kind. After a new row, the compiler asks for the kind's drawing, words and demo people. */
export const VEHICLES: Record<VehicleKind, VehicleSpec> = TABLE

export const VEHICLE_KINDS: readonly [VehicleKind, ...VehicleKind[]] = Object.keys(TABLE) as [VehicleKind]

/** Stands in where no kind is named: in a route, and in the example on an empty order form. */
export const DEFAULT_VEHICLE_KIND: VehicleKind = 'van'

export type KindWithQuestions = {
  [Kind in VehicleKind]: (typeof TABLE)[Kind]['questions'] extends readonly [] ? never : Kind
}[VehicleKind]

const isVehicleKind = (value: unknown): value is VehicleKind => VEHICLE_KINDS.some((kind) => kind === value)

// Forms call these two before their kind has been chosen or validated.

export const hasQuestions = (kind: unknown): kind is KindWithQuestions =>
  isVehicleKind(kind) && VEHICLES[kind].questions.length > 0

export const needsDropoff = (kind: unknown): boolean => isVehicleKind(kind) && VEHICLES[kind].needsDropoff
