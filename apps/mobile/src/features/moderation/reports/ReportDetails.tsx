import type { ReportCase } from '@cargo/domain'
import { formatPhone } from '@cargo/domain'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Badge, IconButton, Plate, Section, Stack, Text } from '../../../ui'
import { call } from '../../orders'
import { FileStrip } from '../../uploads/FileStrip'
import { accountName } from './accountName'

function Account({ person, children }: { person: ReportCase['reporter']; children?: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const name = accountName(person)
  const { phone } = person
  return (
    <Plate row>
      <Stack grow gap="xs">
        <Text variant="strong">{name}</Text>
        {phone && (
          <Text selectable variant="caption" color="inkMuted">
            {formatPhone(phone)}
          </Text>
        )}
        {children}
      </Stack>
      {phone && (
        <IconButton
          icon={Phone}
          variant="plate"
          label={t('moderation.report.call', { name })}
          onPress={() => call(phone)}
        />
      )}
    </Plate>
  )
}

/** The complaint, the evidence, and the two people. */
export function ReportDetails({ report }: { report: ReportCase }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { content, photoUrls, accused } = report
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
      <Section title={t('moderation.report.accused')}>
        <Account person={accused}>
          <Stack row wrap gap="xs">
            <Badge
              tone={accused.reportCount > 1 ? 'stop' : 'neutral'}
              label={t('moderation.report.count', { count: accused.reportCount })}
            />
            {accused.suspended && <Badge tone="stop" label={t('moderation.report.suspended')} />}
          </Stack>
        </Account>
      </Section>
      <Section title={t('moderation.report.reporter')}>
        <Account person={report.reporter} />
      </Section>
    </>
  )
}
