import { formatPhone, type Suspension } from '@cargo/domain'
import UserCheck from 'lucide-react-native/icons/user-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePaged } from '../../../data'
import { useFormat } from '../../../i18n'
import { EmptyState, PagedList, Row, Text } from '../../../ui'
import { accountName } from '../accountName'
import { RestoreButton } from '../people/suspending'
import { suspensionsResource } from '../resources'

function SuspensionRow({ account }: { account: Suspension }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Row
      title={accountName(account)}
      subtitle={formatPhone(account.phone)}
      trailing={<RestoreButton account={account} />}
    >
      <Text variant="caption" color="inkMuted">
        {t('moderation.suspensions.since', { date: format.date(account.suspendedAt) })}
      </Text>
    </Row>
  )
}

export function Suspensions({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation()
  const list = usePaged(suspensionsResource)
  return (
    <PagedList
      list={list}
      header={header}
      renderItem={(account) => <SuspensionRow account={account} />}
      empty={
        <EmptyState
          icon={UserCheck}
          title={t('moderation.suspensions.empty.title')}
          message={t('moderation.suspensions.empty.message')}
        />
      }
    />
  )
}
