import type { Language } from '@cargo/domain'
import type { DateTime } from 'luxon'

export type DateStyle = 'weekday' | 'day' | 'dayOfWeek' | 'dayOfYear' | 'month'

const INTL_STYLES: Record<DateStyle, Intl.DateTimeFormatOptions> = {
  weekday: { weekday: 'short' },
  day: { day: 'numeric', month: 'short' },
  dayOfWeek: { weekday: 'short', day: 'numeric', month: 'short' },
  dayOfYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
}

const KAZAKH_MONTHS = 'қаңтар ақпан наурыз сәуір мамыр маусым шілде тамыз қыркүйек қазан қараша желтоқсан'.split(' ')
const KAZAKH_WEEKDAYS = 'дс сс ср бс жм сб жс'.split(' ')

function inKazakh(date: DateTime): Record<DateStyle, string> {
  const month = KAZAKH_MONTHS[date.month - 1] ?? ''
  const weekday = KAZAKH_WEEKDAYS[date.weekday - 1] ?? ''
  const day = `${date.day} ${month.slice(0, 3)}.`
  return {
    weekday,
    day,
    dayOfWeek: `${day}, ${weekday}`,
    dayOfYear: `${date.year} ж. ${day}`,
    month: `${date.year} ж. ${month}`,
  }
}

/** Chromium claims to know Kazakh, then writes "M01 6, Wed", so Kazakh dates never go through `Intl`. */
export const writeDate = (date: DateTime, style: DateStyle, language: Language): string =>
  language === 'kk' ? inKazakh(date)[style] : date.toLocaleString(INTL_STYLES[style])
