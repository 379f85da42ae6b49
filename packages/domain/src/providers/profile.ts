import { z } from 'zod'
import { pointSchema } from '../geo/point'
import { choice, fileUrl, isoTime } from '../input/common'
import { issue } from '../input/issue'
import { optionalPriceField, type Priced, priceField } from '../input/money'
import { wholeNumber } from '../input/wholeNumber'
import { LIMITS } from '../limits'
import { priceKeptSchema } from '../orders/offer'
import { limitsFormSchema, vehicleLimitsSchema } from '../vehicles/details'
import { VEHICLE_KINDS, type VehicleKind } from '../vehicles/kinds'
import { plateKey, plateSchema } from './plate'

export const DOCUMENT_TYPES = ['id', 'licence', 'registration', 'vehiclePhoto'] as const
export type DocumentType = (typeof DOCUMENT_TYPES)[number]

const PROVIDER_STATUSES = ['draft', 'pending', 'approved', 'rejected'] as const
export type ProviderStatus = (typeof PROVIDER_STATUSES)[number]

export const documentSchema = z.object({
  id: z.string(),
  providerId: z.string(),
  type: z.enum(DOCUMENT_TYPES),
  fileUrl: z.string(),
  contentType: z.string(),
  uploadedAt: isoTime,
  sentFor: z.enum(VEHICLE_KINDS).nullable().describe('The kind of vehicle that it went to the moderators with.'),
})
export type ProviderDocument = z.infer<typeof documentSchema>

export const documentFormSchema = z.object({ type: choice(DOCUMENT_TYPES), fileUrl })
export type DocumentForm = z.output<typeof documentFormSchema>

export const missingDocuments = (documents: { type: DocumentType }[]): DocumentType[] =>
  DOCUMENT_TYPES.filter((type) => !documents.some((document) => document.type === type))

/** These describe the vehicle, and the rest its driver. */
export const VEHICLE_PAPERS: readonly DocumentType[] = ['registration', 'vehiclePhoto']

/** The papers that were sent for another kind of vehicle, and so cannot stand for this one. */
export const outdatedDocuments = (documents: ProviderDocument[], kind: VehicleKind): ProviderDocument[] =>
  documents.filter(({ type, sentFor }) => VEHICLE_PAPERS.includes(type) && (sentFor ?? kind) !== kind)

type Vehicle = Pick<ProfileForm, 'vehicleKind' | 'plate'>

export const isSameVehicle = (a: Vehicle, b: Vehicle): boolean =>
  a.vehicleKind === b.vehicleKind && plateKey(a.plate) === plateKey(b.plate)

export const profileFormSchema = z.object({
  vehicleKind: choice(VEHICLE_KINDS),
  plate: plateSchema,
  capacityKg: wholeNumber({ min: 1, max: LIMITS.weightKg, unit: 'kg' }),
  limits: limitsFormSchema.optional().describe('Absent keeps those already stated.'),
  shiftRate: priceField,
  tripRateFrom: optionalPriceField,
  regionCenter: pointSchema,
  regionRadiusKm: wholeNumber({ ...LIMITS.regionRadiusKm, unit: 'km' }),
})
export type TypedProfileForm = z.output<typeof profileFormSchema>
export type ProfileForm = Priced<TypedProfileForm>

/** What a change can cost a provider. */
export const LOSSES = ['approval', 'offers'] as const
export type Loss = (typeof LOSSES)[number]

export const applicationFormSchema = profileFormSchema.extend({
  currency: z.string().max(3).optional().describe('The one that the rates are meant in. It must be the region’s.'),
  documents: z
    .array(documentFormSchema)
    .max(LIMITS.documents, { error: issue('tooMany', { max: LIMITS.documents }) })
    .describe('All of them: one that is left out is removed.'),
  givesUp: z
    .array(choice(LOSSES))
    .max(LOSSES.length)
    .default([])
    .describe('Any other loss gets 409 `needs_consent`, whose `errors` name and describe each.'),
})
export type TypedApplicationForm = z.output<typeof applicationFormSchema>
export type ApplicationForm = Priced<TypedApplicationForm>

export const providerProfileSchema = z.object({
  userId: z.string(),
  name: z.string(),
  phone: z.string(),
  vehicleKind: z.enum(VEHICLE_KINDS),
  plate: z.string(),
  capacityKg: z.int(),
  limits: vehicleLimitsSchema,
  shiftRate: z.int(),
  tripRateFrom: z.int().nullable(),
  currency: z.string(),
  regionCenter: pointSchema,
  regionCity: z.string(),
  regionRadiusKm: z.int(),
  status: z.enum(PROVIDER_STATUSES),
  revision: z.int().describe('Grows with each change that a moderator has to see.'),
  rejectReason: z.string().nullable(),
  earlierRejectReason: z.string().nullable().describe('Why the try before this one was rejected.'),
  submittedAt: isoTime.nullable(),
  online: z.boolean(),
  lastLocation: pointSchema.nullable().describe('For the provider alone.'),
  lastLocationAt: isoTime.nullable(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  priceKept: priceKeptSchema,
  documents: z.array(documentSchema),
})
export type ProviderProfile = z.infer<typeof providerProfileSchema>

/** A free provider on the home map. */
export const markerSchema = z.object({
  id: z.string().describe('Not a user id; it changes each time the provider appears.'),
  vehicleKind: z.enum(VEHICLE_KINDS),
  ...pointSchema.shape,
  ratingAvg: z.number(),
  ratingCount: z.int(),
  shiftRate: z.int(),
  currency: z.string().optional().describe('The rate’s. Only a socket that did not ask for it goes without.'),
})
export type Marker = z.infer<typeof markerSchema>
