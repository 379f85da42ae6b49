import { DOCUMENT_TYPES, isSameVehicle, type ProviderProfile } from '@cargo/domain'
import { useWatch } from 'react-hook-form'
import { type ApplicationForm, changedFields } from './application'

/** Why an approved provider's form, as it stands, would need moderation again. */
export function useReviewCause(
  { control }: ApplicationForm,
  profile: ProviderProfile | null,
): 'vehicle' | 'documents' | null {
  const [vehicleKind, plate] = useWatch({ control, name: ['vehicleKind', 'plate'] })
  const files = useWatch({ control, name: DOCUMENT_TYPES })
  if (profile?.status !== 'approved') return null
  if (!isSameVehicle(profile, { vehicleKind, plate })) return 'vehicle'
  const documents = Object.fromEntries(DOCUMENT_TYPES.map((type, index) => [type, files[index]]))
  return changedFields(profile, documents).length > 0 ? 'documents' : null
}
