/** Closes what was opened, in the reverse order: at a stop, or when a start fails half-way. */
export class Closers {
  private readonly closers: (() => unknown)[] = []

  add(close: () => unknown): void {
    this.closers.unshift(close)
  }

  async closeAll(): Promise<void> {
    for (const close of this.closers.splice(0)) await close()
  }
}
