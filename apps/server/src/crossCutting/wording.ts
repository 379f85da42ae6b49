import type { Language } from '@cargo/domain'
import { translate } from '@cargo/domain/translate'
import { DateTime } from 'luxon'

export const APP_NAME = 'Cargo Booking'

export function writeDuration(language: Language, total: number): string {
  const parts = { hours: Math.floor(total / 60), minutes: total % 60 }
  if (parts.hours === 0) return translate(language, 'duration.minutes', parts)
  return translate(language, parts.minutes === 0 ? 'duration.hours' : 'duration.hoursAndMinutes', parts)
}

export const writeMoment = (language: Language, iso: string, zone: string): string =>
  DateTime.fromISO(iso, { zone, locale: language }).toLocaleString({ ...DateTime.DATETIME_MED, hourCycle: 'h23' })
