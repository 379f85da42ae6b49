import { setTimeout as sleep } from 'node:timers/promises'

/** Waits for something that arrives over the network, and gives it. */
export async function until(probe, what = probe.toString()) {
  const deadline = Date.now() + 20_000
  for (;;) {
    const value = await probe()
    if (value) return value
    if (Date.now() > deadline) throw new Error(`Never happened: ${what}`)
    await sleep(10)
  }
}
