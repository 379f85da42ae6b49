import CircleSlash from 'lucide-react-native/icons/circle-slash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAllPages } from '../../data/useAllPages'
import type { ScreenProps } from '../../navigation/routes'
import { EmptyState, ErrorState, LoadingState, Screen, Section } from '../../ui'
import { DocumentRows } from '../verification/DocumentRows'
import { Applicant } from './Applicant'
import { Decision } from './Decision'
import { useApplications } from './useApplications'

/** One application on a narrow window. A wide one shows it beside the queue. */
export function ApplicationScreen({ navigation, route }: ScreenProps<'Application'>): ReactElement {
  const { t } = useTranslation()
  const queue = useApplications()
  const application = queue.items.find(({ userId }) => userId === route.params.userId)
  useAllPages({ ...queue, hasMore: queue.hasMore && !application })
  const title = t('moderation.application.title')
  const leave = (): void => navigation.goBack()

  if (application) {
    return (
      <Screen
        back
        title={title}
        footer={<Decision key={application.userId} application={application} onDecided={leave} />}
      >
        <Applicant application={application} />
        <Section title={t('moderation.application.documents')}>
          <DocumentRows profile={application} />
        </Section>
      </Screen>
    )
  }
  const waiting = queue.error ? <ErrorState error={queue.error} onRetry={queue.refresh} /> : <LoadingState />
  return (
    <Screen back title={title}>
      {queue.isLoading || queue.hasMore ? (
        waiting
      ) : (
        <EmptyState
          icon={CircleSlash}
          title={t('moderation.application.gone.title')}
          message={t('moderation.application.gone.message')}
          action={{ label: t('moderation.application.gone.action'), onPress: leave }}
        />
      )}
    </Screen>
  )
}
