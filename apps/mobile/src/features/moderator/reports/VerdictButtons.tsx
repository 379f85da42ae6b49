import type { ReportCase, ReportOutcome } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { revalidate, useAction } from '../../../data'
import { showToast } from '../../../platform/toast/toast'
import { api } from '../../../session'
import { Button, Dialog, Stack, SwitchRow, space, Text } from '../../../ui'
import { accountName } from '../accountName'
import { reportsResource } from '../resources'

interface VerdictProps {
  report: ReportCase
  onDecided?(): void
}

const hasContent = ({ content, photoUrls }: ReportCase): boolean => content !== '' || photoUrls.length > 0

function VerdictDialog(props: VerdictProps & { outcome: ReportOutcome; onClose(): void }): ReactElement {
  const { report, outcome, onDecided, onClose } = props
  const { t } = useTranslation()
  const [hideContent, setHideContent] = useState(outcome === 'hide')
  const resolve = useAction(async () => {
    const body = { hideContent, suspend: outcome === 'suspend', uphold: outcome === 'uphold' }
    await api.resolveReport({ params: { id: report.id }, body })
    showToast({ kind: 'done', title: t(`moderation.verdict.${outcome}.done`) })
    onDecided?.()
    await revalidate(reportsResource)
  })
  const hiding = t(`moderation.verdict.hiding.${report.subject}`)
  const footer = (
    <>
      <Button
        variant={outcome === 'dismiss' ? 'primary' : 'danger'}
        label={t(`moderation.verdict.${outcome}.confirm`)}
        busy={resolve.busy}
        disabled={resolve.disabled}
        onPress={resolve.run}
      />
      <Button variant="quiet" label={t('common.cancel')} onPress={onClose} />
    </>
  )
  return (
    <Dialog title={t(`moderation.verdict.${outcome}.title`)} footer={footer} onClose={onClose}>
      <Text variant="strong">{accountName(report.accused)}</Text>
      <Text>{outcome === 'hide' ? hiding : t(`moderation.verdict.${outcome}.message`)}</Text>
      {outcome === 'suspend' && hasContent(report) && (
        <Stack style={{ marginHorizontal: -space.lg }}>
          <SwitchRow
            label={t('moderation.verdict.suspend.alsoHide')}
            hint={hiding}
            value={hideContent}
            onChange={setHideContent}
          />
        </Stack>
      )}
    </Dialog>
  )
}

/** Give it the report's id as `key`, so that an open dialog never carries over to another report. */
export function VerdictButtons({ report, onDecided }: VerdictProps): ReactElement {
  const { t } = useTranslation()
  const [asked, setAsked] = useState<ReportOutcome | null>(null)
  const offered: Record<ReportOutcome, boolean> = {
    dismiss: true,
    hide: hasContent(report),
    uphold: report.accused.suspended,
    suspend: !report.accused.suspended,
  }
  return (
    <Stack row wrap gap="sm">
      {(['dismiss', 'hide', 'uphold', 'suspend'] as const)
        .filter((outcome) => offered[outcome])
        .map((outcome) => (
          <Button
            key={outcome}
            compact
            variant={outcome === 'suspend' ? 'danger' : 'secondary'}
            label={t(`moderation.verdict.${outcome}.action`)}
            style={{ flexGrow: 1 }}
            onPress={() => setAsked(outcome)}
          />
        ))}
      {asked && <VerdictDialog report={report} outcome={asked} onDecided={onDecided} onClose={() => setAsked(null)} />}
    </Stack>
  )
}
