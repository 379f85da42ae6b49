import { z } from 'zod'
import { choice } from '../input/common'
import { optionalMeasure } from '../input/measure'
import { text } from '../input/text'
import { optionalWholeNumber } from '../input/wholeNumber'

// The details that a client gives about a job, and the limits that a provider states for a vehicle.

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
const floor = optionalWholeNumber({ min: -5, max: 120, unit: 'floor' })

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

/** Each question that an order form can ask, with the details that answer it. */
export const DETAILS_OF_QUESTION = {
  loadSize: ['volumeM3'],
  loaders: ['loaders'],
  floors: ['pickupFloor', 'pickupLift', 'dropoffFloor', 'dropoffLift'],
  // The answer is the order's own `weightKg`, which is matched against the provider's `capacityKg`.
  heaviestLoad: [],
  height: ['heightM'],
  reach: ['reachM'],
  depth: ['depthM'],
  attachment: ['attachment'],
  towedVehicle: ['towedVehicle'],
  towedModel: ['towedModel'],
  wheelsRoll: ['wheelsRoll'],
} as const satisfies Record<string, readonly (keyof JobDetails)[]>
export type JobQuestion = keyof typeof DETAILS_OF_QUESTION

const MEASURES = Object.keys(measures) as (keyof typeof measures)[]
const offers = <Item>(stated: Item[] | undefined, wanted: Item | undefined): boolean =>
  !stated || !wanted || stated.includes(wanted)

/** A limit that the provider has not stated rules nothing out. */
export const isWithinLimits = (details: JobDetails, limits: VehicleLimits): boolean =>
  MEASURES.every((name) => (details[name] ?? 0) <= (limits[name] ?? Infinity)) &&
  offers(limits.attachments, details.attachment) &&
  offers(limits.towedVehicles, details.towedVehicle) &&
  (details.wheelsRoll !== false || limits.hasWinch !== false)
