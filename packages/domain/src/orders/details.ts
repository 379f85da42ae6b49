import { z } from 'zod'
import { choice } from '../input/common'
import { optionalMeasure } from '../input/measure'
import { text } from '../input/text'
import { optionalWholeNumber } from '../input/wholeNumber'
import type { VehicleKind } from '../providers/vehicleKind'

// What each kind of job has to say about itself, and the limits that a provider states against it.
// A crane's load is the order's `weightKg`, against the provider's `capacityKg`.

export const ATTACHMENTS = ['bucket', 'breaker', 'auger', 'grapple'] as const
export const TOWED_VEHICLES = ['motorcycle', 'car', 'suv', 'van', 'truck'] as const
export const MOST_LOADERS = 6

const measures = {
  volumeM3: optionalMeasure(120),
  loaders: optionalWholeNumber({ min: 0, max: MOST_LOADERS }),
  heightM: optionalMeasure(200),
  reachM: optionalMeasure(150),
  depthM: optionalMeasure(30),
}
const floor = optionalWholeNumber({ min: -5, max: 120 })

export const detailsFormSchema = z.object({
  ...measures,
  pickupFloor: floor,
  pickupLift: z.boolean().nullish(),
  dropoffFloor: floor,
  dropoffLift: z.boolean().nullish(),
  attachment: choice(ATTACHMENTS).nullish(),
  towedVehicle: choice(TOWED_VEHICLES).nullish(),
  towedModel: text({ max: 80 }).nullish(),
  wheelsRoll: z.boolean().nullish(),
})

export const limitsFormSchema = z.object({
  ...measures,
  attachments: z.array(choice(ATTACHMENTS)).max(ATTACHMENTS.length).nullish(),
  towedVehicles: z.array(choice(TOWED_VEHICLES)).max(TOWED_VEHICLES.length).nullish(),
  hasWinch: z.boolean().nullish().describe('Can load a vehicle whose wheels do not roll.'),
})

const shownMeasures = {
  volumeM3: z.number(),
  loaders: z.int(),
  heightM: z.number(),
  reachM: z.number(),
  depthM: z.number(),
}

export const jobDetailsSchema = z
  .object({
    ...shownMeasures,
    pickupFloor: z.int(),
    pickupLift: z.boolean(),
    dropoffFloor: z.int(),
    dropoffLift: z.boolean(),
    attachment: z.enum(ATTACHMENTS),
    towedVehicle: z.enum(TOWED_VEHICLES),
    towedModel: z.string(),
    wheelsRoll: z.boolean(),
  })
  .partial()
export type JobDetails = z.infer<typeof jobDetailsSchema>

export const vehicleLimitsSchema = z
  .object({
    ...shownMeasures,
    attachments: z.array(z.enum(ATTACHMENTS)),
    towedVehicles: z.array(z.enum(TOWED_VEHICLES)),
    hasWinch: z.boolean(),
  })
  .partial()
export type VehicleLimits = z.infer<typeof vehicleLimitsSchema>

const VAN_DETAILS = ['volumeM3', 'loaders', 'pickupFloor', 'pickupLift', 'dropoffFloor', 'dropoffLift'] as const

export const DETAILS_OF_KIND: Record<VehicleKind, readonly (keyof JobDetails)[]> = {
  lightVan: VAN_DETAILS,
  van: VAN_DETAILS,
  crane: ['heightM', 'reachM'],
  excavator: ['depthM', 'attachment'],
  loader: [],
  tractor: [],
  towTruck: ['towedVehicle', 'towedModel', 'wheelsRoll'],
}

export const LIMITS_OF_KIND: Record<VehicleKind, readonly (keyof VehicleLimits)[]> = {
  lightVan: ['volumeM3', 'loaders'],
  van: ['volumeM3', 'loaders'],
  crane: ['heightM', 'reachM'],
  excavator: ['depthM', 'attachments'],
  loader: [],
  tractor: [],
  towTruck: ['towedVehicles', 'hasWinch'],
}

type Answers<Shape> = { [Name in keyof Shape]?: Shape[Name] | null }

/** The answers to these questions, without blanks. */
export function answered<Shape>(names: readonly (keyof Shape)[], answers: Answers<Shape> | null | undefined): Shape {
  const isGiven = (value: unknown): boolean => value !== null && value !== undefined && String(value) !== ''
  return Object.fromEntries(names.map((name) => [name, answers?.[name]]).filter(([, value]) => isGiven(value))) as Shape
}

/** Drops blanks, and answers left over from another kind. */
export const detailsFor = (kind: VehicleKind, answers?: Answers<JobDetails> | null): JobDetails =>
  answered(DETAILS_OF_KIND[kind], answers)
export const limitsFor = (kind: VehicleKind, answers?: Answers<VehicleLimits> | null): VehicleLimits =>
  answered(LIMITS_OF_KIND[kind], answers)

const MEASURES = Object.keys(measures) as (keyof typeof measures)[]
const offers = <Item>(stated: Item[] | undefined, wanted: Item | undefined): boolean =>
  !stated || !wanted || stated.includes(wanted)

/** A limit that the provider has not stated rules nothing out. */
export const isWithinLimits = (details: JobDetails, limits: VehicleLimits): boolean =>
  MEASURES.every((name) => (details[name] ?? 0) <= (limits[name] ?? Infinity)) &&
  offers(limits.attachments, details.attachment) &&
  offers(limits.towedVehicles, details.towedVehicle) &&
  (details.wheelsRoll !== false || limits.hasWinch !== false)
