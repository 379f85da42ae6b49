import { z } from 'zod'
import { choice, isoTime } from '../input/common'
import { text } from '../input/text'
import { LIMITS } from '../limits'

export const REPORT_SUBJECTS = ['user', 'order', 'message', 'review', 'question'] as const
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

const personSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable().describe('Null once the account is deleted.'),
})

/** A report as a moderator sees it. */
export const reportCaseSchema = reportSchema.extend({
  content: z.string().describe('The words as they stood when they were reported.'),
  photoUrls: z.array(z.string()),
  reporter: personSchema,
  accused: personSchema.extend({ suspended: z.boolean(), reportCount: z.int() }),
  resolvedAt: isoTime.nullable(),
})
export type ReportCase = z.infer<typeof reportCaseSchema>

/** With neither, the report is dismissed. */
export const verdictSchema = z.object({ hideContent: z.boolean().default(false), suspend: z.boolean().default(false) })
export type Verdict = z.output<typeof verdictSchema>

export const suspensionSchema = personSchema.extend({ suspendedAt: isoTime })
export type Suspension = z.infer<typeof suspensionSchema>
