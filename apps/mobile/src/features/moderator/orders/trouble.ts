import { DAY, HOUR, isHeld, MINUTE, type Order, overdueAt, plannedEnd, timingOf } from '@cargo/domain'
import ClockAlert from 'lucide-react-native/icons/clock-alert'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import { type Format, i18n } from '../../../i18n'
import type { IconShape } from '../../../ui'

export interface Trouble {
  kind: 'help' | 'overdue'
  tone: 'stop' | 'notice'
  icon: IconShape
  title: string
  message: string
}

/** Why a job needs a moderator, if it does. */
export function troubleOf(job: Order, now: number, format: Format): Trouble | null {
  if (!isHeld(job.status)) return null
  if (job.helpRequestedAt) {
    const title = i18n.t('moderation.job.helpAsked', { ago: format.ago(job.helpRequestedAt, now) })
    return {
      kind: 'help',
      tone: 'stop',
      icon: LifeBuoy,
      title,
      message: job.helpReason || i18n.t('moderation.job.noReason'),
    }
  }
  const timing = timingOf(job)
  if (now < overdueAt(timing)) return null
  const stage = job.status === 'assigned' ? 'start' : 'end'
  const late = now - (stage === 'start' ? timing.startsAt : plannedEnd(timing))
  const time =
    late < 2 * DAY
      ? format.minutes((late < 3 * HOUR ? late : late - (late % HOUR)) / MINUTE)
      : i18n.t('moderation.job.days', { count: Math.floor(late / DAY) })
  return {
    kind: 'overdue',
    tone: 'notice',
    icon: ClockAlert,
    title: i18n.t(`moderation.job.late.${stage}.title`, { time }),
    message: i18n.t(`moderation.job.late.${stage}.message`),
  }
}
