import { type ProviderProfile, rejectionSchema } from '@cargo/domain'
import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { revalidate, useAction } from '../../../data'
import { useSeenRevision } from '../../../data/useSeenRevision'
import { showToast } from '../../../platform/toast/toast'
import { api, useUser } from '../../../session'
import { Banner, Button, Stack } from '../../../ui'
import { ReasonDialog } from '../../shared/ReasonDialog'
import { applicationsResource } from '../resources'

const USUAL_REASONS = ['unreadable', 'expired', 'plate', 'name'] as const

interface DecisionProps {
  application: ProviderProfile
  /** Disables the buttons for a moment after a new application appears. */
  disabled?: boolean
  onDecided?(): void
}

/** Give it the applicant's id as `key`: what was seen and typed belongs to one application. */
export function Decision({ application, disabled, onDecided }: DecisionProps): ReactElement {
  const { t } = useTranslation()
  const user = useUser()
  const { revision, isStale, acknowledge } = useSeenRevision(application.revision)
  const [isRejecting, setIsRejecting] = useState(false)
  const { userId, name } = application

  async function report(outcome: 'approved' | 'rejected'): Promise<void> {
    showToast({ kind: 'done', title: t(`moderation.${outcome}`, { name }) })
    onDecided?.()
    await revalidate(applicationsResource)
  }
  const approve = useAction(async () => {
    await api.approveProvider({ params: { userId }, body: { revision } })
    await report('approved')
  })
  async function reject({ reason }: { reason: string }): Promise<void> {
    await api.rejectProvider({ params: { userId }, body: { revision, reason } })
    await report('rejected')
  }

  if (userId === user.id) return <Banner message={t('moderation.application.own')} />
  const isHeldBack = disabled || approve.disabled || approve.busy
  return (
    <>
      {isStale ? (
        <Banner
          title={t('moderation.application.changed.title')}
          message={t('moderation.application.changed.message')}
          action={{ label: t('moderation.application.changed.action'), onPress: acknowledge }}
        />
      ) : (
        <Stack row gap="sm">
          <Button
            grow
            variant="danger"
            icon={X}
            label={t('moderation.reject')}
            disabled={isHeldBack}
            onPress={() => setIsRejecting(true)}
          />
          <Button
            grow
            icon={Check}
            label={t('moderation.approve')}
            busy={approve.busy}
            disabled={isHeldBack}
            onPress={approve.run}
          />
        </Stack>
      )}
      <ReasonDialog
        visible={isRejecting && !isStale}
        schema={rejectionSchema.pick({ reason: true })}
        text={{
          title: t('moderation.rejection.title', { name }),
          field: t('moderation.rejection.field'),
          hint: t('moderation.rejection.hint'),
          confirm: t('moderation.rejection.confirm'),
        }}
        presets={USUAL_REASONS.map((key) => ({
          label: t(`moderation.reasons.${key}.label`),
          text: t(`moderation.reasons.${key}.text`),
        }))}
        onSend={reject}
        onClose={() => setIsRejecting(false)}
      />
    </>
  )
}
