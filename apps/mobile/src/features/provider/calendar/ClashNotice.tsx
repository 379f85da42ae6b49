import { plannedEnd, timingOf } from '@cargo/domain'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { Banner } from '../../../ui'
import type { Clash } from '../useHeldJobs'

export function ClashNotice({ job, at }: Clash): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const { address } = job.pickup
  const end = plannedEnd(timingOf(job))

  function words(): string {
    if (job.shiftCount !== null && at < end)
      return t('calendar.onHire', {
        address,
        day: format.date(at, job.timeZone),
        end: format.dateTime(end, job.timeZone),
      })
    if (!job.isBooking || at >= end) return t('bidder.clash.now', { address })
    return t('bidder.clash.booked', { address, time: format.dateTime(job.scheduledAt, job.timeZone) })
  }
  return (
    <Banner
      icon={CalendarX}
      title={t('bidder.clash.title')}
      message={words()}
      action={{ label: t('bidder.clash.action'), onPress: () => navigation.push('Order', { orderId: job.id }) }}
    />
  )
}
