import { outdatedDocuments, type ProviderProfile } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../../ui'

/** What an application's past gives a moderator reason to check. */
export function Cautions({ application }: { application: ProviderProfile }): ReactElement {
  const { t } = useTranslation()
  const { documents, vehicleKind, earlierRejectReason } = application
  const outdated = outdatedDocuments(documents, vehicleKind)
  const earlierKind = outdated.at(0)?.sentFor
  return (
    <>
      {earlierRejectReason && (
        <Banner title={t('moderation.application.rejectedBefore')} message={earlierRejectReason} />
      )}
      {earlierKind && (
        <Banner
          tone="stop"
          title={t('moderation.application.sentFor', { vehicle: t(`vehicle.${earlierKind}`) })}
          message={[...new Set(outdated.map(({ type }) => t(`verification.document.${type}`)))].join(', ')}
        />
      )}
    </>
  )
}
