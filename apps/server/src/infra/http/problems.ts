import { PROBLEM_STATUS, type Problem, pickLanguage, SECOND } from '@cargo/domain'
import { describeIssue, translate } from '@cargo/domain/translate'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { isOutage } from '../outage'
import { Refusal } from '../refusal'
import { addCommonHeaders } from './headers'
import { aboutRequest } from './requestLog'

const MOST_ISSUES = 50
const OUTAGE_RETRY_MS = 2 * SECOND

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error
  if (error.validation) {
    if (error.validationContext === 'params') return new Refusal('not_found')
    const issues = error.validation.map(({ instancePath, message = '' }) => ({
      field: instancePath.slice(1).replaceAll('/', '.'),
      message,
    }))
    return new Refusal('invalid_input', { issues })
  }
  const status = error.statusCode ?? 500
  if (status === 413) return new Refusal('too_large')
  if (status === 415) return new Refusal('unsupported_media')
  if (status < 500) return new Refusal('malformed_request')
  return isOutage(error) ? new Refusal('unavailable', { retryAfterMs: OUTAGE_RETRY_MS }) : new Refusal('internal')
}

/** Turns any error into an RFC 9457 problem. Only our own faults are logged, and their details stay here. */
export function sendProblem(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { code, details } = asRefusal(error)
  if (code === 'internal' || code === 'unavailable')
    request.log.error({ ...aboutRequest(request), err: error }, 'request failed')
  const language = pickLanguage(request.headers['accept-language'])
  const problem: Problem = {
    type: `urn:cargo-booking:problem:${code}`,
    title: translate(language, `problem.${code}`),
    status: PROBLEM_STATUS[code],
    code,
    errors: details.issues
      ?.slice(0, MOST_ISSUES)
      .map(({ field, message }) => ({ field, message: describeIssue(language, message) })),
  }
  if (details.retryAfterMs !== undefined) {
    problem.retryAfterSeconds = Math.ceil(details.retryAfterMs / SECOND)
    reply.header('retry-after', problem.retryAfterSeconds)
  }
  if (problem.status >= 500) problem.requestId = request.id
  addCommonHeaders(request, reply)
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer')
  void reply.status(problem.status).type('application/problem+json').send(JSON.stringify(problem))
}
