import { DOCUMENT_TYPES, type ProviderProfile } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Text } from '../../../ui'
import { type ApplicationForm, changedFields, firstStepWith, type Step } from './application'

interface OtherChangesProps {
  form: ApplicationForm
  profile: ProviderProfile
  step: Step
}

const LABELS = [
  ['vehicleKind', 'kind'],
  ['plate', 'plate'],
  ['capacityKg', 'capacity'],
  ['limits', 'limits'],
  ['regionCenter', 'city'],
  ['regionRadiusKm', 'radius'],
  ['shiftRate', 'shiftRate'],
  ['tripRateFrom', 'tripRateShort'],
  ...DOCUMENT_TYPES.map((type) => [type, `document.${type}`] as const),
] as const

/** Names the changes on the other steps, which the button sends too. */
export function OtherChanges({ form, profile, step }: OtherChangesProps): ReactElement | null {
  const { t } = useTranslation()
  useWatch({ control: form.control })
  const changed = changedFields(profile, form.getValues())
  const unseen = LABELS.filter(([name]) => changed.includes(name) && firstStepWith([name]) !== step)
  if (unseen.length === 0) return null
  const fields = unseen.map(([, label]) => t(`verification.${label}`)).join(', ')
  return <Text variant="caption">{t('verification.alsoChanged', { fields })}</Text>
}
