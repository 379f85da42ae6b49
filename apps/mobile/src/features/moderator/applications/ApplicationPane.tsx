import type { ProviderProfile } from '@cargo/domain'
import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip, Footer, Stack } from '../../../ui'
import { useNamedDocuments } from '../../shared/documents/DocumentRows'
import { FileView } from '../../shared/uploads/FileView'
import { Applicant } from './Applicant'
import { Decision } from './Decision'

interface ApplicationPaneProps {
  application: ProviderProfile
  disabled: boolean
}

/** The wide layout: the applicant's details stay in view above each document. */
export function ApplicationPane({ application, disabled }: ApplicationPaneProps): ReactElement {
  const { t } = useTranslation()
  // Loading a document is logged as viewing it, so a tab behind another loads none.
  const isInView = useIsFocused()
  const documents = useNamedDocuments(application)
  const [chosen, setChosen] = useState<string>()
  const shown = documents.find(({ label }) => label === chosen) ?? documents.at(0)
  return (
    <Stack grow role="region" aria-label={t('moderation.application.title')}>
      <Stack pad gap="md">
        <Applicant application={application} />
        <Stack row wrap gap="sm" role="radiogroup" aria-label={t('moderation.application.documents')}>
          {documents.map(({ label }) => (
            <Chip key={label} label={label} selected={label === shown?.label} onPress={() => setChosen(label)} />
          ))}
        </Stack>
      </Stack>
      <Stack grow>{shown && isInView && <FileView file={shown} />}</Stack>
      <Footer>
        <Decision application={application} disabled={disabled} />
      </Footer>
    </Stack>
  )
}
