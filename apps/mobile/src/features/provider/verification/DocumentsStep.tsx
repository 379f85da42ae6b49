import { DOCUMENT_TYPES, type DocumentType, outdatedDocuments, type ProviderProfile } from '@cargo/domain'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner, fieldMessage, Text } from '../../../ui'
import { DocumentRows } from '../../shared/documents/DocumentRows'
import { AttachmentField } from '../../shared/uploads/AttachmentField'
import { type ApplicationForm, FILES_PER_DOCUMENT } from './application'

interface DocumentsStepProps {
  form: ApplicationForm
  profile: ProviderProfile | null
}

function DocumentField({ form, profile, type }: DocumentsStepProps & { type: DocumentType }): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: type })
  const outdated = outdatedDocuments(profile?.documents ?? [], useWatch({ control: form.control, name: 'vehicleKind' }))
  const isOutdated = outdated.some((old) => old.type === type && field.value.some(({ url }) => url === old.fileUrl))
  return (
    <AttachmentField
      name={`document/${type}`}
      allowPdf={type !== 'vehiclePhoto'}
      label={t(`verification.document.${type}`)}
      hint={t(`verification.documentHint.${type}`)}
      error={isOutdated ? t('field.documentOutdated') : fieldMessage(fieldState.error)}
      files={field.value}
      max={FILES_PER_DOCUMENT}
      onAdd={(upload) => field.onChange([...form.getValues(type), upload])}
      onRemove={(removed) => field.onChange(form.getValues(type).filter(({ url }) => url !== removed.url))}
    />
  )
}

export function DocumentsStep(props: DocumentsStepProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <Text variant="caption" color="inkMuted">
        {t('verification.documentsNote')}
      </Text>
      {DOCUMENT_TYPES.map((type) => (
        <DocumentField key={type} type={type} {...props} />
      ))}
    </>
  )
}

export function ApprovedDocuments({ profile }: { profile: ProviderProfile }): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <Banner tone="neutral" icon={Lock} message={t('verification.documentsLocked')} />
      <DocumentRows profile={profile} />
    </>
  )
}
