import { contract, type Problem, SECOND, type Tokens } from '@cargo/domain'
import { backoff } from './backoff'
import { ApiError, hasCode, NetworkError } from './errors'

export interface TokenStore {
  read(): Promise<Tokens | null>
  write(tokens: Tokens | null): Promise<void>
}

export function memoryTokenStore(initial: Tokens | null = null): TokenStore {
  let held = initial
  return {
    read: async () => held,
    write: async (tokens) => {
      held = tokens
    },
  }
}

export interface TransportOptions {
  baseUrl: string
  tokens?: TokenStore
  /** The language for error messages, and for a new account. */
  language?: () => string
  /** The app's version, such as `1.2.0`. One below the server's minimum is refused, and `onOutdated` is called. */
  appVersion?: string
  onOutdated?: () => void
  /** The server ended the session; the tokens are already cleared. */
  onSignedOut?: () => void
  /** Each attempt's outcome: whether the server answered at all. */
  onReachability?: (reachable: boolean) => void
}

export interface HttpRequest<Reply> {
  method: string
  path: string
  body?: string | FormData
  headers?: Record<string, string>
  isPublic?: boolean
  /** Whether to try again when no answer comes, or the server is briefly unavailable. */
  isRepeatable: boolean
  /** It can fail on a signal that still carries other calls, so its failure is not reported to `onReachability`. */
  isBulky?: boolean
  timeoutMs?: number
  read: (response: Response) => Promise<Reply>
}

const TIMEOUT_MS = 15 * SECOND
const ATTEMPTS = 3
const LONGEST_WAIT_MS = 5 * SECOND

export const readJson = <Reply>(response: Response): Promise<Reply> => response.json() as Promise<Reply>

/** HTTP with a time limit, retries and token refresh. */
export class Transport {
  readonly baseUrl: string
  readonly tokens: TokenStore
  private refreshing: Promise<Tokens> | null = null

  constructor(private readonly options: TransportOptions) {
    this.baseUrl = options.baseUrl.replace(/\/$/, '')
    this.tokens = options.tokens ?? memoryTokenStore()
  }

  async send<Reply>(request: HttpRequest<Reply>): Promise<Reply> {
    const held = request.isPublic ? null : await this.tokens.read()
    try {
      return await this.sendWithRetries(request, held)
    } catch (error) {
      if (!held || !hasCode(error, 'not_signed_in')) throw error
      return this.sendWithRetries(request, await this.refresh(held))
    }
  }

  /** Replaces tokens that the server refused. Calls that were refused together share one refresh. */
  refresh(refused: Tokens): Promise<Tokens> {
    this.refreshing ??= this.rotate(refused).finally(() => {
      this.refreshing = null
    })
    return this.refreshing
  }

  private async rotate(refused: Tokens): Promise<Tokens> {
    const stillHeld = async (): Promise<boolean> => (await this.tokens.read())?.refreshToken === refused.refreshToken
    const held = await this.tokens.read()
    // Another tab or the background task has already refreshed the tokens.
    if (held && held.refreshToken !== refused.refreshToken) return held
    const { method, path } = contract.refreshSession
    const body = JSON.stringify({ refreshToken: refused.refreshToken })
    try {
      const renewed = await this.sendWithRetries(
        { method, path, body, isRepeatable: true, read: readJson<Tokens> },
        null,
      )
      if (await stillHeld()) await this.tokens.write(renewed)
      return renewed
    } catch (error) {
      if (hasCode(error, 'not_signed_in') && (await stillHeld())) {
        await this.tokens.write(null)
        this.options.onSignedOut?.()
      }
      throw error
    }
  }

  private async sendWithRetries<Reply>(request: HttpRequest<Reply>, tokens: Tokens | null): Promise<Reply> {
    for (let attempt = 1; ; attempt++) {
      try {
        const reply = await this.sendOnce(request, tokens)
        this.options.onReachability?.(true)
        return reply
      } catch (error) {
        const isLast = !request.isRepeatable || attempt === ATTEMPTS
        if (error instanceof ApiError) {
          this.options.onReachability?.(true)
          if (error.code === 'app_outdated') this.options.onOutdated?.()
          if (isLast || error.code !== 'unavailable') throw error
        } else if (isLast) {
          if (!request.isBulky) this.options.onReachability?.(false)
          throw new NetworkError(error)
        }
        const askedMs =
          error instanceof ApiError ? Math.min(LONGEST_WAIT_MS, (error.retryAfterSeconds ?? 0) * SECOND) : 0
        await new Promise((resolve) => setTimeout(resolve, askedMs + backoff(attempt, 200, 2 * SECOND)))
      }
    }
  }

  private async sendOnce<Reply>(request: HttpRequest<Reply>, tokens: Tokens | null): Promise<Reply> {
    const abort = new AbortController()
    const timer = setTimeout(() => abort.abort(), request.timeoutMs ?? TIMEOUT_MS)
    try {
      const response = await fetch(this.baseUrl + request.path, {
        method: request.method,
        body: request.body,
        signal: abort.signal,
        headers: {
          ...(typeof request.body === 'string' && { 'content-type': 'application/json' }),
          ...(this.options.language && { 'accept-language': this.options.language() }),
          ...(this.options.appVersion && { 'app-version': this.options.appVersion }),
          ...(tokens && { authorization: `Bearer ${tokens.sessionToken}` }),
          ...request.headers,
        },
      })
      if (response.ok) return await request.read(response)
      // Any other failure comes from a proxy or a Wi-Fi sign-in page, and must not sign anyone out.
      if (!response.headers.get('content-type')?.includes('problem+json')) throw new Error(`HTTP ${response.status}`)
      throw new ApiError(await readJson<Problem>(response))
    } finally {
      clearTimeout(timer)
    }
  }
}
