import { z } from 'zod'
import { plainDigits } from '../input/digits'
import { issue, requiredOrInvalid } from '../input/issue'
import { userSchema } from './user'

/** Only the server can parse a number in local format, since it knows the operator's countries. */
const typedPhone = z
  .string({ error: requiredOrInvalid })
  .overwrite(plainDigits)
  .min(1, { error: issue('required'), abort: true })
  .max(40, { error: issue('phoneInvalid') })

const typedCode = z
  .string({ error: requiredOrInvalid })
  .overwrite((typed) => plainDigits(typed).replace(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), { error: issue('codeFormat') })

export const codeRequestSchema = z.object({ phone: typedPhone })
export const codeEntrySchema = z.object({ phone: typedPhone, code: typedCode })

export const tokensSchema = z.object({ sessionToken: z.string(), refreshToken: z.string() })
export type Tokens = z.infer<typeof tokensSchema>

export const signedInSchema = tokensSchema.extend({ user: userSchema })
export type SignedIn = z.infer<typeof signedInSchema>
