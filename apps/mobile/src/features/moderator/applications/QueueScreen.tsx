import type { ProviderProfile } from '@cargo/domain'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePaged } from '../../../data'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { EmptyState, PagedList, Row, Text, useIsWide, useNow, VehiclePlate } from '../../../ui'
import { useSettled } from '../../../ui/useSettled'
import { Desk } from '../Desk'
import { applicationsResource } from '../resources'
import { waitingLine } from '../waitingLine'
import { ApplicationPane } from './ApplicationPane'

interface ApplicationRowProps {
  application: ProviderProfile
  now: number
  /** Undefined where there is no pane to show the selected one. */
  selected: boolean | undefined
  onPress(): void
}

function ApplicationRow({ application, now, selected, onPress }: ApplicationRowProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { name, vehicleKind, plate, submittedAt, earlierRejectReason } = application
  return (
    <Row
      title={name}
      leading={<VehiclePlate kind={vehicleKind} muted={selected === false} />}
      trailing={selected === false ? null : undefined}
      selected={selected}
      onPress={onPress}
    >
      <Text variant="caption">
        {t(`vehicle.${vehicleKind}`)} · {plate}
      </Text>
      {submittedAt && (
        <Text variant="caption" color="inkMuted">
          {t('moderation.application.sent', { ago: format.ago(submittedAt, now) })}
          {earlierRejectReason && ` · ${t('moderation.application.rejectedBefore')}`}
        </Text>
      )}
    </Row>
  )
}

export function QueueScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const now = useNow()
  const wide = useIsWide()
  const queue = usePaged(applicationsResource)
  const [chosenId, setChosenId] = useState<string>()
  const shown = wide ? (queue.items.find(({ userId }) => userId === chosenId) ?? queue.items.at(0)) : undefined
  // The next application slides in under the pointer, where a second click would approve it unread.
  const isSettled = useSettled(shown?.userId)

  return (
    <Desk
      title={t('moderation.queue.title')}
      subtitle={waitingLine(queue)}
      pane={shown && <ApplicationPane key={shown.userId} application={shown} disabled={!isSettled} />}
    >
      <PagedList
        list={queue}
        keyOf={({ userId }) => userId}
        renderItem={(application) => (
          <ApplicationRow
            application={application}
            now={now}
            selected={shown && application.userId === shown.userId}
            onPress={() =>
              wide
                ? setChosenId(application.userId)
                : navigation.navigate('Application', { userId: application.userId })
            }
          />
        )}
        empty={
          <EmptyState
            icon={ClipboardCheck}
            title={t('moderation.queue.empty.title')}
            message={t('moderation.queue.empty.message')}
          />
        }
      />
    </Desk>
  )
}
