import type { Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { api } from '../../../session'
import { Button, confirm } from '../../../ui'
import { putSheet } from './useShifts'

export function RemoveShift({ order, day }: { order: Order; day: number }): ReactElement {
  const { t } = useTranslation()
  const remove = useAction(async () => {
    const isMeant = await confirm({
      title: t('shifts.removing.title', { day }),
      message: t('shifts.removing.message'),
      confirmLabel: t('shifts.removing.confirm'),
      cancelLabel: t('common.back'),
      danger: true,
    })
    if (isMeant) putSheet(order, (await api.removeShift({ params: { id: order.id, day } })).items)
  })
  return (
    <Button
      compact
      variant="quiet"
      label={t('shifts.removing.open')}
      busy={remove.busy}
      disabled={remove.disabled}
      onPress={remove.run}
    />
  )
}
