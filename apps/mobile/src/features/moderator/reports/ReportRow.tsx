import type { ReportCase, ReportSubject } from '@cargo/domain'
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Package from 'lucide-react-native/icons/package'
import Star from 'lucide-react-native/icons/star'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../../i18n'
import { Badge, Icon, type IconShape, makeStyles, Row, radius, space, Text } from '../../../ui'
import { accountName } from '../accountName'

const ICONS: Record<ReportSubject, IconShape> = {
  user: UserRound,
  order: Package,
  message: MessageSquare,
  review: Star,
  question: MessageCircleQuestion,
}

interface ReportRowProps {
  report: ReportCase
  now: number
  /** Undefined where there is no pane to show the selected one. */
  selected: boolean | undefined
  onPress(): void
}

export function ReportRow({ report, now, selected, onPress }: ReportRowProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const { subject, accused } = report
  return (
    <Row
      title={accountName(accused)}
      leading={
        <View style={[styles.sign, selected && styles.selected]}>
          <Icon as={ICONS[subject]} color={selected ? 'onSignal' : 'ink'} />
        </View>
      }
      trailing={selected === false ? null : undefined}
      selected={selected}
      onPress={onPress}
    >
      <Text variant="caption" numberOfLines={2}>
        {report.reason}
      </Text>
      <Text variant="caption" color="inkMuted">
        {t(`moderation.report.subject.${subject}`)} · {format.ago(report.createdAt, now)}
      </Text>
      {accused.reportCount > 1 && (
        <Badge tone="stop" label={t('moderation.report.count', { count: accused.reportCount })} />
      )}
    </Row>
  )
}

const useStyles = makeStyles((colors) => ({
  sign: { padding: space.md, borderRadius: radius, backgroundColor: colors.sunken },
  selected: { backgroundColor: colors.signal },
}))
