import { type AuditEntry, receiptNumber } from '@cargo/domain'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePaged } from '../../../data'
import { useFormat } from '../../../i18n'
import type { ScreenProps } from '../../../navigation/routes'
import { TAB_ICONS } from '../../../navigation/tabIcons'
import {
  Chip,
  EmptyState,
  Icon,
  ModalScreen,
  PagedList,
  Screen,
  Section,
  Segmented,
  Stack,
  useIsWide,
} from '../../../ui'
import { accountName } from '../accountName'
import { Desk } from '../Desk'
import { auditLogResource } from '../resources'
import { Finder, type Found } from '../search/Finder'
import { useOnShown } from '../useOnShown'
import { LogRow } from './LogRow'

type Filter = Partial<Record<keyof Found, string>>

const SCOPES = ['all', 'actions'] as const

function AuditLog({ initial = {} }: { initial?: Filter }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const wide = useIsWide()
  const [{ userId, orderId }, setFilter] = useState(initial)
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('all')
  const [isChoosing, setChoosing] = useState(false)
  const query = { userId, orderId, only: scope === 'actions' ? scope : undefined }
  const list = usePaged(auditLogResource(query))
  useOnShown(list.refresh)

  // Take the name from the entries, since fetching the person's page would itself be logged.
  const person = list.items
    .flatMap((entry) => [entry.person, entry.moderator])
    .find((account) => account?.id === userId)
  const subject = orderId
    ? t('orders.numbered', { number: receiptNumber(orderId) })
    : person
      ? accountName(person)
      : t('moderation.person.title')
  const dayOf = (entry: AuditEntry | undefined): string | undefined => entry && format.date(entry.at)
  const header = (
    <Stack pad gap="sm" row={wide}>
      <Segmented
        label={t('moderation.log.scope')}
        value={scope}
        options={SCOPES.map((value) => ({ value, label: t(`moderation.log.scopes.${value}`) }))}
        onChange={setScope}
      />
      {userId || orderId ? (
        <Chip
          multiple
          selected
          label={t('moderation.log.only', { subject })}
          leading={<Icon as={X} size={18} color="onSignal" />}
          onPress={() => setFilter({})}
        />
      ) : (
        <Chip
          label={t('moderation.log.filter')}
          leading={<Icon as={TAB_ICONS.Search} size={18} />}
          onPress={() => setChoosing(true)}
        />
      )}
    </Stack>
  )
  return (
    <>
      <PagedList
        wide={wide}
        list={list}
        header={header}
        renderItem={(entry, index) => (
          <>
            {dayOf(entry) !== dayOf(list.items[index - 1]) && <Section rows title={format.date(entry.at)} />}
            <LogRow entry={entry} />
          </>
        )}
        empty={
          <EmptyState
            icon={TAB_ICONS.Log}
            title={t('moderation.log.empty.title')}
            message={t('moderation.log.empty.message')}
          />
        }
      />
      {isChoosing && (
        <ModalScreen scroll={false} title={t('moderation.log.filter')} onClose={() => setChoosing(false)}>
          <Finder
            onChoose={(found) => {
              setFilter(found)
              setChoosing(false)
            }}
          />
        </ModalScreen>
      )}
    </>
  )
}

export function LogScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Desk inHeader title={t('moderation.log.title')}>
      <AuditLog />
    </Desk>
  )
}

/** The audit log of one person or order, opened from their page. */
export function TrailScreen({ route }: ScreenProps<'Trail'>): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen back wide={useIsWide()} scroll={false} title={t('moderation.log.title')}>
      <AuditLog initial={route.params} />
    </Screen>
  )
}
