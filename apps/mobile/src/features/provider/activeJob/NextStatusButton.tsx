import { headingOf, isUnderWay, nextStatus, type Order, type OrderStatus, statusWord, TIMES } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { useFormat } from '../../../i18n'
import { api } from '../../../session'
import { serverNow } from '../../../state/clock'
import { Button, confirm, GLOVE_TARGET } from '../../../ui'
import { useSettled } from '../../../ui/useSettled'
import { CompletionDialog } from '../../job/completion/CompletionDialog'
import { putOrder } from '../../job/orders'
import { useHeldJobs } from '../useHeldJobs'
import { BlockedNotice } from './BlockedNotice'
import type { en } from './text/en'

interface NextStatusButtonProps {
  order: Order
  isMain: boolean
}

/** No step can be undone, so the button is disabled briefly after each, and the two costly ones ask first. */
export function NextStatusButton({ order, isMain }: NextStatusButtonProps): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const heading = headingOf(order)
  const stop = heading?.kind === 'stop' ? heading.number : null
  const isSettled = useSettled(`${order.status} ${stop} ${isMain}`)
  const [isCompleting, setCompleting] = useState(false)
  const otherJob = useHeldJobs().find(({ id, status }) => id !== order.id && isUnderWay(status))

  async function isMeant(status: OrderStatus): Promise<boolean> {
    const { scheduledAt, timeZone } = order
    if (status !== 'enRoute' || Date.parse(scheduledAt) - serverNow() < TIMES.trip) return true
    return confirm({
      title: t('activeJob.early.title'),
      message: t('activeJob.early.message', { time: format.dateTime(scheduledAt, timeZone) }),
      confirmLabel: t('activeJob.early.confirm'),
    })
  }
  async function moveTo(status: OrderStatus, code?: string): Promise<void> {
    putOrder(await api.setStatus({ params: { id: order.id }, body: { status, code } }))
  }
  const advance = useAction(async (status: OrderStatus) => {
    if (stop !== null) putOrder(await api.finishStop({ params: { id: order.id, number: stop } }))
    else if (status === 'completed') setCompleting(true)
    else if (await isMeant(status)) await moveTo(status)
  })

  const status = nextStatus(order)
  if (!status) return null
  if (status === 'enRoute' && otherJob) return <BlockedNotice order={order} current={otherJob} />
  const word = statusWord({ status, dropoff: order.dropoff }) as keyof typeof en.next
  const label = stop === null ? t(`activeJob.next.${word}`) : t('activeJob.stop.done', { number: stop })
  return (
    <>
      <Button
        variant={isMain ? 'primary' : 'secondary'}
        compact={!isMain}
        label={label}
        busy={advance.busy}
        disabled={advance.disabled || !isSettled}
        style={isMain && { minHeight: GLOVE_TARGET }}
        onPress={() => advance.run(status)}
      />
      {isCompleting && (
        <CompletionDialog
          order={order}
          text={{
            title: t('activeJob.finish.title'),
            message: t('activeJob.finish.message'),
            confirm: t('activeJob.finish.confirm'),
            dismiss: t('activeJob.finish.dismiss'),
          }}
          onComplete={(code) => moveTo('completed', code)}
          onClose={() => setCompleting(false)}
        />
      )}
    </>
  )
}
