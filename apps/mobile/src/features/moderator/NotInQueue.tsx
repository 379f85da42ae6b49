import CircleSlash from 'lucide-react-native/icons/circle-slash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAllPages } from '../../data/useAllPages'
import { useAppNavigation } from '../../navigation/routes'
import { EmptyState, ErrorState, LoadingState, type PagedItems, Screen } from '../../ui'

interface NotInQueueProps {
  kind: 'application' | 'report'
  queue: PagedItems<unknown>
}

/** Loads more of the queue to find an item. At the queue's end, it says that the item is gone. */
export function NotInQueue({ kind, queue }: NotInQueueProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  useAllPages(queue)
  const waiting = queue.error ? <ErrorState error={queue.error} onRetry={queue.refresh} /> : <LoadingState />
  return (
    <Screen back title={t(`moderation.${kind}.title`)}>
      {queue.isLoading || queue.hasMore ? (
        waiting
      ) : (
        <EmptyState
          icon={CircleSlash}
          title={t(`moderation.${kind}.gone.title`)}
          message={t(`moderation.${kind}.gone.message`)}
          action={{ label: t(`moderation.${kind}.gone.action`), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  )
}
