import { z } from 'zod'
import { choice, isoTime } from '../input/common'
import { text } from '../input/text'
import { LIMITS } from '../limits'

const REPORT_SUBJECTS = ['user', 'order', 'message', 'review', 'question'] as const
export type ReportSubject = (typeof REPORT_SUBJECTS)[number]

export const reportFormSchema = z.object({
  subject: choice(REPORT_SUBJECTS),
  subjectId: z.uuid(),
  reason: text({ min: 1, ...LIMITS.reason }),
})
export type ReportForm = z.output<typeof reportFormSchema>

export const reportSchema = z.object({
  id: z.string(),
  subject: z.enum(REPORT_SUBJECTS),
  subjectId: z.string(),
  reason: z.string(),
  createdAt: isoTime,
})
export type Report = z.infer<typeof reportSchema>

/** A person as a moderator sees them. */
export const accountSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable().describe('Null once the account is deleted.'),
})
export type Account = z.infer<typeof accountSchema>

/** A report as a moderator sees it. */
export const reportCaseSchema = reportSchema.extend({
  content: z.string().describe('The words as they stood when they were reported.'),
  photoUrls: z.array(z.string()),
  reporter: accountSchema,
  accused: accountSchema.extend({ suspended: z.boolean(), reportCount: z.int() }),
  resolvedAt: isoTime.nullable(),
})
export type ReportCase = z.infer<typeof reportCaseSchema>

/** A verdict that neither hides the content nor suspends the account dismisses the report. */
export const verdictSchema = z.object({ hideContent: z.boolean().default(false), suspend: z.boolean().default(false) })
export type Verdict = z.output<typeof verdictSchema>

export const SUSPENSION_GROUNDS = ['fraud', 'abuse', 'safety', 'report', 'other'] as const
export type SuspensionGround = (typeof SUSPENSION_GROUNDS)[number]

export const suspensionSchema = accountSchema.extend({ suspendedAt: isoTime })
export type Suspension = z.infer<typeof suspensionSchema>
