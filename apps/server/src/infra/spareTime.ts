import { setTimeout as delay } from 'node:timers/promises'

const IDLE_MS = 10
/** So that a server that is never idle still gets on with the work. */
const LONGEST_WAIT_MS = 200

/** Resolves once the event loop has had nothing to do for a moment, so that bulk work takes only time that is spare. */
export async function spareTime(): Promise<void> {
  const start = performance.eventLoopUtilization()
  for (;;) {
    const { idle, active } = performance.eventLoopUtilization(start)
    if (idle >= IDLE_MS || idle + active >= LONGEST_WAIT_MS) return
    await delay(IDLE_MS - idle + 1)
  }
}
