import { SECOND } from '@cargo/domain'

/** Under the time limits that load balancers and Prometheus usually have. */
const PATIENCE_MS = 2 * SECOND

/** Gives undefined when the work fails or hangs, as it does while a database is down. */
export function withinTime<Result>(work: () => Promise<Result>): Promise<{ result: Result } | undefined> {
  return new Promise((resolve) => {
    const patience = setTimeout(resolve, PATIENCE_MS, undefined)
    void Promise.resolve()
      .then(work)
      .then(
        (result) => resolve({ result }),
        () => resolve(undefined),
      )
      .finally(() => clearTimeout(patience))
  })
}
