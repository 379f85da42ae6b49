import { z } from 'zod'
import { choice, isoTime } from '../input/common'
import { text } from '../input/text'
import { LIMITS } from '../limits'

const REPORT_SUBJECTS = ['user', 'order', 'message', 'review', 'question'] as const
export type ReportSubject = (typeof REPORT_SUBJECTS)[number]

export const reportFormSchema = z.object({
  subject: choice(REPORT_SUBJECTS),
  subjectId: z.uuid(),
  orderId: z.uuid().optional().describe('For a person: the order on which you met them.'),
  reason: text({ min: 1, ...LIMITS.reason }),
})
export type ReportForm = z.output<typeof reportFormSchema>

export const reportSchema = z.object({
  id: z.string(),
  subject: z.enum(REPORT_SUBJECTS),
  subjectId: z.string(),
  orderId: z.string().nullable().describe('The order on which it happened.'),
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

/** A verdict with none of these dismisses the report. */
export const verdictSchema = z.object({
  hideContent: z.boolean().default(false),
  suspend: z.boolean().default(false),
  uphold: z.boolean().optional().describe('Records the report as true, where nothing more has to be done.'),
})
export type Verdict = z.output<typeof verdictSchema>

export type ReportOutcome = 'suspend' | 'hide' | 'uphold' | 'dismiss'

/** The gravest thing that a verdict does. */
export function reportOutcome({ suspend, hideContent, uphold }: Verdict): ReportOutcome {
  if (suspend) return 'suspend'
  if (hideContent) return 'hide'
  return uphold ? 'uphold' : 'dismiss'
}

export const SUSPENSION_GROUNDS = ['fraud', 'abuse', 'safety', 'report', 'other'] as const
export type SuspensionGround = (typeof SUSPENSION_GROUNDS)[number]

export const suspensionSchema = accountSchema.extend({ suspendedAt: isoTime })
export type Suspension = z.infer<typeof suspensionSchema>
