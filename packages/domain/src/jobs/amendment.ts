import { z } from 'zod'
import { alongsideOtherIssues, isoTime } from '../input/common'
import { issue } from '../input/issue'
import { optionalPriceField, type Priced } from '../input/money'
import { text } from '../input/text'
import { LIMITS } from '../limits'

const AMENDMENT_STATUSES = ['pending', 'accepted', 'refused', 'withdrawn', 'lapsed'] as const
export type AmendmentStatus = (typeof AMENDMENT_STATUSES)[number]

export const amendmentSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  proposedBy: z.enum(['client', 'provider']),
  price: z.int().nullable().describe('The new price, per shift for shifts. Null leaves it as it is.'),
  scheduledAt: isoTime.nullable(),
  previousPrice: z.int(),
  previousScheduledAt: isoTime,
  reason: z.string(),
  status: z
    .enum(AMENDMENT_STATUSES)
    .describe('It lapses when the job ends, and a new time when the provider sets off.'),
  createdAt: isoTime,
  decidedAt: isoTime.nullable(),
})
export type Amendment = z.infer<typeof amendmentSchema>

export const amendmentFormSchema = z
  .object({
    price: optionalPriceField,
    scheduledAt: isoTime.nullish().describe('Only until the provider sets off.'),
    reason: text({ min: 1, ...LIMITS.reason }),
  })
  .refine(({ price, scheduledAt }) => Boolean(price || scheduledAt), {
    path: ['price'],
    error: issue('nothingChanged'),
    when: alongsideOtherIssues,
  })
export type TypedAmendmentForm = z.output<typeof amendmentFormSchema>
export type AmendmentForm = Priced<TypedAmendmentForm>
