import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePaged } from '../../../data'
import type { ScreenProps } from '../../../navigation/routes'
import { Screen } from '../../../ui'
import { NotInQueue } from '../NotInQueue'
import { reportsResource } from '../resources'
import { ReportDetails } from './ReportDetails'
import { VerdictButtons } from './VerdictButtons'

/** One report on a narrow window. A wide one shows it beside the list. */
export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation()
  const queue = usePaged(reportsResource)
  const report = queue.items.find(({ id }) => id === route.params.reportId)
  if (!report) return <NotInQueue kind="report" queue={queue} />
  return (
    <Screen
      back
      title={t('moderation.report.title')}
      footer={<VerdictButtons key={report.id} report={report} onDecided={() => navigation.goBack()} />}
    >
      <ReportDetails report={report} />
    </Screen>
  )
}
