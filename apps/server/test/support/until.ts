import { setTimeout as sleep } from 'node:timers/promises'

/** Waits for something that arrives over the network, and gives it. */
export async function until(probe, what = probe.toString(), { everyMs = 10, withinMs = 20_000 } = {}) {
  const deadline = Date.now() + withinMs
  for (;;) {
    const value = await probe()
    if (value) return value
    if (Date.now() > deadline) throw new Error(`Never happened: ${what}`)
    await sleep(everyMs)
  }
}
