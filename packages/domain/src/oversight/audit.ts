import { z } from 'zod'
import { isoTime } from '../input/common'
import { DOCUMENT_TYPES } from '../providers/profile'
import { accountSchema, SUSPENSION_GROUNDS } from '../safety/report'

export const MODERATOR_ACTIONS = [
  'approved',
  'rejected',
  'dismissedReport',
  'upheldReport',
  'hidContent',
  'suspended',
  'restored',
  'interruptedJob',
  'completedJob',
  'cancelledJob',
] as const
export type ModeratorAction = (typeof MODERATOR_ACTIONS)[number]

const MODERATOR_VIEWS = [
  'viewedPerson',
  'viewedOrder',
  'viewedDocument',
  'viewedEvidence',
  'searched',
  'listedApplications',
  'listedJobs',
  'listedReports',
  'listedSuspensions',
  'readLog',
] as const
export type ModeratorView = (typeof MODERATOR_VIEWS)[number]

const AUDIT_DETAILS = [...DOCUMENT_TYPES, ...SUSPENSION_GROUNDS] as const
export type AuditDetail = (typeof AUDIT_DETAILS)[number]

export const auditEntrySchema = z.object({
  id: z.string(),
  at: isoTime,
  moderator: accountSchema,
  action: z.enum([...MODERATOR_ACTIONS, ...MODERATOR_VIEWS]),
  detail: z.enum(AUDIT_DETAILS).nullable().describe('The type of a document, or the ground of a suspension.'),
  person: accountSchema.nullable(),
  orderId: z.string().nullable(),
})
export type AuditEntry = z.infer<typeof auditEntrySchema>
