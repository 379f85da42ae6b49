import { z } from 'zod'
import { plainDigits } from './digits'
import { type IssueKey, issue, requiredOrInvalid } from './issue'

const UNITS = {
  kg: /(?:kg|кг)\.?$/i,
  km: /(?:km|км)\.?$/i,
  floor: /^(?:floor|этаж|қабат)|-?(?:st|nd|rd|th|[ыои]?й|о?м|[іы]?н?ш[іы])?[ -]?(?:floor|эт(?:аже?)?|қабат)?\.?$/gi,
}
type Unit = keyof typeof UNITS

export const LONGEST_TYPED = 40
const EXAMPLE = 20_000
/** One separator throughout, with the last group of three; Indian grouping has twos before it. */
const GROUPED = /^[1-9]\d{0,2}([ ,.'’٬])(?:\d{2,3}\1)*\d{3}$/
const FRACTION = /[.,٫](\d{1,2})$/

/** Reads "20 000", "20,000", "20.000 kg" and "20000.00" alike, or names why it cannot. */
export function readWholeNumber(typed: string, unit?: Unit): number | IssueKey {
  if (typed.length > LONGEST_TYPED) return 'notNumber'
  const plain = plainDigits(typed)
  const bare = (unit ? plain.replace(UNITS[unit], '') : plain).trim().replace(/\s+/g, ' ')
  if (plain === '') return 'required'
  const whole = bare.replace(/^-/, '').replace(FRACTION, '')
  if (!/^\d+$/.test(whole) && !GROUPED.test(whole)) return /^\d+[.,]\d+$/.test(whole) ? 'notWhole' : 'notNumber'
  if (Number(FRACTION.exec(bare)?.[1] ?? 0) !== 0) return 'notWhole'
  return Number(whole.replace(/\D/g, '')) * (bare.startsWith('-') ? -1 : 1)
}

interface Range {
  min: number
  max: number
  unit?: Unit
}

export function readInRange(value: string | number, { min, max, unit }: Range, context: z.RefinementCtx): number {
  const read = typeof value === 'string' ? readWholeNumber(value, unit) : value
  // The usual hint gives 20 000 as an example, which is no help for a floor or a radius.
  if (read === 'notNumber' && max < EXAMPLE) context.addIssue(issue('outOfRange', { min, max }))
  else if (typeof read === 'string') context.addIssue(issue(read))
  else if (!Number.isInteger(read)) context.addIssue(issue('notWhole'))
  else if (read < min || read > max) context.addIssue(issue('outOfRange', { min, max }))
  else return read
  return z.NEVER
}

export const numberOrText = ({ min, max }: Range) =>
  z
    .union([z.number(), z.string()], { error: requiredOrInvalid })
    .meta({ description: `A whole number from ${min} to ${max}, as a number or as typed text.` })

export const wholeNumber = (range: Range) =>
  numberOrText(range).transform((value, context) => readInRange(value, range, context))

export const isBlank = (value: string | number): boolean => String(value).trim() === ''

/** Like `wholeNumber`, but an emptied field gives `null`. */
export const optionalWholeNumber = (range: Range) =>
  numberOrText(range)
    .nullable()
    .transform((value, context) => (value === null || isBlank(value) ? null : readInRange(value, range, context)))
    .optional()
