import { withinTime } from './withinTime'

/** Whether this server should be sent traffic. */
export class Readiness {
  private readonly checks = new Map<string, () => Promise<unknown>>()
  private underWay: Promise<string[]> | undefined
  private isDraining = false

  /** `check` rejects, or hangs, while the named service cannot be used. */
  require(name: string, check: () => Promise<unknown>): void {
    this.checks.set(name, check)
  }

  /** From now on the server is not ready, though it still answers. */
  drain(): void {
    this.isDraining = true
  }

  /** Names each check that fails. Callers who arrive together share one round of checks. */
  async obstacles(): Promise<string[]> {
    if (this.isDraining) return ['draining']
    this.underWay ??= this.runChecks().finally(() => {
      this.underWay = undefined
    })
    return this.underWay
  }

  private async runChecks(): Promise<string[]> {
    const failed = [...this.checks].map(async ([name, check]) => ((await withinTime(check)) ? [] : [name]))
    return (await Promise.all(failed)).flat()
  }
}
