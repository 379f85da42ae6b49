import { type ServerProcess, type ServerSettings, startServerProcess } from '../../testkit/serverProcess'
import type { Tally } from '../tally'
import type { CommitTrap } from './CommitTrap'

const ERRORS_KEPT = 5

/** One machine's server, which comes back on the same data. */
export class Server {
  /** The latest lines of its log at the level of errors. */
  readonly errors: string[] = []
  private running: ServerProcess | undefined
  private isEnding = false

  constructor(
    readonly settings: ServerSettings,
    private readonly tally: Tally,
    readonly trap?: CommitTrap,
  ) {}

  /** Empty while it is down. */
  get url(): string {
    return this.running?.url ?? ''
  }

  get pid(): number {
    return this.running?.pid ?? Number.NaN
  }

  async start(): Promise<void> {
    this.running = await startServerProcess(this.settings)
    this.isEnding = false
    this.running.output.on('line', (line) => {
      if (/"level":(50|60|"error"|"fatal")/.test(line) && this.errors.push(line) > ERRORS_KEPT) this.errors.shift()
    })
    this.running.output.on('close', () => this.isEnding || this.tally.failures.push('A server ended by itself'))
  }

  async end(signal: 'SIGKILL' | 'SIGTERM'): Promise<void> {
    this.isEnding = true
    const exitCode = await this.running?.stop(signal)
    this.running = undefined
    if (signal === 'SIGTERM' && exitCode !== 0) this.tally.failures.push(`SIGTERM ended a server with code ${exitCode}`)
  }
}
