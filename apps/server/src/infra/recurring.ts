import type { Logger } from 'pino'

export interface Recurring {
  /** Resolves once a run that began after this call has ended. */
  run(): Promise<void>
  stop(): Promise<void>
}

/** Runs a job on a timer and on request, never twice at once. A failed run is logged; the next one tries again. */
export function recurring(name: string, everyMs: number, job: () => Promise<void> | void, log: Logger): Recurring {
  let latest = Promise.resolve()
  let isQueued = false
  let isStopped = false
  function run(): Promise<void> {
    if (isQueued) return latest
    isQueued = true
    latest = latest
      .then(() => {
        isQueued = false
        return isStopped ? undefined : job()
      })
      .catch((error: unknown) => log.error({ err: error }, `${name} failed`))
    return latest
  }
  const timer = setInterval(run, everyMs)
  return {
    run,
    stop() {
      isStopped = true
      clearInterval(timer)
      return latest
    },
  }
}
