import { z } from 'zod'
import { plainDigits } from './digits'
import { issue, requiredOrInvalid } from './issue'

const MEASURE = /^(\d{1,4}(?:[.,٫]\d{1,2})?)\s*(?:[mм]3?\.?)?$/i

/** Metres or cubic metres: "2.5", "2,5" and "2,5 м" are alike. An emptied field gives `null`. */
export const optionalMeasure = (max: number) =>
  z
    .union([z.number(), z.string()], { error: requiredOrInvalid })
    .meta({ description: `From 0.1 to ${max}, as a number or as typed text.` })
    .nullable()
    .transform((value, context) => {
      const typed = typeof value === 'string' ? plainDigits(value) : value
      if (typed === null || typed === '') return null
      const read = typeof typed === 'number' ? typed : Number(MEASURE.exec(typed)?.[1]?.replace(/\D/, '.'))
      if (read >= 0.1 && read <= max) return read
      context.addIssue(Number.isNaN(read) ? issue('notMeasure') : issue('outOfRange', { min: 0.1, max }))
      return z.NEVER
    })
    .optional()
