import type { Problem, ProblemCode } from '@cargo/domain'

/** The server answered, and refused. `message` is in the caller's language. */
export class ApiError extends Error {
  override readonly name = 'ApiError'
  readonly status: number
  readonly code: ProblemCode
  readonly errors: { field: string; message: string }[]
  readonly retryAfterSeconds: number | undefined

  constructor(problem: Problem) {
    super(problem.title)
    this.status = problem.status
    this.code = problem.code
    this.errors = problem.errors ?? []
    this.retryAfterSeconds = problem.retryAfterSeconds
  }
}

/** No answer came from the server, so a write may or may not have happened. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError'

  constructor(cause?: unknown) {
    super('The server could not be reached', { cause })
  }
}

export const hasCode = (error: unknown, ...codes: ProblemCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code)
