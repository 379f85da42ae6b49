import type { Suspension } from '@cargo/domain'
import { formatPhone } from '@cargo/domain'
import UserCheck from 'lucide-react-native/icons/user-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction, usePaged } from '../../../data'
import { useFormat } from '../../../i18n'
import { showToast } from '../../../platform/toast/toast'
import { api } from '../../../session'
import { Button, confirm, EmptyState, PagedList, Row, Text } from '../../../ui'
import { accountName } from './accountName'

function SuspensionRow({ account }: { account: Suspension }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const name = accountName(account)
  const restore = useAction(() => api.liftSuspension({ params: { userId: account.id } }))

  async function askToRestore(): Promise<void> {
    const confirmed = await confirm({
      title: t('moderation.suspensions.title'),
      message: t('moderation.suspensions.message', { name }),
      confirmLabel: t('moderation.suspensions.confirm'),
    })
    if (confirmed && (await restore.run())) showToast({ kind: 'done', title: t('moderation.suspensions.done') })
  }

  return (
    <Row
      title={name}
      subtitle={formatPhone(account.phone)}
      trailing={
        <Button
          compact
          variant="secondary"
          label={t('moderation.suspensions.restore')}
          accessibilityLabel={t('moderation.suspensions.restoreNamed', { name })}
          busy={restore.busy}
          disabled={restore.disabled}
          onPress={askToRestore}
        />
      }
    >
      <Text variant="caption" color="inkMuted">
        {t('moderation.suspensions.since', { date: format.date(account.suspendedAt) })}
      </Text>
    </Row>
  )
}

export function Suspensions({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation()
  const list = usePaged(['suspensions'], (cursor) => api.listSuspensions({ query: { cursor } }))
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
