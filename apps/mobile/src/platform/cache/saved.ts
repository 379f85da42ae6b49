import { attempt } from './attempt'
import { cache } from './cache'
import { REPLIES } from './prefixes'

export { PERSONAL, REPLIES } from './prefixes'

/** JSON values over the platform's cache. */
export const saved = {
  read: <Value>(key: string): Value | undefined => attempt(() => JSON.parse(cache.get(key) ?? '') as Value),

  write(key: string, value: unknown): void {
    const store = (): boolean => {
      cache.set(key, JSON.stringify(value))
      return true
    }
    if (attempt(store)) return
    saved.removeAll(REPLIES)
    attempt(store)
  },

  remove: (key: string): void => attempt(() => cache.remove(key)),

  keys: (prefix: string): string[] => attempt(() => cache.keys().filter((key) => key.startsWith(prefix))) ?? [],

  removeAll(prefix: string): void {
    for (const key of saved.keys(prefix)) saved.remove(key)
  },
}
