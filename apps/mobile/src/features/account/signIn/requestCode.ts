import { ApiError, hasCode } from '@cargo/client'
import { SECOND, TIMES } from '@cargo/domain'
import { errorMessage } from '../../../i18n'
import { api } from '../../../session'
import { serverNow } from '../../../state/clock'

export interface SentCode {
  phone: string
  resendAt: number
}

/** A "wait" refusal counts as success: a code was already sent, as after going back or a lost reply. */
export async function requestCode(phone: string): Promise<SentCode> {
  try {
    const reply = await api.requestCode({ body: { phone } })
    return { phone: reply.phone, resendAt: serverNow() + reply.resendAfterSeconds * SECOND }
  } catch (error) {
    if (!hasCode(error, 'resend_too_soon')) throw error
    return { phone, resendAt: serverNow() + (error.retryAfterSeconds ?? TIMES.codeResend / SECOND) * SECOND }
  }
}

/** Each step has one field, so any refusal belongs beside it, where it stays readable. */
export function showBeside(show: (message: string) => void, error: unknown): boolean {
  if (error instanceof ApiError) show(errorMessage(error))
  return error instanceof ApiError
}
