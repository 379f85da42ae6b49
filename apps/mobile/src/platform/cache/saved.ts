import { cache } from './cache'

/** Keys under this prefix belong to whoever is signed in, and go when they do. */
export const PERSONAL = 'personal/'
/** Copies of the server's replies, which can always be fetched again. */
export const REPLIES = `${PERSONAL}replies/`

/** Storage that is full, blocked or damaged must not stop the app. */
function attempt<Result>(action: () => Result): Result | undefined {
  try {
    return action()
  } catch {
    return undefined
  }
}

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
