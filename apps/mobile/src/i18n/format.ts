import { currencySign, DAY, formatMoney, formatPrice, HOUR, knownZone, type Language, MINUTE } from '@cargo/domain'
import { DateTime, Duration } from 'luxon'
import { serverNow } from '../state/clock'
import { type DateStyle, writeDate } from './calendar'
import { i18n, localeOf, useLanguage } from './instance'

/** An ISO time, or milliseconds. */
type Moment = string | number

export interface Format {
  number(value: number): string
  rating(average: number): string
  money(amount: number, currency: string): string
  currencySign(currency: string): string
  /** With its total, when the order is priced by the shift. */
  price(price: number, order: { shiftCount: number | null; currency: string }): string
  distance(km: number): string
  weight(kg: number): string
  minutes(minutes: number): string
  /** These four use the phone's zone unless given one; an order's times take the order's. */
  time(moment: Moment, zone?: string): string
  date(moment: Moment, zone?: string): string
  dateTime(moment: Moment, zone?: string): string
  calendar(moment: Moment, style: DateStyle, zone?: string): string
  ago(moment: Moment, now: number): string
  stopwatch(ms: number): string
}

const millisOf = (moment: Moment): number => (typeof moment === 'string' ? Date.parse(moment) : moment)

const NEAR_DAYS: Record<number, 'unit.yesterday' | 'unit.today' | 'unit.tomorrow'> = {
  [-1]: 'unit.yesterday',
  0: 'unit.today',
  1: 'unit.tomorrow',
}

function createFormat(language: Language): Format {
  const t = i18n.getFixedT(language)
  const locale = localeOf(language)
  const decimal = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 })
  const tenths = new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 })
  const number = (value: number): string => decimal.format(value)
  const at = (moment: Moment, zone?: string): DateTime =>
    DateTime.fromMillis(millisOf(moment), { zone: knownZone(zone), locale })
  const time: Format['time'] = (moment, zone) => at(moment, zone).toLocaleString(DateTime.TIME_SIMPLE)
  const calendar: Format['calendar'] = (moment, style, zone) => writeDate(at(moment, zone), style, language)
  const date: Format['date'] = (moment, zone) =>
    calendar(moment, at(moment, zone).year === at(serverNow(), zone).year ? 'dayOfWeek' : 'dayOfYear', zone)
  return {
    number,
    calendar,
    time,
    date,
    rating: (average) => tenths.format(average),
    money: (amount, currency) => formatMoney(amount, currency, locale),
    currencySign: (currency) => currencySign(currency, locale),
    price: (price, order) => formatPrice(price, order, locale, (values) => t('price.perShift', values)),
    distance: (km) =>
      km < 0.975
        ? t('unit.m', { value: number(Math.max(50, Math.round(km * 20) * 50)) })
        : t('unit.km', { value: number(km < 10 ? km : Math.round(km)) }),
    // Use tonnes only when no rounding is needed, since a capacity is a limit.
    weight: (kg) =>
      kg >= 1000 && kg % 100 === 0
        ? t('unit.tonnes', { value: number(kg / 1000) })
        : t('unit.kg', { value: number(kg) }),
    minutes(total) {
      const whole = Math.max(1, Math.round(total))
      const parts = { hours: Math.floor(whole / 60), minutes: whole % 60 }
      if (parts.hours === 0) return t('unit.minutes', parts)
      return parts.minutes === 0 ? t('unit.hours', parts) : t('unit.hoursAndMinutes', parts)
    },
    dateTime(moment, zone) {
      const { days } = at(moment, zone).startOf('day').diff(at(serverNow(), zone).startOf('day'), 'days')
      // Where clocks change at midnight, that day starts at one o'clock.
      return t(NEAR_DAYS[Math.round(days)] ?? 'unit.onDate', { date: date(moment, zone), time: time(moment, zone) })
    },
    // Hermes has no Intl.RelativeTimeFormat.
    ago(moment, now) {
      const age = now - millisOf(moment)
      if (age < MINUTE) return t('unit.justNow')
      if (age < HOUR) return t('unit.minutesAgo', { count: Math.floor(age / MINUTE) })
      if (age < DAY) return t('unit.hoursAgo', { count: Math.floor(age / HOUR) })
      return t('unit.daysAgo', { count: Math.floor(age / DAY) })
    },
    stopwatch: (ms) => Duration.fromMillis(Math.max(0, ms)).toFormat(ms < HOUR ? 'm:ss' : 'h:mm:ss'),
  }
}

const formats = new Map<Language, Format>()

export function formatFor(language: Language): Format {
  const format = formats.get(language) ?? createFormat(language)
  formats.set(language, format)
  return format
}

export const useFormat = (): Format => formatFor(useLanguage())
