import type { Block } from '@cargo/domain'
import Ban from 'lucide-react-native/icons/ban'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Button, EmptyState, PagedList, Row, Screen } from '../../../ui'
import { nameOf } from '../orders'
import { useBlocks, useUnblock } from './useBlocks'

function BlockRow({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const unblock = useUnblock()
  const name = nameOf(block)
  return (
    <Row
      title={name}
      subtitle={t('safety.blocked.since', { date: format.date(block.createdAt) })}
      trailing={
        <Button
          compact
          variant="secondary"
          label={t('safety.unblock.action')}
          accessibilityLabel={t('safety.unblock.named', { name })}
          busy={unblock.busy}
          disabled={unblock.disabled}
          onPress={() => unblock.run(block.userId)}
        />
      }
    />
  )
}

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen back scroll={false} title={t('safety.blocked.title')}>
      <PagedList
        list={useBlocks()}
        keyOf={({ userId }) => userId}
        renderItem={(block) => <BlockRow block={block} />}
        empty={
          <EmptyState icon={Ban} title={t('safety.blocked.empty.title')} message={t('safety.blocked.empty.message')} />
        }
      />
    </Screen>
  )
}
