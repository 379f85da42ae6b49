import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePaged } from '../../../data'
import type { ScreenProps } from '../../../navigation/routes'
import { Screen, Section } from '../../../ui'
import { DocumentRows } from '../../shared/documents/DocumentRows'
import { NotInQueue } from '../NotInQueue'
import { applicationsResource } from '../resources'
import { Applicant } from './Applicant'
import { Decision } from './Decision'

/** One application on a narrow window. A wide one shows it beside the queue. */
export function ApplicationScreen({ navigation, route }: ScreenProps<'Application'>): ReactElement {
  const { t } = useTranslation()
  const queue = usePaged(applicationsResource)
  const application = queue.items.find(({ userId }) => userId === route.params.userId)
  if (!application) return <NotInQueue kind="application" queue={queue} />
  return (
    <Screen
      back
      title={t('moderation.application.title')}
      footer={<Decision key={application.userId} application={application} onDecided={() => navigation.goBack()} />}
    >
      <Applicant application={application} />
      <Section title={t('moderation.application.documents')}>
        <DocumentRows profile={application} />
      </Section>
    </Screen>
  )
}
