import { disputeFormSchema, type Order, type Shift, totalAfter } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { useFormat } from '../../../i18n'
import { api } from '../../../session'
import { Button, confirm, Stack } from '../../../ui'
import { ReasonDialog } from '../../shared/ReasonDialog'
import { useWorked } from './ShiftPlate'
import { putShift } from './useShifts'

const reasonSchema = disputeFormSchema.pick({ reason: true })

interface ShiftAnswersProps {
  order: Order
  shift: Shift
  canDispute: boolean
}

/** Each answer sends the revision that was on screen, so that it never applies to a later correction. */
export function ShiftAnswers({ order, shift, canDispute }: ShiftAnswersProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const worked = useWorked(shift)
  const [disputedRevision, setDisputedRevision] = useState<number | null>(null)
  const { day, revision } = shift
  const params = { id: order.id, day }
  const agree = useAction(async () => {
    const total = format.money(totalAfter(order, { overtime: shift.overtimeMinutes }), order.currency)
    const isMeant = await confirm({
      title: t('shifts.confirming.title', { day }),
      message: t('shifts.confirming.message', { time: worked.text, total }),
      confirmLabel: t('shifts.confirming.confirm'),
      cancelLabel: t('common.back'),
    })
    if (isMeant) putShift(order, await api.confirmShift({ params, body: { revision } }))
  })
  return (
    <Stack row gap="sm">
      {canDispute && (
        <Button
          grow
          variant="secondary"
          label={t('shifts.dispute.open')}
          disabled={agree.disabled || agree.busy}
          onPress={() => setDisputedRevision(revision)}
        />
      )}
      <Button
        grow
        variant={canDispute ? 'primary' : 'secondary'}
        label={t('shifts.confirm')}
        busy={agree.busy}
        disabled={agree.disabled}
        onPress={agree.run}
      />
      <ReasonDialog
        visible={disputedRevision !== null}
        subject={`dispute.${order.id}.${day}`}
        schema={reasonSchema}
        text={{
          title: t('shifts.dispute.title', { day }),
          field: t('shifts.dispute.field'),
          hint: t('shifts.dispute.hint'),
          confirm: t('shifts.dispute.confirm'),
        }}
        onSend={async ({ reason }) =>
          putShift(order, await api.disputeShift({ params, body: { revision: disputedRevision ?? revision, reason } }))
        }
        onClose={() => setDisputedRevision(null)}
      />
    </Stack>
  )
}
