import { z } from 'zod'
import type { en } from './en'

export type ProblemCode = keyof typeof en.problem

export const PROBLEM_STATUS: Record<ProblemCode, number> = {
  invalid_input: 400,
  malformed_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  not_signed_in: 401,
  role_required: 403,
  not_approved: 403,
  provider_offline: 403,
  own_account: 403,
  not_allowed: 403,
  suspended: 403,
  not_found: 404,
  already_resolved: 409,
  order_closed: 409,
  order_changed: 409,
  offer_closed: 409,
  wrong_status: 409,
  provider_busy: 409,
  job_under_way: 409,
  holds_job: 409,
  not_pending: 409,
  application_changed: 409,
  profile_locked: 409,
  profile_missing: 409,
  chat_closed: 409,
  review_closed: 409,
  has_active_order: 409,
  too_many_open_orders: 409,
  limit_reached: 409,
  too_large: 413,
  file_too_large: 413,
  image_too_large: 413,
  unsupported_file: 415,
  damaged_file: 415,
  unsupported_media: 415,
  idempotency_key_reused: 422,
  app_outdated: 426,
  resend_too_soon: 429,
  too_many_tries: 429,
  too_many_codes: 429,
  rate_limited: 429,
  internal: 500,
  sms_failed: 502,
}

/** An RFC 9457 problem. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.enum(Object.keys(PROBLEM_STATUS) as [ProblemCode, ...ProblemCode[]]),
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  retryAfterSeconds: z.int().optional(),
})
export type Problem = z.infer<typeof problemSchema>
