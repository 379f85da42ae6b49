import { type Order, optionalReasonSchema } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useOnline } from '../../../data'
import { showToast } from '../../../platform/toast/toast'
import { api } from '../../../session'
import { Button, Stack } from '../../../ui'
import { CompletionDialog } from '../../job/completion/CompletionDialog'
import { putOrder } from '../../job/orders'
import { ReasonDialog } from '../../shared/ReasonDialog'

export function Settlement({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const [isCancelling, setIsCancelling] = useState(false)
  const [isCompleting, setIsCompleting] = useState(false)
  const online = useOnline()
  const params = { id: order.id }

  function finish(settled: Order, way: 'complete' | 'cancel'): void {
    showToast({ kind: 'done', title: t(`moderation.job.${way}.done`) })
    putOrder(settled)
  }

  return (
    <Stack row gap="sm" style={{ alignItems: 'stretch' }}>
      <Button
        grow
        variant="danger"
        label={t('moderation.job.cancel.open')}
        disabled={!online}
        onPress={() => setIsCancelling(true)}
      />
      <Button grow label={t('moderation.job.complete.open')} disabled={!online} onPress={() => setIsCompleting(true)} />
      {isCompleting && (
        <CompletionDialog
          order={order}
          text={{
            title: t('moderation.job.complete.title'),
            message: t('moderation.job.complete.message'),
            confirm: t('moderation.job.complete.confirm'),
            dismiss: t('common.back'),
          }}
          onComplete={async () => finish(await api.completeJob({ params }), 'complete')}
          onClose={() => setIsCompleting(false)}
        />
      )}
      <ReasonDialog
        visible={isCancelling}
        schema={optionalReasonSchema}
        text={{
          title: t('moderation.job.cancel.title'),
          field: t('moderation.job.cancel.field'),
          hint: t('moderation.job.cancel.hint'),
          confirm: t('moderation.job.cancel.confirm'),
        }}
        onSend={async ({ reason }) =>
          finish(await api.cancelJob({ params, body: { reason: reason || null } }), 'cancel')
        }
        onClose={() => setIsCancelling(false)}
      />
    </Stack>
  )
}
