import { plainDigits } from './digits'

const CLOCK_TIME = /^(\d{1,2}?)(?:[:.,\s-]?(\d\d))?\s*(?:([ap])\.?m\.?)?$/i

/** Reads "8", "08:30", "8.30", "5:30 pm", and "830" from a keypad that has no colon. */
export function parseClockTime(typed: string): { hour: number; minute: number } | null {
  const [, hours, minutes, half] = CLOCK_TIME.exec(plainDigits(typed).trim()) ?? []
  const [hour, minute] = [Number(hours), Number(minutes ?? 0)]
  if (hours === undefined || minute > 59) return null
  if (!half) return hour * 60 + minute <= 24 * 60 ? { hour: hour % 24, minute } : null
  return hour >= 1 && hour <= 12 ? { hour: (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0), minute } : null
}
