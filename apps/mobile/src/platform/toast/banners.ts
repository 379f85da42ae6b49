import type { News, Toast } from './types'

/** There is one of each, so that news cannot push away an unread error, and a busy market leaves no pile to close. */
export interface Banners {
  news?: News
  /** News that many get, such as a new order. It waits behind `news`, which is for this user alone. */
  broadcast?: News
  /** What came of the user's own action. */
  outcome?: Toast
}

let shown: Banners = {}
const timers: { [Slot in keyof Banners]: ReturnType<typeof setTimeout> } = {}
const listeners = new Set<() => void>()

function set<Slot extends keyof Banners>(slot: Slot, banner: Banners[Slot], lifetimeMs?: number): void {
  if (shown[slot] === banner) return
  clearTimeout(timers[slot])
  if (lifetimeMs) timers[slot] = setTimeout(() => set(slot, undefined), lifetimeMs)
  shown = { ...shown, [slot]: banner }
  for (const listener of [...listeners]) listener()
}

/** What `BannerHost` shows. A banner with no lifetime stays until it is hidden or replaced. */
export const banners = {
  get: (): Banners => shown,
  show: set,
  hide: (slot: keyof Banners): void => set(slot, undefined),
  subscribe(listener: () => void): () => void {
    listeners.add(listener)
    return () => void listeners.delete(listener)
  },
}
