const PARENT_CHECK_MS = 500

/** npm passes a signal only to the shell that runs its script. Debian's then dies, and leaves this process running. */
function whenLeftByNpm(callback: () => void): void {
  if (!process.env.npm_lifecycle_script?.match(/scripts\/run\.mjs|^cargo-booking\b/)) return
  const parent = process.ppid
  setInterval(() => process.ppid !== parent && callback(), PARENT_CHECK_MS).unref()
}

/** Stops cleanly on SIGTERM or Ctrl+C. npm passes a signal on, so the same one can arrive twice. */
export function stopOnSignal(stop: () => Promise<void>): void {
  const signalled = new Promise<unknown>((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve)
    whenLeftByNpm(() => resolve(null))
  })
  void signalled.then(stop).then(() => process.exit(0))
}

/** Gives work the chance to clear up after SIGTERM or Ctrl+C. */
export async function interruptible<Result>(work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const stopper = new AbortController()
  const stop = (): void => stopper.abort()
  process.on('SIGINT', stop).on('SIGTERM', stop)
  try {
    return await work(stopper.signal)
  } finally {
    process.off('SIGINT', stop).off('SIGTERM', stop)
  }
}
