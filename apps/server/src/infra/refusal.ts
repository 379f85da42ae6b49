import { foreignPrices, type IssueKey, issue, type Priced, type ProblemCode, withPlainPrices } from '@cargo/domain'
import type { z } from 'zod'

export interface FieldIssue {
  field: string
  /** Made by `issue`; the error handler puts it into the caller's language. */
  message: string
}

/** The one error that use cases throw. Anything else is a fault of ours. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details: { issues?: FieldIssue[]; retryAfterMs?: number } = {},
  ) {
    super(code)
  }
}

/** `message` is made by `issue`. */
export const issueRefusal = (field: string, message: string, code: ProblemCode = 'invalid_input'): Refusal =>
  new Refusal(code, { issues: [{ field, message }] })

export const fieldRefusal = (field: string, key: IssueKey, code: ProblemCode = 'invalid_input'): Refusal =>
  issueRefusal(field, issue(key), code)

export const inputRefusal = ({ issues }: z.ZodError): Refusal =>
  new Refusal('invalid_input', { issues: issues.map(({ path, message }) => ({ field: path.join('.'), message })) })

/** The form with its prices as numbers. One that was typed in another currency is refused. */
export function inCurrency<Form extends object>(currency: string, form: Form): Priced<Form> {
  const issues = foreignPrices(form, currency)
  if (issues.length > 0) throw new Refusal('invalid_input', { issues })
  return withPlainPrices(form)
}

/** "Missing" and "not yours" get the same answer. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal('not_found')
  return value
}
