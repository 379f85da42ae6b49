import {
  type ApplicationForm as ApplicationBody,
  answered,
  DOCUMENT_TYPES,
  issue,
  LIMITS,
  type Priced,
  type ProviderProfile,
  pricedIn,
  profileFormSchema,
  type Upload,
  VEHICLES,
  withPlainPrices,
} from '@cargo/domain'
import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { formDrafts, NO_DRAFT, withValues } from '../../../data/formDrafts'
import { APPLICATION_DRAFT } from '../../shared/documents/applicationDraft'
import { filesOf } from '../../shared/documents/filesOf'

export const FILES_PER_DOCUMENT = LIMITS.documents / DOCUMENT_TYPES.length
const USUAL_RADIUS_KM = 30

const files = z.array(z.custom<Upload>()).min(1, { error: issue('documentMissing') })

const applicationFields = profileFormSchema.extend({
  regionCity: z.string(),
  id: files,
  licence: files,
  registration: files,
  vehiclePhoto: files,
})
export type Application = Priced<z.output<typeof applicationFields>>
export type ApplicationInput = z.input<typeof applicationFields>
export type ApplicationForm = UseFormReturn<ApplicationInput, unknown, Application>

/** Limits typed for another kind are out of sight, so they are neither checked nor sent. */
export const applicationSchema = z
  .custom<ApplicationInput>()
  .transform(
    (values): ApplicationInput => ({
      ...values,
      limits: answered(VEHICLES[values.vehicleKind]?.limits ?? [], values.limits),
    }),
  )
  .pipe(applicationFields)

export const STEPS = ['vehicle', 'terms', 'documents'] as const
export type Step = (typeof STEPS)[number]

export const FIELDS_OF: Record<Step, readonly (keyof ApplicationInput)[]> = {
  vehicle: ['vehicleKind', 'plate', 'capacityKg', 'limits'],
  terms: ['regionCenter', 'regionRadiusKm', 'shiftRate', 'tripRateFrom'],
  documents: DOCUMENT_TYPES,
}

export const firstStepWith = (fields: string[]): Step | undefined =>
  STEPS.find((step) => FIELDS_OF[step].some((field) => fields.includes(field)))

export function valuesOf(profile: ProviderProfile | null): Partial<ApplicationInput> {
  return {
    vehicleKind: profile?.vehicleKind,
    plate: profile?.plate ?? '',
    capacityKg: String(profile?.capacityKg ?? ''),
    limits: profile?.limits ?? {},
    shiftRate: String(profile?.shiftRate ?? ''),
    tripRateFrom: String(profile?.tripRateFrom ?? ''),
    regionCenter: profile?.regionCenter,
    regionCity: profile?.regionCity ?? '',
    regionRadiusKm: profile?.regionRadiusKm ?? USUAL_RADIUS_KM,
    ...Object.fromEntries(DOCUMENT_TYPES.map((type) => [type, filesOf(profile, type)])),
  }
}

export const bodyOf = (application: Application): Omit<ApplicationBody, 'givesUp'> => ({
  ...withPlainPrices(profileFormSchema.parse(application)),
  documents: DOCUMENT_TYPES.flatMap((type) => application[type].map(({ url }) => ({ type, fileUrl: url }))),
})

export const changedFields = (profile: ProviderProfile | null, values: Partial<ApplicationInput>): string[] =>
  Object.keys(withValues(NO_DRAFT, valuesOf(profile), values).values)

/** Whether sending these values would change nothing. */
export function isSavedIn(profile: ProviderProfile, changes: Partial<ApplicationInput>): boolean {
  const saved = valuesOf(profile)
  const [before, after] = [saved, { ...saved, ...changes }].map((values) => {
    const { data } = pricedIn(profile.currency, applicationSchema).safeParse(values)
    return JSON.stringify(data ? bodyOf(data) : values)
  })
  return before === after
}

export const hasUnsentChanges = (profile: ProviderProfile): boolean =>
  !isSavedIn(profile, formDrafts.read(APPLICATION_DRAFT, valuesOf(profile)).values)
