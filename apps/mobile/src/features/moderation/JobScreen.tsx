import { formatPhone, isHeld, type Order, optionalReasonSchema } from '@cargo/domain'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../data'
import { useFormat } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { showToast } from '../../platform/toast/toast'
import { api } from '../../session'
import { Banner, Button, confirm, Plate, Screen, Stack, Text, useNow } from '../../ui'
import { ChangeHistory } from '../amendments/ChangeHistory'
import { PendingChange } from '../amendments/PendingChange'
import { ContactButtons, OrderSummary, PartyCard, putOrder, StatusBadge, StatusStepper } from '../orders'
import { ProofRecord } from '../proof/ProofRecord'
import { ShiftSheetLink } from '../shifts/ShiftSheetLink'
import { ReasonDialog } from './ReasonDialog'

function Settlement({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const [isCancelling, setIsCancelling] = useState(false)
  const params = { id: order.id }

  function finish(settled: Order, way: 'complete' | 'cancel'): void {
    showToast({ kind: 'done', title: t(`moderation.job.${way}.done`) })
    navigation.goBack()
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

/** A job as a moderator sees it: hear both sides, then settle it. */
export function JobScreen({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const isUnfinished = isHeld(order.status)
  return (
    <Screen back title={t(`vehicle.${order.vehicleKind}`)} footer={isUnfinished && <Settlement order={order} />}>
      {isUnfinished && order.helpRequestedAt && (
        <Banner
          tone="stop"
          icon={LifeBuoy}
          title={t('moderation.job.helpAsked', { ago: format.ago(order.helpRequestedAt, now) })}
          message={order.helpReason || t('moderation.job.noReason')}
        />
      )}
      {isUnfinished ? <StatusStepper order={order} /> : <StatusBadge order={order} />}
      {(['client', 'provider'] as const).map(
        (side) =>
          order[side] && (
            <Plate key={side} role="group" aria-label={t(`common.role.${side}`)}>
              <PartyCard order={order} side={side} />
              {/* Written out, since a desk computer cannot dial. */}
              <Stack row wrap gap="md">
                <Text selectable>{formatPhone(order[side].phone)}</Text>
                <Stack grow style={{ minWidth: 140 }}>
                  <ContactButtons order={order} side={side} />
                </Stack>
              </Stack>
            </Plate>
          ),
      )}
      <OrderSummary order={order} />
      {order.bill && (
        <>
          <PendingChange order={order} />
          <ChangeHistory order={order} />
          <ShiftSheetLink order={order} />
          <ProofRecord order={order} />
        </>
      )}
    </Screen>
  )
}
