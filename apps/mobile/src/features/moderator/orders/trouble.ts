import { DAY, HOUR, isHeld, MINUTE, type Order, overdueAt, plannedEnd, timingOf } from '@cargo/domain'
import Ban from 'lucide-react-native/icons/ban'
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

/** Each call for help, after the side that wrote it. */
export const helpLines = ({ helpCalls }: Order): string[] =>
  helpCalls.map(
    ({ side, reason }) => `${i18n.t(`common.role.${side}`)}: ${reason || i18n.t('moderation.job.noReason')}`,
  )

function helpNeeded(job: Order, ago: string): Trouble {
  const suspended = (['client', 'provider'] as const)
    .filter((side) => job[side]?.suspended)
    .map((side) => i18n.t(`moderation.order.steps.suspended.${side}`))
    .join(' · ')
  const advice = suspended ? [i18n.t('moderation.job.suspended')] : []
  return {
    kind: 'help',
    tone: 'stop',
    icon: suspended ? Ban : LifeBuoy,
    title: suspended || i18n.t('moderation.job.helpAsked', { ago }),
    message: [...advice, ...helpLines(job)].join('\n'),
  }
}

/** Why a job needs a moderator, if it does. */
export function troubleOf(job: Order, now: number, format: Format): Trouble | null {
  if (!isHeld(job.status)) return null
  if (job.helpRequestedAt) return helpNeeded(job, format.ago(job.helpRequestedAt, now))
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
