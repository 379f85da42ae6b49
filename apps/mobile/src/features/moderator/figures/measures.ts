import { type Figures, shareFilled } from '@cargo/domain'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import type { ColorName } from '../../../ui'

export interface Measure {
  name: 'orders' | 'filled' | 'wait' | 'texts'
  valueOf(figures: Figures): number | null
  write(value: number): string
  /** Distances between the axis's lines that read well, smallest first. */
  steps: number[]
  top?: number
  /** What a bar is made of, from the bottom up. */
  parts?: { name: 'filled' | 'unfilled' | 'open'; color: ColorName; valueOf(figures: Figures): number }[]
}

const COUNTS = [1, 10, 100, 1e3, 1e4, 1e5, 1e6].flatMap((power) => [power, 2 * power, 5 * power])
const SECONDS = [5, 15, ...[1, 2, 5, 10, 15, 30, 60, 120, 360, 720, 1440, 2880].map((minutes) => minutes * 60)]
const MOST_LINES = 4

export function useMeasures(): Measure[] {
  const { t } = useTranslation()
  const format = useFormat()
  return [
    {
      name: 'orders',
      valueOf: ({ posted }) => posted,
      write: format.number,
      steps: COUNTS,
      parts: [
        { name: 'filled', color: 'ink', valueOf: ({ filled }) => filled },
        { name: 'unfilled', color: 'stop', valueOf: ({ unfilled }) => unfilled },
        { name: 'open', color: 'outline', valueOf: ({ posted, filled, unfilled }) => posted - filled - unfilled },
      ],
    },
    { name: 'filled', valueOf: shareFilled, write: (share) => `${Math.round(share * 100)}%`, steps: [0.25], top: 1 },
    {
      name: 'wait',
      valueOf: ({ firstOfferSeconds }) => firstOfferSeconds,
      write: (seconds) => (seconds < 60 ? t('moderation.figures.seconds', { seconds }) : format.minutes(seconds / 60)),
      steps: SECONDS,
    },
    { name: 'texts', valueOf: ({ texts }) => texts, write: format.number, steps: COUNTS },
  ]
}

export function writeMeasure(measure: Measure, figures: Figures): string {
  const value = measure.valueOf(figures)
  return value === null ? '–' : measure.write(value)
}

export function axisOf(measure: Measure, steps: Figures[]): { value: number; label: string }[] {
  const most = measure.top ?? Math.max(...steps.map((step) => measure.valueOf(step) ?? 0))
  const step = measure.steps.find((size) => size * MOST_LINES >= most) ?? most
  return Array.from({ length: Math.max(1, Math.ceil(most / step)) + 1 }, (_, line) => ({
    value: line * step,
    label: line === 0 ? '0' : measure.write(line * step),
  }))
}

/** A date is a day of the calendar, not a moment, so it is read and written in UTC. */
export function useDates(): { day(date: string): string; span(step: Figures): string } {
  const { t } = useTranslation()
  const format = useFormat()
  const day = (date: string): string => format.calendar(date, 'day', 'utc')
  return {
    day,
    span: ({ from, to }) =>
      from === to ? format.calendar(from, 'dayOfWeek', 'utc') : t('earnings.week', { from: day(from), to: day(to) }),
  }
}
