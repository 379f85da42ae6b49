import { z } from 'zod'
import { plainDigits } from '../input/digits'
import { issue, requiredOrInvalid } from '../input/issue'

const CYRILLIC = 'АВЕКМНОРСТУХ'
const LATIN = 'ABEKMHOPCTYX'

/** A key for comparing plates. It ignores spacing and case, and maps Cyrillic letters to their Latin twins. */
export const plateKey = (plate: string): string =>
  plate
    .toUpperCase()
    .replace(/[\s.·-]/g, '')
    .replace(/[А-Я]/g, (letter) => LATIN[CYRILLIC.indexOf(letter)] ?? letter)

export const plateSchema = z
  .string({ error: requiredOrInvalid })
  .overwrite((typed) => plainDigits(typed).toUpperCase().replace(/\s+/g, ' '))
  .min(1, { error: issue('required'), abort: true })
  .refine((plate) => plate.length <= 20 && /^[\p{L}\p{N}]{2,}$/u.test(plateKey(plate)), {
    error: issue('plateFormat'),
  })
