import type { Order } from '@cargo/domain'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePaged } from '../../data'
import { useAllPages } from '../../data/useAllPages'
import { useFormat } from '../../i18n'
import { api } from '../../session'
import { Badge, EmptyState, PagedList, Screen, Section, Text, useIsWide, useNow } from '../../ui'
import { nameOf, OrderRow } from '../orders'

function JobRow({ job, now }: { job: Order; now: number }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <OrderRow order={job}>
      <Text variant="caption" numberOfLines={3}>
        {t('moderation.jobs.parties', {
          provider: job.provider ? nameOf(job.provider) : '',
          client: job.client ? nameOf(job.client) : '',
        })}
      </Text>
      {job.helpRequestedAt && (
        <Badge
          tone="stop"
          icon={LifeBuoy}
          label={t('moderation.job.helpAsked', { ago: format.ago(job.helpRequestedAt, now) })}
        />
      )}
    </OrderRow>
  )
}

/** Every unfinished job. Calls for help have a list of their own, so that none is buried on a later page. */
export function JobsScreen(): ReactElement {
  const { t } = useTranslation()
  const now = useNow()
  const calls = useAllPages(usePaged(['jobs', 'help'], (cursor) => api.listJobs({ query: { cursor, only: 'help' } })))
  const all = usePaged(['jobs', 'all'], (cursor) => api.listJobs({ query: { cursor } }))
  const callIds = new Set(calls.map(({ id }) => id))
  const items = [...calls, ...all.items.filter(({ id }) => !callIds.has(id))]
  return (
    <Screen wide={useIsWide()} scroll={false} title={t('moderation.jobs.title')}>
      <PagedList
        list={{ ...all, items }}
        renderItem={(job, index) => (
          <>
            {calls.length > 0 && (index === 0 || index === calls.length) && (
              <Section rows title={t(index === 0 ? 'moderation.jobs.help' : 'moderation.jobs.others')} />
            )}
            <JobRow job={job} now={now} />
          </>
        )}
        empty={
          <EmptyState
            icon={ClipboardCheck}
            title={t('moderation.jobs.empty.title')}
            message={t('moderation.jobs.empty.message')}
          />
        }
      />
    </Screen>
  )
}
