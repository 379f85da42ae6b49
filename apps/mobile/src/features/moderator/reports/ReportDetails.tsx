import { type ReportCase, receiptNumber } from '@cargo/domain'
import Package from 'lucide-react-native/icons/package'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { Badge, Button, Plate, Section, Stack, Text } from '../../../ui'
import { FileStrip } from '../../shared/uploads/FileStrip'
import { AccountCard } from '../people/AccountCard'

/** The complaint, the evidence, and the two people. */
export function ReportDetails({ report }: { report: ReportCase }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const { content, photoUrls, accused, orderId } = report
  return (
    <>
      <Stack row wrap spread gap="sm">
        <Text variant="title" heading>
          {t(`moderation.report.subject.${report.subject}`)}
        </Text>
        <Text variant="caption" color="inkMuted">
          {format.dateTime(report.createdAt)}
        </Text>
      </Stack>
      <Section title={t('moderation.report.reason')}>
        <Text selectable variant="strong">
          {report.reason}
        </Text>
      </Section>
      <Section title={t('moderation.report.content')}>
        <Plate>
          {content ? <Text selectable>{content}</Text> : null}
          {!content && photoUrls.length === 0 && <Text color="inkMuted">{t('moderation.report.noContent')}</Text>}
          <FileStrip files={photoUrls.map((url) => ({ url }))} />
        </Plate>
      </Section>
      {orderId && (
        <Button
          compact
          variant="secondary"
          icon={Package}
          label={t('moderation.order.title', { number: receiptNumber(orderId) })}
          onPress={() => navigation.push('OrderDossier', { orderId })}
        />
      )}
      <Section title={t('moderation.report.accused')}>
        <AccountCard person={accused}>
          <Stack row wrap gap="xs">
            <Badge
              tone={accused.reportCount > 1 ? 'stop' : 'neutral'}
              label={t('moderation.report.count', { count: accused.reportCount })}
            />
            {accused.suspended && <Badge tone="stop" label={t('moderation.report.suspended')} />}
          </Stack>
        </AccountCard>
      </Section>
      <Section title={t('moderation.report.reporter')}>
        <AccountCard person={report.reporter} />
      </Section>
    </>
  )
}
