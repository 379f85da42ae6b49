import { type Order, optionalReasonSchema } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { showToast } from '../../../platform/toast/toast'
import { api } from '../../../session'
import { Button, confirm, Stack } from '../../../ui'
import { putOrder } from '../../job/orders'
import { ReasonDialog } from '../../shared/ReasonDialog'

export function Settlement({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const [isCancelling, setIsCancelling] = useState(false)
  const params = { id: order.id }

  function finish(settled: Order, way: 'complete' | 'cancel'): void {
    showToast({ kind: 'done', title: t(`moderation.job.${way}.done`) })
    putOrder(settled)
  }
  const complete = useAction(async () => {
    const isMeant = await confirm({
      title: t('moderation.job.complete.title'),
      message: t('moderation.job.complete.message'),
      confirmLabel: t('moderation.job.complete.confirm'),
      cancelLabel: t('common.back'),
    })
    if (isMeant) finish(await api.completeJob({ params }), 'complete')
  })

  return (
    <Stack row gap="sm" style={{ alignItems: 'stretch' }}>
      <Button
        grow
        variant="danger"
        label={t('moderation.job.cancel.open')}
        disabled={complete.disabled || complete.busy}
        onPress={() => setIsCancelling(true)}
      />
      <Button
        grow
        label={t('moderation.job.complete.open')}
        busy={complete.busy}
        disabled={complete.disabled}
        onPress={complete.run}
      />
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
