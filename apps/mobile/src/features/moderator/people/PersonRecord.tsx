import { type PersonDossier, reportOutcome } from '@cargo/domain'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { usePaged } from '../../../data'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { useUser } from '../../../session'
import { Badge, Button, ErrorState, LoadingState, Plate, Row, Section, Text } from '../../../ui'
import { accountName } from '../accountName'
import { OrderBriefRow } from '../OrderBriefRow'
import { personOrdersResource } from '../resources'

/** Rows in a frame, or a line that says there are none. */
function Rows({ none, children }: { none: string; children: ReactNode[] }): ReactElement {
  if (children.length > 0)
    return <Plate style={{ padding: 0, gap: 0, borderBottomWidth: 0, overflow: 'hidden' }}>{children}</Plate>
  return (
    <Plate>
      <Text color="inkMuted">{none}</Text>
    </Plate>
  )
}

function ReportLine({ report }: { report: PersonDossier['reports'][number] }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const { id, reason, reporter, createdAt, verdict } = report
  const isOwn = useUser().id === reporter.id
  return (
    <Row
      title={reason}
      subtitle={`${accountName(reporter)} · ${format.date(createdAt)}`}
      onPress={verdict || isOwn ? undefined : () => navigation.push('Report', { reportId: id })}
    >
      {verdict ? (
        <Badge label={t(`moderation.verdict.${reportOutcome(verdict)}.done`)} />
      ) : (
        <Badge tone="notice" label={t('moderation.person.undecided')} />
      )}
      {isOwn && !verdict && <Text variant="caption">{t('moderation.report.own')}</Text>}
    </Row>
  )
}

export function PersonReports({ reports }: Pick<PersonDossier, 'reports'>): ReactElement {
  const { t } = useTranslation()
  return (
    <Section title={t('moderation.person.reports')}>
      <Rows none={t('moderation.person.noReports')}>
        {reports.map((report) => (
          <ReportLine key={report.id} report={report} />
        ))}
      </Rows>
    </Section>
  )
}

export function PersonOrders({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const list = usePaged(personOrdersResource(userId))
  const waiting = list.error ? <ErrorState error={list.error} onRetry={list.refresh} /> : <LoadingState />
  return (
    <Section title={t('moderation.person.orders')}>
      {list.isLoading ? (
        waiting
      ) : (
        <Rows none={t('moderation.person.noOrders')}>
          {list.items.map((order) => (
            <OrderBriefRow
              key={order.id}
              order={order}
              side={order.clientId === userId ? 'client' : 'provider'}
              onPress={() => navigation.push('OrderDossier', { orderId: order.id })}
            />
          ))}
        </Rows>
      )}
      {list.hasMore && <Button variant="quiet" label={t('common.expand')} onPress={list.loadMore} />}
    </Section>
  )
}
