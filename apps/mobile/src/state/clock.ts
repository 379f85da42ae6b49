import { SECOND } from '@cargo/domain'
import { createStore } from './store'

/** A smaller difference is ignored, since a slow reply could explain it. */
const NOTICEABLE_MS = 20 * SECOND

/** How far the server's clock is ahead of the phone's. Phones with old time zone rules run a whole hour off. */
export const clockError = createStore(0)

/** The time to compare the server's timestamps with. */
export const serverNow = (): number => Date.now() + clockError.get()

export function noteServerTime(time: string): void {
  const error = Date.parse(time) - Date.now()
  clockError.set(Math.abs(error) > NOTICEABLE_MS ? error : 0)
}
