import type { ReportCase } from '@cargo/domain'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePaged } from '../../../data'
import { useAppNavigation } from '../../../navigation/routes'
import { EmptyState, PagedList, Rule, Screen, Segmented, Stack, useIsWide, useNow } from '../../../ui'
import { Desk } from '../Desk'
import { reportsResource } from '../resources'
import { waitingLine } from '../waitingLine'
import { ReportDetails } from './ReportDetails'
import { ReportRow } from './ReportRow'
import { Suspensions } from './Suspensions'
import { VerdictButtons } from './VerdictButtons'

const LISTS = ['open', 'suspended'] as const

function ReportPane({ report }: { report: ReportCase }): ReactElement {
  const { t } = useTranslation()
  return (
    <Stack grow role="region" aria-label={t('moderation.report.title')}>
      <Screen footer={<VerdictButtons report={report} />}>
        <ReportDetails report={report} />
      </Screen>
    </Stack>
  )
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const now = useNow()
  const wide = useIsWide()
  const queue = usePaged(reportsResource)
  const [list, setList] = useState<(typeof LISTS)[number]>('open')
  const [chosenId, setChosenId] = useState<string>()
  const shown =
    wide && list === 'open' ? (queue.items.find(({ id }) => id === chosenId) ?? queue.items.at(0)) : undefined
  const header = (
    <>
      <Stack pad>
        <Segmented
          label={t('moderation.reports.title')}
          value={list}
          options={LISTS.map((value) => ({ value, label: t(`moderation.reports.list.${value}`) }))}
          onChange={setList}
        />
      </Stack>
      <Rule />
    </>
  )
  return (
    <Desk
      title={t('moderation.reports.title')}
      subtitle={waitingLine(queue)}
      pane={shown && <ReportPane key={shown.id} report={shown} />}
    >
      {list === 'suspended' ? (
        <Suspensions header={header} />
      ) : (
        <PagedList
          list={queue}
          header={header}
          renderItem={(report) => (
            <ReportRow
              report={report}
              now={now}
              selected={shown && report.id === shown.id}
              onPress={() => (wide ? setChosenId(report.id) : navigation.navigate('Report', { reportId: report.id }))}
            />
          )}
          empty={
            <EmptyState
              icon={ShieldCheck}
              title={t('moderation.reports.empty.title')}
              message={t('moderation.reports.empty.message')}
            />
          }
        />
      )}
    </Desk>
  )
}
