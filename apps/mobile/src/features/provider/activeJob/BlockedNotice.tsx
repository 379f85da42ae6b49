import { type Order, plannedEnd, timingOf } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { Banner } from '../../../ui'

/** Why a job cannot start while another is under way. Ending a hire early is no remedy for a job that falls inside it. */
export function BlockedNotice({ order, current }: { order: Order; current: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const end = plannedEnd(timingOf(current))
  if (current.shiftCount !== null && timingOf(order).startsAt < end) {
    const message = t('activeJob.onHire.message', { end: format.dateTime(end, current.timeZone) })
    return <Banner title={t('activeJob.onHire.title')} message={message} />
  }
  const onPress = (): void => navigation.push('Order', { orderId: current.id })
  return <Banner title={t('activeJob.blocked.title')} action={{ label: t('activeJob.blocked.action'), onPress }} />
}
