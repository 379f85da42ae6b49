export const UNAVAILABLE = 'Replies of 503 with Retry-After'

/** Counts by name, for the report. */
export class Tally extends Map<string, number> {
  /** Replies of 500, servers that ended by themselves, and waits that came to nothing. */
  readonly failures: string[] = []

  add(name: string, count = 1): void {
    this.set(name, this.of(name) + count)
  }

  of(name: string): number {
    return this.get(name) ?? 0
  }
}
