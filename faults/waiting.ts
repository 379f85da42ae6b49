import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE } from '@cargo/domain'

/** The run waits for events and never for a set time, so a slow machine only makes it longer. */
const PATIENCE_MS = 2 * MINUTE

/** False if it never came true. */
export async function eventually(
  isTrue: () => boolean | Promise<boolean>,
  { everyMs = 25, withinMs = PATIENCE_MS } = {},
): Promise<boolean> {
  for (const deadline = Date.now() + withinMs; !(await isTrue()); await sleep(everyMs)) {
    if (Date.now() > deadline) return false
  }
  return true
}

export async function until(what: string, isTrue: () => boolean): Promise<void> {
  if (!(await eventually(isTrue))) throw new Error(`Waited in vain for ${what}`)
}
