import { DOCUMENT_TYPES } from '@cargo/domain'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FieldError } from '../../../ui'
import { useUnsentAttachments } from '../../shared/uploads/attachments'
import { referenceTo } from '../../shared/uploads/queuedFile'
import type { ApplicationForm } from './application'

/** Names the documents whose upload failed, beside the button, since their fields may be out of sight. */
export function FailedDocuments({ form }: { form: ApplicationForm }): ReactNode {
  const { t } = useTranslation()
  const files = useWatch({ control: form.control, name: DOCUMENT_TYPES })
  const failed = useUnsentAttachments()
    .filter(({ refusal, setback }) => refusal || setback)
    .map(referenceTo)
  const types = DOCUMENT_TYPES.filter((_, index) => files[index]?.some(({ url }) => failed.includes(url)))
  const labels = types.map((type) => t(`verification.document.${type}`)).join(', ')
  return types.length > 0 && <FieldError message={t('uploads.failedIn', { labels })} />
}
